// A candidate is a checked backup, unpacked in its own cache directory. Nothing
// that the live records use changes before activateStagedDatabase.
import {
  listQueuedLabels,
  replaceLabelQueue,
} from '../../database/backupQueries';
import { setPendingSettings } from '../../database/databaseState';
import { readSchemaVersion } from '../../database/migrateDatabase';
import { getHighestCertificateNumber } from '../../database/reports';
import { mergeRestoredSettings } from '../../domain/restoredSettings';
import { UserFacingError } from '../../domain/UserFacingError';
import { createProgressReporter, scaleProgress } from '../progress';
import { discardPath } from '../storage/dataFiles';
import {
  activateStagedDatabase,
  getDatabasePath,
  STAGED_FILE_NAME,
  stageDatabaseFile,
} from '../storage/databaseFiles';
import {
  DATABASE_ENTRY_NAME,
  listDataFileSizes,
  makeDataSubdirectories,
} from './archiveLayout';
import { explainFailure } from './explainFailure';
import { inspectDatabaseFile } from './inspectDatabaseFile';
import { enqueueBackupTask, runWithDatabase } from './scratchDatabase';
import {
  allocateSnapshotId,
  getSnapshotFileName,
  getSnapshotSettingsPath,
} from './snapshots';
import {
  readUnpackedSettings,
  unpackPickedFile,
  unpackSnapshot,
} from './unpackBackup';

const UNPACKED_FRACTION = 0.5;
const STAGED_FRACTION = 0.3;
const FILES_ADDED_FRACTION = 0.9;

const READ_FAILURE_MESSAGE =
  'This backup could not be read. It may be incomplete, or the phone may be out of storage. Nothing was changed.';
const COMMIT_FAILURE_MESSAGE =
  'The restore did not finish, and your records are unchanged. Check that the phone has free storage and try again.';

function getRestoreDirectory({ fileSystem }) {
  return `${fileSystem.cacheDirectory}/restore`;
}

function getCandidateDirectory(services, { id }) {
  return `${getRestoreDirectory(services)}/${id}`;
}

async function unpackSource(runtime, { pickedFile, snapshotId }, directory) {
  if (pickedFile) {
    const kind = await unpackPickedFile(
      runtime.services,
      pickedFile,
      directory,
    );
    return { kind, isUndo: false };
  }
  const snapshot = await unpackSnapshot(runtime, snapshotId, directory);
  return { kind: 'snapshot', isUndo: snapshot.kind === 'beforeRestore' };
}

async function createCandidate(runtime, id, options) {
  const { services } = runtime;
  const { fileSystem } = services;
  const directory = getCandidateDirectory(services, { id });
  const reportProgress = createProgressReporter(options);
  await reportProgress(0);
  await fileSystem.deletePath(getRestoreDirectory(services));
  await fileSystem.makeDirectory(directory);
  const { kind, isUndo } = await unpackSource(runtime, options, directory);
  const hasSettings =
    (await readUnpackedSettings(services, directory)) !== null;
  await reportProgress(UNPACKED_FRACTION);

  const { counts, relativePaths } = await inspectDatabaseFile(
    runtime,
    `${directory}/${DATABASE_ENTRY_NAME}`,
  );
  const unpackedSizes = await listDataFileSizes(services, directory);
  const storedSizes = await listDataFileSizes(
    services,
    fileSystem.dataDirectory,
  );
  const missingPhotoPaths = relativePaths.filter(
    path =>
      path.startsWith('photos/') &&
      !unpackedSizes.has(path) &&
      !storedSizes.has(path),
  );
  await reportProgress(1);
  return {
    id,
    isUndo,
    hasSettings,
    dataFileCount: unpackedSizes.size,
    contents: { kind, ...counts, missingPhotoCount: missingPhotoPaths.length },
  };
}

/**
 * Unpacks and checks a backup without changing any record, and returns the
 * candidate for commitRestore. An earlier candidate expires. `options` is
 * `{ pickedFile | snapshotId, onProgress, signal }`.
 */
export function inspectBackup(runtime, options) {
  const { services } = runtime;
  return enqueueBackupTask(async () => {
    try {
      return await explainFailure(READ_FAILURE_MESSAGE, () =>
        createCandidate(runtime, services.generateUuid(), options),
      );
    } catch (error) {
      await discardPath(services, getRestoreDirectory(services));
      throw error;
    }
  });
}

