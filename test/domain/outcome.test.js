import fc from 'fast-check';
import {
  computeOutcome,
  getDisplayStatus,
  STATUS_LABELS,
} from '../../src/domain/outcome';
import {
  passUnansweredQuestions,
  VISUAL_QUESTIONS,
} from '../../src/domain/visualQuestions';
import { buildDraft, completeDraft, FAILING_RESULTS } from '../support/drafts';

test('a Class I insulation result of 0.5 MΩ fails the test', () => {
  expect(computeOutcome(completeDraft(buildDraft(), FAILING_RESULTS))).toEqual({
    visualStatus: 'pass',
    electricalStatus: 'fail',
    overallStatus: 'fail',
  });
});

test('a new draft has no status', () => {
  expect(computeOutcome(buildDraft())).toEqual({
    visualStatus: null,
    electricalStatus: null,
    overallStatus: null,
  });
});

test('a pass with every row Not Tested reads "Pass (visual only)"', () => {
  const outcome = computeOutcome(completeDraft(buildDraft(), []));
  expect(STATUS_LABELS[getDisplayStatus(outcome)]).toBe('Pass (visual only)');
});

describe('the extended visual status', () => {
  const notApplicable = Object.fromEntries(
    VISUAL_QUESTIONS.map(({ code }) => [code, 'na']),
  );

  test.each([
    ['one Fail', { cord_grip: 'fail' }, 'fail'],
    ['unanswered questions', { cord_grip: 'pass' }, null],
    ['only N/A', notApplicable, null],
    ['one Pass among N/A', { ...notApplicable, cord_grip: 'pass' }, 'pass'],
    ['"Pass the rest"', passUnansweredQuestions({}), 'pass'],
    [
      '"Pass the rest" after a Fail',
      passUnansweredQuestions({ cord_grip: 'fail' }),
      'fail',
    ],
  ])('follows from %s', (name, visualAnswers, expected) => {
    const testDraft = completeDraft(buildDraft({ extendedVisual: true }));
    expect(computeOutcome({ ...testDraft, visualAnswers })).toMatchObject({
      visualStatus: expected,
      overallStatus: expected,
    });
  });
});

describe('for any test', () => {
  const OPTIONS = { seed: 2, numRuns: 1500 };
  // Integer hundredths give each row an expected status without decimal parsing.
  const numericRowArbitrary = fc
    .tuple(fc.boolean(), fc.integer({ min: 1, max: 30 }), fc.nat(30))
    .map(([isMinimum, limit, value]) => ({
      kind: isMinimum ? 'insulation' : 'earthBond',
      limit: limit / 100,
      result: (value / 100).toFixed(2),
      expected: (isMinimum ? value >= limit : value <= limit) ? 'pass' : 'fail',
    }));
  const wordRowArbitrary = fc
    .constantFrom(
      ['Correct', 'pass'],
      ['Incorrect', 'fail'],
      [null, 'notTested'],
      ['', 'incomplete'],
      ['?', 'incomplete'],
    )
    .map(([result, expected]) => ({
      kind: 'polarity',
      limit: null,
      result,
      expected,
    }));
  const testArbitrary = fc.record({
    visualMode: fc.constant('basic'),
    visualStatus: fc.constantFrom('pass', 'pass', 'fail', null),
    statedFailure: fc.constantFrom(null, null, null, 'file', 'tester'),
    measurements: fc.array(fc.oneof(numericRowArbitrary, wordRowArbitrary), {
      maxLength: 4,
    }),
  });
  const hasOnlyRows = ({ measurements }, ...statuses) =>
    measurements.every(({ expected }) => statuses.includes(expected));
  const hasFailedRow = ({ measurements }) =>
    measurements.some(({ expected }) => expected === 'fail');

  test.each([
    [
      'pass',
      input =>
        input.visualStatus === 'pass' &&
        input.statedFailure === null &&
        hasOnlyRows(input, 'pass', 'notTested'),
    ],
    [
      'fail',
      input =>
        input.visualStatus === 'fail' ||
        input.statedFailure !== null ||
        hasFailedRow(input),
    ],
  ])(
    'overallStatus is %s exactly when its inputs say so',
    (status, isExpected) => {
      fc.assert(
        fc.property(
          testArbitrary,
          input =>
            (computeOutcome(input).overallStatus === status) ===
            isExpected(input),
        ),
        OPTIONS,
      );
    },
  );

  test.each([
    ['fail', hasFailedRow],
    ['notTested', input => hasOnlyRows(input, 'notTested')],
  ])(
    'electricalStatus is %s exactly when its rows say so',
    (status, isExpected) => {
      fc.assert(
        fc.property(testArbitrary, input => {
          const outcome = computeOutcome({ ...input, statedFailure: null });
          return (outcome.electricalStatus === status) === isExpected(input);
        }),
        OPTIONS,
      );
    },
  );
});
