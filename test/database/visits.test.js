import {
  countVisitProgress,
  getVisit,
  listDueSites,
  listOutstandingAppliances,
  listVisitAppliances,
  recordVisitActivity,
} from '../../src/database/visits';
import { markAppliancesAbsent } from '../../src/workflows/records/appliances';
import { describeOnPlatforms } from '../support/describeOnPlatforms';
import { storeAppliance, storeTestRecord } from '../support/factories';
import {
  saveRetest,
  storeForeignSite,
  storeSiblingSite,
} from '../support/testingSteps';

const FAILURE = { visualStatus: 'fail', repairCodes: ['X'] };
const getLocalInstant = (date, time = '12:00') =>
  new Date(`${date}T${time}`).toISOString();
const setToday = date => jest.setSystemTime(new Date(getLocalInstant(date)));

/** Stores an appliance with an annual test on `testDate`, and returns that test. */
async function storeTestedAppliance(context, applianceId, testDate, fields) {
  const appliance = await storeAppliance(context, context.site, {
    applianceId,
  });
  return storeTestRecord(context, appliance, {
    testedAt: getLocalInstant(testDate),
    ...fields,
  });
}

function markAbsent(context, { siteId, applianceUuid }, absenceReason) {
  return markAppliancesAbsent(context, {
    siteId,
    applianceUuids: [applianceUuid],
    absenceReason,
  });
}

describeOnPlatforms('a visit', context => {
  let dueTest;

  async function getStates() {
    const { database, site } = context;
    const appliances = await listVisitAppliances(
      database,
      site.id,
      await getVisit(database, site.id),
    );
    return Object.fromEntries(
      appliances.map(row => [row.applianceId, row.visitState]),
    );
  }

  function listOutstanding(date) {
    return listOutstandingAppliances(context.database, {
      siteId: context.site.id,
      dateRange: { startDate: date, endDate: date },
    });
  }

  beforeEach(async () => {
    dueTest = await storeTestedAppliance(context, 'day30', '2026-02-08');
    await storeTestedAppliance(context, 'day31', '2026-02-09');
  });

  test('covers what is due within 30 days, failed or untested at its site', async () => {
    await storeTestedAppliance(context, 'failed', '2027-01-08', FAILURE);
    await storeAppliance(context, context.site, { applianceId: 'untested' });
    await storeAppliance(context, await storeSiblingSite(context));
    expect(await getStates()).toEqual({
      day30: 'toDo',
      failed: 'toDo',
      untested: 'toDo',
    });
  });

  test('can cover everything', async () => {
    await recordVisitActivity(context.database, context.site.id, {
      scope: 'all',
    });
    await saveRetest(context, dueTest);
    expect(await getStates()).toEqual({ day30: 'done', day31: 'toDo' });
  });

  test('starts at local midnight', async () => {
    await saveRetest(context, dueTest, {
      testedAt: getLocalInstant('2027-01-08', '23:59'),
    });
    expect(await getStates()).toEqual({});
    await saveRetest(context, dueTest, {
      testedAt: getLocalInstant('2027-01-09', '00:00'),
    });
    expect(await getStates()).toEqual({ day30: 'done' });
  });

  test.each([
    ['2027-01-23', 'done'],
    ['2027-01-24', 'toDo'],
  ])(
    'lasts 14 idle days, so on %s its failure is %s',
    async (date, expected) => {
      await saveRetest(context, dueTest, FAILURE);
      setToday(date);
      expect((await getStates()).day30).toBe(expected);
    },
  );

  test('counts its progress', async () => {
    const { database, site } = context;
    await storeAppliance(context, site);
    await storeTestedAppliance(context, 'passed', '2027-01-09');
    await saveRetest(context, dueTest, FAILURE);
    expect(
      await countVisitProgress(
        database,
        site.id,
        await getVisit(database, site.id),
      ),
    ).toEqual({ toDoCount: 1, doneCount: 2, failedCount: 1 });
  });

  test('marks an appliance absent reversibly', async () => {
    await markAbsent(context, dueTest, 'disposed');
    expect(await getStates()).toEqual({ day30: 'absent' });
    await markAbsent(context, dueTest, null);
    expect(await getStates()).toEqual({ day30: 'toDo' });
  });

  test('counts an appliance that is found and tested as done', async () => {
    await markAbsent(context, dueTest, 'notFound');
    await saveRetest(context, dueTest);
    expect(await getStates()).toEqual({ day30: 'done' });
  });

  test.each([
    ['notFound', 'toDo'],
    ['disposed', undefined],
  ])(
    'after one that marked an appliance %s has it as %p',
    async (reason, expected) => {
      await markAbsent(context, dueTest, reason);
      setToday('2027-06-01');
      expect((await getStates()).day30).toBe(expected);
    },
  );

  test('leaves absent and untested appliances outstanding', async () => {
    await storeAppliance(context, context.site, { applianceId: 'untested' });
    await markAbsent(context, dueTest, 'inUse');
    expect(await listOutstanding('2027-01-09')).toMatchObject([
      { applianceId: 'day30', absenceReason: 'inUse' },
      { applianceId: 'untested', absenceReason: null },
    ]);
  });

  test('does not leave outstanding what it failed and disposed of on an earlier day', async () => {
    setToday('2027-01-08');
    await saveRetest(context, dueTest, FAILURE);
    await markAbsent(context, dueTest, 'disposed');
    setToday('2027-01-09');
    expect(await listOutstanding('2027-01-09')).toEqual([]);
  });

  test('does not report the absence reason of an earlier visit', async () => {
    setToday('2026-06-01');
    await markAbsent(context, dueTest, 'inUse');
    setToday('2027-01-09');
    expect(await listOutstanding('2027-01-09')).toMatchObject([
      { applianceId: 'day30', absenceReason: null },
    ]);
  });
});

describeOnPlatforms('listDueSites', context => {
  const listSites = () =>
    listDueSites(context.database, {
      today: '2027-01-09',
      soonDate: '2027-02-08',
      laterDate: '2027-04-09',
    });

  test('it counts what is overdue, due in 30 or 90 days, or undated', async () => {
    const testDates = [
      '2026-01-08',
      '2026-01-09',
      '2026-02-08',
      '2026-02-09',
      '2026-04-09',
      '2026-04-10',
    ];
    for (const testDate of testDates) {
      await storeTestedAppliance(context, testDate, testDate);
    }
    await storeTestedAppliance(context, 'failed', '2026-12-01', FAILURE);
    expect(await listSites()).toMatchObject([
      {
        overdueCount: 1,
        soonCount: 2,
        undatedCount: 1,
        laterCount: 2,
        firstDueDate: '2027-01-08',
      },
    ]);
  });

  test('a disposed appliance is never due', async () => {
    const testRecord = await storeTestedAppliance(context, 'A1', '2020-01-01');
    await markAbsent(context, testRecord, 'disposed');
    expect(await listSites()).toEqual([]);
  });

  test('the sites of all customers are listed with undated ones last', async () => {
    await storeTestedAppliance(context, 'A1', '2026-02-01');
    await storeAppliance(context, await storeForeignSite(context));
    expect(await listSites()).toMatchObject([
      { name: 'Riverside Office' },
      { name: 'Mill' },
    ]);
  });
});
