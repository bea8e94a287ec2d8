// An archive holds these two files, and data files under their relative paths.
import { DATA_SUBDIRECTORIES } from '../storage/dataFiles';

export const DATABASE_ENTRY_NAME = 'plugmark.db';
export const SETTINGS_ENTRY_NAME = 'settings.json';

/** Returns a Map from relative path to size for the data files in `directory`. */
export async function listDataFileSizes({ fileSystem }, directory) {
  const sizesByPath = new Map();
  for (const subdirectory of DATA_SUBDIRECTORIES) {
    const path = `${directory}/${subdirectory}`;
    const entries = (await fileSystem.exists(path))
      ? await fileSystem.listDirectory(path)
      : [];
    for (const { name, size } of entries.filter(entry => !entry.isDirectory)) {
      sizesByPath.set(`${subdirectory}/${name}`, size);
    }
  }
  return sizesByPath;
}

export async function makeDataSubdirectories({ fileSystem }, directory) {
  for (const subdirectory of DATA_SUBDIRECTORIES) {
    await fileSystem.makeDirectory(`${directory}/${subdirectory}`);
  }
}
