import {
  canResolveFailure,
  findUnresolvedFailure,
} from '../../src/domain/failureHistory';
import { buildMeasurement, buildTestRecord } from '../support/factories';

const EARTH_PASS = buildMeasurement('earthBond', '0.05', 0.1);
const EARTH_FAIL = buildMeasurement('earthBond', '5', 0.1);
const EARTH_NO_LIMIT = buildMeasurement('earthBond', '5');
const EARTH_NOT_TESTED = buildMeasurement('earthBond', null, 0.1);
const INSULATION_PASS = buildMeasurement('insulation', '>19.99', 1);
const INSULATION_FAIL = buildMeasurement('insulation', '0.5', 1);
const NOTE = { notes: 'It is double insulated' };
const FILE_FAILURE = { statedFailure: 'file' };

const buildTest = (measurements, fields) =>
  buildTestRecord({ measurements, ...fields });
const isResolved = (...history) => findUnresolvedFailure(history) === null;
const canPassAfter = (failedTest, measurements) =>
  canResolveFailure(
    findUnresolvedFailure([failedTest]),
    buildTest(measurements),
  );

describe('an earth bond failure', () => {
  const failedTest = buildTest([EARTH_FAIL, INSULATION_PASS]);

  test.each([
    ['a passing earth bond', [EARTH_PASS], {}],
    ['an imported pass with an earth reading', [EARTH_NO_LIMIT], {}],
    ['another measurement with a note', [INSULATION_PASS], NOTE],
  ])('is resolved by %s', (name, measurements, fields) => {
    expect(isResolved(failedTest, buildTest(measurements, fields))).toBe(true);
  });

  test.each([
    ['another measurement', [EARTH_NOT_TESTED, INSULATION_PASS], {}],
    ['a blank note', [INSULATION_PASS], { notes: ' ' }],
    ['a visual-only check with a note', [EARTH_NOT_TESTED], NOTE],
    [
      'an imported failure whose earth reading has no limit',
      [EARTH_NO_LIMIT],
      { ...FILE_FAILURE, visualStatus: 'fail' },
    ],
  ])('is not resolved by %s', (name, measurements, fields) => {
    expect(isResolved(failedTest, buildTest(measurements, fields))).toBe(false);
  });

  test.each([
    [EARTH_NOT_TESTED, ['earthBond', 'insulation']],
    [EARTH_PASS, ['insulation']],
  ])(
    'followed by an insulation failure with %j leaves %j',
    (earthRow, kinds) => {
      const history = [failedTest, buildTest([earthRow, INSULATION_FAIL])];
      expect(findUnresolvedFailure(history).kinds).toEqual(kinds);
    },
  );
});

describe('a failure of the second outlet', () => {
  const failedTest = buildTest([EARTH_PASS, EARTH_FAIL]);

  test.each([
    ['is omitted', [EARTH_PASS], false],
    ['is Not Tested', [EARTH_PASS, EARTH_NOT_TESTED], false],
    ['passes', [EARTH_NOT_TESTED, EARTH_PASS], true],
  ])('depends on that outlet when it %s', (name, measurements, expected) => {
    expect(isResolved(failedTest, buildTest(measurements))).toBe(expected);
  });
});

describe.each([
  ['file', EARTH_NO_LIMIT],
  ['tester', EARTH_PASS],
])(
  'a failure stated by a %s, with no failing row',
  (statedFailure, earthRow) => {
    const failedTest = buildTest([earthRow, INSULATION_PASS], {
      statedFailure,
    });

    test('names no kind as its cause', () => {
      expect(findUnresolvedFailure([failedTest]).kinds).toEqual([]);
    });

    test('blocks a pass that omits a reading that may have caused it', () => {
      expect(canPassAfter(failedTest, [INSULATION_PASS])).toBe(false);
    });

    test('allows a pass that repeats its readings', () => {
      expect(canPassAfter(failedTest, [EARTH_PASS, INSULATION_PASS])).toBe(
        true,
      );
    });

    test('is resolved by an imported electrical pass with fewer readings', () => {
      const importedTest = buildTest([INSULATION_PASS], { source: 'import' });
      expect(isResolved(failedTest, importedTest)).toBe(true);
    });
  },
);

test('a visual-only check does not resolve an imported failure of unknown cause', () => {
  const failedTest = buildTest([], { ...FILE_FAILURE, visualStatus: null });
  expect(isResolved(failedTest, buildTest([]))).toBe(false);
});

test('a visual failure is not an electrical failure', () => {
  expect(
    isResolved(buildTest([], { ...FILE_FAILURE, visualStatus: 'fail' })),
  ).toBe(true);
});
