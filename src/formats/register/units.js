import { getLimitKey } from './fields';

// Units are lower case, because a file may change the case of its headers. The
// field decides whether "mohm" is milliohms or megohms.
const CURRENT_SCALES = { ma: 1, milliamp: 1, ua: 1e-3, microamp: 1e-3 };
const TIME_SCALES = { ms: 1, msec: 1, s: 1e3, sec: 1e3, second: 1e3 };
const PERIOD_SCALES = { month: 1, mth: 1, m: 1, year: 12, yr: 12, y: 12 };
const MEASUREMENT_SCALES = {
  earthBond: { ohm: 1, mohm: 1e-3, milliohm: 1e-3 },
  insulation: {
    mohm: 1,
    megohm: 1,
    megaohm: 1,
    meg: 1,
    m: 1,
    gohm: 1e3,
    kohm: 1e-3,
    ohm: 1e-6,
  },
  substituteLeakage: CURRENT_SCALES,
  touchCurrent: CURRENT_SCALES,
  prcdTrip1x: TIME_SCALES,
  prcdTrip5x: TIME_SCALES,
};

/** By field key, the factor from each accepted unit to the stored unit. */
const SCALES_BY_KEY = {
  ...MEASUREMENT_SCALES,
  ...Object.fromEntries(
    Object.entries(MEASUREMENT_SCALES).map(([kind, scales]) => [
      getLimitKey(kind),
      scales,
    ]),
  ),
  testVoltage: { v: 1, vdc: 1, volt: 1, kv: 1e3 },
  retestMonths: PERIOD_SCALES,
  visualRetestMonths: PERIOD_SCALES,
  fuseA: { a: 1, amp: 1, ma: 1e-3 },
  pricePence: { gbp: 1 },
  cableLengthMetres: { m: 1, metre: 1, meter: 1, cm: 1e-2, mm: 1e-3 },
  cableAreaMm2: { mm2: 1, sqmm: 1, mm: 1 },
};

// Days and weeks have no scale: they are listed so as not to be read as months.
const UNITS = new Set([
  ...Object.values(SCALES_BY_KEY).flatMap(Object.keys),
  'day',
  'week',
]);

/** Lower-cases `text` and spells its unit symbols in ASCII. */
export function normalizeUnitSymbols(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('ω', 'ohm')
    .replaceAll('μ', 'u')
    .replaceAll('×', 'x')
    .replace(/(^|[^a-z])(m|k|g|meg|mega|milli)[ _-]ohm/, '$1$2ohm');
}

/** Returns the unit that a normalised word names, in the singular, or null. */
export function findUnit(word) {
  return [word, word.replace(/s$/, '')].find(unit => UNITS.has(unit)) ?? null;
}

/** Returns 1 for a null `unit`, and null for one that the field cannot take. */
export function findUnitScale(fieldKey, unit) {
  return unit === null ? 1 : SCALES_BY_KEY[fieldKey]?.[unit] ?? null;
}
