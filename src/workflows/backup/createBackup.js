import { listDataFilePaths } from '../../database/backupQueries';
import { formatTime, getCurrentInstant, toLocalDate } from '../../domain/dates';
import { buildFileName } from '../../formats/fileNames';
import { createProgressReporter, scaleProgress } from '../progress';
import {
  allocateOutgoingPath,
  discardPath,
  resolveDataPath,
} from '../storage/dataFiles';
import { copyLiveDatabase } from '../storage/databaseFiles';
import {
  DATABASE_ENTRY_NAME,
  listDataFileSizes,
  makeDataSubdirectories,
  SETTINGS_ENTRY_NAME,
} from './archiveLayout';
import { explainFailure } from './explainFailure';
import {
  assertDatabaseIsRestorable,
  enqueueBackupTask,
  runWithDatabase,
  runWithScratchFile,
} from './scratchDatabase';

const DATABASE_COPIED_FRACTION = 0.2;
const FILES_COPIED_FRACTION = 0.7;

const DAMAGED_MESSAGE =
  'Your records did not pass their check, so a backup of them could not be restored. Export the database file, then restore a snapshot.';
const BACKUP_FAILURE_MESSAGE =
  'The backup could not be made. Check that the phone has free storage and try again.';
const EXPORT_FAILURE_MESSAGE =
  'The database file could not be copied. Check that the phone has free storage and try again.';

async function allocateOutgoingFile(services, { label, extension, mimeType }) {
  const now = getCurrentInstant();
  const name = buildFileName(
    ['Plugmark', label, toLocalDate(now), formatTime(now).replace(':', '')],
    extension,
  );
  return { path: await allocateOutgoingPath(services, name), name, mimeType };
}

/** Writes a checked copy of the database, and returns the paths that it names. */
function addDatabase(runtime, directory) {
  const { services } = runtime;
  return runWithScratchFile(services, async ({ name, path }) => {
    await copyLiveDatabase(runtime, path);
    const relativePaths = await explainFailure(DAMAGED_MESSAGE, () =>
      runWithDatabase(services, name, async database => {
        await assertDatabaseIsRestorable(database);
        return listDataFilePaths(database);
      }),
    );
    await services.fileSystem.moveFile(
      path,
      `${directory}/${DATABASE_ENTRY_NAME}`,
    );
    return relativePaths;
  });
}

/** Skips absent files, which a restore of a bare database file leaves. */
async function addDataFiles(
  services,
  { directory, relativePaths, reportProgress },
) {
  const { fileSystem } = services;
  const storedSizes = await listDataFileSizes(
    services,
    fileSystem.dataDirectory,
  );
  const storedPaths = relativePaths.filter(path => storedSizes.has(path));
  for (const [index, relativePath] of storedPaths.entries()) {
    await reportProgress(index / storedPaths.length);
    await fileSystem.copyFile(
      resolveDataPath(services, relativePath),
      `${directory}/${relativePath}`,
    );
  }
}

async function writeArchive(
  runtime,
  { directory, path, settings, reportProgress },
) {
  const { services } = runtime;
  const { archive, fileSystem } = services;
  await reportProgress(0);
  await fileSystem.deletePath(directory);
  await makeDataSubdirectories(services, directory);
  await fileSystem.writeText(
    `${directory}/${SETTINGS_ENTRY_NAME}`,
    JSON.stringify({ ...settings, lastBackupAt: getCurrentInstant() }),
  );
  const relativePaths = await addDatabase(runtime, directory);
  await addDataFiles(services, {
    directory,
    relativePaths: [...relativePaths, settings.business.logoPath],
    reportProgress: scaleProgress(
      reportProgress,
      DATABASE_COPIED_FRACTION,
      FILES_COPIED_FRACTION,
    ),
  });
  await reportProgress(FILES_COPIED_FRACTION);
  // Android adds entries to an existing archive.
  await fileSystem.deletePath(path);
  await archive.zipDirectory(directory, path);
  await reportProgress(1);
}

async function createArchiveFile(runtime, { settings, onProgress, signal }) {
  const { services } = runtime;
  const directory = `${services.fileSystem.cacheDirectory}/backup`;
  const path = `${directory}.zip`;
  try {
    await writeArchive(runtime, {
      directory,
      path,
      settings,
      reportProgress: createProgressReporter({ onProgress, signal }),
    });
    const file = await allocateOutgoingFile(services, {
      label: 'backup',
      extension: 'zip',
      mimeType: 'application/zip',
    });
    await services.fileSystem.moveFile(path, file.path);
    return file;
  } finally {
    await discardPath(services, directory);
    await discardPath(services, path);
  }
}

/**
 * Archives the database, its data files and the settings as an outgoing file.
 * `options` is `{ settings, onProgress, signal }`.
 */
export function createBackup(runtime, options) {
  return enqueueBackupTask(() =>
    explainFailure(BACKUP_FAILURE_MESSAGE, () =>
      createArchiveFile(runtime, options),
    ),
  );
}

/** Copies the live file without opening it, so a damaged one is exported too. */
export function exportDatabaseFile(runtime) {
  return explainFailure(EXPORT_FAILURE_MESSAGE, async () => {
    const file = await allocateOutgoingFile(runtime.services, {
      label: 'database',
      extension: 'db',
      mimeType: 'application/octet-stream',
    });
    await copyLiveDatabase(runtime, file.path);
    return file;
  });
}
