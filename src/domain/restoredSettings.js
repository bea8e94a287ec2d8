import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { MAX_ID_DIGITS, MAX_ID_PREFIX_LENGTH } from './applianceIds';

const isBoolean = value => typeof value === 'boolean';
const isText = value => typeof value === 'string';
const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const isCounter = value => Number.isSafeInteger(value) && value >= 0;
const isLocalDate = value =>
  isText(value) && /^\d{4}-\d\d-\d\d$/.test(value) && isValid(parseISO(value));
const isInstant = value => isText(value) && new Date(value).toJSON() === value;
const isLogoPath = value =>
  isText(value) && /^logos\/[\w-]+\.[a-z]+$/.test(value);

const allowNull = isAllowed => value => value === null || isAllowed(value);
const allowValues = allowedValues => value => allowedValues.includes(value);

const BUSINESS_RULES = {
  name: isText,
  address: isText,
  phone: isText,
  email: isText,
  logoPath: allowNull(isLogoPath),
};

function isInstrument(value) {
  return (
    isObject(value) &&
    [value.id, value.make, value.model, value.serial ?? ''].every(isText) &&
    [value.calibrationDate ?? null, value.calibrationDueDate ?? null].every(
      allowNull(isLocalDate),
    )
  );
}

function isColumnMapping(value) {
  return Array.isArray(value) && value.every(allowNull(isText));
}

// Paired devices and the calendar have no rule: their IDs mean nothing on
// another phone, so they are never restored.
const SETTING_RULES = {
  currentSiteId: allowNull(isText),
  extraInfo: isBoolean,
  extendedVisual: isBoolean,
  voice: isBoolean,
  autoFocusId: isBoolean,
  theme: allowValues(['light', 'dark', 'system']),
  limitsEdition: allowValues([4, 5]),
  idPrefix: value => isText(value) && value.length <= MAX_ID_PREFIX_LENGTH,
  nextIdNumber: value => isCounter(value) && value <= 10 ** MAX_ID_DIGITS,
  idPadding: value => isCounter(value) && value <= MAX_ID_DIGITS,
  labelFormat: allowValues(['QR', 'Code39', 'Code128']),
  printerDpi: allowValues([203, 300]),
  labelShowsDueDate: isBoolean,
  labelShowsBusinessName: isBoolean,
  autoPrint: isBoolean,
  engineerName: isText,
  instruments: value => Array.isArray(value) && value.every(isInstrument),
  currentInstrumentId: allowNull(isText),
  nextCertificateNumber: isCounter,
  lastBackupAt: allowNull(isInstant),
  wifiAddress: isText,
  wifiUserName: isText,
  lastWifiTransferAt: allowNull(isInstant),
  importMappings: value =>
    isObject(value) && Object.values(value).every(isColumnMapping),
};

function selectValidFields(source, rules) {
  return Object.fromEntries(
    Object.entries(rules)
      .filter(([key, isAllowed]) => isAllowed(source?.[key]))
      .map(([key]) => [key, source[key]]),
  );
}

/**
 * Returns the settings that apply after a restore. `restoredSettings` is any
 * JSON value: a field that is absent or invalid keeps its current value.
 * Counters never fall, because their labels and certificates already exist.
 */
export function mergeRestoredSettings({
  currentSettings,
  restoredSettings,
  highestCertificateNumber,
}) {
  const settings = {
    ...currentSettings,
    ...selectValidFields(restoredSettings, SETTING_RULES),
  };
  return {
    ...settings,
    business: {
      ...currentSettings.business,
      ...selectValidFields(restoredSettings?.business, BUSINESS_RULES),
    },
    printerDpi: (currentSettings.printerId ? currentSettings : settings)
      .printerDpi,
    nextIdNumber: Math.max(currentSettings.nextIdNumber, settings.nextIdNumber),
    nextCertificateNumber: Math.max(
      currentSettings.nextCertificateNumber,
      settings.nextCertificateNumber,
      highestCertificateNumber + 1,
    ),
  };
}
