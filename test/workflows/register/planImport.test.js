import { readStateToken } from '../../../src/database/registerQueries';
import { storeAppliance, storeSite } from '../../support/factories';
import {
  buildPassLines,
  createImportRuntime,
  importFile,
  listAppliances,
  listTests,
  planFile,
} from './support/imports';

let runtime;

beforeEach(async () => {
  runtime = await createImportRuntime();
});

afterEach(() => runtime.database.close());

const storeAtSite = fields =>
  storeAppliance(runtime, runtime.site, { applianceId: 'A1', ...fields });
const previewFile = async lines => (await planFile(runtime, lines)).preview;

describe('preview', () => {
  test('counts new, updated, unchanged and skipped rows', async () => {
    await storeAtSite({ applianceId: 'A1' });
    await storeAtSite({ applianceId: 'A2' });
    expect(
      await previewFile([
        'ID,Description',
        'A1,Kettle',
        'A2,Urn',
        'A3,Fan',
        ',Lamp',
      ]),
    ).toMatchObject({
      newCount: 1,
      updatedCount: 1,
      unchangedCount: 1,
      hasChanges: true,
      dateReading: null,
      skippedRows: [{ lineNumber: 5, reason: 'The appliance ID is blank' }],
    });
  });

  test('counts failed and visual-only tests', async () => {
    expect(
      await previewFile([
        'ID,Date,Status,Earth',
        'A1,2023-05-01,P,0.05',
        'A2,2023-05-01,P,',
        'A3,2023-05-01,F,',
      ]),
    ).toMatchObject({
      testCount: 3,
      failedTestCount: 1,
      visualOnlyTestCount: 1,
    });
  });

  test('writes nothing', async () => {
    const stateToken = await readStateToken(runtime.database);
    await previewFile(buildPassLines(3));
    expect(await listAppliances(runtime)).toEqual([]);
    expect(await readStateToken(runtime.database)).toBe(stateToken);
  });

  test('lists both of two rows with a blank ID', async () => {
    expect(
      await previewFile(['ID,Description', ',Fan', ' ,Urn']),
    ).toMatchObject({
      skippedRows: [{ lineNumber: 2 }, { lineNumber: 3 }],
      hasChanges: false,
    });
  });

  test('names the customers and sites that would be added', async () => {
    expect(
      await previewFile([
        'Client,Site,ID',
        'ACME TEST LTD,riverside\u00A0office,A1',
        'Acme Test Ltd,Annex,A2',
        'Birch,Shop,A3',
      ]),
    ).toMatchObject({
      newCustomerNames: ['Birch'],
      newSiteNames: ['Annex', 'Shop'],
    });
  });

  test('flags an appliance that would move to another site', async () => {
    await storeAtSite();
    expect(
      (await previewFile(['Site,ID', 'Annex,A1'])).movedAppliances,
    ).toEqual([
      {
        applianceId: 'A1',
        fromSiteName: 'Riverside Office',
        toSiteName: 'Annex',
      },
    ]);
  });

  test('flags a new ID that differs from a stored one by leading zeros', async () => {
    await storeAtSite({ applianceId: '00572' });
    expect(
      (await previewFile(['ID', '572', '5720'])).leadingZeroMatches,
    ).toEqual([{ applianceId: '572', storedApplianceId: '00572' }]);
  });

  test.each([
    ['05/06/2023', 'Dates are read day first', '2023-02-01T00:00:00.000Z'],
    ['31/12/2023', 'Dates are read day first', '2023-02-01T00:00:00.000Z'],
    ['12/31/2023', 'Dates are read month first', '2023-01-02T00:00:00.000Z'],
  ])(
    'shows how 01/02/2023 is read beside %s',
    async (otherDate, description, exampleInstant) => {
      const preview = await previewFile([
        'ID,Date,Status',
        'A0,2023-05-01,P',
        'A1,01/02/2023,P',
        `A2,${otherDate},P`,
      ]);
      expect(preview.dateReading).toEqual({
        description,
        exampleText: '01/02/2023',
        exampleInstant,
      });
    },
  );

  test('lists a month-first date in a day-first column', async () => {
    expect(
      await previewFile([
        'ID,Date,Status',
        'A1,31/12/2023,P',
        'A2,12/31/2023,P',
      ]),
    ).toMatchObject({
      testCount: 1,
      skippedRows: [{ lineNumber: 3 }],
    });
  });

  test('stops when cancelled', async () => {
    const controller = new AbortController();
    await expect(
      planFile(runtime, buildPassLines(600), {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('customers and sites', () => {
  test('uses the chosen site where the file has none', async () => {
    await importFile(runtime, buildPassLines(1));
    expect(await listTests(runtime)).toMatchObject([
      { siteId: runtime.site.id },
    ]);
  });

  test('asks for a site when the file has none', async () => {
    await expect(
      planFile(runtime, ['ID', 'A1'], { defaultSiteId: null }),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('Choose a customer and site'),
    });
  });

  test('keeps a row without a site within its own customer', async () => {
    await importFile(runtime, ['Client,ID', 'Birch,A1']);
    expect(await listAppliances(runtime)).toMatchObject([
      { customerName: 'Birch', siteName: 'Riverside Office' },
    ]);
  });

  test('does not move an appliance for a blank site cell', async () => {
    const annex = await storeSite(runtime, {
      customerId: runtime.site.customerId,
      name: 'Annex',
    });
    await storeAppliance(runtime, annex, { applianceId: 'A1' });
    expect((await previewFile(['ID,Site', 'A1,'])).hasChanges).toBe(false);
  });

  test("never changes another customer's appliance", async () => {
    await storeAtSite();
    await importFile(runtime, [
      'Client,Site,ID,Description',
      'Birch,Shop,A1,Urn',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      { customerName: 'Acme Test Ltd', description: 'Kettle' },
      { customerName: 'Birch', description: 'Urn' },
    ]);
  });

  test('inherits no location from the previous row', async () => {
    await importFile(runtime, [
      'ID,Location,Date,Status',
      'A1,Shed,2023-05-01,P',
      'A2,,2023-05-01,P',
    ]);
    const expectedRows = [{ locationName: 'Shed' }, { locationName: null }];
    expect(await listAppliances(runtime)).toMatchObject(expectedRows);
    expect(await listTests(runtime)).toMatchObject(expectedRows);
  });

  test("leaves a moved appliance's location at its old site", async () => {
    await importFile(runtime, [
      'ID,Site,Location',
      'A1,North,Shed',
      'A1,South,',
    ]);
    expect(await listAppliances(runtime)).toMatchObject([
      { siteName: 'South', locationName: null },
    ]);
  });
});
