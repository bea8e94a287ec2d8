import { computeOutcome, getDisplayStatus } from '../../../src/domain/outcome';
import { createRowParser } from '../../../src/formats/register/parseRegisterRow';
import { parseCells } from './support/parseCells';

const parseTest = cells => parseCells(cells).test;
const parseStatus = cells => getDisplayStatus(computeOutcome(parseTest(cells)));

describe('outcome', () => {
  test.each([
    ['P', 'pass'],
    ['pass', 'pass'],
    ['F', 'fail'],
    [' FAIL ', 'fail'],
  ])('reads %j as %s', (text, expectedStatus) => {
    expect(parseStatus({ 'Pass/Fail': text, Earth: '0.05' })).toBe(
      expectedStatus,
    );
  });

  test.each(['I', 'Information'])(
    'reads %s as an appliance with no test',
    text => {
      expect(parseTest({ 'Pass/Fail': text })).toBeNull();
    },
  );

  test('reads blank test cells as an appliance with no test', () => {
    expect(
      parseTest({ 'Test Date': '', 'Pass/Fail': '', Earth: '-' }),
    ).toBeNull();
  });

  test('reads a pass without results as visual only', () => {
    expect(parseStatus({ Earth: '' })).toBe('visualOnly');
  });

  test('keeps a pass whose earth result exceeds 0.1 ohms with no limit', () => {
    expect(parseStatus({ Earth: '0.35' })).toBe('pass');
  });

  test("stores a file's Fail as an input, with no cause or retest period", () => {
    expect(
      parseTest({ 'Pass/Fail': 'Fail', 'Retest (Months)': '12' }),
    ).toMatchObject({
      statedFailure: 'file',
      visualStatus: null,
      visualRetestMonths: null,
      electricalRetestMonths: null,
    });
  });

  test('fails a row when any of its outcome columns says Fail', () => {
    expect(parseStatus({ 'Overall Result': 'Fail' })).toBe('fail');
  });

  test('fails an exported pass whose outcome was edited to Fail', () => {
    expect(
      parseStatus({
        'Pass/Fail': 'Fail',
        Visual: 'Pass',
        Earth: '0.05',
        'Plugmark Source': 'Manual',
      }),
    ).toBe('fail');
  });
});

describe('results', () => {
  test.each([
    ['Insulation', '>299', '>299'],
    ['Insulation', '0', '0'],
    ['Insulation', '-', null],
    ['Insulation', '', null],
    ['Insulation', '> 19,99 MΩ', '>19.99'],
    ['Insulation', '≥200', '>200'],
    ['Insulation', '1,200.5', '1200.5'],
    ['Insulation', '1.200,5', '1200.5'],
    ['Insulation', '500 kΩ', '0.5'],
    ['Insulation', 'OK', 'Pass'],
    ['insulation (mohm)', '2', '2'],
    ['Insulation (GΩ)', '>1.2', '>1200'],
    ['EARTH (MOHM)', '70', '0.07'],
    ['Earth (mΩ)', '0.07 Ω', '0.07'],
    ['Earth', '0,060', '0.060'],
    ['Earth', '5E-02', '0.05'],
    ['Leakage (µA)', '<250', '<0.25'],
  ])('reads %s cell %j as %j', (header, text, expectedResult) => {
    expect(
      parseTest({ Class: '1', [header]: text }).measurements,
    ).toMatchObject([{ result: expectedResult, limit: null }]);
  });

  test('stores no gap for a kind that the class does not have', () => {
    expect(
      parseTest({ Class: '2', Earth: '-', Insulation: '>99' }).measurements,
    ).toMatchObject([{ kind: 'insulation' }]);
  });

  test('reads a limit in the unit of its result', () => {
    expect(
      parseTest({ 'Earth (mΩ)': '70', 'Earth Limit': '<100' }).measurements,
    ).toMatchObject([{ limit: 0.1 }]);
  });

  test('reads the test voltage from the header', () => {
    expect(parseTest({ 'Insulation 250V': '5' }).measurements).toMatchObject([
      { testVoltage: 250 },
    ]);
  });

  test('reads repeated readings from numbered columns', () => {
    expect(
      parseTest({
        'Earth 1': '0.05',
        'Earth 2': '0.07',
        'Earth 3': '',
        'Earth Result': 'Pass',
      }).measurements,
    ).toMatchObject([{ result: '0.05' }, { result: '0.07' }]);
  });
});

