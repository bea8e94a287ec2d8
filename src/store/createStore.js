import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import { writeStoredValue } from '../workflows/storage/storedValues';
import { api } from './api';
import { devicesSlice, receiveDeviceEvent } from './devicesSlice';
import { recentSavesSlice } from './recentSavesSlice';
import { settingsSlice } from './settingsSlice';
import { recordPersistFailure, startupSlice } from './startupSlice';
import { testDraftSlice } from './testDraftSlice';
import { wifiSlice } from './wifiSlice';

/** Writes the settings and the drafts to key-value storage on every change. */
function createPersistMiddleware(services) {
  const { middleware, startListening } = createListenerMiddleware();
  for (const { name } of [settingsSlice, testDraftSlice]) {
    startListening({
      predicate: (action, state, previousState) =>
        state.startup.status === 'ready' && state[name] !== previousState[name],
      effect: (action, { dispatch, getState }) =>
        writeStoredValue(services, name, getState()[name]).catch(() =>
          dispatch(recordPersistFailure()),
        ),
    });
  }
  return middleware;
}

export function createStore(runtime) {
  const store = configureStore({
    reducer: combineSlices(
      api,
      devicesSlice,
      recentSavesSlice,
      settingsSlice,
      startupSlice,
      testDraftSlice,
      wifiSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        // These development checks walk every action, including a whole import.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createPersistMiddleware(runtime.services)),
    // The default holds a query's result back until the next frame.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  runtime.testerLink.subscribe(event =>
    store.dispatch(receiveDeviceEvent({ deviceKind: 'tester', event })),
  );
  runtime.labelPrinter.subscribe(event =>
    store.dispatch(receiveDeviceEvent({ deviceKind: 'printer', event })),
  );
  return store;
}
