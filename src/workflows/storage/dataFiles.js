// Photos, signatures, logos and reports. Rows name them by a path relative to
// the data directory. A file is written before its row and deleted after it.

export const DATA_SUBDIRECTORIES = ['photos', 'signatures', 'logos', 'reports'];

// A restored database is outside input, so its paths are not trusted.
const RELATIVE_PATH_PATTERN = /^[a-z]+\/[\w-]+\.[a-z]+$/;

export function resolveDataPath({ fileSystem }, relativePath) {
  if (!RELATIVE_PATH_PATTERN.test(relativePath)) {
    throw new Error(
      `relativePath must be "directory/name.extension", received "${relativePath}"`,
    );
  }
  return `${fileSystem.dataDirectory}/${relativePath}`;
}

/** Returns an unused relative path in `subdirectory`, which it creates. */
export async function allocateDataPath(services, subdirectory, extension) {
  const { fileSystem, generateUuid } = services;
  await fileSystem.makeDirectory(`${fileSystem.dataDirectory}/${subdirectory}`);
  return `${subdirectory}/${generateUuid()}.${extension}`;
}

/**
 * Deletes a file that nothing needs any more. A failure only wastes space, so
 * it must not make the committed change before it look failed.
 */
export async function discardPath({ fileSystem }, path) {
  await Promise.allSettled([fileSystem.deletePath(path)]);
}

export async function discardDataFiles(services, relativePaths) {
  for (const relativePath of relativePaths) {
    await discardPath(services, resolveDataPath(services, relativePath));
  }
}

export function getOutgoingDirectory(fileSystem) {
  return `${fileSystem.cacheDirectory}/outgoing`;
}

/**
 * Returns a path for a file that leaves the app. The cache is the one directory
 * that the share sheet and the mail composer can both read.
 */
export async function allocateOutgoingPath({ fileSystem }, fileName) {
  const directory = getOutgoingDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  return `${directory}/${fileName}`;
}
