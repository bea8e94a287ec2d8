/** `bound` states whether a limit is the maximum or minimum passing result. */
export const MEASUREMENT_KINDS = {
  earthBond: {
    label: 'Earth bond',
    shortLabel: 'earth',
    unit: 'Ω',
    bound: 'maximum',
    commonResults: [
      '<0.01',
      '0.02',
      '0.04',
      '0.05',
      '0.06',
      '0.08',
      '0.1',
      '>19.99',
    ],
  },
  insulation: {
    label: 'Insulation',
    shortLabel: 'insulation',
    unit: 'MΩ',
    bound: 'minimum',
    commonResults: ['>19.99', '>99.99', '>199.9', '>299', '>999'],
  },
  substituteLeakage: {
    label: 'Substitute leakage',
    shortLabel: 'leakage',
    unit: 'mA',
    bound: 'maximum',
    commonResults: ['<0.01', '<0.1', '<0.15', '0.2', '0.5'],
  },
  touchCurrent: {
    label: 'Touch current',
    shortLabel: 'touch current',
    unit: 'mA',
    bound: 'maximum',
    commonResults: ['<0.01', '<0.1', '0.02', '0.05'],
  },
  polarity: {
    label: 'Polarity',
    shortLabel: 'polarity',
    unit: '',
    bound: null,
    commonResults: [],
  },
  prcdTrip1x: {
    label: 'RCD trip at 1×',
    shortLabel: 'trip 1×',
    unit: 'ms',
    bound: 'maximum',
    commonResults: ['18', '24', '28', '35', '>300'],
  },
  prcdTrip5x: {
    label: 'RCD trip at 5×',
    shortLabel: 'trip 5×',
    unit: 'ms',
    bound: 'maximum',
    commonResults: ['8', '12', '16', '20', '>40'],
  },
};

export const TEST_TYPES = {
  ClassI: {
    label: 'Class I',
    kinds: ['earthBond', 'insulation', 'substituteLeakage'],
  },
  ClassII: { label: 'Class II', kinds: ['insulation', 'touchCurrent'] },
  Lead: { label: 'Lead', kinds: ['earthBond', 'insulation', 'polarity'] },
  PRCD: {
    label: 'PRCD',
    kinds: ['earthBond', 'insulation', 'polarity', 'prcdTrip1x', 'prcdTrip5x'],
  },
};

function toOptions(definitions) {
  return Object.entries(definitions).map(([value, { label }]) => ({
    value,
    label,
  }));
}

export const MEASUREMENT_KIND_OPTIONS = toOptions(MEASUREMENT_KINDS);
export const TEST_TYPE_OPTIONS = toOptions(TEST_TYPES);

export function isLeakageKind(kind) {
  return kind === 'substituteLeakage' || kind === 'touchCurrent';
}

export const DEFAULT_TEST_VOLTAGE = 500;
export const TEST_VOLTAGES = [DEFAULT_TEST_VOLTAGE, 250];

/** `testType` is null for an imported test whose file gave no class. */
export function formatTestType(testType) {
  return TEST_TYPES[testType]?.label ?? 'Class unknown';
}
