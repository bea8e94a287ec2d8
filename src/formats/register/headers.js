import { FIELDS } from './fields';
import { findUnit, findUnitScale, normalizeUnitSymbols } from './units';

const MAX_HEADER_LENGTH = 80;
// The conditions of a test, as in "Earth bond 200 mA" or "Insulation @ 500V".
const CONDITION_PATTERN = /\b(\d{2,4}) ?(v ?dc|v|ma|a)\b/;
// As in "Earth in ohms" or "Date (dd/mm/yyyy)".
const FILLER_PATTERN = /\b(in|dd.mm.yy(yy)?)\b/;

/**
 * Reduces "Insulation 250V (MΩ)" to
 * `{ name: 'insulation', unit: 'mohm', testVoltage: 250 }`.
 */
export function parseHeader(header) {
  const text = normalizeUnitSymbols(header.slice(0, MAX_HEADER_LENGTH))
    .replace('#', ' no')
    .replaceAll('_', ' ')
    .replace(FILLER_PATTERN, '');
  const condition = CONDITION_PATTERN.exec(text);
  const words = text.replace(CONDITION_PATTERN, '').match(/[a-z0-9]+/g) ?? [];
  const unitIndex = words.findLastIndex(word => word !== 'limit');
  const unit = unitIndex > 0 ? findUnit(words[unitIndex]) : null;
  return {
    name: words.filter((word, index) => !unit || index !== unitIndex).join(''),
    unit,
    testVoltage: condition?.[2][0] === 'v' ? Number(condition[1]) : null,
  };
}

const KEYS_BY_EXPORTED_NAME = new Map(
  FIELDS.map(({ key, header }) => [parseHeader(header).name, key]),
);

function matchName(name) {
  if (KEYS_BY_EXPORTED_NAME.has(name)) {
    return { key: KEYS_BY_EXPORTED_NAME.get(name), rank: 0 };
  }
  for (const { key, patterns } of FIELDS) {
    const patternIndex = patterns.findIndex(pattern => pattern.test(name));
    if (patternIndex !== -1) {
      return { key, rank: patternIndex + 1 };
    }
  }
  return null;
}

/** Returns `{ key, rank }` or null. A lower rank is a more certain match. */
export function matchHeader(header) {
  const { name, unit } = parseHeader(header);
  const match = matchName(name);
  return match && findUnitScale(match.key, unit) !== null ? match : null;
}
