import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';

export const archive = {
  /** Stores the contents of `directory`, without the directory itself. */
  async zipDirectory(directory, archivePath) {
    await zip(directory, archivePath);
  },

  /** Returns the total size in bytes that the archive's headers declare. */
  getUnpackedSize(archivePath) {
    return getUncompressedSize(archivePath);
  },

  /** Rejects entries outside `directory` and skips symbolic links. */
  async unzipArchive(archivePath, directory) {
    await unzip(archivePath, directory);
  },
};
