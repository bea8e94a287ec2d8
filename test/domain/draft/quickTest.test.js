import { updateMeasurement } from '../../../src/domain/draft/draftMeasurements';
import {
  completeAsPass,
  completeAsVisualOnly,
  describePassedChecks,
} from '../../../src/domain/draft/quickTest';
import { computeOutcome, getDisplayStatus } from '../../../src/domain/outcome';
import { buildDraft, listRowValues, typeResults } from '../../support/drafts';

const DRAFT = updateMeasurement(buildDraft(), 2, { isPerformed: false });
const getStatus = testDraft => getDisplayStatus(computeOutcome(testDraft));

test('Pass records Pass for performed rows and Not Tested for the others', () => {
  expect(listRowValues(completeAsPass(DRAFT), 'result')).toEqual([
    'Pass',
    'Pass',
    null,
  ]);
});

test('a result that Pass adds is not attributed to the tester', () => {
  expect(completeAsPass({ ...DRAFT, source: 'tester' }).source).toBe('manual');
});

test.each([
  [[], 'Visual, earth, insulation'],
  [[null, '', '0.2'], 'Visual, insulation, leakage'],
])('with the results %j the button names %p', (results, expected) => {
  expect(describePassedChecks(typeResults(DRAFT, results))).toBe(expected);
});

test('Visual only records no electrical result', () => {
  expect(getStatus(completeAsVisualOnly(DRAFT))).toBe('visualOnly');
});

describe.each([completeAsPass, completeAsVisualOnly])('%p', completeDraft => {
  test('keeps a failing reading in a row that is not performed', () => {
    expect(getStatus(completeDraft(typeResults(DRAFT, ['', '', '2'])))).toBe(
      'fail',
    );
  });

  test('keeps a visual failure', () => {
    expect(getStatus(completeDraft({ ...DRAFT, visualStatus: 'fail' }))).toBe(
      'fail',
    );
  });

  test('does not answer the extended questions', () => {
    expect(
      getStatus(completeDraft(buildDraft({ extendedVisual: true }))),
    ).toBeNull();
  });
});
