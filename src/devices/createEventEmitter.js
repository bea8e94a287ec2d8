export function createEventEmitter() {
  const listeners = new Set();
  return {
    emitEvent: event => listeners.forEach(listener => listener(event)),

    /** Returns the function that unsubscribes `listener`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
