// A history is one appliance's test records, oldest first: by test time, then
// by insertion order.
import { removeDuplicates } from './collections';
import { evaluateMeasurement } from './measurements';

function listKinds(measurements, statuses) {
  return measurements
    .filter(measurement => statuses.includes(evaluateMeasurement(measurement)))
    .map(({ kind }) => kind);
}

/** Lists the failed measurement kinds that `test` has not passed. */
export function listUnrepeatedKinds(failure, test) {
  const passedKinds = listKinds(test.measurements, ['pass', 'noLimit']);
  return failure.kinds.filter(kind => !passedKinds.includes(kind));
}

export function canResolveFailure(failure, test) {
  return (
    test.electricalStatus === 'pass' &&
    (listUnrepeatedKinds(failure, test).length === 0 ||
      (test.overallStatus === 'pass' && Boolean(test.notes?.trim())))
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
 * Returns `{ testedAt, kinds }` for an electrical failure that no later test in
 * `history` has resolved, or null. `kinds` is empty when the cause is unknown.
 */
export function findUnresolvedFailure(history) {
  let failure = null;
  for (const test of history) {
    if (isElectricalFailure(test)) {
      failure = {
        testedAt: test.testedAt,
        kinds: removeDuplicates([
          ...(failure ? listUnrepeatedKinds(failure, test) : []),
          ...listKinds(test.measurements, ['fail']),
        ]),
      };
    } else if (failure && canResolveFailure(failure, test)) {
      failure = null;
    }
  }
  return failure;
}
