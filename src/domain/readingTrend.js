import { MEASUREMENT_KINDS } from './measurementKinds';
import {
  evaluateMeasurement,
  findRow,
  indexRows,
  parseReading,
} from './measurements';

const WORSENING_FACTOR = 2;
// A change far from the limit is probe contact or humidity, not a trend.
const NEAR_MAXIMUM_FRACTION = 0.5;
const NEAR_MINIMUM_MULTIPLE = 10;

/** Returns the last result of the row at `rowIndex` in `history`, or null. */
export function findPreviousResult(history, measurements, rowIndex) {
  const row = indexRows(measurements)[rowIndex];
  return (
    history
      .map(test => findRow(test.measurements, row)?.result)
      .findLast(Boolean) ?? null
  );
}

/** Whether a passing reading is certainly twice as bad as before, and near its limit. */
export function isMuchWorse(measurement, previousResult) {
  const current = parseReading(measurement.result);
  const previous = parseReading(previousResult);
  if (!current || !previous || evaluateMeasurement(measurement) !== 'pass') {
    return false;
  }
  if (MEASUREMENT_KINDS[measurement.kind].bound === 'maximum') {
    return (
      current.comparator === '' &&
      previous.comparator !== '>' &&
      current.value >= previous.value * WORSENING_FACTOR &&
      current.value >= measurement.limit * NEAR_MAXIMUM_FRACTION
    );
  }
  return (
    current.comparator === '' &&
    previous.comparator !== '<' &&
    current.value * WORSENING_FACTOR <= previous.value &&
    current.value <= measurement.limit * NEAR_MINIMUM_MULTIPLE
  );
}

/**
 * Lists `{ kind, points }` for each kind with numeric results in `history`. A
 * point is one test's worst reading of that kind.
 */
export function listReadingSeries(history) {
  return Object.entries(MEASUREMENT_KINDS)
    .map(([kind, { bound }]) => ({
      kind,
      points: history.flatMap(({ id, testedAt, measurements }) => {
        const points = measurements
          .filter(row => row.kind === kind && parseReading(row.result))
          .map(row => ({
            ...row,
            id,
            testedAt,
            value: parseReading(row.result).value,
          }))
          .sort((left, right) => left.value - right.value);
        return bound === 'maximum' ? points.slice(-1) : points.slice(0, 1);
      }),
    }))
    .filter(({ points }) => points.length > 0);
}

/** Selects the trend that best explains `testRecord`: a failed kind, or else the first. */
export function selectKeySeries(testRecord, history) {
  const trends = listReadingSeries(history).filter(
    ({ points }) => points.length > 1,
  );
  const failedKind = testRecord.measurements.find(
    row => evaluateMeasurement(row) === 'fail',
  )?.kind;
  return trends.find(({ kind }) => kind === failedKind) ?? trends[0] ?? null;
}
