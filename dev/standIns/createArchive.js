import { unzipSync, zipSync } from 'fflate';

/** The `archive` service on real ZIP files, held in `disk`. */
export function createArchive(disk) {
  return {
    async zipDirectory(directory, archivePath) {
      const entries = disk
        .listFilePaths(directory)
        .map(path => [path.slice(directory.length + 1), disk.readBytes(path)]);
      await disk.putBytes(
        archivePath,
        zipSync(Object.fromEntries(entries), { level: 1 }),
      );
    },

    async getUnpackedSize(archivePath) {
      let byteCount = 0;
      unzipSync(disk.readBytes(archivePath), {
        filter({ originalSize }) {
          byteCount += originalSize;
          return false;
        },
      });
      return byteCount;
    },

    async unzipArchive(archivePath, directory) {
      const entries = unzipSync(disk.readBytes(archivePath), {
        filter: ({ name }) => !name.endsWith('/'),
      });
      for (const [name, bytes] of Object.entries(entries)) {
        if (name.split('/').includes('..')) {
          throw new Error(`Entry "${name}" is outside ${directory}`);
        }
        await disk.putBytes(`${directory}/${name}`, bytes);
      }
    },
  };
}
