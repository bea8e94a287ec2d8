export const DEFAULT_SETTINGS = {
  currentSiteId: null,

  extraInfo: true,
  extendedVisual: false,
  voice: false,
  autoFocusId: false,
  theme: 'system',
  limitsEdition: 4,

  idPrefix: 'A',
  nextIdNumber: 1,
  idPadding: 4,

  labelFormat: 'QR',
  printerDpi: 203,
  labelShowsDueDate: true,
  labelShowsBusinessName: false,
  autoPrint: false,

  testerId: null,
  testerName: null,
  printerId: null,
  printerName: null,
  calendarId: null,

  business: { name: '', address: '', phone: '', email: '', logoPath: null },
  engineerName: '',
  instruments: [],
  currentInstrumentId: null,
  nextCertificateNumber: 1,

  lastBackupAt: null,
  wifiAddress: '',
  wifiUserName: '',
  lastWifiTransferAt: null,
  importMappings: {},
};

export function getCurrentInstrument({ instruments, currentInstrumentId }) {
  return instruments.find(({ id }) => id === currentInstrumentId) ?? null;
}

export function formatInstrumentName({ make, model }) {
  return `${make} ${model}`.trim();
}

/** Returns the engineer and instrument fields that a new test keeps. */
export function createAttribution(settings) {
  const instrument = getCurrentInstrument(settings);
  return {
    engineerName: settings.engineerName || null,
    instrumentName: (instrument && formatInstrumentName(instrument)) || null,
    instrumentSerial: instrument?.serial || null,
    calibrationDate: instrument?.calibrationDate ?? null,
    calibrationDueDate: instrument?.calibrationDueDate ?? null,
  };
}
