// Pure updates to a test draft around a tester run. The nth step or reading of
// a kind belongs to the draft's nth row of that kind.
import { evaluateMeasurement } from '../measurements';
import {
  applyCable,
  changeTestType,
  listRowsDroppedByType,
  updateRowsByKind,
} from './draftMeasurements';

/** The tester applies its own limits, so any result may be what it failed. */
function isFailedRow({ statedFailure }, row) {
  const status = evaluateMeasurement(row);
  return status === 'fail' || (status === 'pass' && statedFailure !== null);
}

/** Undoes the limits of the draft's custom setup, except those edited since. */
function restoreOwnLimits(testDraft) {
  return {
    ...testDraft,
    measurements: testDraft.measurements.map(({ limitOverride, ...row }) =>
      testDraft.setupId && limitOverride?.setupLimit === row.limit
        ? { ...row, limit: limitOverride.ownLimit }
        : row,
    ),
  };
}

function getLimitChanges({ cable }, step, row) {
  if (step.limit === null || (step.kind === 'earthBond' && cable)) {
    return {};
  }
  return {
    limit: step.limit,
    limitOverride: { setupLimit: step.limit, ownLimit: row.limit },
  };
}

/** A failing result stays until a step or a reading of its own replaces it. */
function updateUnfailedRows(testDraft, changes) {
  return {
    ...testDraft,
    measurements: testDraft.measurements.map(row =>
      isFailedRow(testDraft, row) ? row : { ...row, ...changes },
    ),
  };
}

/** A setup changes the type without a confirmation, so it drops no failing row. */
function changeSetupType(testDraft, testType) {
  const typedDraft = changeTestType(testDraft, testType);
  const failedRows = listRowsDroppedByType(testDraft, testType).filter(row =>
    isFailedRow(testDraft, row),
  );
  return {
    ...typedDraft,
    measurements: [...typedDraft.measurements, ...failedRows],
  };
}

/** Prepares blank rows for `setup`. Only a completed run clears statedFailure. */
export function applySetup(testDraft, setup) {
  const restoredDraft = restoreOwnLimits(testDraft);
  const ownDraft = testDraft.cable
    ? applyCable(restoredDraft, testDraft.cable)
    : restoredDraft;
  const typedDraft =
    setup.testType === testDraft.testType
      ? ownDraft
      : changeSetupType(ownDraft, setup.testType);
  const preparedDraft = updateRowsByKind(
    updateUnfailedRows(typedDraft, { result: '', isPerformed: false }),
    setup.steps,
    (step, row) => ({
      result: '',
      isPerformed: true,
      ...getLimitChanges(testDraft, step, row),
    }),
  );
  return { ...preparedDraft, setupId: setup.id, source: 'manual' };
}

/** Returns a view of the draft with the readings received so far. */
export function applyReadings(testDraft, readings) {
  return updateRowsByKind(testDraft, readings, ({ result }) => ({ result }));
}

/**
 * If a failing result from outside the run remains, the source is manual and an
 * earlier stated failure stands.
 */
export function applyCompletedRun(testDraft, { readings, isFailedByTester }) {
  const completedDraft = applyReadings(
    updateUnfailedRows(testDraft, { result: null }),
    readings,
  );
  const resultCount = completedDraft.measurements.filter(
    ({ result }) => result !== null,
  ).length;
  const hasEarlierResults = resultCount > readings.length;
  const earlierFailure = hasEarlierResults ? testDraft.statedFailure : null;
  return {
    ...completedDraft,
    source: hasEarlierResults ? 'manual' : 'tester',
    statedFailure: isFailedByTester ? 'tester' : earlierFailure,
  };
}
