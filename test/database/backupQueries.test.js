import {
  countAbsentTests,
  findOldestUnbackedSaveTime,
  listAllTestIds,
  listQueuedLabels,
  replaceLabelQueue,
} from '../../src/database/backupQueries';
import { insertPrintJob } from '../../src/database/printJobs';
import {
  buildMeasurement,
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../support/runtimes';

const INSTANTS = [1, 2, 3].map(day => `2026-03-0${day}T10:00:00.000Z`);

describe.each(PLATFORMS)('backup queries with %s binding rules', platform => {
  let runtime;
  let site;
  let appliance;

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    site = await storeSite(runtime);
    appliance = await storeAppliance(runtime, site);
  });

  afterEach(() => runtime.database.close());

  test.each([
    [null, INSTANTS[0]],
    [INSTANTS[0], INSTANTS[1]],
    [INSTANTS[2], null],
  ])(
    'findOldestUnbackedSaveTime after %s is %s',
    async (lastBackupAt, expectedTime) => {
      for (const savedAt of INSTANTS) {
        await storeTestRecord(runtime, appliance, { savedAt });
      }
      expect(
        await findOldestUnbackedSaveTime(runtime.database, lastBackupAt),
      ).toBe(expectedTime);
    },
  );

  test('listAllTestIds reads past its first page', async () => {
    await runtime.database.execute(
      `WITH RECURSIVE counter (number) AS (
         SELECT 1 UNION ALL SELECT number + 1 FROM counter WHERE number < 5001)
       INSERT INTO testRecord (id, applianceUuid, siteId, testedAt, savedAt,
         visualMode, electricalStatus, overallStatus, source)
       SELECT number, ?, ?, '', '', 'basic', 'fail', 'fail', 'manual' FROM counter`,
      [appliance.id, site.id],
    );
    expect(await listAllTestIds(runtime.database)).toHaveLength(5001);
  });

  test('countAbsentTests counts across statements', async () => {
    const { id } = await storeTestRecord(runtime, appliance);
    const absentIds = Array.from(
      { length: 1500 },
      (_, index) => `absent-${index}`,
    );
    expect(await countAbsentTests(runtime.database, [...absentIds, id])).toBe(
      1500,
    );
  });

  test('replaceLabelQueue keeps the order of the labels', async () => {
    const { database } = runtime;
    for (const id of ['c', 'a', 'b']) {
      await storeTestRecord(
        runtime,
        await storeAppliance(runtime, site, { id, applianceId: id }),
      );
      await insertPrintJob(database, id);
    }
    await replaceLabelQueue(database, await listQueuedLabels(database));
    const labels = await listQueuedLabels(database);
    expect(labels.map(label => label.applianceUuid)).toEqual(['c', 'a', 'b']);
  });

  test('replaceLabelQueue drops a label whose result an earlier test changes', async () => {
    const { database } = runtime;
    await storeTestRecord(runtime, appliance, { measurements: [] });
    await insertPrintJob(database, appliance.id);
    const queuedLabels = await listQueuedLabels(database);
    await storeTestRecord(runtime, appliance, {
      testedAt: INSTANTS[0],
      measurements: [buildMeasurement('insulation', '0.5', 1)],
    });
    await replaceLabelQueue(database, queuedLabels);
    expect(await listQueuedLabels(database)).toEqual([]);
  });
});
