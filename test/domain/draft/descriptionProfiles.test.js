import {
  applyDescription,
  extractProfile,
  getDefaultProfile,
} from '../../../src/domain/draft/descriptionProfiles';
import {
  applyCable,
  changeTestType,
  setLimit,
} from '../../../src/domain/draft/draftMeasurements';
import {
  buildDraft,
  buildRetestDraft,
  completeDraft,
  listRowValues,
  TEN_METRE_CABLE,
  typeResults,
} from '../../support/drafts';
import { buildTestRecord } from '../../support/factories';

function chooseDescription(description, testDraft = buildDraft()) {
  return applyDescription(
    testDraft,
    description,
    getDefaultProfile(description),
  );
}

test.each([
  ['Kettle', 'ClassI', [0.1, 1, 0.75]],
  [' MONITOR ', 'ClassI', [0.1, 1, 3.5]],
  ['Phone charger', 'ClassII', [2, 0.25]],
  ['Extension lead', 'Lead', [0.1, 1, null]],
  ['Plug-in RCD', 'PRCD', [0.1, 1, null, 300, 40]],
  ['Pottery wheel', 'ClassI', [0.1, 1, 0.75]],
])('%p defaults to %s with the limits %j', (description, testType, limits) => {
  expect(chooseDescription(description)).toMatchObject({
    testType,
    measurements: limits.map(limit => ({ limit })),
  });
});

test('a surge-protected lead is tested at 250 V', () => {
  expect(
    chooseDescription('Surge-protected lead').measurements[1].testVoltage,
  ).toBe(250);
});

test('the 5th edition replaces the leakage limit of a profile', () => {
  const testDraft = chooseDescription(
    'Monitor',
    buildDraft({ limitsEdition: 5 }),
  );
  expect(listRowValues(testDraft, 'limit')).toEqual([0.1, 1, 5]);
});

test('a known appliance keeps its own settings', () => {
  const testDraft = buildRetestDraft([buildTestRecord()]);
  expect(chooseDescription('Phone charger', testDraft)).toEqual({
    ...testDraft,
    description: 'Phone charger',
  });
});

describe('a description chosen after a reading was typed', () => {
  test.each([
    ['Monitor', 'Kettle', 0.75],
    ['Kettle', 'Monitor', 3.5],
  ])(
    'replaces the leakage limit of %s with that of %s',
    (previous, description, limit) => {
      const testDraft = typeResults(chooseDescription(previous), ['', '', '2']);
      expect(
        chooseDescription(description, testDraft).measurements[2],
      ).toMatchObject({ result: '2', limit });
    },
  );

  test('replaces the type of the previous description', () => {
    const testDraft = typeResults(chooseDescription('Phone charger'), ['>299']);
    expect(chooseDescription('Kettle', testDraft)).toMatchObject({
      testType: 'ClassI',
      measurements: [
        { kind: 'earthBond', result: '', isPerformed: true },
        { kind: 'insulation', result: '>299', limit: 1 },
        { kind: 'substituteLeakage', result: '' },
      ],
    });
  });

  test('keeps a reading that its own type has no row for', () => {
    const testDraft = typeResults(chooseDescription('Kettle'), ['5']);
    expect(
      chooseDescription('Phone charger', testDraft).measurements.at(-1),
    ).toMatchObject({ kind: 'earthBond', result: '5', limit: 0.1 });
  });

  test('keeps the cable and the limit that the engineer chose', () => {
    const cableDraft = applyCable(chooseDescription('Kettle'), TEN_METRE_CABLE);
    const testDraft = typeResults(setLimit(cableDraft, 1, 0.3), ['0.2', '0.5']);
    expect(
      listRowValues(chooseDescription('Monitor', testDraft), 'limit'),
    ).toEqual([0.21, 0.3, 3.5]);
  });

  test('keeps the type that the engineer chose', () => {
    const testDraft = typeResults(
      changeTestType(chooseDescription('Kettle'), 'PRCD'),
      ['0.05'],
    );
    expect(chooseDescription('Monitor', testDraft).testType).toBe('PRCD');
  });
});

test('a profile has named limits and performed rows, but no calculated limit', () => {
  const testDraft = setLimit(applyCable(buildDraft(), TEN_METRE_CABLE), 1, 0.3);
  expect(
    extractProfile(completeDraft(testDraft, ['0.2', '5'])).rows,
  ).toMatchObject([
    { kind: 'earthBond', limit: null, isPerformed: true },
    { kind: 'insulation', limit: 0.3, isPerformed: true },
    { kind: 'substituteLeakage', limit: null, isPerformed: false },
  ]);
});
