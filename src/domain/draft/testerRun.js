// Pure updates to a test draft around a tester run. The nth step or reading of
// a kind belongs to the draft's nth row of that kind.
import { evaluateMeasurement } from '../measurements';
import {
  addMeasurement,
  applyCable,
  changeTestType,
  updateMeasurement,
} from './draftMeasurements';

const isFailedRow = row => evaluateMeasurement(row) === 'fail';

function listRowIndexes({ measurements }, kind) {
  return measurements.flatMap((row, index) => (row.kind === kind ? index : []));
}

/** Applies `getChanges(item, row)` to each item's row, adding missing rows. */
function updateRowsByKind(testDraft, items, getChanges) {
  const matches = items.map((item, index) => ({
    item,
    occurrence: items.slice(0, index).filter(({ kind }) => kind === item.kind)
      .length,
  }));
  let draft = testDraft;
  // An added row copies its sibling, so every row is added before any changes.
  for (const { item, occurrence } of matches) {
    if (occurrence === listRowIndexes(draft, item.kind).length) {
      draft = addMeasurement(draft, item.kind);
    }
  }
  for (const { item, occurrence } of matches) {
    const rowIndex = listRowIndexes(draft, item.kind)[occurrence];
    const changes = getChanges(item, draft.measurements[rowIndex]);
    draft = updateMeasurement(draft, rowIndex, changes);
  }
  return draft;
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
      isFailedRow(row) ? row : { ...row, ...changes },
    ),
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
      : changeTestType(ownDraft, setup.testType);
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

/** The source is manual if a failing result from outside the run remains. */
export function applyCompletedRun(testDraft, { readings, isFailedByTester }) {
  const completedDraft = applyReadings(
    updateUnfailedRows(testDraft, { result: null }),
    readings,
  );
  const resultCount = completedDraft.measurements.filter(
    ({ result }) => result !== null,
  ).length;
  return {
    ...completedDraft,
    source: resultCount === readings.length ? 'tester' : 'manual',
    statedFailure: isFailedByTester ? 'tester' : null,
  };
}