test.each([
  [{ Earth: '0.05', Polarity: 'Correct' }, 'Lead'],
  [{ Earth: '0.05', Polarity: '' }, 'ClassI'],
  [{ Polarity: 'OK', 'Trip Time': '24' }, 'PRCD'],
  [{ Earth: '', Insulation: '>299' }, null],
  [{ Class: '1' }, 'ClassI'],
  [{ Class: 'I' }, 'ClassI'],
  [{ Class: '2' }, 'ClassII'],
  [{ Class: 'Class II' }, 'ClassII'],
  [{ Class: 'DI' }, 'ClassII'],
  [{ Class: 'IEC' }, 'Lead'],
  [{ Class: 'III' }, null],
])('gives %j the test type %s', (cells, expectedType) => {
  expect(parseTest(cells).testType).toBe(expectedType);
});

test.each([
  [{ 'Retest (Months)': '12' }, 12, 12],
  [{ 'Retest (Months)': '0' }, null, null],
  [{ 'Retest (Years)': '2' }, 24, 24],
  [{ Retest: '1 year', 'Visual Retest': '6 months' }, 6, 12],
])(
  'gives %j the periods %s and %s',
  (cells, visualRetestMonths, electricalRetestMonths) => {
    expect(parseTest(cells)).toMatchObject({
      visualRetestMonths,
      electricalRetestMonths,
    });
  },
);

test.each([
  [{ Price: '£1,250.50' }, { pricePence: 125050 }],
  [{ Price: '4,5' }, { pricePence: 450 }],
  [{ Fuse: '13A' }, { fuseA: 13 }],
])('reads %j as %j', (cells, expectedDetails) => {
  expect(parseCells(cells).details).toMatchObject(expectedDetails);
});

describe('malformed rows', () => {
  test.each([
    [{ 'Pass/Fail': '' }, 'The test has no Pass or Fail'],
    [
      { 'Pass/Fail': '', 'Test Date': '', Earth: '0.05' },
      'The test has no Pass or Fail',
    ],
    [{ 'Pass/Fail': 'Pending' }, '“Pending” is not Pass, Fail or Information'],
    [{ 'Pass/Fail': 'Not passed' }, 'is not Pass, Fail or Information'],
    [{ Status: 'Information' }, 'The Pass or Fail columns do not agree'],
    [{ 'Test Date': 'N/A' }, 'The test has no date'],
    [
      { Earth: '0.35', 'Earth Limit': '0.1' },
      'says Pass, but Earth bond is 0.35 Ω and its limit is ≤ 0.1 Ω',
    ],
    [
      { Earth: '0.05', 'Earth Result': 'F' },
      'says Pass, but Earth bond is Fail',
    ],
    [{ Polarity: 'Reversed' }, 'says Pass, but Polarity is Incorrect'],
    [{ Visual: 'Fail' }, 'says Pass, but the visual check failed'],
    [
      { 'Visual: Gripped at both ends': 'Pass' },
      'the visual checks are incomplete',
    ],
    [
      { 'Electrical Test': 'Fail' },
      'says Pass, but the electrical test failed',
    ],
    [
      { 'Failure Stated By': 'Tester' },
      'says Pass, but the tester stated a failure',
    ],
    [
      { 'Pass/Fail': 'Pass (visual only)', Earth: '0.05' },
      'has electrical results',
    ],
    [{ Earth: '-0.05' }, 'is not a clear reading'],
    [{ Earth: '5 mA' }, 'is not a clear reading'],
    [{ Insulation: '1,000' }, 'is not a clear reading'],
    [
      { Earth: '0.05 | 0.06 | 9', 'Earth Limit': '0.1 | 0.1' },
      'one result for each limit',
    ],
    [{ 'Retest (Months)': '61' }, 'is not a whole number of months up to 60'],
    [{ 'Cable Length': '250' }, 'is not a length between 0.1 and 100 m'],
    [{ 'Cable Size': '1.3' }, 'is not one of the sizes'],
    [{ Class: 'Portable' }, 'is not Class I, Class II, Lead or PRCD'],
    [{ Price: '$1.50' }, 'is not a price in pounds'],
    [
      { 'Asset Id': '5.01235E+12' },
      'A spreadsheet has replaced the appliance ID',
    ],
    [{ 'Asset Id': 'A'.repeat(51) }, 'at most 50 characters'],
    [
      { 'Asset Id': 'Total: 42', 'Test Date': '', 'Pass/Fail': '' },
      'The row is a total',
    ],
  ])('refuses %j', (cells, expectedReason) => {
    expect(() => parseCells(cells)).toThrow(expectedReason);
  });

  test('refuses a row with more cells than headings', () => {
    const parseRow = createRowParser({
      headers: ['ID', 'Description'],
      mapping: ['applianceId', 'description'],
    });
    expect(() => parseRow({ cells: ['A1', 'Urn', 'large'] })).toThrow(
      'more cells than there are headings',
    );
  });
});
