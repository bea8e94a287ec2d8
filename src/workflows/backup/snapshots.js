// A snapshot is a copy of the database beside the live file. Its ID, which is
// part of its file name, is its kind and its creation time in milliseconds.
import { discardPath } from '../storage/dataFiles';
import { getDatabasePath } from '../storage/databaseFiles';

const FILE_NAME_PATTERN =
  /^plugmark-((daily|migration|beforeRestore)-(\d+))\.db$/;
const ROTATED_SNAPSHOT_COUNT = 3;

export function getSnapshotFileName(snapshotId) {
  return `plugmark-${snapshotId}.db`;
}

export function getSnapshotPath(services, snapshotId) {
  return getDatabasePath(services, getSnapshotFileName(snapshotId));
}

/** Only a beforeRestore snapshot has a settings file. */
export function getSnapshotSettingsPath(services, snapshotId) {
  return getDatabasePath(services, `plugmark-${snapshotId}.json`);
}

/** Returns `{ id, kind, createdAt }`, newest first. Opens no database. */
export async function listSnapshots({ services: { fileSystem, sqlite } }) {
  if (!(await fileSystem.exists(sqlite.directory))) {
    return [];
  }
  const entries = await fileSystem.listDirectory(sqlite.directory);
  return entries
    .map(({ name }) => FILE_NAME_PATTERN.exec(name))
    .filter(Boolean)
    .map(([, id, kind, time]) => ({
      id,
      kind,
      createdAt: new Date(Number(time)).toISOString(),
    }))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

/** Returns an ID whose time no stored snapshot has. */
export async function allocateSnapshotId(runtime, kind) {
  const snapshots = await listSnapshots(runtime);
  const usedTimes = snapshots.map(({ createdAt }) => Date.parse(createdAt));
  let time = Date.now();
  while (usedTimes.includes(time)) {
    time += 1;
  }
  return `${kind}-${time}`;
}

/**
 * Adds a snapshot through `writeFile(path)`, then deletes the oldest of its
 * `kind`. The new one stays even if the clock has been set back.
 */
export async function addRotatingSnapshot(runtime, kind, writeFile) {
  const { services } = runtime;
  const expiredSnapshots = (await listSnapshots(runtime))
    .filter(snapshot => snapshot.kind === kind)
    .slice(ROTATED_SNAPSHOT_COUNT - 1);
  const snapshotId = await allocateSnapshotId(runtime, kind);
  await writeFile(getSnapshotPath(services, snapshotId));
  for (const { id } of expiredSnapshots) {
    await discardPath(services, getSnapshotPath(services, id));
  }
}
