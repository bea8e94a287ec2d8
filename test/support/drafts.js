import {
  changeTestType,
  markRemainingNotTested,
  setResult,
} from '../../src/domain/draft/draftMeasurements';
import {
  createTestDraft,
  loadAppliance,
} from '../../src/domain/draft/testDraft';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';

/** Gives an earth limit of 0.21 Ω. */
export const TEN_METRE_CABLE = { lengthMetres: 10, areaMm2: 1.5 };
export const ANNUAL_PERIODS = {
  visualRetestMonths: 12,
  electricalRetestMonths: 12,
};
export const PASSING_RESULTS = ['0.05', '>19.99', '0.2'];
export const FAILING_RESULTS = ['0.05', '0.5', '0.2'];

/** Builds a new kettle's draft with blank results. */
export function buildDraft({ testType = 'ClassI', ...settings } = {}) {
  const testDraft = createTestDraft({
    id: 'draft-1',
    siteId: 'site-1',
    generatedId: { applianceId: 'AB0007', number: 7 },
    locationName: '',
    retestPeriods: ANNUAL_PERIODS,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  return { ...changeTestType(testDraft, testType), description: 'Kettle' };
}

export function buildRetestDraft(history) {
  const appliance = {
    id: 'appliance-1',
    applianceId: 'AB0001',
    description: 'Kettle',
    testType: null,
  };
  return loadAppliance(buildDraft(), appliance, history);
}

/** Types `results` into the draft's first rows. */
export function typeResults(testDraft, results) {
  return results.reduce(
    (draft, result, rowIndex) => setResult(draft, rowIndex, result),
    testDraft,
  );
}

/** Passes the visual check, types `results` and marks the other rows Not Tested. */
export function completeDraft(testDraft, results = PASSING_RESULTS) {
  return {
    ...markRemainingNotTested(typeResults(testDraft, results)),
    visualStatus: 'pass',
  };
}

export function listRowValues({ measurements }, field) {
  return measurements.map(row => row[field]);
}
