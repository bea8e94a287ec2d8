import { useDeferredValue } from 'react';

/** Renders the lower part of a screen just after its top has been painted. */
export function DeferredContent({ children }) {
  return useDeferredValue(true, false) && children;
}
