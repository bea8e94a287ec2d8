// A mapping is parallel to a register's headers: a field key, or null to ignore.
import { groupItems } from '../../domain/collections';
import { MEASUREMENT_KINDS } from '../../domain/measurementKinds';
import { readCellText } from './cellText';
import { FIELDS } from './fields';
import { matchHeader } from './headers';
import { findOutcome } from './wordCells';

const RESULT_KEYS = Object.keys(MEASUREMENT_KINDS);
// Ignoring the second of two such columns could hide a failure.
const REPEATABLE_KEYS = ['outcome', ...RESULT_KEYS];
const TEST_KEYS = [
  ...REPEATABLE_KEYS,
  'testDate',
  'visualStatus',
  'electricalStatus',
];

export const IMPORT_FIELDS = FIELDS.map(({ key, label }) => ({
  value: key,
  label,
}));

/** Chooses among the columns whose headers all match the field `key`. */
function selectColumns(register, key, matches) {
  if (matches.length === 1 || RESULT_KEYS.includes(key)) {
    return matches;
  }
  // A "Status" column may hold "In use" while "Result" holds the outcome.
  const outcomeMatches = matches.filter(
    ({ index }) =>
      key === 'outcome' &&
      register.rows.some(({ cells }) => findOutcome(cells[index] ?? '')),
  );
  const bestMatch = matches.reduce((best, match) =>
    match.rank < best.rank ? match : best,
  );
  return outcomeMatches.length > 0 ? outcomeMatches : [bestMatch];
}

export function detectColumnMapping(register) {
  const mapping = register.headers.map(() => null);
  const matches = register.headers
    .map((header, index) => ({ ...matchHeader(header), index }))
    .filter(match => match.key);
  for (const [key, candidates] of groupItems(matches, match => match.key)) {
    for (const { index } of selectColumns(register, key, candidates)) {
      mapping[index] = key;
    }
  }
  return mapping;
}

/** Returns the column's first value, or '' if it has none. */
export function getSampleValue(register, columnIndex) {
  const row = register.rows.find(({ cells }) =>
    readCellText(cells[columnIndex]),
  );
  return readCellText(row?.cells[columnIndex]);
}

/** Returns the message for a mapping that cannot be imported, or null. */
export function findMappingError(mapping) {
  if (!mapping.includes('applianceId')) {
    return 'Choose the column that holds the appliance ID';
  }
  const repeatedField = FIELDS.find(
    ({ key }) =>
      !REPEATABLE_KEYS.includes(key) &&
      mapping.indexOf(key) !== mapping.lastIndexOf(key),
  );
  if (repeatedField) {
    return `Choose “${repeatedField.label}” for one column only`;
  }
  if (!TEST_KEYS.some(key => mapping.includes(key))) {
    return null;
  }
  if (!mapping.includes('testDate')) {
    return 'Choose the column that holds the test date, or ignore the test columns';
  }
  return mapping.includes('outcome')
    ? null
    : 'Choose the column that says Pass or Fail, or ignore the test columns';
}

export function needsDefaultSite(register, mapping) {
  const customerIndex = mapping.indexOf('customerName');
  const siteIndex = mapping.indexOf('siteName');
  return register.rows.some(
    ({ cells }) =>
      !readCellText(cells[customerIndex]) || !readCellText(cells[siteIndex]),
  );
}
