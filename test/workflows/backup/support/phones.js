import { createHeadlessRuntime } from '../../../../dev/standIns/createHeadlessRuntime';
import { listDataFilePaths } from '../../../../src/database/backupQueries';
import { findPendingSettings } from '../../../../src/database/databaseState';
import { insertReport } from '../../../../src/database/reports';
import { insertSignature } from '../../../../src/database/signatures';
import { DEFAULT_SETTINGS } from '../../../../src/domain/settings';
import { prepareDatabase } from '../../../../src/workflows/backup/prepareDatabase';
import {
  commitRestore,
  inspectBackup,
} from '../../../../src/workflows/backup/restoreBackup';
import {
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../../../support/factories';

export const LIVE_PATH = '/databases/plugmark.db';
const PAGE_SIZE_BYTES = 4096;

export const encodeText = text => new Uint8Array(Buffer.from(text));

/** Stops the clock at `instant`. Timers keep running. */
export function setClock(instant) {
  jest.useFakeTimers({
    now: new Date(instant),
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'setTimeout',
      'clearTimeout',
    ],
  });
}

/** Writes a photo's file, and returns the photo as a test record holds it. */
export function storePhotoFile({ services, simulator }) {
  const id = services.generateUuid();
  const filePath = `photos/${id}.jpg`;
  simulator.disk.putBytes(`/data/${filePath}`, encodeText(`photo ${id}`));
  return { id, filePath, width: 40, height: 30, arrows: [] };
}

/** Stores one test with a photo, a signature and certificate number 7. */
async function storeSignedJob(runtime) {
  const { database, services, simulator } = runtime;
  const site = await storeSite(runtime);
  const appliance = await storeAppliance(runtime, site);
  const testRecord = await storeTestRecord(runtime, appliance, {
    photos: [storePhotoFile(runtime)],
  });
  const id = services.generateUuid();
  simulator.disk.putBytes(
    `/data/signatures/${id}.png`,
    encodeText('signature'),
  );
  simulator.disk.putBytes(`/data/reports/${id}.pdf`, encodeText('report'));
  await database.runTransaction(async executor => {
    await insertSignature(executor, {
      id,
      siteId: site.id,
      signedAt: testRecord.savedAt,
      signerName: 'Site Manager',
      imagePath: `signatures/${id}.png`,
      testIds: [testRecord.id],
    });
    await insertReport(executor, {
      id,
      siteId: site.id,
      certificateNumber: 7,
      revision: 1,
      issuedAt: testRecord.savedAt,
      startDate: '2026-03-10',
      endDate: '2026-03-10',
      applianceCount: 1,
      contentHash: 'hash',
      filePath: `reports/${id}.pdf`,
    });
  });
  return { site, appliance, testRecord };
}

/** Returns a runtime that also carries the rows of its one signed job. */
export async function createPhoneWithJob(options) {
  const runtime = await createHeadlessRuntime(options);
  return { ...runtime, ...(await storeSignedJob(runtime)) };
}

/** Returns every record by table, and the text of each file that a row names. */
export async function dumpRecords({ database, simulator: { disk } }) {
  const tables = {};
  const tableRows = await database.execute(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'databaseState'",
  );
  for (const { name } of tableRows) {
    tables[name] = await database.execute(`SELECT * FROM ${name}`);
  }
  const files = {};
  for (const relativePath of await listDataFilePaths(database)) {
    const path = `/data/${relativePath}`;
    files[relativePath] = disk.hasFile(path)
      ? Buffer.from(disk.readBytes(path)).toString()
      : null;
  }
  return { tables, files };
}

export function readFileAsBase64({ services }, path) {
  return services.fileSystem.readBase64(path);
}

/** Overwrites the root page of testRecord. The file still opens. */
export async function corruptTestTable({ database, simulator: { disk } }) {
  const [{ rootpage }] = await database.execute(
    "SELECT rootpage FROM sqlite_master WHERE name = 'testRecord'",
  );
  await database.close();
  const offset = (rootpage - 1) * PAGE_SIZE_BYTES;
  const bytes = disk.readBytes(LIVE_PATH).slice();
  disk.putBytes(LIVE_PATH, bytes.fill(0xff, offset, offset + PAGE_SIZE_BYTES));
}

export async function overwriteLiveFile({ database, simulator }, text) {
  await database.close();
  simulator.disk.putBytes(LIVE_PATH, encodeText(text));
}

export function executeWrite({ database }, sql) {
  return database.runTransaction(executor => executor.execute(sql));
}

export function pickBytes({ services, simulator }, bytes) {
  simulator.state.nextFile = { name: 'picked', bytes };
  return services.documents.pickFile();
}

/** Restores `{ pickedFile | snapshotId }`, and returns the pending settings. */
export async function restoreSource(
  runtime,
  source,
  settings = DEFAULT_SETTINGS,
) {
  const candidate = await inspectBackup(runtime, source);
  await commitRestore(runtime, { candidate, settings });
  await prepareDatabase(runtime);
  return findPendingSettings(runtime.database);
}
