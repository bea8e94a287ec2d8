// Every source is unpacked into the archive's layout, so that the later steps
// of a restore are the same for all of them.
import { UserFacingError } from '../../domain/UserFacingError';
import {
  hasSignature,
  runWithCachedCopy,
  ZIP_SIGNATURE,
} from '../storage/pickedFiles';
import { DATABASE_ENTRY_NAME, SETTINGS_ENTRY_NAME } from './archiveLayout';
import {
  getSnapshotPath,
  getSnapshotSettingsPath,
  listSnapshots,
} from './snapshots';

// "SQLite format 3", which starts a database file.
const SQLITE_SIGNATURE = { base64: 'U1FMaXRlIGZvcm1hdCAz', byteCount: 15 };

// Photos do not compress, so only the database makes a real archive expand.
const MAX_EXPANSION_BYTES = 1024 ** 3;
const MAX_SETTINGS_BYTES = 1024 ** 2;

function createFormatError(message) {
  return new UserFacingError(message, {
    userMessage:
      'This file is not a Plugmark backup. Choose a backup (.zip) or a database file (.db).',
  });
}

async function unpackArchive({ archive, fileSystem }, path, directory) {
  const unpackedSize = await archive.getUnpackedSize(path);
  const maxSize = (await fileSystem.getFileSize(path)) + MAX_EXPANSION_BYTES;
  if (unpackedSize > maxSize) {
    throw new UserFacingError(
      `unpackedSize must be at most ${maxSize}, received ${unpackedSize}`,
      { userMessage: 'This file is too large to restore once it is unpacked.' },
    );
  }
  await archive.unzipArchive(path, directory);
  if (!(await fileSystem.exists(`${directory}/${DATABASE_ENTRY_NAME}`))) {
    throw createFormatError(`The archive has no ${DATABASE_ENTRY_NAME} entry`);
  }
}

/** Returns the file's kind, 'archive' or 'database', judged by its content. */
export async function unpackPickedFile(services, pickedFile, directory) {
  const { fileSystem } = services;
  if (pickedFile.size === 0) {
    throw createFormatError(`${pickedFile.name} is empty`);
  }
  return runWithCachedCopy(services, pickedFile, async path => {
    if (await hasSignature(fileSystem, path, SQLITE_SIGNATURE)) {
      await fileSystem.moveFile(path, `${directory}/${DATABASE_ENTRY_NAME}`);
      return 'database';
    }
    if (await hasSignature(fileSystem, path, ZIP_SIGNATURE)) {
      await unpackArchive(services, path, directory);
      return 'archive';
    }
    throw createFormatError(
      `${pickedFile.name} has no SQLite or ZIP signature`,
    );
  });
}

/** Returns the snapshot, as listSnapshots describes it. */
export async function unpackSnapshot(runtime, snapshotId, directory) {
  const { services } = runtime;
  const { fileSystem } = services;
  const snapshots = await listSnapshots(runtime);
  const snapshot = snapshots.find(({ id }) => id === snapshotId);
  if (!snapshot) {
    throw new UserFacingError(`No snapshot has snapshotId ${snapshotId}`, {
      userMessage: 'This snapshot is no longer on the phone. Choose another.',
    });
  }
  await fileSystem.copyFile(
    getSnapshotPath(services, snapshotId),
    `${directory}/${DATABASE_ENTRY_NAME}`,
  );
  const settingsPath = getSnapshotSettingsPath(services, snapshotId);
  if (await fileSystem.exists(settingsPath)) {
    await fileSystem.copyFile(
      settingsPath,
      `${directory}/${SETTINGS_ENTRY_NAME}`,
    );
  }
  return snapshot;
}

/** Returns the unvalidated settings in `directory`, or null if it has none. */
export async function readUnpackedSettings({ fileSystem }, directory) {
  const path = `${directory}/${SETTINGS_ENTRY_NAME}`;
  if (!(await fileSystem.exists(path))) {
    return null;
  }
  const size = await fileSystem.getFileSize(path);
  if (size > MAX_SETTINGS_BYTES) {
    throw new Error(
      `${SETTINGS_ENTRY_NAME} must be at most ${MAX_SETTINGS_BYTES} bytes, received ${size}`,
    );
  }
  return JSON.parse(await fileSystem.readText(path));
}
