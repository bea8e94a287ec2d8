const MAX_APPLIANCE_ID_LENGTH = 50;
export const MAX_ID_PREFIX_LENGTH = 20;
export const MAX_ID_DIGITS = 9;

export function formatApplianceId({ idPrefix, nextIdNumber, idPadding }) {
  return idPrefix + String(nextIdNumber).padStart(idPadding, '0');
}

/**
 * Returns the ID settings that continue after `applianceId`, or null when it
 * does not end in a number that the settings can hold.
 */
export function deriveIdSequence(applianceId) {
  const [, idPrefix, digits] = /^(.*?)(\d*)$/s.exec(applianceId.trim());
  if (
    digits === '' ||
    digits.length > MAX_ID_DIGITS ||
    idPrefix.length > MAX_ID_PREFIX_LENGTH
  ) {
    return null;
  }
  return {
    idPrefix,
    nextIdNumber: Number(digits) + 1,
    idPadding: digits.length,
  };
}

/** Returns the message for an unusable ID, or null. */
export function findApplianceIdError(applianceId) {
  const { length } = applianceId.trim();
  if (length === 0) {
    return 'Enter an appliance ID';
  }
  if (length > MAX_APPLIANCE_ID_LENGTH) {
    return `An ID can have at most ${MAX_APPLIANCE_ID_LENGTH} characters`;
  }
  return /[\t\n\r]/.test(applianceId.trim())
    ? 'An ID must be a single line'
    : null;
}
