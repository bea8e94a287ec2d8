import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text values that survive a restart. Android holds 6 MB in total. */
export const keyValueStorage = {
  /** @returns {Promise<?string>} Null when `key` has no value. */
  getItem(key) {
    return AsyncStorage.getItem(key);
  },

  setItem(key, text) {
    return AsyncStorage.setItem(key, text);
  },
};
