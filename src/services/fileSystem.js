import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { convertPathToUri } from './fileUri';

async function getFileSize(path) {
  const { size } = await fs.stat(path);
  return size;
}

async function deletePath(path) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Android overwrites an existing destination; iOS fails on one. */
async function prepareDestination(source, destination) {
  if (!(await fs.exists(source))) {
    throw new Error(`source does not exist: ${source}`);
  }
  if (Platform.OS === 'ios') {
    await deletePath(destination);
  }
}

/**
 * Text is UTF-8, and a leading U+FEFF is kept in both directions. The caller
 * creates the parent directory of any file that it writes, copies or moves.
 */
export function createFileSystem() {
  // iOS shows Documents in the Files app, so private data is under Library.
  const privateDirectory =
    Platform.OS === 'ios' ? fs.LibraryDirectoryPath : fs.DocumentDirectoryPath;

  return {
    /** Private and persistent. The caller creates it. */
    dataDirectory: `${privateDirectory}/Plugmark`,

    /** Holds files for `share` and `mail`. The system may empty it. */
    cacheDirectory: fs.CachesDirectoryPath,

    /** @returns {Promise<boolean>} */
    exists(path) {
      return fs.exists(path);
    },

    /** Creates missing parents too, and accepts an existing directory. */
    makeDirectory(path) {
      return fs.mkdir(path);
    },

    /**
     * Rejects when `path` is missing. A directory's `size` is meaningless.
     * @returns {Promise<{name: string, size: number, isDirectory: boolean}[]>}
     */
    async listDirectory(path) {
      const entries = await fs.readDir(path);
      return entries.map(entry => ({
        name: entry.name,
        size: entry.size,
        isDirectory: entry.isDirectory(),
      }));
    },

    /** Returns the size in bytes. */
    getFileSize,

    readText(path) {
      return fs.readFile(path, 'utf8');
    },

    /** Reads the whole file, or at most its first `byteCount` bytes. */
    async readBase64(path, { byteCount } = {}) {
      // Android's partial read does not handle an empty file.
      if (byteCount === undefined || (await getFileSize(path)) <= byteCount) {
        return fs.readFile(path, 'base64');
      }
      return fs.read(path, byteCount, 0, 'base64');
    },

    writeText(path, text) {
      return fs.writeFile(path, text, 'utf8');
    },

    /** Creates the file when it is missing. */
    appendText(path, text) {
      return fs.appendFile(path, text, 'utf8');
    },

    writeBase64(path, base64) {
      return fs.writeFile(path, base64, 'base64');
    },

    /** Replaces an existing `destination`. */
    async copyFile(source, destination) {
      await prepareDestination(source, destination);
      await fs.copyFile(source, destination);
    },

    /** Replaces an existing `destination`; on iOS that is not atomic. */
    async moveFile(source, destination) {
      await prepareDestination(source, destination);
      await fs.moveFile(source, destination);
    },

    /** Deletes a file or a directory tree, and accepts a missing path. */
    deletePath,

    /** Synchronous. Returns the URI of a path for an `Image` source. */
    getFileUri: convertPathToUri,
  };
}
