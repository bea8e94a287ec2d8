// A profile is what a description remembers: `{ testType, rows }`. A row's
// `limit` is null unless it is a named alternative to the default.
import { findLimitName, getDefaultLimit } from '../limits';
import {
  isLeakageKind,
  MEASUREMENT_KINDS,
  TEST_TYPES,
} from '../measurementKinds';
import { createMatchKey } from '../text';
import {
  completeRows,
  copyResults,
  createMeasurement,
  hasElectricalResults,
} from './draftMeasurements';

const EARTH = { kind: 'earthBond' };
const INSULATION = { kind: 'insulation' };
const POLARITY = { kind: 'polarity' };

const createFullProfile = testType => ({
  testType,
  rows: TEST_TYPES[testType].kinds.map(kind => ({ kind })),
});

const PORTABLE_CLASS_I = { testType: 'ClassI', rows: [EARTH, INSULATION] };
const STATIONARY_CLASS_I = {
  testType: 'ClassI',
  rows: [
    EARTH,
    INSULATION,
    { kind: 'substituteLeakage', limit: 3.5, isPerformed: false },
  ],
};
const CLASS_II = { testType: 'ClassII', rows: [INSULATION] };

const DEFAULT_PROFILES = new Map(
  Object.entries({
    kettle: PORTABLE_CLASS_I,
    toaster: PORTABLE_CLASS_I,
    'fan heater': PORTABLE_CLASS_I,
    monitor: STATIONARY_CLASS_I,
    'desktop pc': STATIONARY_CLASS_I,
    microwave: STATIONARY_CLASS_I,
    fridge: STATIONARY_CLASS_I,
    printer: STATIONARY_CLASS_I,
    'laptop charger': CLASS_II,
    'phone charger': CLASS_II,
    'desk lamp': CLASS_II,
    'desk fan': CLASS_II,
    television: CLASS_II,
    'vacuum cleaner': CLASS_II,
    'power drill': CLASS_II,
    'iec lead': createFullProfile('Lead'),
    'extension lead': createFullProfile('Lead'),
    'surge-protected lead': {
      testType: 'Lead',
      rows: [EARTH, { ...INSULATION, testVoltage: 250 }, POLARITY],
    },
    'plug-in rcd': createFullProfile('PRCD'),
  }),
);

/** An unfamiliar description gets the rows of `assumedType`, marked `isAssumed`. */
export function getDefaultProfile(description, assumedType = 'ClassI') {
  return (
    DEFAULT_PROFILES.get(createMatchKey(description)) ?? {
      ...createFullProfile(assumedType),
      isAssumed: true,
    }
  );
}

/** Extracts the profile of a finished draft. A calculated limit is left out. */
export function extractProfile(testDraft) {
  return {
    testType: testDraft.testType,
    rows: testDraft.measurements.map(row => ({
      kind: row.kind,
      limit:
        findLimitName(row) && row.limit !== getDefaultLimit(row.kind, testDraft)
          ? row.limit
          : null,
      testVoltage: row.testVoltage,
      isPerformed: row.result !== null,
    })),
  };
}

/** The 5th edition replaced every named leakage limit with one figure. */
function isSupersededLimit({ kind }, { limitsEdition }) {
  return limitsEdition === 5 && isLeakageKind(kind);
}

/** Replaces the draft's type and rows with blank ones from `profile`. */
function applyProfile(testDraft, profile) {
  const { testType, rows } = profile;
  const typedDraft = { ...testDraft, profile, testType, setupId: null };
  return {
    ...typedDraft,
    measurements: completeRows(testType, rows, kind => ({
      kind,
      isPerformed: false,
    })).map(row =>
      createMeasurement(
        typedDraft,
        isSupersededLimit(row, testDraft) ? { ...row, limit: null } : row,
      ),
    ),
  };
}

/** Whether a new appliance's test drops a kind or loosens a limit of its profile. */
export function isLaxerThanProfile(testDraft) {
  const { applianceUuid, profile } = testDraft;
  if (applianceUuid || !profile || profile.isAssumed) {
    return false;
  }
  const listRows = source =>
    applyProfile({ ...testDraft, cable: null }, source).measurements;
  const learnedRows = listRows(extractProfile(testDraft));
  return listRows(profile).some(({ kind, limit, isPerformed }) => {
    const learnedRow = learnedRows.find(row => row.kind === kind);
    if (!learnedRow) {
      return isPerformed;
    }
    return MEASUREMENT_KINDS[kind].bound === 'maximum'
      ? learnedRow.limit > limit
      : learnedRow.limit < limit;
  });
}

function isLimitFromProfile(testDraft, { kind, limit }) {
  return (
    limit === getDefaultLimit(kind, testDraft) ||
    testDraft.profile.rows.some(row => row.kind === kind && row.limit === limit)
  );
}

/**
 * Sets the description and, for a new appliance, applies its profile. Results
 * stay, with a type, cable or limit that the engineer chose for them; a type or
 * limit that came from the previous description's profile does not.
 */
export function applyDescription(testDraft, description, profile) {
  const describedDraft = { ...testDraft, description };
  if (testDraft.applianceUuid) {
    return describedDraft;
  }
  const isTypeChosen =
    testDraft.testType !== (testDraft.profile?.testType ?? 'ClassI');
  if (isTypeChosen && testDraft.description === '') {
    return { ...describedDraft, profile };
  }
  if (!hasElectricalResults(testDraft)) {
    return applyProfile({ ...describedDraft, cable: null }, profile);
  }
  if (testDraft.testType !== testDraft.profile?.testType) {
    return describedDraft;
  }
  return copyResults(
    applyProfile(describedDraft, profile),
    testDraft.measurements,
    (sourceRow, row) =>
      isLimitFromProfile(testDraft, sourceRow) ? row.limit : sourceRow.limit,
  );
}