/** The system may empty any part of the cache while the user decides. */
async function loadCandidateFiles(services, candidate) {
  const directory = getCandidateDirectory(services, candidate);
  const databasePath = `${directory}/${DATABASE_ENTRY_NAME}`;
  const unpackedSizes = await listDataFileSizes(services, directory);
  const restoredSettings = await readUnpackedSettings(services, directory);
  if (
    !(await services.fileSystem.exists(databasePath)) ||
    unpackedSizes.size !== candidate.dataFileCount ||
    (restoredSettings !== null) !== candidate.hasSettings
  ) {
    throw new UserFacingError(
      `Files of candidate ${candidate.id} are missing`,
      {
        userMessage:
          'This backup is no longer ready to restore. Choose it again.',
      },
    );
  }
  return { directory, databasePath, unpackedSizes, restoredSettings };
}

/** The live database may be unreadable, so its part in the result is optional. */
async function stageDatabase(
  { database, services },
  { databasePath, restoredSettings, currentSettings, isUndo },
) {
  const queuedLabels = await listQueuedLabels(database).catch(() => []);
  const liveCertificateNumber = await getHighestCertificateNumber(
    database,
  ).catch(() => 0);

  async function updateStagedFile(executor) {
    const highestCertificateNumber = Math.max(
      liveCertificateNumber,
      await getHighestCertificateNumber(executor),
    );
    await setPendingSettings(
      executor,
      mergeRestoredSettings({
        currentSettings,
        restoredSettings,
        highestCertificateNumber,
      }),
    );
    // An undo takes back its own queue. Any other file's is out of date.
    if (!isUndo) {
      await replaceLabelQueue(executor, queuedLabels);
    }
  }

  await stageDatabaseFile(services, databasePath);
  await runWithDatabase(services, STAGED_FILE_NAME, stagedDatabase =>
    stagedDatabase.runTransaction(updateStagedFile),
  );
}

/** Names are unique, so a stored file is kept unless it is a truncated copy. */
async function addDataFiles(
  services,
  { directory, unpackedSizes },
  reportProgress,
) {
  const { dataDirectory } = services.fileSystem;
  await makeDataSubdirectories(services, dataDirectory);
  const storedSizes = await listDataFileSizes(services, dataDirectory);
  const newPaths = [...unpackedSizes.keys()].filter(
    path =>
      !storedSizes.has(path) || storedSizes.get(path) < unpackedSizes.get(path),
  );
  for (const [index, path] of newPaths.entries()) {
    await reportProgress(index / newPaths.length);
    await services.fileSystem.copyFile(
      `${directory}/${path}`,
      `${dataDirectory}/${path}`,
    );
  }
}

/** The live file becomes a beforeRestore snapshot, even a damaged one. */
async function replaceLiveDatabase(runtime, settings) {
  const { database, services } = runtime;
  const liveVersion = await readSchemaVersion(database).catch(() => null);
  // An empty file holds nothing to go back to.
  if (liveVersion === 0) {
    await activateStagedDatabase(runtime);
    return;
  }
  const snapshotId = await allocateSnapshotId(runtime, 'beforeRestore');
  await services.fileSystem.writeText(
    getSnapshotSettingsPath(services, snapshotId),
    JSON.stringify(settings),
  );
  await activateStagedDatabase(runtime, getSnapshotFileName(snapshotId));
}

async function restoreCandidate(runtime, { candidate, settings, onProgress }) {
  const { services } = runtime;
  const reportProgress = createProgressReporter({ onProgress });
  const files = await loadCandidateFiles(services, candidate);
  try {
    await stageDatabase(runtime, {
      ...files,
      currentSettings: settings,
      isUndo: candidate.isUndo,
    });
    await addDataFiles(
      services,
      files,
      scaleProgress(reportProgress, STAGED_FRACTION, FILES_ADDED_FRACTION),
    );
    await replaceLiveDatabase(runtime, settings);
  } catch (error) {
    await discardPath(services, getDatabasePath(services, STAGED_FILE_NAME));
    throw error;
  }
  await discardPath(services, files.directory);
  await reportProgress(1);
}

/**
 * Replaces the records with the candidate's, after which start-up must run
 * again to apply the pending settings. A failed call can be repeated.
 * `options` is `{ candidate, settings, onProgress }`.
 */
export function commitRestore(runtime, options) {
  return enqueueBackupTask(() =>
    explainFailure(COMMIT_FAILURE_MESSAGE, () =>
      restoreCandidate(runtime, options),
    ),
  );
}

/** Deletes the unpacked files. Accepts a committed or expired candidate. */
export function discardRestoreCandidate({ services }, candidate) {
  return enqueueBackupTask(() =>
    discardPath(services, getCandidateDirectory(services, candidate)),
  );
}
