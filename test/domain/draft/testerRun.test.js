import {
  applyCable,
  changeTestType,
  setLimit,
  setResult,
  updateMeasurement,
} from '../../../src/domain/draft/draftMeasurements';
import { createTestDraft } from '../../../src/domain/draft/testDraft';
import {
  applyCompletedRun,
  applyReadings,
  applySetup,
} from '../../../src/domain/draft/testerRun';
import { computeOutcome } from '../../../src/domain/outcome';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { getDefaultSetup } from '../../../src/domain/testSetups';

const DRAFT = {
  ...createTestDraft({
    id: 'test-1',
    generatedId: { applianceId: 'AB0001', number: 1 },
    settings: DEFAULT_SETTINGS,
  }),
  visualStatus: 'pass',
};
const CLASS_I_SETUP = getDefaultSetup('ClassI');

function buildSetup(...steps) {
  return {
    ...CLASS_I_SETUP,
    id: 'setup-1',
    steps: steps.map(([kind, limit]) => ({ kind, limit })),
  };
}

function buildRun(...readings) {
  return {
    isFailedByTester: false,
    readings: readings.map(([kind, result]) => ({
      kind,
      result,
      isFailedByTester: false,
    })),
  };
}

const PASSING_RUN = buildRun(
  ['earthBond', '0.05'],
  ['insulation', '>199.9'],
  ['substituteLeakage', '0.21'],
);
const IT_SETUP = buildSetup(['earthBond', 0.2], ['substituteLeakage', 3.5]);

const listValues = ({ measurements }, field) =>
  measurements.map(row => row[field]);

describe('applySetup', () => {
  test('a default setup sets its type and default limits', () => {
    expect(applySetup(DRAFT, getDefaultSetup('ClassII'))).toMatchObject({
      testType: 'ClassII',
      setupId: null,
      measurements: [
        { kind: 'insulation', limit: 2, result: '' },
        { kind: 'touchCurrent', limit: 0.25, result: '' },
      ],
    });
  });

  test('a custom setup sets its limits and keeps the other rows of the type', () => {
    expect(applySetup(DRAFT, IT_SETUP)).toMatchObject({
      setupId: 'setup-1',
      measurements: [
        { kind: 'earthBond', limit: 0.2, isPerformed: true },
        { kind: 'insulation', limit: 1, isPerformed: false },
        { kind: 'substituteLeakage', limit: 3.5, isPerformed: true },
      ],
    });
  });

  test('a null limit keeps the own limit and voltage of the appliance', () => {
    const ownFields = { limit: 0.3, testVoltage: 250 };
    const testDraft = applySetup(
      updateMeasurement(DRAFT, 1, ownFields),
      CLASS_I_SETUP,
    );
    expect(testDraft.measurements[1]).toMatchObject(ownFields);
  });

  test('a calculated earth limit overrides the limit of the setup', () => {
    const testDraft = applyCable(DRAFT, { lengthMetres: 10, areaMm2: 1.5 });
    expect(applySetup(testDraft, IT_SETUP).measurements[0].limit).toBe(0.21);
  });

  test('a calculated earth limit equal to that of the previous setup stays', () => {
    const testDraft = applyCable(applySetup(DRAFT, IT_SETUP), {
      lengthMetres: 6,
      areaMm2: 1,
    });
    expect(applySetup(testDraft, CLASS_I_SETUP).measurements[0].limit).toBe(
      0.2,
    );
  });

  test('the limits of one setup do not carry into the next', () => {
    const testDraft = applySetup(
      applySetup(setLimit(DRAFT, 2, 0.5), IT_SETUP),
      IT_SETUP,
    );
    expect(listValues(applySetup(testDraft, CLASS_I_SETUP), 'limit')).toEqual([
      0.1, 1, 0.5,
    ]);
  });

  test('a limit edited after a custom setup counts as an own limit', () => {
    const testDraft = setLimit(applySetup(DRAFT, IT_SETUP), 2, 0.25);
    expect(applySetup(testDraft, CLASS_I_SETUP).measurements[2].limit).toBe(
      0.25,
    );
  });

  test('the own limit of an earlier test type is not restored', () => {
    const testDraft = changeTestType(
      applySetup(DRAFT, buildSetup(['insulation', 2])),
      'ClassII',
    );
    expect(
      applySetup(testDraft, getDefaultSetup('ClassII')).measurements[0].limit,
    ).toBe(2);
  });

  test('each repeated step gets a row with its own limit', () => {
    const setup = buildSetup(['earthBond', 0.3], ['earthBond', null]);
    expect(listValues(applySetup(DRAFT, setup), 'limit')).toEqual([
      0.3, 0.1, 1, 0.75,
    ]);
  });

  test('the results and source of an earlier run are cleared', () => {
    const testDraft = applySetup(
      applyCompletedRun(DRAFT, PASSING_RUN),
      IT_SETUP,
    );
    expect(listValues(testDraft, 'result')).toEqual(['', '', '']);
    expect(testDraft.source).toBe('manual');
  });

  test('a failure stated by the tester stays', () => {
    const failedDraft = applyCompletedRun(DRAFT, {
      ...PASSING_RUN,
      isFailedByTester: true,
    });
    expect(applySetup(failedDraft, CLASS_I_SETUP).statedFailure).toBe('tester');
  });
});

