import { BASE_EARTH_LIMIT_OHMS } from './cableResistance';

const LEAKAGE_LIMITS = [
  { limit: 0.25, name: 'Class II' },
  { limit: 0.75, name: 'Class I hand-held or portable' },
  { limit: 3.5, name: 'IT, movable or stationary' },
  { limit: 5, name: '5th edition' },
];

export const NAMED_LIMITS = {
  earthBond: [
    { limit: BASE_EARTH_LIMIT_OHMS, name: 'no allowance for the cable' },
  ],
  insulation: [
    { limit: 1, name: 'Class I and leads' },
    { limit: 2, name: 'Class II' },
    { limit: 0.3, name: 'heating over 3 kW' },
  ],
  substituteLeakage: LEAKAGE_LIMITS,
  touchCurrent: LEAKAGE_LIMITS,
  polarity: [],
  prcdTrip1x: [
    { limit: 300, name: 'BS EN 61008 and 61009' },
    { limit: 200, name: 'BS 7288' },
  ],
  prcdTrip5x: [{ limit: 40, name: '30 mA devices' }],
};

export function findLimitName({ kind, limit }) {
  return NAMED_LIMITS[kind].find(named => named.limit === limit)?.name ?? null;
}

/** `limitsEdition` is the edition of the IET Code of Practice: 4 or 5. */
export function getDefaultLimit(kind, { testType, limitsEdition }) {
  const isClassII = testType === 'ClassII';
  switch (kind) {
    case 'insulation':
      return isClassII ? 2 : 1;
    case 'substituteLeakage':
    case 'touchCurrent':
      if (limitsEdition === 5) {
        return 5;
      }
      return isClassII ? 0.25 : 0.75;
    case 'polarity':
      return null;
    default:
      return NAMED_LIMITS[kind][0].limit;
  }
}
