import { AppState, BackHandler, Linking, Vibration } from 'react-native';

// iOS ignores the duration.
const VIBRATION_DURATION_MS = 50;

export const system = {
  /** Opens the app's page in the system settings. */
  openSettings() {
    return Linking.openSettings();
  },

  /** Synchronous. */
  vibrate() {
    Vibration.vibrate(VIBRATION_DURATION_MS);
  },

  /**
   * Synchronous. The newest listener receives Android's back action first.
   * @param {() => boolean} listener Returns true when it handled the action.
   * @returns {() => void} Removes the listener.
   */
  addBackListener(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      listener,
    );
    return () => subscription.remove();
  },

  /**
   * Synchronous. `listener` runs each time the app becomes active, which
   * includes the end of a permission prompt.
   * @returns {() => void} Removes the listener.
   */
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
