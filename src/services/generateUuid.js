import uuid from 'react-native-uuid';

/**
 * Synchronous. The source is `Math.random()`, so the value suits a row ID but
 * not a secret.
 * @returns {string} A version 4 UUID.
 */
export function generateUuid() {
  return uuid.v4();
}
