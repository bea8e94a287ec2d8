import initSqlJs from 'sql.js';
import { createStandIns } from '../../../dev/standIns/createStandIns';
import {
  MIGRATIONS,
  readSchemaVersion,
} from '../../../src/database/migrateDatabase';
import {
  prepareDatabase,
  runDailyMaintenance,
} from '../../../src/workflows/backup/prepareDatabase';
import {
  getSnapshotPath,
  listSnapshots,
} from '../../../src/workflows/backup/snapshots';
import { createRuntime } from '../../../src/workflows/createRuntime';
import {
  corruptTestTable,
  createPhoneWithJob,
  encodeText,
  executeWrite,
  LIVE_PATH,
  overwriteLiveFile,
  readFileAsBase64,
  setClock,
} from './support/phones';

let phone;

beforeEach(async () => {
  setClock('2026-06-01T09:00:00Z');
  phone = await createPhoneWithJob();
});

afterEach(() => jest.useRealTimers());

async function listSnapshotTimes() {
  return (await listSnapshots(phone)).map(({ createdAt }) => createdAt);
}

async function runMaintenanceAt(...instants) {
  for (const instant of instants) {
    setClock(instant);
    await runDailyMaintenance(phone);
  }
}

describe('prepareDatabase', () => {
  test('creates the schema of a new install, with no snapshot', async () => {
    const { services } = createStandIns({ engine: await initSqlJs() });
    const runtime = createRuntime(services);
    await prepareDatabase(runtime);
    expect(await readSchemaVersion(runtime.database)).toBe(MIGRATIONS.length);
    expect(await listSnapshots(runtime)).toEqual([]);
  });

  test('keeps the file as it was before a migration', async () => {
    await phone.database.close();
    const expectedContent = await readFileAsBase64(phone, LIVE_PATH);
    await prepareDatabase(phone, {
      migrations: [
        ...MIGRATIONS,
        executor => executor.execute('DROP TABLE visit'),
      ],
    });
    const [{ id, kind }] = await listSnapshots(phone);
    expect(kind).toBe('migration');
    expect(
      await readFileAsBase64(phone, getSnapshotPath(phone.services, id)),
    ).toBe(expectedContent);
  });

  test.each([
    [
      'a newer',
      'newer version',
      () => executeWrite(phone, 'PRAGMA user_version = 999'),
    ],
    [
      'a foreign',
      'not made by Plugmark',
      () => executeWrite(phone, 'PRAGMA application_id = 5'),
    ],
    [
      'a damaged',
      'could not be opened',
      () => overwriteLiveFile(phone, 'damaged '.repeat(100)),
    ],
  ])(
    'refuses %s file and leaves it unchanged',
    async (_, userText, alterFile) => {
      await alterFile();
      await phone.database.close();
      const expectedContent = await readFileAsBase64(phone, LIVE_PATH);
      await expect(prepareDatabase(phone)).rejects.toMatchObject({
        userMessage: expect.stringContaining(userText),
      });
      await phone.database.close();
      expect(await readFileAsBase64(phone, LIVE_PATH)).toBe(expectedContent);
    },
  );

  test('refuses a missing file beside snapshots, on a retry too', async () => {
    await runDailyMaintenance(phone);
    await phone.services.fileSystem.deletePath(LIVE_PATH);
    await expect(prepareDatabase(phone)).rejects.toThrow('missing or empty');
    await expect(prepareDatabase(phone)).rejects.toThrow('missing or empty');
  });

  test('refuses an empty file beside snapshots', async () => {
    await runDailyMaintenance(phone);
    await overwriteLiveFile(phone, '');
    await expect(prepareDatabase(phone)).rejects.toThrow('missing or empty');
  });
});

describe('runDailyMaintenance', () => {
  const INSTANTS = [1, 2, 3, 4].map(day => `2026-06-0${day}T09:00:00.000Z`);

  test('takes one snapshot on each side of local midnight', async () => {
    const instants = ['01T00:00', '01T23:59', '02T00:00'].map(localTime =>
      new Date(`2026-06-${localTime}`).toISOString(),
    );
    await runMaintenanceAt(...instants);
    expect(await listSnapshotTimes()).toEqual([instants[2], instants[0]]);
  });

  test('takes one snapshot when two calls overlap', async () => {
    await Promise.all([runDailyMaintenance(phone), runDailyMaintenance(phone)]);
    expect(await listSnapshots(phone)).toHaveLength(1);
  });

  test('keeps the newest three daily snapshots', async () => {
    await runMaintenanceAt(...INSTANTS);
    expect(await listSnapshotTimes()).toEqual(INSTANTS.slice(1).reverse());
  });

  test('does not rotate a snapshot of another kind', async () => {
    phone.simulator.disk.putBytes(
      getSnapshotPath(phone.services, 'beforeRestore-1'),
      encodeText('old'),
    );
    await runMaintenanceAt(...INSTANTS);
    expect((await listSnapshots(phone)).at(-1).id).toBe('beforeRestore-1');
  });

  test('keeps the new snapshot after the clock is set back', async () => {
    await runMaintenanceAt(...INSTANTS.slice(1), INSTANTS[0]);
    expect(await listSnapshotTimes()).toContain(INSTANTS[0]);
  });

  test.each([
    ['damaged', () => corruptTestTable(phone)],
    ['empty', () => overwriteLiveFile(phone, '')],
  ])('rotates nothing when the live file is %s', async (_, alterFile) => {
    await runMaintenanceAt(...INSTANTS.slice(0, 3));
    await alterFile();
    await expect(runMaintenanceAt(INSTANTS[3])).rejects.toMatchObject({
      userMessage: expect.stringContaining('may be damaged'),
    });
    expect(await listSnapshotTimes()).toEqual(INSTANTS.slice(0, 3).reverse());
  });

  describe('with an outgoing file', () => {
    const OUTGOING_PATH = '/cache/outgoing/results.csv';

    beforeEach(() =>
      phone.simulator.disk.putBytes(OUTGOING_PATH, encodeText('csv')),
    );

    test('keeps it for the rest of the day', async () => {
      await runMaintenanceAt(INSTANTS[0], INSTANTS[0]);
      expect(phone.simulator.disk.hasFile(OUTGOING_PATH)).toBe(true);
    });

    test('deletes it on a later day', async () => {
      await runMaintenanceAt(INSTANTS[0], INSTANTS[1]);
      expect(phone.simulator.disk.hasFile(OUTGOING_PATH)).toBe(false);
    });
  });
});
