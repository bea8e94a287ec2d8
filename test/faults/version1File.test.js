import fs from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { listSchemaNames } from '../../src/database/backupQueries';
import { checkIntegrity } from '../../src/database/migrateDatabase';
import { findTestRecord } from '../../src/database/testRecords';
import { prepareDatabase } from '../../src/workflows/backup/prepareDatabase';
import { createLegacyRuntime, PLATFORMS } from '../support/runtimes';
import {
  dumpRecords,
  LIVE_PATH,
  pickBytes,
  restoreSource,
} from '../workflows/backup/support/phones';

let version1Bytes;

beforeAll(async () => {
  const database = new (await initSqlJs()).Database();
  database.exec(
    fs.readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8'),
  );
  version1Bytes = database.export();
  database.close();
});

describe.each(PLATFORMS)('a version 1 file with %s binding rules', platform => {
  let runtime;
  let newInstallNames;
  let version1Records;

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    newInstallNames = await listSchemaNames(runtime.database);
    await runtime.database.close();
    runtime.simulator.disk.putBytes(LIVE_PATH, version1Bytes);
    version1Records = await dumpRecords(runtime);
    await prepareDatabase(runtime);
  });

  afterEach(() => runtime.database.close());

  test('reaches the schema of a new install', async () => {
    expect(await listSchemaNames(runtime.database)).toEqual(newInstallNames);
  });

  test('keeps every row', async () => {
    await checkIntegrity(runtime.database);
    expect(await dumpRecords(runtime)).toMatchObject(version1Records);
  });

  test('reads a failed test whole', async () => {
    expect(await findTestRecord(runtime.database, 'test-2')).toMatchObject({
      applianceId: '00572',
      customerName: 'Acme Test Ltd',
      overallStatus: 'fail',
      repairCodes: ['X'],
      measurements: [{ kind: 'insulation', limit: 1, result: '0.5' }],
      visualAnswers: { plug_condition: 'fail' },
      photos: [{ filePath: 'photos/photo-1.jpg', arrows: [{ x1: 0.1 }] }],
    });
  });

  test('can be restored', async () => {
    await restoreSource(runtime, {
      pickedFile: await pickBytes(runtime, version1Bytes),
    });
    expect(await dumpRecords(runtime)).toMatchObject(version1Records);
  });
});
