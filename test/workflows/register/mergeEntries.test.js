import { findFreeIdNumber } from '../../../src/database/appliances';
import { formatDescription } from '../../../src/domain/text';
import { storeAppliance, storeTestRecord } from '../../support/factories';
import {
  createImportRuntime,
  importFile,
  listAppliances,
  listTests,
} from './support/imports';

let runtime;

beforeEach(async () => {
  runtime = await createImportRuntime();
});

afterEach(() => runtime.database.close());

const storeAtSite = fields =>
  storeAppliance(runtime, runtime.site, { applianceId: 'A1', ...fields });

describe('appliances', () => {
  test('updates the appliance with the same ID in any letter case', async () => {
    const { id } = await storeAtSite();
    await importFile(runtime, ['ID,Description', ' a1 ,Urn']);
    expect(await listAppliances(runtime)).toMatchObject([
      { id, applianceId: 'A1', description: 'Urn' },
    ]);
  });

  test('never erases a stored value for a blank cell', async () => {
    const details = {
      description: 'Kettle',
      make: 'Acme',
      serial: 'S1',
      fuseA: 13,
      pricePence: 150,
      notes: 'Spare',
      testType: 'ClassI',
    };
    await storeAtSite(details);
    await importFile(runtime, [
      'ID,Model,Description,Make,Serial,Fuse,Price,Asset Notes,Class',
      'A1,K2,,,,,,,',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      { ...details, model: 'K2' },
    ]);
  });

  test('takes history but no details from a row older than the latest test', async () => {
    await storeTestRecord(runtime, await storeAtSite());
    await importFile(runtime, [
      'ID,Site,Description,Make,Date,Status',
      'A1,Annex,Urn,Acme,2020-01-01,F',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      {
        description: 'Kettle',
        make: null,
        siteName: 'Riverside Office',
        latestStatus: 'pass',
      },
    ]);
    expect(await listTests(runtime)).toMatchObject([
      { siteName: 'Annex' },
      { siteName: 'Riverside Office' },
    ]);
  });

  test('builds one history, by date, from an ID that repeats across years', async () => {
    await importFile(runtime, [
      'ID,Description,Date,Status',
      'A1,New,2023-05-01,F',
      'A1,Old,2021-05-01,P',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      { description: 'New', latestStatus: 'fail' },
    ]);
    expect(await listTests(runtime)).toHaveLength(2);
  });

  test('keeps an earlier description, or has none', async () => {
    await importFile(runtime, [
      'ID,Description,Date,Status',
      'A1,Fan,2021-05-01,P',
      'A1,,2022-05-01,P',
      'A2,,2022-05-01,P',
    ]);
    const appliances = await listAppliances(runtime);
    expect(
      appliances.map(({ description }) => formatDescription(description)),
    ).toEqual(['Fan', 'No description']);
  });

  test('keeps similar IDs as typed and distinct', async () => {
    const applianceIds = ['00572', '4294/1', '4425 /2', '4425/2', '572'];
    await importFile(runtime, ['ID', ...applianceIds]);
    expect((await listAppliances(runtime)).map(row => row.applianceId)).toEqual(
      applianceIds,
    );
  });

  test('makes the next ID skip an imported one', async () => {
    await importFile(runtime, ['ID', 'AB0007']);
    expect(
      await findFreeIdNumber(runtime.database, {
        idPrefix: 'AB',
        nextIdNumber: 7,
        idPadding: 4,
      }),
    ).toBe(8);
  });

  test('relabels the appliance that Old Asset Id names', async () => {
    const { id } = await storeAtSite();
    await importFile(runtime, ['Asset Id,Old Asset Id', 'B1,A1']);
    expect(await listAppliances(runtime)).toMatchObject([
      { id, applianceId: 'B1' },
    ]);
  });

  test('passes a freed ID on to another appliance', async () => {
    const first = await storeAtSite({ id: 'appliance-1', applianceId: 'A1' });
    const second = await storeAtSite({ id: 'appliance-2', applianceId: 'A2' });
    await importFile(runtime, ['Asset Id,Old Asset Id', 'A3,A2', 'A2,A1']);
    expect(await listAppliances(runtime)).toMatchObject([
      { id: first.id, applianceId: 'A2' },
      { id: second.id, applianceId: 'A3' },
    ]);
  });

  test('keeps a stored class that the results fit', async () => {
    await storeAtSite({ testType: 'PRCD' });
    await importFile(runtime, ['ID,Date,Status,Earth', 'A1,2023-05-01,P,0.05']);
    expect(await listAppliances(runtime)).toMatchObject([{ testType: 'PRCD' }]);
  });

  test.each([
    ['2023-04-30', 'disposed'],
    ['2023-05-02', null],
  ])(
    'after disposal on 2023-05-01, a test on %s leaves absenceReason %s',
    async (date, absenceReason) => {
      await storeAtSite({
        absenceReason: 'disposed',
        absenceDate: '2023-05-01',
      });
      await importFile(runtime, ['ID,Date,Status', `A1,${date},P`]);
      expect(await listAppliances(runtime)).toMatchObject([{ absenceReason }]);
    },
  );
});
