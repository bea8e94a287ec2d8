// A history is one appliance's test records, oldest first: by test time, then
// by insertion order. A failure is `{ testedAt, kinds, rows }`. `rows` lists what
// a retest must repeat, as `{ kind, occurrenceIndex, isSuspected }`, and `kinds`
// names those that are known to have failed.
import { removeDuplicates } from './collections';
import { evaluateMeasurement, findRow, indexRows } from './measurements';

/** A reading without a limit passed only if its file stated no failure. */
function hasPassedRow({ measurements, statedFailure }, row) {
  const measurement = findRow(measurements, row);
  const status = measurement && evaluateMeasurement(measurement);
  return status === 'pass' || (status === 'noLimit' && !statedFailure);
}

function listUnrepeatedRows(failure, test) {
  return failure.rows.filter(row => !hasPassedRow(test, row));
}

/** Lists the kinds of the rows of `failure` that `test` has not passed. */
export function listUnrepeatedKinds(failure, test) {
  return removeDuplicates(
    listUnrepeatedRows(failure, test).map(({ kind }) => kind),
  );
}

export function canResolveFailure(failure, test) {
  return (
    test.electricalStatus === 'pass' &&
    (listUnrepeatedRows(failure, test).length === 0 ||
      (test.overallStatus === 'pass' && Boolean(test.notes?.trim())))
  );
}

/** A stored pass, such as an imported one, outweighs rows that are only suspected. */
function isResolvedByRecord(failure, test) {
  return (
    canResolveFailure(failure, test) ||
    (test.overallStatus === 'pass' &&
      test.electricalStatus === 'pass' &&
      listUnrepeatedRows(failure, test).every(row => row.isSuspected))
  );
}

/** A stated failure of unknown cause counts as electrical. */
function isElectricalFailure({
  electricalStatus,
  statedFailure,
  visualStatus,
}) {
  return (
    electricalStatus === 'fail' ||
    (Boolean(statedFailure) && visualStatus !== 'fail')
  );
}

/**
 * Lists the failed rows or, without one, the rows that could explain a stated
 * failure: a tester applies its own limits, and a file may omit them.
 */
function listRowsToRepeat({ measurements, statedFailure }) {
  const selectRows = (status, isSuspected) =>
    indexRows(measurements)
      .filter(row => evaluateMeasurement(row) === status)
      .map(({ kind, occurrenceIndex }) => ({
        kind,
        occurrenceIndex,
        isSuspected,
      }));
  const failedRows = selectRows('fail', false);
  return failedRows.length > 0
    ? failedRows
    : selectRows(statedFailure === 'tester' ? 'pass' : 'noLimit', true);
}

/** Returns the electrical failure that no later test has resolved, or null. */
export function findUnresolvedFailure(history) {
  let failure = null;
  for (const test of history) {
    if (isElectricalFailure(test)) {
      const rows = [
        ...(failure ? listUnrepeatedRows(failure, test) : []),
        ...listRowsToRepeat(test),
      ];
      const kinds = removeDuplicates(
        rows.filter(row => !row.isSuspected).map(({ kind }) => kind),
      );
      failure = { testedAt: test.testedAt, kinds, rows };
    } else if (failure && isResolvedByRecord(failure, test)) {
      failure = null;
    }
  }
  return failure;
}
