import { unzipSync } from 'fflate';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createBackup } from '../../src/workflows/backup/createBackup';
import {
  describeFaultSweep,
  readCheckedRecords,
} from './support/describeFaultSweep';

function listOutgoingEntrySizes({ simulator: { disk } }) {
  return disk
    .listFilePaths('/cache/outgoing')
    .flatMap(path => Object.entries(unzipSync(disk.readBytes(path))))
    .map(([name, bytes]) => [name, bytes.length]);
}

describeFaultSweep('creating a backup', {
  runWorkflow: runtime => createBackup(runtime, { settings: DEFAULT_SETTINGS }),
  readState: async runtime => ({
    records: await readCheckedRecords(runtime),
    entrySizes: listOutgoingEntrySizes(runtime),
  }),
});
