import {
  formatApplianceDetails,
  parseApplianceDetails,
} from '../applianceDetails';
import { findUnresolvedFailure } from '../failureHistory';
import { isLeakageKind, MEASUREMENT_KINDS } from '../measurementKinds';
import { findRow, indexRows } from '../measurements';
import {
  changeTestType,
  completeRows,
  copyResults,
  createMeasurement,
  hasElectricalResults,
} from './draftMeasurements';

export const STEPS = ['Appliance', 'Visual', 'Electrical', 'Finish'];
export const MAX_REPAIR_CODE_COUNT = 3;

const EMPTY_RESULTS = {
  visualStatus: null,
  visualAnswers: {},
  statedFailure: null,
  source: 'manual',
  repairCodes: [],
  chargeCode: null,
  repairInfo: '',
  notes: '',
  photos: [],
};

/**
 * Creates the draft of a new appliance's test. `id` becomes the record's UUID.
 * `generatedId` is `{ applianceId, number }`.
 */
export function createTestDraft({
  id,
  siteId,
  generatedId,
  locationName,
  retestPeriods,
  settings,
}) {
  const testDraft = {
    id,
    mode: 'new',
    step: STEPS[0],
    isEdited: false,
    siteId,
    limitsEdition: settings.limitsEdition,
    generatedId,
    applianceUuid: null,
    // idText is the field's text. It becomes applianceId once it is looked up.
    idText: generatedId.applianceId,
    applianceId: generatedId.applianceId,
    locationName,
    ...loadDetails({}),
    visualMode: settings.extendedVisual ? 'extended' : 'basic',
    measurements: [],
    cable: null,
    testedAt: null,
    visualRetestMonths: null,
    electricalRetestMonths: null,
    ...retestPeriods,
    ...EMPTY_RESULTS,
  };
  return changeTestType(testDraft, 'ClassI');
}

export function getTestCable({ cableLengthMetres, cableAreaMm2 }) {
  return cableLengthMetres && cableAreaMm2
    ? { lengthMetres: cableLengthMetres, areaMm2: cableAreaMm2 }
    : null;
}

function createRetestMeasurements(testDraft, history) {
  const testsOfType = history.filter(
    ({ testType }) => testType === testDraft.testType,
  );
  const lastPass = testsOfType.findLast(
    ({ electricalStatus }) => electricalStatus === 'pass',
  );
  const rowsToRepeat = findUnresolvedFailure(history)?.rows ?? [];
  const isPerformedKind = kind =>
    (!lastPass && !isLeakageKind(kind)) ||
    rowsToRepeat.some(row => row.kind === kind) ||
    Boolean(
      lastPass?.measurements.some(
        row => row.kind === kind && row.result !== null,
      ),
    );

  // An imported test may lack a limit or a voltage that an earlier test has.
  const findLatestValue = (row, field) =>
    testsOfType
      .map(test => findRow(test.measurements, row)?.[field])
      .findLast(Boolean);

  const rows = completeRows(
    testDraft.testType,
    testsOfType.at(-1)?.measurements ?? [],
    kind => ({ kind }),
  );
  return indexRows(rows).map(row =>
    createMeasurement(testDraft, {
      kind: row.kind,
      limit: findLatestValue(row, 'limit'),
      testVoltage: findLatestValue(row, 'testVoltage'),
      isPerformed: isPerformedKind(row.kind),
    }),
  );
}

/** `loadedDetails` keeps the form as it was loaded, for selectChangedDetails. */
function loadDetails(appliance) {
  const loadedDetails = formatApplianceDetails(appliance);
  return { ...loadedDetails, loadedDetails };
}

/**
 * Returns the appliance fields that were edited in the draft. Saving only these
 * keeps an edit or an import that reached the appliance while the draft was open.
 */
export function selectChangedDetails(testDraft) {
  const loadedDetails = parseApplianceDetails(testDraft.loadedDetails);
  return Object.fromEntries(
    Object.entries(parseApplianceDetails(testDraft)).filter(
      ([field, value]) => value !== loadedDetails[field],
    ),
  );
}

/** Turns a fresh draft into a retest: the appliance's own settings, no results. */
export function loadAppliance(testDraft, appliance, history) {
  const findLatestValue = field =>
    history.findLast(test => test[field])?.[field];
  const retestDraft = {
    ...testDraft,
    ...loadDetails(appliance),
    applianceUuid: appliance.id,
    idText: appliance.applianceId,
    applianceId: appliance.applianceId,
    testType: findLatestValue('testType') ?? appliance.testType,
    cable: getTestCable(
      history.findLast(({ source }) => source !== 'import') ??
        history.at(-1) ??
        {},
    ),
    visualRetestMonths:
      findLatestValue('visualRetestMonths') ?? testDraft.visualRetestMonths,
    electricalRetestMonths:
      findLatestValue('electricalRetestMonths') ??
      testDraft.electricalRetestMonths,
  };
  return {
    ...retestDraft,
    measurements: retestDraft.testType
      ? createRetestMeasurements(retestDraft, history)
      : [],
  };
}

export function createEditDraft(testRecord, settings) {
  return {
    ...testRecord,
    ...loadDetails({
      ...testRecord,
      notes: testRecord.applianceNotes,
    }),
    mode: 'edit',
    step: STEPS[0],
    isEdited: false,
    limitsEdition: settings.limitsEdition,
    idText: testRecord.applianceId,
    locationName: testRecord.locationName ?? '',
    cable: getTestCable(testRecord),
    repairInfo: testRecord.repairInfo ?? '',
    notes: testRecord.notes ?? '',
  };
}

export function hasDraftResults(testDraft) {
  return (
    testDraft.visualStatus !== null ||
    Object.keys(testDraft.visualAnswers).length > 0 ||
    hasElectricalResults(testDraft) ||
    testDraft.photos.length > 0
  );
}

/** An earth limit belongs to one appliance; of any other, the stricter holds. */
function selectTransferredLimit({ kind, limit }, targetRow) {
  if (kind === 'earthBond' || limit === null) {
    return targetRow.limit;
  }
  const selectStricter =
    MEASUREMENT_KINDS[kind].bound === 'maximum' ? Math.min : Math.max;
  return selectStricter(limit, targetRow.limit);
}

/** A known appliance keeps its own type; any other takes that of the readings. */
function transferTestType(sourceDraft, targetDraft) {
  const hasOwnType = targetDraft.applianceUuid && targetDraft.testType;
  return hasOwnType || !hasElectricalResults(sourceDraft)
    ? targetDraft
    : changeTestType(targetDraft, sourceDraft.testType);
}

/** Moves results that were entered under the wrong ID to the right appliance. */
export function transferResults(sourceDraft, targetDraft) {
  return {
    ...copyResults(
      transferTestType(sourceDraft, targetDraft),
      sourceDraft.measurements,
      selectTransferredLimit,
    ),
    ...Object.fromEntries(
      Object.keys(EMPTY_RESULTS).map(field => [field, sourceDraft[field]]),
    ),
    isEdited: true,
    visualMode: sourceDraft.visualMode,
    testedAt: sourceDraft.testedAt,
  };
}
