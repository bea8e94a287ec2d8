import { insertAppliances } from '../../src/database/appliances';
import { insertTestRecords } from '../../src/database/testRecords';
import {
  countTests,
  listTestRecords,
  searchTests,
} from '../../src/database/testSearch';
import {
  buildMeasurement,
  buildTestRecord,
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../support/runtimes';

describe.each(PLATFORMS)('test search with %s binding rules', platform => {
  let runtime;
  let site;

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    site = await storeSite(runtime);
  });

  afterEach(() => runtime.database.close());

  async function storeTest(applianceFields, testFields, testSite = site) {
    const appliance = await storeAppliance(runtime, testSite, applianceFields);
    return storeTestRecord(runtime, appliance, testFields);
  }

  function storeSimultaneousTests(testCount) {
    const appliances = Array.from({ length: testCount }, (_, index) => ({
      id: `appliance-${index}`,
      customerId: site.customerId,
      siteId: site.id,
      applianceId: `N${index}`,
      description: 'Monitor',
    }));
    return runtime.database.runTransaction(async executor => {
      await insertAppliances(executor, appliances);
      await insertTestRecords(
        executor,
        appliances.map(({ id }) =>
          buildTestRecord({
            id: `test-${id}`,
            applianceUuid: id,
            siteId: site.id,
          }),
        ),
      );
    });
  }

  async function searchIds(filter) {
    const { tests } = await searchTests(runtime.database, filter);
    return tests.map(({ applianceId }) => applianceId);
  }

  test.each([
    ['ID', 'b00'],
    ['description', 'ETTL'],
    ['serial', '4-88'],
  ])('matches part of the %s in any letter case', async (_, searchText) => {
    await storeTest({ applianceId: 'AB0001', serial: 'NF2204-88131' });
    await storeTest({ applianceId: 'X1', description: 'Fan' });
    expect(await searchIds({ searchText })).toEqual(['AB0001']);
  });

  test.each(['%', '_', "'", '"', '\\', 'ЧАЙНИК', '電気', 'É', 'ΟΣ'])(
    'treats %s as plain text',
    async searchText => {
      await storeTest({ applianceId: 'MATCH', description: `a${searchText}b` });
      await storeTest({ applianceId: 'OTHER', description: 'axb' });
      expect(await searchIds({ searchText: searchText.toLowerCase() })).toEqual(
        ['MATCH'],
      );
    },
  );

  test('filters by customer', async () => {
    const otherSite = await storeSite(runtime, { customerName: 'Other Ltd' });
    await storeTest({ applianceId: 'OURS' });
    await storeTest({ applianceId: 'THEIRS' }, {}, otherSite);
    expect(await searchIds({ customerId: otherSite.customerId })).toEqual([
      'THEIRS',
    ]);
  });

  test('filters by site', async () => {
    const depot = await storeSite(runtime, {
      customerId: site.customerId,
      name: 'Depot',
    });
    await storeTest({ applianceId: 'OFFICE' });
    await storeTest({ applianceId: 'DEPOT' }, {}, depot);
    expect(await searchIds({ siteId: depot.id })).toEqual(['DEPOT']);
  });

  test.each([
    ['pass', ['VISUAL', 'PASSED']],
    ['visualOnly', ['VISUAL']],
    ['fail', ['FAILED']],
  ])('filters by status %s', async (status, expectedIds) => {
    await storeTest({ applianceId: 'PASSED' });
    await storeTest(
      { applianceId: 'VISUAL' },
      { measurements: [buildMeasurement('insulation', null, 1)] },
    );
    await storeTest({ applianceId: 'FAILED' }, { visualStatus: 'fail' });
    expect(await searchIds({ status })).toEqual(expectedIds);
  });

  test('filters by test type', async () => {
    await storeTest({ applianceId: 'KETTLE' });
    await storeTest({ applianceId: 'LEAD' }, { testType: 'Lead' });
    expect(await searchIds({ testType: 'Lead' })).toEqual(['LEAD']);
  });

  test.each([
    ['2026-03-29', 2],
    ['2026-07-01', 6],
    ['2026-10-25', 9],
  ])(
    'a date range holds exactly the local day %s',
    async (localDate, monthIndex) => {
      const day = Number(localDate.slice(-2));
      const getInstant = (dayOffset, milliseconds) =>
        new Date(
          new Date(2026, monthIndex, day + dayOffset).getTime() + milliseconds,
        ).toISOString();
      await storeTest(
        { applianceId: 'BEFORE' },
        { testedAt: getInstant(0, -1) },
      );
      await storeTest({ applianceId: 'FIRST' }, { testedAt: getInstant(0, 0) });
      await storeTest({ applianceId: 'LAST' }, { testedAt: getInstant(1, -1) });
      await storeTest({ applianceId: 'AFTER' }, { testedAt: getInstant(1, 0) });
      const dateRange = { startDate: localDate, endDate: localDate };
      expect(await searchIds({ dateRange })).toEqual(['LAST', 'FIRST']);
    },
  );

  test('pages by 50 through tests with equal times, without gaps or repeats', async () => {
    await storeSimultaneousTests(120);
    const pages = [await searchTests(runtime.database, {})];
    while (pages.at(-1).nextCursor) {
      pages.push(
        await searchTests(runtime.database, {}, pages.at(-1).nextCursor),
      );
    }
    expect(pages.map(page => page.tests.length)).toEqual([50, 50, 20]);
    expect(
      new Set(pages.flatMap(page => page.tests.map(({ id }) => id))).size,
    ).toBe(120);
  });

  test('counts the whole day that a page ends in', async () => {
    await storeSimultaneousTests(70);
    expect((await searchTests(runtime.database, {})).lastDayCount).toBe(70);
  });

  test('a word that hundreds of appliances share matches only their tests', async () => {
    await storeSimultaneousTests(320);
    await storeTest({ applianceId: 'OTHER' });
    expect(await countTests(runtime.database, { searchText: 'monitor' })).toBe(
      320,
    );
  });

  test('listTestRecords reads past the end of a batch', async () => {
    await storeSimultaneousTests(501);
    expect(await listTestRecords(runtime.database, {})).toHaveLength(501);
  });
});
