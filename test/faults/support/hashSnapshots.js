import { createHash } from 'node:crypto';
import {
  getSnapshotPath,
  listSnapshots,
} from '../../../src/workflows/backup/snapshots';

/** Returns each snapshot's kind and the hash of its file, newest first. */
export async function hashSnapshots(runtime) {
  const { services, simulator } = runtime;
  return (await listSnapshots(runtime)).map(({ id, kind }) => ({
    kind,
    hash: createHash('sha256')
      .update(simulator.disk.readBytes(getSnapshotPath(services, id)))
      .digest('hex'),
  }));
}
