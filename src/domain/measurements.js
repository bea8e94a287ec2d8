// A measurement is `{ kind, limit, result, testVoltage }`. `result` is text
// ('0.06', '>19.99', 'Pass', 'Correct'), null for Not Tested, or '' while a
// draft's row is blank. `limit` is null for polarity and for an imported
// reading whose file gave none.
import { MEASUREMENT_KINDS } from './measurementKinds';
import { parseDecimal } from './numbers';

/** Returns the words that stand for a result without a number. */
export function getResultWords(kind) {
  return kind === 'polarity'
    ? { pass: 'Correct', fail: 'Incorrect' }
    : { pass: 'Pass', fail: 'Fail' };
}

/** Parses '0.06' or '>19.99' to `{ comparator, value }`; null otherwise. */
export function parseReading(result) {
  const text = result?.trim() ?? '';
  const comparator = /^[<>]/.test(text) ? text[0] : '';
  const value = parseDecimal(text.slice(comparator.length));
  return value === null ? null : { comparator, value };
}

/** Returns the stored spelling of a result; null if `text` is not one. */
export function normalizeResult(kind, text) {
  const trimmedText = text.trim();
  if (kind !== 'polarity' && parseReading(trimmedText)) {
    return trimmedText
      .replace(/\s/g, '')
      .replace(',', '.')
      .replace(/^([<>]?)\./, (match, comparator) => `${comparator}0.`)
      .replace(/\.$/, '');
  }
  const words = Object.values(getResultWords(kind));
  return (
    words.find(word => word.toLowerCase() === trimmedText.toLowerCase()) ?? null
  );
}

/** A bounded reading passes only when every value that it allows passes. */
function isWithinLimit({ comparator, value }, bound, limit) {
  return bound === 'maximum'
    ? comparator !== '>' && value <= limit
    : comparator !== '<' && value >= limit;
}

/**
 * @returns {'pass' | 'fail' | 'notTested' | 'noLimit' | 'blank' | 'invalid'}
 */
export function evaluateMeasurement({ kind, limit, result }) {
  if (result === null) {
    return 'notTested';
  }
  if (result.trim() === '') {
    return 'blank';
  }
  const { bound } = MEASUREMENT_KINDS[kind];
  const reading = bound && parseReading(result);
  if (reading) {
    if (limit === null) {
      return 'noLimit';
    }
    return isWithinLimit(reading, bound, limit) ? 'pass' : 'fail';
  }
  const word = normalizeResult(kind, result);
  if (word === null) {
    return 'invalid';
  }
  return word === getResultWords(kind).pass ? 'pass' : 'fail';
}

/** Adds `comparator` to a typed reading, or removes it if it is already there. */
export function toggleComparator(result, comparator) {
  const digits = (result ?? '').replace(/[<>a-z]/gi, '');
  return result?.startsWith(comparator) ? digits : comparator + digits;
}

/** Adds to each row its `occurrenceIndex` among the rows of its kind. */
export function indexRows(rows) {
  return rows.map((row, rowIndex) => ({
    ...row,
    occurrenceIndex: rows
      .slice(0, rowIndex)
      .filter(({ kind }) => kind === row.kind).length,
  }));
}

/** Returns the counterpart in `rows` of an indexed row, or null. */
export function findRow(rows, { kind, occurrenceIndex }) {
  return rows.filter(row => row.kind === kind)[occurrenceIndex] ?? null;
}

/** Numbers a repeated kind from its second row: "Earth bond 2". */
export function formatRowLabel(measurements, rowIndex) {
  const { kind, occurrenceIndex } = indexRows(measurements)[rowIndex];
  const { label } = MEASUREMENT_KINDS[kind];
  return occurrenceIndex > 0 ? `${label} ${occurrenceIndex + 1}` : label;
}

export function formatResult({ kind, result }) {
  if (result === null) {
    return 'Not Tested';
  }
  return parseReading(result)
    ? `${result} ${MEASUREMENT_KINDS[kind].unit}`
    : result;
}

export function formatLimit({ kind, limit }) {
  const { bound, unit } = MEASUREMENT_KINDS[kind];
  if (bound === null) {
    return getResultWords(kind).pass;
  }
  if (limit === null) {
    return 'not recorded';
  }
  return `${bound === 'maximum' ? '≤' : '≥'} ${limit} ${unit}`;
}
