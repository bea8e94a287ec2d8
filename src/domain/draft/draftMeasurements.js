// Pure updates to a test draft's electrical rows. A draft's measurement also has
// `isPerformed`, which tells Quick Test whether Pass covers that row.
import { calculateCableResistance } from '../cableResistance';
import { getDefaultLimit } from '../limits';
import {
  DEFAULT_TEST_VOLTAGE,
  isLeakageKind,
  TEST_TYPES,
} from '../measurementKinds';
import {
  evaluateMeasurement,
  findRow,
  getResultWords,
  indexRows,
} from '../measurements';

const hasResult = ({ result }) => Boolean(result?.trim());

function getDraftLimit(testDraft, kind) {
  return kind === 'earthBond' && testDraft.cable
    ? calculateCableResistance(testDraft.cable).earthLimitOhms
    : getDefaultLimit(kind, testDraft);
}

/**
 * Creates a blank row. Missing fields take the draft's defaults. Many testers
 * cannot measure leakage, so Pass does not claim it unless told to.
 */
export function createMeasurement(
  testDraft,
  { kind, limit, testVoltage, isPerformed = !isLeakageKind(kind) },
) {
  return {
    kind,
    limit: limit ?? getDraftLimit(testDraft, kind),
    result: '',
    testVoltage:
      kind === 'insulation' ? testVoltage ?? DEFAULT_TEST_VOLTAGE : null,
    isPerformed,
  };
}

/** Lists the type's kinds in order, then any other kinds that `rows` hold. */
export function completeRows(testType, rows, createMissingRow) {
  const typeKinds = TEST_TYPES[testType].kinds;
  return [
    ...typeKinds.flatMap(kind => {
      const rowsOfKind = rows.filter(row => row.kind === kind);
      return rowsOfKind.length > 0 ? rowsOfKind : [createMissingRow(kind)];
    }),
    ...rows.filter(row => !typeKinds.includes(row.kind)),
  ];
}

export function listRowsDroppedByType({ measurements }, testType) {
  return measurements.filter(
    ({ kind }) => !TEST_TYPES[testType].kinds.includes(kind),
  );
}

export function changeTestType(testDraft, testType) {
  const typedDraft = { ...testDraft, testType, setupId: null };
  const droppedRows = listRowsDroppedByType(testDraft, testType);
  const keptRows = testDraft.measurements
    .filter(row => !droppedRows.includes(row))
    .map(row => ({ ...row, limit: getDraftLimit(typedDraft, row.kind) }));
  return {
    ...typedDraft,
    measurements: completeRows(testType, keptRows, kind =>
      createMeasurement(typedDraft, { kind }),
    ),
  };
}

export function updateMeasurement(testDraft, rowIndex, changes) {
  return {
    ...testDraft,
    measurements: testDraft.measurements.map((row, index) =>
      index === rowIndex ? { ...row, ...changes } : row,
    ),
  };
}

function markEditedByHand(testDraft) {
  return testDraft.source === 'tester'
    ? { ...testDraft, source: 'manual' }
    : testDraft;
}

/** An imported row without a limit gets one, so that the new result is judged. */
export function setResult(testDraft, rowIndex, result) {
  const { kind, limit } = testDraft.measurements[rowIndex];
  return updateMeasurement(markEditedByHand(testDraft), rowIndex, {
    result,
    limit: limit ?? getDraftLimit(testDraft, kind),
  });
}

export function setLimit(testDraft, rowIndex, limit) {
  const isEarthRow = testDraft.measurements[rowIndex].kind === 'earthBond';
  return updateMeasurement(
    isEarthRow ? { ...testDraft, cable: null } : testDraft,
    rowIndex,
    { limit },
  );
}

/** Sets the limit of every earth row from `cable`: `{ lengthMetres, areaMm2 }`. */
export function applyCable(testDraft, cable) {
  const limit = getDraftLimit({ ...testDraft, cable }, 'earthBond');
  return {
    ...testDraft,
    cable,
    measurements: testDraft.measurements.map(row =>
      row.kind === 'earthBond' ? { ...row, limit } : row,
    ),
  };
}

/** A repeated kind follows its siblings and takes their limit and voltage. */
export function addMeasurement(testDraft, kind) {
  const { measurements } = testDraft;
  const siblingIndex = measurements.findLastIndex(row => row.kind === kind);
  const row = createMeasurement(testDraft, {
    ...measurements[siblingIndex],
    kind,
    isPerformed: true,
  });
  const rowIndex = siblingIndex === -1 ? measurements.length : siblingIndex + 1;
  return {
    ...testDraft,
    measurements: measurements.toSpliced(rowIndex, 0, row),
  };
}

/**
 * Applies `getChanges(item, row)` to the nth row of a kind for the nth item of
 * that kind, adding missing rows.
 */
export function updateRowsByKind(testDraft, items, getChanges) {
  let draft = testDraft;
  // An added row copies its sibling, so every row is added before any changes.
  for (const item of indexRows(items)) {
    if (!findRow(draft.measurements, item)) {
      draft = addMeasurement(draft, item.kind);
    }
  }
  const matches = indexRows(draft.measurements).map(row => findRow(items, row));
  return {
    ...draft,
    measurements: draft.measurements.map((row, index) =>
      matches[index] ? { ...row, ...getChanges(matches[index], row) } : row,
    ),
  };
}

/**
 * Copies the results of `sourceRows` into the draft's own rows, adding only the
 * rows that a result needs. `selectLimit(sourceRow, row)` gives the limit of
 * each row that receives a result.
 */
export function copyResults(testDraft, sourceRows, selectLimit) {
  const copiedRows = indexRows(sourceRows).filter(
    (row, index) =>
      findRow(testDraft.measurements, row) ||
      sourceRows
        .slice(index)
        .some(other => other.kind === row.kind && hasResult(other)),
  );
  return updateRowsByKind(testDraft, copiedRows, (sourceRow, row) => ({
    result: sourceRow.result,
    ...(hasResult(sourceRow) && {
      limit: selectLimit(sourceRow, row),
      testVoltage: sourceRow.testVoltage,
      isPerformed: true,
    }),
  }));
}

/** The first row of each of the type's kinds stays; it can be Not Tested. */
export function isRemovableMeasurement({ testType, measurements }, rowIndex) {
  const { kind } = measurements[rowIndex];
  return (
    !TEST_TYPES[testType]?.kinds.includes(kind) ||
    measurements.findIndex(row => row.kind === kind) !== rowIndex
  );
}

export function removeMeasurement(testDraft, rowIndex) {
  return {
    ...markEditedByHand(testDraft),
    measurements: testDraft.measurements.toSpliced(rowIndex, 1),
  };
}

export function isBlankMeasurement(measurement) {
  return evaluateMeasurement(measurement) === 'blank';
}

export function fillBlankResults(testDraft, getResult) {
  const addsResult = testDraft.measurements.some(
    row => isBlankMeasurement(row) && getResult(row) !== null,
  );
  return {
    ...(addsResult ? markEditedByHand(testDraft) : testDraft),
    measurements: testDraft.measurements.map(row =>
      isBlankMeasurement(row) ? { ...row, result: getResult(row) } : row,
    ),
  };
}

export function applyPresetResults(testDraft) {
  return fillBlankResults(testDraft, ({ kind }) => getResultWords(kind).pass);
}

export function markRemainingNotTested(testDraft) {
  return fillBlankResults(testDraft, () => null);
}

export function hasElectricalResults({ measurements, statedFailure }) {
  return statedFailure !== null || measurements.some(hasResult);
}
