import { buildMeasurement } from '../../support/factories';
import {
  ATTRIBUTION,
  buildJob,
  INSULATION_FAILURE,
  VISUAL_FAILURE,
  VISUAL_ONLY_PASS,
} from '../../support/reportFixtures';

const BEFORE_JOB = { testedAt: '2025-09-01T10:00:00.000Z' };
const AFTER_JOB = { testedAt: '2026-04-01T10:00:00.000Z' };

const buildSummary = options => buildJob(options).summary;
const summarizeAppliance = options => buildSummary(options).appliances[0];

function buildApplianceTest(applianceId, overrides) {
  return { applianceUuid: applianceId, applianceId, ...overrides };
}

const MIXED_TESTS = [
  buildApplianceTest('A10'),
  buildApplianceTest('A9'),
  buildApplianceTest('B1', VISUAL_ONLY_PASS),
  buildApplianceTest('C1', INSULATION_FAILURE),
  buildApplianceTest('C1'),
  buildApplianceTest('D1', VISUAL_FAILURE),
];

describe('appliance status', () => {
  test.each([
    ['a pass', 'pass', [{}]],
    ['a visual-only pass', 'visualOnly', [VISUAL_ONLY_PASS]],
    ['a failure then a pass', 'repaired', [INSULATION_FAILURE, {}]],
    ['a pass then a failure', 'fail', [{}, INSULATION_FAILURE]],
    [
      'a visual failure then a visual-only pass',
      'visualOnly',
      [VISUAL_FAILURE, VISUAL_ONLY_PASS],
    ],
    [
      'an electrical failure then a visual-only pass',
      'fail',
      [INSULATION_FAILURE, VISUAL_ONLY_PASS],
    ],
    [
      'a failure then a pass that omits the failed measurement',
      'fail',
      [
        INSULATION_FAILURE,
        { measurements: [buildMeasurement('earthBond', '0.05', 0.1)] },
      ],
    ],
  ])('%s has status %s', (description, expectedStatus, tests) => {
    expect(summarizeAppliance({ tests }).status).toBe(expectedStatus);
  });

  test('a visual-only pass does not hide a failure from before the job', () => {
    const appliance = summarizeAppliance({
      otherTests: [{ ...INSULATION_FAILURE, ...BEFORE_JOB }],
      tests: [VISUAL_ONLY_PASS],
    });

    expect(appliance).toMatchObject({
      status: 'fail',
      dueDate: null,
      failureReasons: [
        'The electrical failure of 1 Sep 2025 (insulation) has not been cleared by a retest',
      ],
    });
  });

  test('a pass after the job does not change its failure', () => {
    const appliance = summarizeAppliance({
      otherTests: [AFTER_JOB],
      tests: [INSULATION_FAILURE],
    });

    expect(appliance.status).toBe('fail');
  });

  test('a pass that clears a failure from before the job is not a repair', () => {
    const appliance = summarizeAppliance({
      otherTests: [{ ...INSULATION_FAILURE, ...BEFORE_JOB }],
    });

    expect(appliance).toMatchObject({ status: 'pass', failureReasons: [] });
  });

  test('a repaired appliance keeps the reasons of its failure', () => {
    const appliance = summarizeAppliance({ tests: [VISUAL_FAILURE, {}] });

    expect(appliance.failureReasons).toEqual(['Failed the visual inspection']);
  });
});

describe('due dates', () => {
  test('a visual-only pass keeps the earlier electrical due date', () => {
    const appliance = summarizeAppliance({
      otherTests: [BEFORE_JOB],
      tests: [VISUAL_ONLY_PASS],
    });

    expect(appliance).toMatchObject({
      visualDueDate: '2027-03-10',
      electricalDueDate: '2026-09-01',
    });
  });

  test('firstDueDate is the earliest of all appliances', () => {
    const tests = [
      ...MIXED_TESTS,
      buildApplianceTest('E1', { visualRetestMonths: 3 }),
    ];

    expect(buildSummary({ tests }).firstDueDate).toBe('2026-06-10');
  });
});

describe('summary', () => {
  test('totals count each appliance once', () => {
    expect(buildSummary({ tests: MIXED_TESTS }).totals).toEqual({
      applianceCount: 5,
      passedCount: 2,
      visualOnlyCount: 1,
      repairedCount: 1,
      failedCount: 1,
      testCount: 6,
    });
  });

  test('appliances are ordered by status, then by the number in their ID', () => {
    const { appliances } = buildSummary({ tests: MIXED_TESTS });
    const applianceIds = appliances.map(
      ({ latestTest }) => latestTest.applianceId,
    );

    expect(applianceIds).toEqual(['D1', 'C1', 'B1', 'A9', 'A10']);
  });

  test('repair codes are totalled over every test', () => {
    const tests = [
      { ...VISUAL_FAILURE, repairCodes: ['X', 'F'] },
      { repairCodes: ['F'] },
    ];

    expect(buildSummary({ tests }).repairCodeTotals).toEqual([
      { code: 'F', description: 'Fuse replaced', count: 2 },
      { code: 'X', description: 'Removed from service', count: 1 },
    ]);
  });

  test('a charge code that is no longer listed is still totalled', () => {
    const { chargeCodeTotals } = buildSummary({
      tests: [{ chargeCode: 'U7' }, {}],
    });

    expect(chargeCodeTotals).toEqual([
      { code: 'U7', description: null, count: 1 },
    ]);
  });

  test('an instrument is listed once for each calibration', () => {
    const tests = [
      ATTRIBUTION,
      ATTRIBUTION,
      { ...ATTRIBUTION, calibrationDate: '2026-03-09' },
      {},
    ];

    expect(buildSummary({ tests }).instruments).toMatchObject([
      { calibrationDate: '2025-11-03', testCount: 2 },
      { calibrationDate: '2026-03-09', testCount: 1 },
    ]);
  });

  test('a job without tests has an empty summary', () => {
    expect(buildSummary({ tests: [] })).toMatchObject({
      testIds: [],
      lastSavedAt: null,
      testDateRange: null,
      appliances: [],
      totals: { applianceCount: 0 },
    });
  });
});
