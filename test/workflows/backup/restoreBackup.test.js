import legacyEngine from 'sql.js-legacy';
import { createHeadlessRuntime } from '../../../dev/standIns/createHeadlessRuntime';
import {
  findUndoableImport,
  recordImport,
  setPendingSettings,
} from '../../../src/database/databaseState';
import { insertPrintJob, listPrintJobs } from '../../../src/database/printJobs';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import {
  createBackup,
  exportDatabaseFile,
} from '../../../src/workflows/backup/createBackup';
import {
  prepareDatabase,
  runDailyMaintenance,
} from '../../../src/workflows/backup/prepareDatabase';
import {
  commitRestore,
  inspectBackup,
} from '../../../src/workflows/backup/restoreBackup';
import {
  getSnapshotPath,
  listSnapshots,
} from '../../../src/workflows/backup/snapshots';
import {
  activateStagedDatabase,
  stageDatabaseFile,
} from '../../../src/workflows/storage/databaseFiles';
import { storeTestRecord } from '../../support/factories';
import { PLATFORMS } from '../../support/runtimes';
import {
  createPhoneWithJob,
  dumpRecords,
  encodeText,
  LIVE_PATH,
  overwriteLiveFile,
  pickBytes,
  restoreSource,
  setClock,
} from './support/phones';

const DAMAGED_CONTENT = 'damaged '.repeat(100);

let sourcePhone;
let phone;

beforeEach(async () => {
  setClock('2026-06-01T09:00:00Z');
  sourcePhone = await createPhoneWithJob({ uuidSeed: 'source' });
  phone = await createPhoneWithJob();
});

afterEach(() => jest.useRealTimers());

