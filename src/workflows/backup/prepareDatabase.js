import {
  MIGRATIONS,
  migrateDatabase,
  readSchemaVersion,
} from '../../database/migrateDatabase';
import { getToday, toLocalDate } from '../../domain/dates';
import { UserFacingError } from '../../domain/UserFacingError';
import { copyLiveDatabase } from '../storage/databaseFiles';
import { clearStaleOutgoingFiles } from './clearStaleOutgoingFiles';
import { explainFailure } from './explainFailure';
import {
  assertDatabaseIsRestorable,
  enqueueBackupTask,
  runWithDatabase,
  runWithScratchFile,
} from './scratchDatabase';
import { addRotatingSnapshot, listSnapshots } from './snapshots';

const OPEN_FAILURE_MESSAGE =
  'Your records could not be opened. The file may be damaged, or the phone may be out of storage. Nothing has been deleted.';
const CHECK_FAILURE_MESSAGE =
  'Your records did not pass their daily check and may be damaged. Earlier snapshots have been kept.';

/** An empty file beside snapshots is a lost database, not a new install. */
async function assertIsNewInstall(runtime) {
  const { length: snapshotCount } = await listSnapshots(runtime);
  if (snapshotCount > 0) {
    throw new UserFacingError(
      `The live database is missing or empty, and snapshotCount is ${snapshotCount}`,
      {
        userMessage:
          'The file that holds your records is missing or empty. Restore a snapshot or a backup.',
      },
    );
  }
}

/** Opens the live database and brings it to the current schema version. */
export function prepareDatabase(runtime, { migrations = MIGRATIONS } = {}) {
  const { database, services } = runtime;
  return explainFailure(OPEN_FAILURE_MESSAGE, async () => {
    // A retry must read the file again, not the pages that a connection cached.
    await database.close();
    const version = await readSchemaVersion(database, migrations);
    if (version === migrations.length) {
      return;
    }
    if (version === 0) {
      await assertIsNewInstall(runtime);
    } else {
      await addRotatingSnapshot(runtime, 'migration', path =>
        copyLiveDatabase(runtime, path),
      );
    }
    await migrateDatabase(database, { ...services, migrations });
  });
}

async function hasSnapshotForToday(runtime) {
  const snapshots = await listSnapshots(runtime);
  return snapshots.some(
    ({ kind, createdAt }) =>
      kind === 'daily' && toLocalDate(createdAt) === getToday(),
  );
}

function createDailySnapshot(runtime) {
  const { services } = runtime;
  return runWithScratchFile(services, async scratchFile => {
    await copyLiveDatabase(runtime, scratchFile.path);
    await explainFailure(CHECK_FAILURE_MESSAGE, () =>
      runWithDatabase(services, scratchFile.name, assertDatabaseIsRestorable),
    );
    await addRotatingSnapshot(runtime, 'daily', path =>
      services.fileSystem.moveFile(scratchFile.path, path),
    );
  });
}

/**
 * Clears stale outgoing files and takes the local day's snapshot, once a day.
 * Rejects, and keeps every earlier snapshot, if the database is damaged.
 */
export function runDailyMaintenance(runtime) {
  return enqueueBackupTask(async () => {
    // This frees space for the snapshot, but a failure must not prevent it.
    await Promise.allSettled([clearStaleOutgoingFiles(runtime.services)]);
    if (!(await hasSnapshotForToday(runtime))) {
      await createDailySnapshot(runtime);
    }
  });
}
