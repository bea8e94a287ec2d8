/** The `system` service, and the `events` by which a simulator drives the app. */
export function createSystem() {
  let subscriptions = [];

  const events = {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions = [subscription, ...subscriptions];
      return () => {
        subscriptions = subscriptions.filter(other => other !== subscription);
      };
    },
    /** Calls the newest listener first, until one returns true, as Android does. */
    emit: (eventName, value) =>
      subscriptions.some(
        subscription =>
          subscription.eventName === eventName &&
          subscription.listener(value) === true,
      ),
  };

  return {
    events,
    system: {
      openSettings: async () => events.emit('openSettings'),
      vibrate: () => events.emit('vibrate'),
      addBackListener: listener => events.addListener('back', listener),
      addForegroundListener: listener =>
        events.addListener('foreground', listener),
    },
  };
}
