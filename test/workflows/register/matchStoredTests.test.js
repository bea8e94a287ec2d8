import { updateTestRecord } from '../../../src/database/testRecords';
import { formatApplianceDetails } from '../../../src/domain/applianceDetails';
import { getCurrentInstant, getToday } from '../../../src/domain/dates';
import {
  relabelAppliance,
  saveApplianceDetails,
} from '../../../src/workflows/records/appliances';
import { saveCustomer } from '../../../src/workflows/records/customers';
import { storeAppliance, storeTestRecord } from '../../support/factories';
import {
  createImportRuntime,
  exportText,
  importFile,
  listAppliances,
  listTests,
} from './support/imports';

const HEADER = 'ID,Description,Date,Status,Earth';
const LINES = [HEADER, 'A1,Fan,2023-05-01 10:15:30,Pass,0.10'];
const REFERENCE = '3f2b8c1e-5d4a-4f6b-8a7c-9e0d1c2b3a4f';
const NO_CHANGE = {
  hasChanges: false,
  duplicateTestCount: 1,
  unchangedCount: 1,
  newCustomerNames: [],
};

let runtime;

beforeEach(async () => {
  runtime = await createImportRuntime();
});

afterEach(() => runtime.database.close());

async function changeStoredTest(changes) {
  const [testRecord] = await listTests(runtime);
  await runtime.database.runTransaction(executor =>
    updateTestRecord(executor, { ...testRecord, ...changes }),
  );
}

async function getApplianceUuid() {
  const [appliance] = await listAppliances(runtime);
  return appliance.id;
}

const relabelStoredAppliance = async () =>
  relabelAppliance(runtime, {
    applianceUuid: await getApplianceUuid(),
    applianceId: 'B9',
  });

const LATER_CHANGES = [
  ['nothing has changed', () => {}],
  [
    'its test was corrected',
    () => changeStoredTest({ visualStatus: 'fail', measurements: [] }),
  ],
  ['its appliance was relabelled', relabelStoredAppliance],
  [
    'its description was corrected',
    async () =>
      saveApplianceDetails(runtime, {
        applianceUuid: await getApplianceUuid(),
        form: formatApplianceDetails({ description: 'Urn' }),
      }),
  ],
  [
    'its test was stored in another time zone',
    () => changeStoredTest({ testedAt: '2023-04-30T22:15:30.000Z' }),
  ],
];

describe('a file without references', () => {
  beforeEach(() => importFile(runtime, LINES));

  test.each(LATER_CHANGES)(
    'adds nothing again when %s',
    async (_, applyChange) => {
      await applyChange();
      expect(await importFile(runtime, LINES)).toMatchObject(NO_CHANGE);
    },
  );

  test('adds nothing after a spreadsheet has saved it again', async () => {
    expect(
      await importFile(runtime, [HEADER, 'A1,Fan,01/05/2023 10:15,PASS,0.1']),
    ).toMatchObject(NO_CHANGE);
  });

  test('updates details that were edited in the file', async () => {
    expect(
      await importFile(runtime, [HEADER, LINES[1].replace('Fan', 'Urn')]),
    ).toMatchObject({ updatedCount: 1, testCount: 0 });
  });

  test('gives a relabelled appliance no new test under its old ID', async () => {
    await relabelStoredAppliance();
    await importFile(runtime, [...LINES, 'A1,Fan,2024-05-01,Fail,']);
    expect(await listAppliances(runtime)).toMatchObject([
      { applianceId: 'A1', latestStatus: 'fail' },
      { applianceId: 'B9', latestStatus: 'pass' },
    ]);
  });

  test('adds the same rows for another customer', async () => {
    expect(
      await importFile(runtime, [`Client,${HEADER}`, `Birch,${LINES[1]}`]),
    ).toMatchObject({ newCount: 1, testCount: 1 });
  });

  test.each(['Fail,0.10', 'Pass,0.11', 'Pass,'])(
    'adds a test of the same minute with %s',
    async cells => {
      expect(
        (
          await importFile(runtime, [
            HEADER,
            `A1,Fan,2023-05-01 10:15,${cells}`,
          ])
        ).testCount,
      ).toBe(1);
    },
  );
});

describe('a test that was made on the phone', () => {
  beforeEach(async () =>
    storeTestRecord(runtime, await storeAppliance(runtime, runtime.site)),
  );

  test.each(LATER_CHANGES)(
    'is left alone by an old export when %s',
    async (_, applyChange) => {
      const oldExport = await exportText(runtime);
      await applyChange();
      expect(await importFile(runtime, oldExport)).toMatchObject(NO_CHANGE);
    },
  );

  test("does not bring back its customer's old name", async () => {
    const oldExport = await exportText(runtime);
    await saveCustomer(runtime, {
      id: runtime.site.customerId,
      name: 'Acme Group',
    });
    expect(await importFile(runtime, oldExport)).toMatchObject(NO_CHANGE);
  });

  test('is recognised in a list that gives only its date and outcome', async () => {
    expect(
      await importFile(runtime, ['ID,Last Test,Status', 'AB0001,10/03/2026,P']),
    ).toMatchObject(NO_CHANGE);
  });
});

describe('rows of one file', () => {
  test('are all kept when they share an ID and a minute but differ', async () => {
    const lines = ['Fail,0.5', 'Pass,0.5', 'Pass,0.06'].map(
      cells => `A1,Fan,2023-05-01 10:15,${cells}`,
    );
    expect((await importFile(runtime, [HEADER, ...lines])).testCount).toBe(3);
  });

  test('give one test when one is an exact copy', async () => {
    expect(await importFile(runtime, [...LINES, LINES[1]])).toMatchObject({
      testCount: 1,
      duplicateTestCount: 1,
    });
  });

  test('end in Fail when a second equal failure is appended', async () => {
    const lines = ['Fail', 'Pass', 'Fail'].map(
      outcome => `A1,Fan,2023-05-01,${outcome},0.1`,
    );
    await importFile(runtime, [HEADER, ...lines.slice(0, 2)]);
    await importFile(runtime, [HEADER, ...lines]);
    expect((await listTests(runtime)).map(test => test.overallStatus)).toEqual([
      'fail',
      'pass',
      'fail',
    ]);
  });

  test('are listed when different tests share a reference', async () => {
    const preview = await importFile(runtime, [
      'ID,Date,Status,Test Reference',
      `A1,2023-05-01,P,${REFERENCE}`,
      `A2,2023-05-01,P,${REFERENCE}`,
    ]);
    expect(preview.skippedRows).toEqual([
      {
        lineNumber: 3,
        reason: expect.stringContaining('Line 2 has the same test reference'),
      },
    ]);
  });

  test('are all kept when they share a reference that is not a UUID', async () => {
    const preview = await importFile(runtime, [
      'ID,Date,Status,Test Reference',
      'A1,2023-05-01,P,Job 7',
      'A2,2023-05-01,P,Job 7',
    ]);
    expect(preview.testCount).toBe(2);
  });

  test('are never stored with a time later than now', async () => {
    await importFile(runtime, [
      HEADER,
      `A1,Fan,${getToday()} 23:59:59,Pass,0.1`,
    ]);
    const [{ testedAt }] = await listTests(runtime);
    expect(testedAt <= getCurrentInstant()).toBe(true);
  });
});
