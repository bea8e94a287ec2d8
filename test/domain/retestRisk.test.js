import {
  isValidRetestPeriod,
  suggestRetestPeriods,
} from '../../src/domain/retestRisk';

const COLUMNS = [
  'stationary',
  'it',
  'movable',
  'portable',
  'handHeld',
  'fixed',
];
// Each cell is visual/electrical months, with "weekly" and "none" converted.
const LOW_RISK = {
  ClassI: '24/60 24/60 12/24 12/24 12/24 24/48',
  ClassII: '24/60 24/60 24/60 24/60 12/60 24/60',
};
const TABLE = {
  construction: {
    ClassI: '1/3 1/3 1/3 1/3 1/3 1/3',
    ClassII: '1/3 1/3 1/3 1/3 1/3 1/3',
  },
  industrial: {
    ClassI: '24/24 24/24 6/12 6/12 6/12 12/24',
    ClassII: '24/24 24/24 6/24 6/12 6/12 12/48',
  },
  school: {
    ClassI: '12/12 12/12 6/12 6/12 6/12 12/36',
    ClassII: '12/48 12/48 12/48 12/48 12/48 12/48',
  },
  hotel: LOW_RISK,
  office: LOW_RISK,
};
const PUBLIC = {
  ClassI: '1/12 1/12 1/6 1/6 1/6 12/36',
  ClassII: '12/24 12/24 6/12 6/12 6/12 12/36',
};
const DEFAULT_INPUT = {
  environment: 'office',
  testType: 'ClassI',
  userType: 'user',
  portability: 'portable',
};

const parseCells = text =>
  text.split(' ').map(cell => cell.split('/').map(Number));

function listSuggestions(input) {
  return COLUMNS.map(portability => {
    const periods = suggestRetestPeriods({ ...input, portability });
    return [periods.visualRetestMonths, periods.electricalRetestMonths];
  });
}

describe.each([
  ['ClassI', 'ClassI'],
  ['ClassII', 'ClassII'],
  ['Lead', 'ClassI'],
  ['PRCD', 'ClassI'],
])('%s equipment, counted as %s', (testType, category) => {
  test.each(Object.keys(TABLE))('takes the %s periods', environment => {
    expect(
      listSuggestions({ testType, environment, userType: 'user' }),
    ).toEqual(parseCells(TABLE[environment][category]));
  });

  test.each(Object.keys(TABLE))(
    'takes the shorter of the public and %s periods',
    environment => {
      const publicCells = parseCells(PUBLIC[category]);
      const expected = parseCells(TABLE[environment][category]).map(
        ([visual, electrical], index) => [
          Math.min(visual, publicCells[index][0]),
          Math.min(electrical, publicCells[index][1]),
        ],
      );
      expect(
        listSuggestions({ testType, environment, userType: 'public' }),
      ).toEqual(expected);
    },
  );
});

test.each([
  [{ userType: 'public' }, 'weekly'],
  [{ testType: 'ClassII' }, '60 months'],
  [{ environment: 'school', portability: 'it' }, 'no separate visual'],
  [{ environment: 'construction' }, '230 V'],
])('the suggestion for %j has a note about %p', (input, text) => {
  expect(suggestRetestPeriods({ ...DEFAULT_INPUT, ...input }).notes).toEqual([
    expect.stringContaining(text),
  ]);
});

test('a suggestion names the row that it came from', () => {
  expect(
    suggestRetestPeriods({ ...DEFAULT_INPUT, userType: 'public' }).sources,
  ).toEqual(['Used by the public · Portable · Class I']);
});

test('a retest period is a whole number of months from 1 to 60', () => {
  expect([null, 0, 1, 1.5, '12', 60, 61].filter(isValidRetestPeriod)).toEqual([
    1, 60,
  ]);
});
