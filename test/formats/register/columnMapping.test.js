import {
  detectColumnMapping,
  findMappingError,
  getSampleValue,
  IMPORT_FIELDS,
  needsDefaultSite,
} from '../../../src/formats/register/columnMapping';
import { FIELDS } from '../../../src/formats/register/fields';

const buildRegister = (headers, ...rows) => ({
  headers,
  rows: rows.map(cells => ({ cells })),
});
const detectMapping = (...table) =>
  detectColumnMapping(buildRegister(...table));

describe('detectColumnMapping', () => {
  test('maps each of our own headers to a field of the picker', () => {
    expect(detectMapping(FIELDS.map(field => field.header))).toEqual(
      IMPORT_FIELDS.map(field => field.value),
    );
  });

  test.each([
    [
      'applianceId',
      [
        'ASSET ID',
        'asset_id',
        'AssetID',
        'Appliance No.',
        'Asset #',
        'Item Number',
        'Barcode',
        'ID',
      ],
    ],
    ['customerName', ['Customer', 'Company Name']],
    ['locationName', ['Location', 'Room']],
    ['description', ['Description', 'Appliance', 'Equipment Type']],
    ['serial', ['Serial No', 'S/N']],
    [
      'testDate',
      [
        'Last Full Test Date',
        'Last Test',
        'Date Tested',
        'Date of test',
        'Date/Time',
        'Test Date (dd/mm/yyyy)',
      ],
    ],
    [
      'outcome',
      [
        'Status',
        'Result',
        'Overall Result',
        'PASS / FAIL',
        'Pass or Fail',
        'P/F',
        'Result (Pass/Fail)',
      ],
    ],
    ['engineerName', ['Tested By', 'Engineer', 'User']],
    [
      'earthBond',
      [
        'Earth Continuity (Ω)',
        'Earth Bond 200mA [mΩ]',
        'RPE',
        'Earth in ohms',
        'Earth 2',
      ],
    ],
    ['earthBondLimit', ['Earth Limit', 'Earth (Ω) Limit']],
    ['insulation', ['Insulation Resistance MΩ', 'IR @ 500V (M ohms)']],
    ['substituteLeakage', ['Leakage (mA)', 'Sub Leakage (µA)']],
    ['prcdTrip1x', ['RCD trip at 1×', 'Trip Time (ms)']],
    ['prcdTrip5x', ['RCD x5', 'RCD Trip (5x)']],
    ['retestMonths', ['Retest Period', 'Test Frequency (years)']],
    ['pricePence', ['Price (£)', 'Cost']],
    [
      null,
      [
        'Next Test Date',
        'Retest Date',
        'Due Date',
        'Earth Bond (A)',
        'Retest (weeks)',
        'constructor',
        '',
      ],
    ],
  ])('gives %s for %j', (key, headers) => {
    expect(headers.flatMap(header => detectMapping([header]))).toEqual(
      headers.map(() => key),
    );
  });

  test('prefers the more specific of two headers for a field', () => {
    expect(detectMapping(['ID', 'Appliance No'])).toEqual([
      null,
      'applianceId',
    ]);
  });

  test('takes the outcome from the column that holds outcomes', () => {
    expect(detectMapping(['Status', 'Result'], ['In use', 'Fail'])).toEqual([
      null,
      'outcome',
    ]);
  });
});

test.each([
  [['applianceId'], null],
  [
    [
      'applianceId',
      'testDate',
      'outcome',
      'earthBond',
      'earthBond',
      null,
      null,
    ],
    null,
  ],
  [['description'], expect.stringContaining('appliance ID')],
  [['applianceId', 'make', 'make'], 'Choose “Make” for one column only'],
  [['applianceId', 'outcome'], expect.stringContaining('test date')],
  [['applianceId', 'earthBond'], expect.stringContaining('test date')],
  [['applianceId', 'testDate'], expect.stringContaining('Pass or Fail')],
])('findMappingError judges %j', (mapping, expectedMessage) => {
  expect(findMappingError(mapping)).toEqual(expectedMessage);
});

test('getSampleValue returns the first value of a column, or empty text', () => {
  const register = buildRegister(
    ['ID', 'Make', 'Model'],
    ['A1', ' '],
    ['A2', 'Acme'],
  );
  expect([0, 1, 2].map(index => getSampleValue(register, index))).toEqual([
    'A1',
    'Acme',
    '',
  ]);
});

test.each([
  [['customerName', 'siteName'], ['Acme', 'Shop'], false],
  [['customerName', 'siteName'], ['Acme', ''], true],
  [[null, 'siteName'], ['Acme', 'Shop'], true],
])(
  'needsDefaultSite for mapping %j and row %j is %s',
  (mapping, cells, expected) => {
    expect(
      needsDefaultSite(buildRegister(['Client', 'Site'], cells), mapping),
    ).toBe(expected);
  },
);
