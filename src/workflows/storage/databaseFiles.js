// Replacing the live file takes three moves. The second is the commit point,
// and settleReplacement undoes or completes whatever was interrupted.
//
//   live → outgoing,  staged → live,  outgoing → previous

export const LIVE_FILE_NAME = 'plugmark.db';
export const STAGED_FILE_NAME = 'plugmark-staged.db';
export const PREVIOUS_FILE_NAME = 'plugmark-previous.db';
const OUTGOING_FILE_NAME = 'plugmark-outgoing.db';
const SIDECAR_SUFFIXES = ['-journal', '-wal', '-shm'];

export function getDatabasePath({ sqlite }, fileName) {
  return `${sqlite.directory}/${fileName}`;
}

async function deleteSidecarFiles(services, fileName) {
  for (const suffix of SIDECAR_SUFFIXES) {
    await services.fileSystem.deletePath(
      getDatabasePath(services, fileName) + suffix,
    );
  }
}

/** Must run before the live file is opened, which would create an empty one. */
export async function settleReplacement(services) {
  const { fileSystem } = services;
  const outgoingPath = getDatabasePath(services, OUTGOING_FILE_NAME);
  if (await fileSystem.exists(outgoingPath)) {
    const livePath = getDatabasePath(services, LIVE_FILE_NAME);
    const isCommitted = await fileSystem.exists(livePath);
    await fileSystem.moveFile(
      outgoingPath,
      isCommitted ? getDatabasePath(services, PREVIOUS_FILE_NAME) : livePath,
    );
  }
}

/** Writes a consistent copy of the live file; a partial one never has its name. */
export function copyLiveDatabase({ services, database }, destinationPath) {
  const temporaryPath = getDatabasePath(services, 'plugmark-copy.tmp');
  return database.runWhileClosed(async () => {
    await services.fileSystem.copyFile(
      getDatabasePath(services, LIVE_FILE_NAME),
      temporaryPath,
    );
    await services.fileSystem.moveFile(temporaryPath, destinationPath);
  });
}

export async function stageDatabaseFile(services, sourcePath) {
  await deleteSidecarFiles(services, STAGED_FILE_NAME);
  await services.fileSystem.copyFile(
    sourcePath,
    getDatabasePath(services, STAGED_FILE_NAME),
  );
}

/** Makes the staged file live. The next open keeps the old one as previous. */
export function activateStagedDatabase({ services, database }) {
  const { fileSystem } = services;
  const livePath = getDatabasePath(services, LIVE_FILE_NAME);
  return database.runWhileClosed(async () => {
    await settleReplacement(services);
    await deleteSidecarFiles(services, LIVE_FILE_NAME);
    if (await fileSystem.exists(livePath)) {
      await fileSystem.moveFile(
        livePath,
        getDatabasePath(services, OUTGOING_FILE_NAME),
      );
    }
    await fileSystem.moveFile(
      getDatabasePath(services, STAGED_FILE_NAME),
      livePath,
    );
  });
}
