import Papa from 'papaparse';
import { passUnansweredQuestions } from '../../../src/domain/visualQuestions';
import { exportTestsCsv } from '../../../src/workflows/register/exportTestsCsv';
import {
  buildMeasurement,
  storeAppliance,
  storeTestRecord,
} from '../../support/factories';
import {
  buildPassLines,
  createImportRuntime,
  exportText,
  importFile,
} from './support/imports';

let runtime;

beforeEach(async () => {
  runtime = await createImportRuntime();
});

afterEach(() => runtime.database.close());

async function storeTest(testFields, applianceFields) {
  const appliance = await storeAppliance(
    runtime,
    runtime.site,
    applianceFields,
  );
  return storeTestRecord(runtime, appliance, testFields);
}

async function exportRows(options) {
  const text = await exportText(runtime, options);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('returns the file and the number of tests in it', async () => {
  await storeTest();
  expect(
    await exportTestsCsv(runtime, { filter: {}, fileName: 'a.csv' }),
  ).toEqual({
    path: '/cache/outgoing/a.csv',
    name: 'a.csv',
    mimeType: 'text/csv',
    testCount: 1,
  });
});

test('writes a byte order mark and a header when no test matches', async () => {
  expect(await exportText(runtime)).toMatch(/^\uFEFFClient Name,[^\n]+\r\n$/);
});

test('writes one row for each test in the filter', async () => {
  await storeTest({}, { applianceId: 'A1' });
  await storeTest({ visualStatus: 'fail' }, { applianceId: 'A2' });
  expect(await exportRows({ filter: { status: 'fail' } })).toMatchObject([
    { 'Asset Id': 'A2', 'Pass/Fail': 'Fail', 'Visual Check': 'Fail' },
  ]);
});

test('uses the published headers, and the UUID as the reference', async () => {
  const { id } = await storeTest(
    {
      testedAt: '2026-07-01T08:30:15.000Z',
      notes: 'Cleaned',
      engineerName: 'Engineer 1',
      instrumentName: 'Meter 9',
      instrumentSerial: 'M-1',
    },
    { make: 'Acme', model: 'K2', serial: 'S-7', notes: 'Spare' },
  );
  expect(await exportRows()).toMatchObject([
    {
      'Client Name': 'Acme Test Ltd',
      'Site Name': 'Riverside Office',
      'Location Name': 'Kitchen',
      'Asset Id': 'AB0001',
      'Asset Description': 'Kettle',
      'Asset Class': 'Class I',
      'Asset Make': 'Acme',
      'Asset Model': 'K2',
      'Asset Serial': 'S-7',
      'Asset Notes': 'Spare',
      'Test Date': '2026-07-01 09:30:15',
      'Test Time Zone': 'UTC+01:00',
      'Pass/Fail': 'Pass',
      'Test Notes': 'Cleaned',
      'Retest (Months)': '12',
      Person: 'Engineer 1',
      Instrument: 'Meter 9',
      'Instrument Serial': 'M-1',
      'Test Reference': id,
    },
  ]);
});

test('writes a visual-only pass as such', async () => {
  await storeTest({ measurements: [buildMeasurement('earthBond', null, 0.1)] });
  expect(await exportRows()).toMatchObject([
    { 'Pass/Fail': 'Pass (visual only)', 'Earth Bond (Ohm)': 'Not Tested' },
  ]);
});

test('writes repeated readings with their limits and voltages', async () => {
  await storeTest({
    measurements: [
      buildMeasurement('insulation', '>299', 1),
      { ...buildMeasurement('insulation', '5.20', 2), testVoltage: 250 },
    ],
  });
  expect(await exportRows()).toMatchObject([
    {
      'Insulation (MOhm)': '>299 | 5.20',
      'Insulation Limit (MOhm)': '1 | 2',
      'Insulation Test Voltage (V)': '500 | 250',
    },
  ]);
});

test('writes each visual answer in its own column', async () => {
  await storeTest({
    visualMode: 'extended',
    visualAnswers: passUnansweredQuestions({
      cord_grip: 'fail',
      plug_wiring: 'na',
    }),
  });
  expect(await exportRows()).toMatchObject([
    {
      'Visual: Gripped at both ends': 'Fail',
      'Visual: Terminals tight and correct': 'N/A',
      'Visual: No sign of overheating': 'Pass',
    },
  ]);
});

test('leaves prices and appliance notes out of a customer copy', async () => {
  await storeTest({}, { pricePence: 98765, notes: 'Slow payer' });
  expect(await exportText(runtime, { isCustomerCopy: true })).not.toMatch(
    /Price|987\.65|Asset Notes|Slow payer/,
  );
});

test.each(['=1+1', '+44 lamp', '-5 freezer', '@home', '=1\n+1'])(
  'keeps %j as text in a spreadsheet',
  async description => {
    await storeTest({}, { description });
    expect(await exportRows()).toMatchObject([
      { 'Asset Description': `'${description}` },
    ]);
  },
);

test('reports progress after each page', async () => {
  await importFile(runtime, buildPassLines(1250));
  const onProgress = jest.fn();
  expect(await exportRows({ onProgress })).toHaveLength(1250);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8, 1]);
});

test('leaves no partial file when cancelled', async () => {
  await importFile(runtime, buildPassLines(600));
  const controller = new AbortController();
  await expect(
    exportText(runtime, {
      signal: controller.signal,
      onProgress: fraction => fraction > 0 && controller.abort(),
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(runtime.simulator.disk.listFilePaths('/cache/outgoing')).toEqual([]);
});
