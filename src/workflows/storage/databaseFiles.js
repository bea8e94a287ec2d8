// Replacing the live file takes three moves. The second is the commit point,
// and settleReplacement undoes or completes whatever was interrupted.
//
//   live → outgoing/NAME,  staged → live,  outgoing/NAME → NAME
import { discardPath } from './dataFiles';

export const LIVE_FILE_NAME = 'plugmark.db';
export const STAGED_FILE_NAME = 'plugmark-staged.db';
const PREVIOUS_FILE_NAME = 'plugmark-previous.db';
const OUTGOING_DIRECTORY_NAME = 'plugmark-outgoing';
const SIDECAR_SUFFIXES = ['-journal', '-wal', '-shm'];

export function getDatabasePath({ sqlite }, fileName) {
  return `${sqlite.directory}/${fileName}`;
}

/** SQLite would apply a stale journal to the next file called `fileName`. */
export async function deleteSidecarFiles(services, fileName) {
  for (const suffix of SIDECAR_SUFFIXES) {
    await services.fileSystem.deletePath(
      getDatabasePath(services, fileName) + suffix,
    );
  }
}

/** Must run before the live file is opened, which would create an empty one. */
export async function settleReplacement(services) {
  const { fileSystem } = services;
  const directory = getDatabasePath(services, OUTGOING_DIRECTORY_NAME);
  if (!(await fileSystem.exists(directory))) {
    return;
  }
  const [outgoingFile] = await fileSystem.listDirectory(directory);
  if (outgoingFile) {
    const livePath = getDatabasePath(services, LIVE_FILE_NAME);
    const isCommitted = await fileSystem.exists(livePath);
    await fileSystem.moveFile(
      `${directory}/${outgoingFile.name}`,
      isCommitted ? getDatabasePath(services, outgoingFile.name) : livePath,
    );
  }
}

/** Writes a consistent copy of the live file; a partial one never has its name. */
export function copyLiveDatabase({ services, database }, destinationPath) {
  const temporaryPath = getDatabasePath(services, 'plugmark-copy.tmp');
  return database.runWhileClosed(async () => {
    await settleReplacement(services);
    try {
      await services.fileSystem.copyFile(
        getDatabasePath(services, LIVE_FILE_NAME),
        temporaryPath,
      );
      await services.fileSystem.moveFile(temporaryPath, destinationPath);
    } catch (error) {
      // A partial copy on a full disk would leave no space for the next save.
      await discardPath(services, temporaryPath);
      throw error;
    }
  });
}

export async function stageDatabaseFile(services, sourcePath) {
  await deleteSidecarFiles(services, STAGED_FILE_NAME);
  await services.fileSystem.copyFile(
    sourcePath,
    getDatabasePath(services, STAGED_FILE_NAME),
  );
}

/**
 * Makes the staged file live. The next open keeps the old one as
 * `retainedFileName`, a name that it gets only if the replacement committed.
 */
export function activateStagedDatabase(
  { services, database },
  retainedFileName = PREVIOUS_FILE_NAME,
) {
  const { fileSystem } = services;
  const livePath = getDatabasePath(services, LIVE_FILE_NAME);
  const directory = getDatabasePath(services, OUTGOING_DIRECTORY_NAME);
  return database.runWhileClosed(async () => {
    await settleReplacement(services);
    await deleteSidecarFiles(services, LIVE_FILE_NAME);
    if (await fileSystem.exists(livePath)) {
      await fileSystem.makeDirectory(directory);
      await fileSystem.moveFile(livePath, `${directory}/${retainedFileName}`);
    }
    await fileSystem.moveFile(
      getDatabasePath(services, STAGED_FILE_NAME),
      livePath,
    );
  });
}
