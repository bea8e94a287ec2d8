import { mergeRestoredSettings } from '../../src/domain/restoredSettings';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

const PHONE_SETTINGS = {
  testerId: 'tester-1',
  testerName: 'Tester',
  printerId: 'printer-1',
  printerName: 'Printer',
  calendarId: 'calendar-1',
};
const INSTRUMENT = {
  id: 'instrument-1',
  make: 'Bench',
  model: 'Tester 500',
  serial: '41K-0872',
  calibrationDate: '2025-11-03',
  calibrationDueDate: null,
};
const PORTABLE_SETTINGS = {
  currentSiteId: 'site-1',
  extraInfo: false,
  extendedVisual: true,
  voice: true,
  autoFocusId: true,
  theme: 'dark',
  limitsEdition: 5,
  idPrefix: 'AB',
  nextIdNumber: 70,
  idPadding: 6,
  labelFormat: 'Code128',
  printerDpi: 300,
  labelShowsDueDate: false,
  labelShowsBusinessName: true,
  autoPrint: true,
  business: {
    name: 'Sample Testing Ltd',
    address: 'Leeds',
    phone: '0113 496 0100',
    email: 'office@testing.example',
    logoPath: 'logos/logo-1.png',
  },
  engineerName: 'Engineer 1',
  instruments: [INSTRUMENT],
  currentInstrumentId: INSTRUMENT.id,
  nextCertificateNumber: 12,
  lastBackupAt: '2026-03-10T10:00:00.000Z',
  wifiAddress: '192.168.1.20/pat',
  wifiUserName: 'office',
  lastWifiTransferAt: '2026-03-09T10:00:00.000Z',
  importMappings: { 'asset|item': ['applianceId', 'description'] },
};

function mergeSettings(restoredSettings, currentOverrides) {
  return mergeRestoredSettings({
    currentSettings: { ...DEFAULT_SETTINGS, ...currentOverrides },
    restoredSettings,
    highestCertificateNumber: 0,
  });
}

test('every setting is either portable or belongs to the phone', () => {
  expect(
    Object.keys({ ...PORTABLE_SETTINGS, ...PHONE_SETTINGS }).sort(),
  ).toEqual(Object.keys(DEFAULT_SETTINGS).sort());
});

test('restores every portable setting', () => {
  expect(mergeSettings(PORTABLE_SETTINGS)).toMatchObject(PORTABLE_SETTINGS);
});

test('does not restore paired devices or the calendar', () => {
  expect(mergeSettings(PHONE_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test('keeps the resolution of a printer that is paired', () => {
  expect(mergeSettings({ printerDpi: 300 }, PHONE_SETTINGS).printerDpi).toBe(
    203,
  );
});

test.each(['nextIdNumber', 'nextCertificateNumber'])('never lowers %s', key => {
  expect(mergeSettings(PORTABLE_SETTINGS, { [key]: 900 })[key]).toBe(900);
});

test.each([
  [null],
  ['text'],
  [[]],
  [{ wifiPassword: 'secret' }],
  [{ voice: 'yes', theme: 'blue', limitsEdition: '5' }],
  [{ nextIdNumber: 1e21, idPadding: 500, nextCertificateNumber: '9' }],
  [{ business: { name: {}, logoPath: '../logo.png' } }],
  [{ instruments: [null] }],
  [{ instruments: [{ ...INSTRUMENT, calibrationDate: '2025-02-31' }] }],
  [{ lastBackupAt: 'yesterday', importMappings: [] }],
  [{ importMappings: { 'asset|item': 7 } }],
])('ignores the invalid input %j', restoredSettings => {
  expect(mergeSettings(restoredSettings)).toEqual(DEFAULT_SETTINGS);
});
