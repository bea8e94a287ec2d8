import {
  addMeasurement,
  applyCable,
  setLimit,
} from '../../../src/domain/draft/draftMeasurements';
import {
  hasDraftResults,
  transferResults,
} from '../../../src/domain/draft/testDraft';
import {
  buildDraft,
  buildRetestDraft,
  listRowValues,
  PASSING_RESULTS,
  TEN_METRE_CABLE,
  typeResults,
} from '../../support/drafts';
import { buildMeasurement, buildTestRecord } from '../../support/factories';

const PRCD_LIMITS = [0.21, 1, null, 200, 40];
const PRCD_TEST = buildTestRecord({
  testType: 'PRCD',
  cableLengthMetres: 10,
  cableAreaMm2: 1.5,
  visualRetestMonths: 1,
  electricalRetestMonths: 3,
  measurements: [
    buildMeasurement('earthBond', '0.15', 0.21),
    { ...buildMeasurement('insulation', '>19.99', 1), testVoltage: 250 },
    buildMeasurement('prcdTrip1x', '24', 200),
  ],
});
const IMPORTED_PRCD_TEST = buildTestRecord({
  testType: 'PRCD',
  source: 'import',
  measurements: [
    { ...buildMeasurement('insulation', '>19.99'), testVoltage: null },
    buildMeasurement('prcdTrip1x', '28'),
  ],
});

describe('a retest', () => {
  test('has the own type, limits, cable and periods, and blank results', () => {
    expect(buildRetestDraft([PRCD_TEST])).toMatchObject({
      testType: 'PRCD',
      cable: TEN_METRE_CABLE,
      visualRetestMonths: 1,
      electricalRetestMonths: 3,
      visualStatus: null,
      measurements: PRCD_LIMITS.map(limit => ({ limit, result: '' })),
    });
  });

  test('takes the defaults for limits that were never recorded', () => {
    expect(
      listRowValues(buildRetestDraft([IMPORTED_PRCD_TEST]), 'limit'),
    ).toEqual([0.1, 1, null, 300, 40]);
  });

  test('keeps the limits and the voltage that a later import lacks', () => {
    const testDraft = buildRetestDraft([PRCD_TEST, IMPORTED_PRCD_TEST]);
    expect(listRowValues(testDraft, 'limit')).toEqual(PRCD_LIMITS);
    expect(testDraft.measurements[1].testVoltage).toBe(250);
  });

  test('assumes no type for an appliance of unknown class', () => {
    expect(buildRetestDraft([])).toMatchObject({
      testType: null,
      measurements: [],
    });
  });

  describe('after a failure', () => {
    const failedTest = buildTestRecord({
      testType: 'PRCD',
      measurements: [buildMeasurement('prcdTrip5x', '90', 40)],
      repairCodes: ['R'],
      chargeCode: 'T',
      notes: 'Slow to trip',
      visualRetestMonths: null,
      electricalRetestMonths: null,
    });
    const testDraft = buildRetestDraft([PRCD_TEST, failedTest]);

    test('copies no codes or notes', () => {
      expect(testDraft).toMatchObject({
        repairCodes: [],
        chargeCode: null,
        notes: '',
      });
    });

    test('has the periods of the last pass', () => {
      expect(testDraft).toMatchObject({
        visualRetestMonths: 1,
        electricalRetestMonths: 3,
      });
    });

    test('performs the rows of the last pass and the failed row', () => {
      expect(listRowValues(testDraft, 'isPerformed')).toEqual([
        true,
        true,
        false,
        true,
        true,
      ]);
    });
  });
});

test.each([
  [{}, false],
  [{ visualStatus: 'pass' }, true],
  [{ visualAnswers: { cord_grip: 'na' } }, true],
  [{ measurements: [{ result: '0' }] }, true],
  [{ statedFailure: 'tester' }, true],
  [{ photos: [{ id: 'photo-1' }] }, true],
])('hasDraftResults with %j is %p', (fields, expected) => {
  expect(hasDraftResults({ ...buildDraft(), ...fields })).toBe(expected);
});

describe('results kept under a changed ID', () => {
  const prcdDraft = buildRetestDraft([PRCD_TEST]);

  test('include the visual answer, photos, notes and test date', () => {
    const fields = {
      visualStatus: 'fail',
      photos: [{ id: 'photo-1' }],
      notes: 'Cracked',
      testedAt: '2026-12-01T10:00:00.000Z',
    };
    expect(
      transferResults({ ...buildDraft(), ...fields }, prcdDraft),
    ).toMatchObject(fields);
  });

  test('bring no calculated or relaxed limit to the other appliance', () => {
    const sourceDraft = typeResults(
      setLimit(applyCable(buildDraft(), TEN_METRE_CABLE), 2, 3.5),
      PASSING_RESULTS,
    );
    expect(transferResults(sourceDraft, buildDraft())).toMatchObject({
      cable: null,
      measurements: [{ limit: 0.1 }, { limit: 1 }, { limit: 0.75 }],
    });
  });

  test('go into the type and rows of a known appliance', () => {
    const sourceDraft = typeResults(buildDraft(), ['0.05', '>299']);
    const testDraft = transferResults(sourceDraft, prcdDraft);
    expect(testDraft.testType).toBe('PRCD');
    expect(listRowValues(testDraft, 'limit')).toEqual(PRCD_LIMITS);
    expect(listRowValues(testDraft, 'result')).toEqual([
      '0.05',
      '>299',
      '',
      '',
      '',
    ]);
  });

  test('bring no blank row of the other appliance', () => {
    const sourceDraft = {
      ...addMeasurement(buildDraft(), 'earthBond'),
      visualStatus: 'pass',
    };
    expect(transferResults(sourceDraft, prcdDraft).measurements).toEqual(
      prcdDraft.measurements,
    );
  });

  test('include a failing reading that the known type has no row for', () => {
    const sourceDraft = typeResults(buildDraft(), ['', '', '2']);
    expect(
      transferResults(sourceDraft, prcdDraft).measurements.at(-1),
    ).toMatchObject({ kind: 'substituteLeakage', result: '2', limit: 0.75 });
  });

  test.each([
    [['>299'], 'ClassII'],
    [[], null],
  ])(
    'of %j give an appliance of unknown class the type %p',
    (results, expected) => {
      const sourceDraft = typeResults(
        buildDraft({ testType: 'ClassII' }),
        results,
      );
      expect(transferResults(sourceDraft, buildRetestDraft([])).testType).toBe(
        expected,
      );
    },
  );
});
