import {
  addMeasurement,
  applyCable,
  applyPresetResults,
  changeTestType,
  isRemovableMeasurement,
  markRemainingNotTested,
  removeMeasurement,
  setLimit,
  setResult,
  updateMeasurement,
} from '../../../src/domain/draft/draftMeasurements';
import {
  buildDraft,
  listRowValues,
  TEN_METRE_CABLE,
  typeResults,
} from '../../support/drafts';

const LEAD_LIMITS = { earthBond: 0.1, insulation: 1, polarity: null };
const LEAD_DRAFT = buildDraft({ testType: 'Lead' });
const TWO_OUTLET_DRAFT = addMeasurement(LEAD_DRAFT, 'earthBond');

test.each([
  ['ClassI', { earthBond: 0.1, insulation: 1, substituteLeakage: 0.75 }],
  ['ClassII', { insulation: 2, touchCurrent: 0.25 }],
  ['Lead', LEAD_LIMITS],
  ['PRCD', { ...LEAD_LIMITS, prcdTrip1x: 300, prcdTrip5x: 40 }],
])('%s starts with blank rows and the limits %j', (testType, limits) => {
  expect(buildDraft({ testType }).measurements).toMatchObject(
    Object.entries(limits).map(([kind, limit]) => ({
      kind,
      limit,
      result: '',
    })),
  );
});

test('only an insulation row has a test voltage, 500 V by default', () => {
  expect(listRowValues(LEAD_DRAFT, 'testVoltage')).toEqual([null, 500, null]);
});

test('changeTestType drops rows that no longer apply and sets the new limits', () => {
  const testDraft = typeResults(buildDraft(), ['0.05', '1.5', '0.2']);
  expect(changeTestType(testDraft, 'ClassII').measurements).toMatchObject([
    { kind: 'insulation', limit: 2, result: '1.5' },
    { kind: 'touchCurrent', limit: 0.25, result: '' },
  ]);
});

test('a second row of a kind follows the first, with its limit and no result', () => {
  const testDraft = typeResults(setLimit(LEAD_DRAFT, 0, 0.3), ['0.05']);
  expect(addMeasurement(testDraft, 'earthBond').measurements[1]).toMatchObject({
    kind: 'earthBond',
    limit: 0.3,
    result: '',
  });
});

test('an added leakage row takes the limit of the class', () => {
  const testDraft = addMeasurement(
    buildDraft({ testType: 'ClassII' }),
    'substituteLeakage',
  );
  expect(testDraft.measurements.at(-1).limit).toBe(0.25);
});

test('only an added row is removable', () => {
  expect(
    [0, 1, 2, 3].filter(index =>
      isRemovableMeasurement(TWO_OUTLET_DRAFT, index),
    ),
  ).toEqual([1]);
});

test('removeMeasurement removes only the given row', () => {
  expect(removeMeasurement(TWO_OUTLET_DRAFT, 1)).toEqual(LEAD_DRAFT);
});

test('applyCable sets the limit of every earth row', () => {
  expect(
    listRowValues(applyCable(TWO_OUTLET_DRAFT, TEN_METRE_CABLE), 'limit'),
  ).toEqual([0.21, 0.21, 1, null]);
});

test('a typed earth limit replaces the cable', () => {
  expect(
    setLimit(applyCable(LEAD_DRAFT, TEN_METRE_CABLE), 0, 0.15).cable,
  ).toBeNull();
});

test('applyPresetResults fills only blank rows', () => {
  const testDraft = typeResults(TWO_OUTLET_DRAFT, ['5', null]);
  expect(listRowValues(applyPresetResults(testDraft), 'result')).toEqual([
    '5',
    null,
    'Pass',
    'Correct',
  ]);
});

test('markRemainingNotTested keeps a failing result', () => {
  const testDraft = typeResults(LEAD_DRAFT, ['5']);
  expect(listRowValues(markRemainingNotTested(testDraft), 'result')).toEqual([
    '5',
    null,
    null,
  ]);
});

test('a result typed into an imported row without a limit gets the default', () => {
  const testDraft = updateMeasurement(LEAD_DRAFT, 0, { limit: null });
  expect(setResult(testDraft, 0, '5').measurements[0].limit).toBe(0.1);
});