async function pickArchive({ from = sourcePhone, to = phone, settings } = {}) {
  const { path } = await createBackup(from, {
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  return {
    pickedFile: await pickBytes(to, from.simulator.disk.readBytes(path)),
  };
}

async function pickDatabaseFile() {
  const { path } = await exportDatabaseFile(sourcePhone);
  const bytes = sourcePhone.simulator.disk.readBytes(path);
  return { pickedFile: await pickBytes(phone, bytes) };
}

async function pickSnapshot(kind) {
  const snapshots = await listSnapshots(phone);
  return { snapshotId: snapshots.find(snapshot => snapshot.kind === kind).id };
}

function queueLabel({ database, appliance }) {
  return database.runTransaction(executor =>
    insertPrintJob(executor, appliance.id),
  );
}

describe('restoring a file', () => {
  test.each(PLATFORMS)(
    'gives an empty %s install on the oldest SQLite the same records and files',
    async platform => {
      const emptyPhone = await createHeadlessRuntime({
        engine: legacyEngine,
        platform,
      });
      await restoreSource(emptyPhone, await pickArchive({ to: emptyPhone }));
      expect(await dumpRecords(emptyPhone)).toEqual(
        await dumpRecords(sourcePhone),
      );
      await emptyPhone.database.close();
    },
  );

  test('takes the records of a bare database file', async () => {
    await restoreSource(phone, await pickDatabaseFile());
    expect((await dumpRecords(phone)).tables).toEqual(
      (await dumpRecords(sourcePhone)).tables,
    );
  });

  test('merges the settings of an archive with the current ones', async () => {
    const settings = await restoreSource(
      phone,
      await pickArchive({ settings: { theme: 'dark', nextIdNumber: 5 } }),
      { ...DEFAULT_SETTINGS, nextIdNumber: 90, testerId: 'tester-1' },
    );
    expect(settings).toMatchObject({
      theme: 'dark',
      nextIdNumber: 90,
      testerId: 'tester-1',
    });
  });

  test('continues after the certificates in a bare database file', async () => {
    phone = await createHeadlessRuntime();
    const settings = await restoreSource(phone, await pickDatabaseFile());
    expect(settings.nextCertificateNumber).toBe(8);
  });

  test('continues after the certificates that it replaces', async () => {
    const from = await createHeadlessRuntime();
    const settings = await restoreSource(phone, await pickArchive({ from }));
    expect(settings.nextCertificateNumber).toBe(8);
  });

  test('ignores pending settings inside the file', async () => {
    await sourcePhone.database.runTransaction(executor =>
      setPendingSettings(executor, { theme: 7 }),
    );
    const settings = await restoreSource(phone, await pickDatabaseFile());
    expect(settings.theme).toBe(DEFAULT_SETTINGS.theme);
  });

  test('does not offer to undo an import that was made in the file', async () => {
    await sourcePhone.database.runTransaction(executor =>
      recordImport(executor, { testCount: 1 }),
    );
    await restoreSource(phone, await pickArchive());
    expect(await findUndoableImport(phone.database)).toBeNull();
  });

  test('drops the label queue of the file', async () => {
    await queueLabel(sourcePhone);
    await restoreSource(phone, await pickArchive());
    expect(await listPrintJobs(phone.database)).toEqual([]);
  });

  test('keeps a queued label whose test is in the file', async () => {
    const source = await pickArchive({ from: phone });
    await queueLabel(phone);
    await restoreSource(phone, source);
    expect(await listPrintJobs(phone.database)).toHaveLength(1);
  });

  test('does not turn a queued Fail label into an older Pass', async () => {
    const source = await pickArchive({ from: phone });
    await storeTestRecord(phone, phone.appliance, { visualStatus: 'fail' });
    await queueLabel(phone);
    await restoreSource(phone, source);
    expect(await listPrintJobs(phone.database)).toEqual([]);
  });

  test('completes a photo that an interrupted restore truncated', async () => {
    const [{ filePath }] = sourcePhone.testRecord.photos;
    phone.simulator.disk.putBytes(`/data/${filePath}`, encodeText('pho'));
    await restoreSource(phone, await pickArchive());
    expect(await dumpRecords(phone)).toEqual(await dumpRecords(sourcePhone));
  });

  test.each(['photos', 'settings.json', 'plugmark.db'])(
    'refuses a candidate after the system cleared %s from the cache',
    async name => {
      const candidate = await inspectBackup(phone, await pickArchive());
      await phone.services.fileSystem.deletePath(
        `/cache/restore/${candidate.id}/${name}`,
      );
      await expect(
        commitRestore(phone, { candidate, settings: DEFAULT_SETTINGS }),
      ).rejects.toThrow('are missing');
    },
  );

  test('refuses a candidate that a later one replaced', async () => {
    const candidate = await inspectBackup(phone, await pickArchive());
    await inspectBackup(phone, await pickArchive({ from: phone }));
    await expect(
      commitRestore(phone, { candidate, settings: DEFAULT_SETTINGS }),
    ).rejects.toThrow('are missing');
  });
});

describe('restoring a snapshot when the live file cannot be opened', () => {
  let expectedRecords;

  beforeEach(async () => {
    expectedRecords = await dumpRecords(phone);
    await runDailyMaintenance(phone);
  });

  test.each([
    ['damaged', () => overwriteLiveFile(phone, DAMAGED_CONTENT)],
    ['missing', () => phone.services.fileSystem.deletePath(LIVE_PATH)],
  ])('replaces a %s file', async (_, alterFile) => {
    await alterFile();
    await restoreSource(phone, await pickSnapshot('daily'));
    expect(await dumpRecords(phone)).toEqual(expectedRecords);
  });

  test('keeps the damaged file', async () => {
    await overwriteLiveFile(phone, DAMAGED_CONTENT);
    await restoreSource(phone, await pickSnapshot('daily'));
    const { snapshotId } = await pickSnapshot('beforeRestore');
    const path = getSnapshotPath(phone.services, snapshotId);
    expect(await phone.services.fileSystem.readText(path)).toBe(
      DAMAGED_CONTENT,
    );
  });
});

describe('undoing a restore', () => {
  const undoRestore = async settings =>
    restoreSource(phone, await pickSnapshot('beforeRestore'), settings);

  test('brings back the records, files and label queue', async () => {
    await queueLabel(phone);
    const expectedRecords = await dumpRecords(phone);
    await restoreSource(phone, await pickArchive());
    await undoRestore();
    expect(await dumpRecords(phone)).toEqual(expectedRecords);
  });

  test('brings back the settings without lowering a counter', async () => {
    const restoredSettings = await restoreSource(
      phone,
      await pickArchive({ settings: { theme: 'dark', nextIdNumber: 500 } }),
      { ...DEFAULT_SETTINGS, theme: 'light' },
    );
    expect(await undoRestore(restoredSettings)).toMatchObject({
      theme: 'light',
      nextIdNumber: 500,
    });
  });

  test('can itself be undone, with the tests made in between', async () => {
    await restoreSource(phone, await pickArchive());
    await storeTestRecord(phone, sourcePhone.appliance);
    const expectedRecords = await dumpRecords(phone);
    await undoRestore();
    await undoRestore();
    expect(await dumpRecords(phone)).toEqual(expectedRecords);
  });

  test('is unaffected by another replacement of the live file', async () => {
    const expectedRecords = await dumpRecords(phone);
    await restoreSource(phone, await pickArchive());
    await stageDatabaseFile(phone.services, LIVE_PATH);
    await activateStagedDatabase(phone);
    await prepareDatabase(phone);
    await undoRestore();
    expect(await dumpRecords(phone)).toEqual(expectedRecords);
  });
});