test('applyReadings leaves the rows without a reading blank', () => {
  const testDraft = applyReadings(
    DRAFT,
    buildRun(['insulation', '5']).readings,
  );
  expect(listValues(testDraft, 'result')).toEqual(['', '5', '']);
});

describe('applyCompletedRun', () => {
  const getStatus = (testDraft, run) =>
    computeOutcome(applyCompletedRun(testDraft, run)).overallStatus;

  test('a passing run gives a pass whose source is the tester', () => {
    expect(applyCompletedRun(DRAFT, PASSING_RUN).source).toBe('tester');
    expect(getStatus(DRAFT, PASSING_RUN)).toBe('pass');
  });

  test('rows without a reading become Not Tested', () => {
    const testDraft = applyCompletedRun(DRAFT, buildRun(['earthBond', '2']));
    expect(listValues(testDraft, 'result')).toEqual(['2', null, null]);
  });

  test('a failure by the tester fails a draft whose rows all pass', () => {
    expect(getStatus(DRAFT, { ...PASSING_RUN, isFailedByTester: true })).toBe(
      'fail',
    );
  });

  test('a reading that the tester passed fails a stricter limit', () => {
    expect(getStatus(setLimit(DRAFT, 2, 0.2), PASSING_RUN)).toBe('fail');
  });

  test('a passing rerun replaces a failed run', () => {
    const failedRun = {
      ...buildRun(['earthBond', '2']),
      isFailedByTester: true,
    };
    const testDraft = applySetup(
      applyCompletedRun(DRAFT, failedRun),
      CLASS_I_SETUP,
    );
    expect(getStatus(testDraft, PASSING_RUN)).toBe('pass');
  });

  test('extra readings get rows with limits', () => {
    const run = buildRun(
      ['earthBond', '0.05'],
      ['touchCurrent', '0.02'],
      ['earthBond', '0.4'],
    );
    expect(applyCompletedRun(DRAFT, run).measurements).toMatchObject([
      { kind: 'earthBond', result: '0.05', limit: 0.1 },
      { kind: 'earthBond', result: '0.4', limit: 0.1 },
      { kind: 'insulation', result: null },
      { kind: 'substituteLeakage', result: null },
      { kind: 'touchCurrent', result: '0.02', limit: 0.75 },
    ]);
  });

  test('a failing result that the run did not measure stays', () => {
    const preparedDraft = applySetup(setResult(DRAFT, 1, '0.4'), IT_SETUP);
    const run = buildRun(['earthBond', '0.05'], ['substituteLeakage', '0.21']);
    const testDraft = applyCompletedRun(preparedDraft, run);
    expect(listValues(testDraft, 'result')).toEqual(['0.05', '0.4', '0.21']);
    expect(testDraft.source).toBe('manual');
  });

  test('editing a received result makes the source manual', () => {
    expect(
      setResult(applyCompletedRun(DRAFT, PASSING_RUN), 0, '0.06').source,
    ).toBe('manual');
  });
});
