import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { convertPathToUri, convertUriToPath } from './fileUri';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {?number} size In bytes; null when the provider omits it.
 * @property {() => Promise<string>} copyToCache Returns the path of a copy
 *   that lies alone in a new directory, which the caller deletes. Call it at
 *   most once. Android rejects an empty file.
 */

const DEFAULT_FILE_NAME = 'Untitled';

/** Returns the dialog's only result, or null when it was cancelled. */
async function waitForDialogResult(dialogPromise) {
  try {
    const [result] = await dialogPromise;
    return result;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying ${fileName} failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const documents = {
  /**
   * Offers files of every type, because providers label CSV inconsistently.
   * @returns {Promise<?PickedFile>} Null when cancelled.
   */
  async pickFile() {
    const file = await waitForDialogResult(pick());
    if (!file) {
      return null;
    }
    const name = file.name ?? DEFAULT_FILE_NAME;
    return {
      name,
      size: file.size ?? null,
      copyToCache: () => copyToCache(file.uri, name),
    };
  },

  /**
   * Saves a copy through the system's Save As dialog. iOS ignores `name` and
   * suggests the file's own.
   * @returns {Promise<boolean>} False when cancelled.
   */
  async saveFile({ path, name, mimeType }) {
    const savedFile = await waitForDialogResult(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: name,
        mimeType,
        // iOS moves the source by default.
        copy: true,
      }),
    );
    if (savedFile?.error) {
      throw new Error(`Saving ${name} failed: ${savedFile.error}`);
    }
    return savedFile !== null;
  },

  /**
   * Opens a file under the data or cache directory in the system viewer.
   * Android rejects when no installed app opens `mimeType`.
   */
  async viewFile({ path, mimeType }) {
    await viewDocument({ uri: convertPathToUri(path), mimeType });
  },
};
