import { updateMeasurement } from '../../../src/domain/draft/draftMeasurements';
import {
  listDraftErrors,
  selectEarlierTests,
} from '../../../src/domain/draft/draftValidation';
import { listDraftWarnings } from '../../../src/domain/draft/draftWarnings';
import {
  buildDraft,
  completeDraft,
  FAILING_RESULTS,
} from '../../support/drafts';
import { buildMeasurement, buildTestRecord } from '../../support/factories';

const buildCompleteDraft = (results, fields) => ({
  ...completeDraft(buildDraft(), results),
  ...fields,
});
const listErrorFields = (testDraft, history = []) =>
  listDraftErrors(testDraft, history).map(({ field }) => field);
const PASSING_DRAFT = buildCompleteDraft();

test.each([
  [{}, []],
  [{ idText: ' ' }, ['applianceId']],
  [{ description: ' ' }, ['description']],
  [{ fuseText: 'x' }, ['fuseText']],
  [{ priceText: '-1' }, ['priceText']],
  [{ visualStatus: null }, ['visual']],
  [{ visualMode: 'extended' }, ['visual']],
  [{ testType: null }, ['testType']],
  [{ visualRetestMonths: null }, ['retestPeriods']],
  [{ electricalRetestMonths: 61 }, ['retestPeriods']],
])('a passing draft with %j has the errors %j', (fields, expected) => {
  expect(listErrorFields({ ...PASSING_DRAFT, ...fields })).toEqual(expected);
});

test.each([
  [{ result: '' }, ['measurements']],
  [{ result: '-1' }, ['measurements']],
  [{ limit: null }, ['measurements']],
  [{ result: null }, []],
])('a row with %j gives the errors %j', (changes, expected) => {
  expect(listErrorFields(updateMeasurement(PASSING_DRAFT, 2, changes))).toEqual(
    expected,
  );
});

test.each([
  [{}, ['repair']],
  [{ repairInfo: ' ' }, ['repair']],
  [{ source: 'import' }, ['repair']],
  [{ repairCodes: ['X'] }, []],
  [{ repairInfo: 'Plug cut off' }, []],
  [{ repairCodes: ['X'], visualRetestMonths: null }, []],
  [{ source: 'import', statedFailure: 'file', visualStatus: null }, []],
])('a failing draft with %j has the errors %j', (fields, expected) => {
  expect(listErrorFields(buildCompleteDraft(FAILING_RESULTS, fields))).toEqual(
    expected,
  );
});

test.each([
  [['0.05', '>19.99'], '', []],
  [['0.05'], '', ['earlierFailure']],
  [['0.05'], 'Surge protected', []],
  [[], 'Surge protected', ['earlierFailure']],
])(
  'after an insulation failure, %j with the note %p has the errors %j',
  (results, notes, expected) => {
    const history = [
      buildTestRecord({
        measurements: [buildMeasurement('insulation', '0.5', 1)],
      }),
    ];
    expect(
      listErrorFields(buildCompleteDraft(results, { notes }), history),
    ).toEqual(expected);
  },
);

describe('listDraftWarnings', () => {
  const listTitles = (testDraft, history) =>
    listDraftWarnings(testDraft, history).map(({ title }) => title);
  const classIIDraft = completeDraft(buildDraft({ testType: 'ClassII' }), [
    '>299',
  ]);

  test.each([
    [[null, '>19.99'], ['Pass without an earth bond test?']],
    [['0.05', '>19.99'], []],
    [[null, '0.5'], []],
    [[], []],
  ])('for the Class I results %j asks %j', (results, expected) => {
    expect(listTitles(buildCompleteDraft(results), [])).toEqual(expected);
  });

  test('asks about a Class II pass after an earlier earth result', () => {
    expect(listTitles(classIIDraft, [buildTestRecord()])).toEqual([
      'Pass as Class II?',
    ]);
  });

  test('accepts a Class II pass without an earlier earth result', () => {
    const measurements = [buildMeasurement('earthBond', null, 0.1)];
    expect(
      listTitles(classIIDraft, [buildTestRecord({ measurements })]),
    ).toEqual([]);
  });
});

test('the tests before an edited test are those earlier by time, then by insertion', () => {
  const history = [
    { id: 'a', sequence: 4, testedAt: '2026-03-10T09:00:00.000Z' },
    { id: 'b', sequence: 1, testedAt: '2026-03-10T10:00:00.000Z' },
    { id: 'c', sequence: 2, testedAt: '2026-03-10T10:00:00.000Z' },
    { id: 'd', sequence: 3, testedAt: '2026-03-10T10:00:00.000Z' },
  ];
  expect(selectEarlierTests({ ...history[2], mode: 'edit' }, history)).toEqual(
    history.slice(0, 2),
  );
});
