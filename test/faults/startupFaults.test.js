import {
  MIGRATIONS,
  readSchemaVersion,
} from '../../src/database/migrateDatabase';
import {
  prepareDatabase,
  runDailyMaintenance,
} from '../../src/workflows/backup/prepareDatabase';
import { storeTestRecord } from '../support/factories';
import { LIVE_PATH, setClock } from '../workflows/backup/support/phones';
import {
  describeFaultSweep,
  readCheckedRecords,
} from './support/describeFaultSweep';
import { hashSnapshots } from './support/hashSnapshots';

async function addTestYear(executor) {
  await executor.execute('ALTER TABLE testRecord ADD COLUMN testYear TEXT');
  await executor.execute(
    'UPDATE testRecord SET testYear = substr(testedAt, 1, 4)',
  );
  await executor.execute('CREATE INDEX testByYear ON testRecord (testYear)');
}

const migrations = [...MIGRATIONS, addTestYear];

// Start-up is the workflow under test, so the state is read before it reruns.
const skipStartup = () => {};

describeFaultSweep('creating the database of a new install', {
  async prepareInput({ database, services }) {
    await database.close();
    await services.fileSystem.deletePath(LIVE_PATH);
  },
  runWorkflow: runtime => prepareDatabase(runtime),
  startApp: skipStartup,
  readState: ({ database }) =>
    database.execute('SELECT name FROM sqlite_master'),
});

describeFaultSweep('migrating to a new version', {
  runWorkflow: runtime => prepareDatabase(runtime, { migrations }),
  startApp: skipStartup,
  async readState(runtime) {
    const version = await readSchemaVersion(runtime.database, migrations);
    const [newestSnapshot] = await hashSnapshots(runtime);
    return {
      version,
      records: await readCheckedRecords(runtime),
      // A migrated file must have its snapshot; an unmigrated one may.
      requiredSnapshot: version === migrations.length ? newestSnapshot : null,
    };
  },
});

describeFaultSweep('rotating the daily snapshots', {
  async prepareInput(phone) {
    for (const day of [11, 12, 13]) {
      await runDailyMaintenance(phone);
      await storeTestRecord(phone, phone.appliance);
      setClock(`2026-03-${day}T15:00:00Z`);
    }
  },
  runWorkflow: runDailyMaintenance,
  readState: async runtime => ({
    records: await readCheckedRecords(runtime),
    // A fourth snapshot stays until the next day if deleting it fails.
    snapshots: (await hashSnapshots(runtime)).slice(0, 3),
  }),
});
