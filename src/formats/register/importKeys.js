// An import key is stored with each imported test, and is made only from the
// row's own text. Changing its format makes old files import a second time.
//
//   appliance ID, wall-clock minute, outcome, results | hash of appliance details
import MurmurHash3 from 'imurmurhash';
import { parseReading } from '../../domain/measurements';

const DETAIL_KEYS = [
  'siteName',
  'locationName',
  'description',
  'make',
  'model',
  'serial',
  'fuseA',
  'pricePence',
  'applianceNotes',
  'testType',
];

/** Gives equal text for equal results, in any order and with any zero padding. */
export function createResultsKey(measurements) {
  return measurements
    .filter(({ result }) => result !== null)
    .map(({ kind, result }) => {
      const reading = parseReading(result);
      return `${kind}=${reading ? reading.comparator + reading.value : result}`;
    })
    .sort()
    .join(' ');
}

/** Seconds are left out, because a spreadsheet drops them when it saves. */
export function createImportKey({ idKey, localDate, time, values, test }) {
  const details = DETAIL_KEYS.map(key => values[key]).join('\t');
  return [
    idKey,
    localDate,
    time ? time.hours * 60 + time.minutes : 0,
    values.outcome === 'fail' ? 'fail' : 'pass',
    createResultsKey(test.measurements),
    new MurmurHash3(details).result(),
  ].join('\t');
}

/** Returns the part of an import key that identifies the test. */
export function getTestIdentity(importKey) {
  return importKey.slice(0, importKey.lastIndexOf('\t'));
}
