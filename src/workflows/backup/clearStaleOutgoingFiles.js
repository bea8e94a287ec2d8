import { getToday } from '../../domain/dates';
import {
  allocateOutgoingPath,
  discardPath,
  getOutgoingDirectory,
} from '../storage/dataFiles';

// The first line is the date of the last run, and each other line a file name.
const INDEX_FILE_NAME = '.index';

/**
 * Deletes the outgoing files that a run on an earlier day listed. Newer ones
 * stay, because the app that received one may still be reading it.
 */
export async function clearStaleOutgoingFiles(services) {
  const { fileSystem } = services;
  const indexPath = await allocateOutgoingPath(services, INDEX_FILE_NAME);
  const [indexDate, ...staleNames] = (await fileSystem.exists(indexPath))
    ? (await fileSystem.readText(indexPath)).split('\n')
    : [];
  if (indexDate === getToday()) {
    return;
  }
  const directory = getOutgoingDirectory(fileSystem);
  const recentNames = [];
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (staleNames.includes(name)) {
      await discardPath(services, `${directory}/${name}`);
    } else if (name !== INDEX_FILE_NAME) {
      recentNames.push(name);
    }
  }
  await fileSystem.writeText(
    indexPath,
    [getToday(), ...recentNames].join('\n'),
  );
}
