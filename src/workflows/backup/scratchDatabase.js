// SQLite opens files in one directory only, so a copy is checked there under a
// scratch name. Its own connection leaves the live database's queue free.
import { createDatabase } from '../../database/createDatabase';
import {
  checkIntegrity,
  readSchemaVersion,
} from '../../database/migrateDatabase';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { discardPath } from '../storage/dataFiles';
import { deleteSidecarFiles, getDatabasePath } from '../storage/databaseFiles';

const SCRATCH_FILE_NAME = 'plugmark-scratch.db';

/** Serialises maintenance, backup and restore, which share temporary files. */
export const enqueueBackupTask = createTaskQueue();

/** Runs `callback(database)` on `fileName`, and closes the file afterwards. */
export async function runWithDatabase({ sqlite }, fileName, callback) {
  const database = createDatabase(sqlite, fileName);
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}

/** Runs `callback({ name, path })` on an unused file name, then deletes it. */
export async function runWithScratchFile(services, callback) {
  const path = getDatabasePath(services, SCRATCH_FILE_NAME);
  await deleteSidecarFiles(services, SCRATCH_FILE_NAME);
  await services.fileSystem.deletePath(path);
  try {
    return await callback({ name: SCRATCH_FILE_NAME, path });
  } finally {
    await discardPath(services, path);
  }
}

/** Throws unless `database` is an undamaged file that this version can read. */
export async function assertDatabaseIsRestorable(database) {
  const version = await readSchemaVersion(database);
  // An empty file passes SQLite's integrity check.
  if (version < 1) {
    throw new Error(`user_version must be at least 1, received ${version}`);
  }
  await checkIntegrity(database);
}
