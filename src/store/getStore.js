import { createRuntime } from '../workflows/createRuntime';
import { createStore } from './createStore';
import { startApp } from './startupSlice';

const storesByServices = new WeakMap();

/**
 * Returns the one started store for `services`. Android can mount the app again
 * in the same process, where a second database queue would not be safe.
 */
export function getStore(services) {
  if (!storesByServices.has(services)) {
    const store = createStore(createRuntime(services));
    store.dispatch(startApp());
    storesByServices.set(services, store);
  }
  return storesByServices.get(services);
}
