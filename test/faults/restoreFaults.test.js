import { findPendingSettings } from '../../src/database/databaseState';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createBackup } from '../../src/workflows/backup/createBackup';
import {
  prepareDatabase,
  runDailyMaintenance,
} from '../../src/workflows/backup/prepareDatabase';
import {
  commitRestore,
  inspectBackup,
} from '../../src/workflows/backup/restoreBackup';
import { listSnapshots } from '../../src/workflows/backup/snapshots';
import {
  createPhoneWithJob,
  LIVE_PATH,
  overwriteLiveFile,
  pickBytes,
} from '../workflows/backup/support/phones';
import {
  describeFaultSweep,
  readCheckedRecords,
} from './support/describeFaultSweep';
import { hashSnapshots } from './support/hashSnapshots';

const settings = { ...DEFAULT_SETTINGS, nextCertificateNumber: 8 };

function runWorkflow(runtime, candidate) {
  return commitRestore(runtime, { candidate, settings });
}

async function readState(runtime) {
  return {
    records: await readCheckedRecords(runtime),
    pendingSettings: await findPendingSettings(runtime.database),
    snapshots: await hashSnapshots(runtime),
  };
}

describeFaultSweep('restoring an archive', {
  async prepareInput(phone) {
    const sourcePhone = await createPhoneWithJob({ uuidSeed: 'source' });
    const { path } = await createBackup(sourcePhone, {
      settings: { ...settings, theme: 'dark' },
    });
    const bytes = sourcePhone.simulator.disk.readBytes(path);
    return inspectBackup(phone, { pickedFile: await pickBytes(phone, bytes) });
  },
  runWorkflow,
  readState,
});

async function canOpenDatabase(runtime) {
  const [{ status }] = await Promise.allSettled([prepareDatabase(runtime)]);
  return status === 'fulfilled';
}

describeFaultSweep('restoring a snapshot over a damaged file', {
  async prepareInput(phone) {
    await runDailyMaintenance(phone);
    await overwriteLiveFile(phone, 'damaged '.repeat(100));
    const [snapshot] = await listSnapshots(phone);
    return inspectBackup(phone, { snapshotId: snapshot.id });
  },
  runWorkflow,
  startApp: canOpenDatabase,
  readState: async runtime =>
    (await canOpenDatabase(runtime))
      ? readState(runtime)
      : runtime.services.fileSystem.readText(LIVE_PATH),
});
