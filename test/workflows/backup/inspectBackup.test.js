import { randomBytes } from 'node:crypto';
import { unzipSync, zipSync } from 'fflate';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import {
  createBackup,
  exportDatabaseFile,
} from '../../../src/workflows/backup/createBackup';
import {
  discardRestoreCandidate,
  inspectBackup,
} from '../../../src/workflows/backup/restoreBackup';
import { storeTestRecord } from '../../support/factories';
import {
  corruptTestTable,
  createPhoneWithJob,
  dumpRecords,
  encodeText,
  executeWrite,
  LIVE_PATH,
  overwriteLiveFile,
  pickBytes,
} from './support/phones';

let sourcePhone;
let phone;

beforeEach(async () => {
  sourcePhone = await createPhoneWithJob({ uuidSeed: 'source' });
  phone = await createPhoneWithJob();
});

async function createArchiveBytes() {
  const file = await createBackup(sourcePhone, { settings: DEFAULT_SETTINGS });
  return sourcePhone.simulator.disk.readBytes(file.path);
}

async function createDatabaseBytes() {
  const file = await exportDatabaseFile(sourcePhone);
  return sourcePhone.simulator.disk.readBytes(file.path);
}

async function createEditedDatabaseBytes(sql) {
  await sourcePhone.database.execute('PRAGMA foreign_keys = OFF');
  await executeWrite(sourcePhone, sql);
  return createDatabaseBytes();
}

async function createArchiveWithEntry(name, text) {
  const entries = unzipSync(await createArchiveBytes());
  return zipSync({ ...entries, [name]: encodeText(text) });
}

/** Declares 1.5 GiB for one entry, in its central directory header. */
function createOversizedArchive() {
  const entries = { 'plugmark.db': new Uint8Array(randomBytes(2 ** 21)) };
  const buffer = Buffer.from(zipSync(entries));
  buffer.writeUInt32LE(1.5 * 2 ** 30, buffer.lastIndexOf('PK\x01\x02') + 24);
  return new Uint8Array(buffer);
}

async function inspectBytes(bytes, runtime = phone) {
  return inspectBackup(runtime, {
    pickedFile: await pickBytes(runtime, bytes),
  });
}

test('describes what an archive holds', async () => {
  const { contents } = await inspectBytes(await createArchiveBytes());
  expect(contents).toEqual({
    kind: 'archive',
    customerCount: 1,
    siteCount: 1,
    applianceCount: 1,
    testCount: 1,
    photoCount: 1,
    signatureCount: 1,
    reportCount: 1,
    missingPhotoCount: 0,
    latestTestedAt: sourcePhone.testRecord.testedAt,
    lostTestCount: 1,
  });
});

test('counts the photos that a bare database file lacks', async () => {
  const { contents } = await inspectBytes(await createDatabaseBytes());
  expect(contents).toMatchObject({ kind: 'database', missingPhotoCount: 1 });
});

test('does not count a photo that is on the phone as missing', async () => {
  const { contents } = await inspectBytes(
    await createDatabaseBytes(),
    sourcePhone,
  );
  expect(contents.missingPhotoCount).toBe(0);
});

test('counts only the tests made since the backup as lost', async () => {
  const bytes = await createArchiveBytes();
  await storeTestRecord(sourcePhone, sourcePhone.appliance);
  await storeTestRecord(sourcePhone, sourcePhone.appliance);
  const { contents } = await inspectBytes(bytes, sourcePhone);
  expect(contents.lostTestCount).toBe(2);
});

test('has no lostTestCount when the live file cannot be read', async () => {
  await overwriteLiveFile(phone, 'damaged '.repeat(100));
  const { contents } = await inspectBytes(await createArchiveBytes());
  expect(contents.lostTestCount).toBeNull();
});

test.each([
  ['an empty file', 'not a Plugmark backup', () => encodeText('')],
  ['a CSV file', 'not a Plugmark backup', () => encodeText('ID,Site\n1,A')],
  [
    'another kind of archive',
    'not a Plugmark backup',
    () => zipSync({ 'sheet.xml': encodeText('<a/>') }),
  ],
  [
    'a truncated archive',
    'may be incomplete',
    async () => (await createArchiveBytes()).slice(0, 2000),
  ],
  ['an archive that expands too far', 'too large', createOversizedArchive],
  [
    'an entry outside the archive',
    'could not be read',
    () => createArchiveWithEntry('../outside.txt', 'text'),
  ],
  [
    'settings that are not JSON',
    'could not be read',
    () => createArchiveWithEntry('settings.json', '{'),
  ],
  [
    'oversized settings',
    'could not be read',
    () => createArchiveWithEntry('settings.json', `{}${' '.repeat(2 ** 20)}`),
  ],
  [
    'a truncated database',
    'damaged',
    async () => (await createDatabaseBytes()).slice(0, 50000),
  ],
  [
    'a damaged page',
    'damaged',
    () => corruptTestTable(sourcePhone).then(createDatabaseBytes),
  ],
  [
    'a broken foreign key',
    'damaged',
    () => createEditedDatabaseBytes('DELETE FROM customer'),
  ],
  [
    'a missing table',
    'damaged',
    () => createEditedDatabaseBytes('DROP TABLE visit'),
  ],
  [
    'a missing trigger',
    'damaged',
    () => createEditedDatabaseBytes('DROP TRIGGER markSignatureOnTestEdit'),
  ],
  [
    'a path outside the data directory',
    'damaged',
    () => createEditedDatabaseBytes("UPDATE photo SET filePath = '../a.jpg'"),
  ],
  [
    'a newer version',
    'newer version',
    () => createEditedDatabaseBytes('PRAGMA user_version = 999'),
  ],
  [
    'a foreign database',
    'not made by Plugmark',
    () => createEditedDatabaseBytes('PRAGMA application_id = 0'),
  ],
])('refuses %s and changes nothing', async (_, userText, createBytes) => {
  const expectedRecords = await dumpRecords(phone);
  await expect(inspectBytes(await createBytes())).rejects.toMatchObject({
    userMessage: expect.stringContaining(userText),
  });
  expect(await dumpRecords(phone)).toEqual(expectedRecords);
  expect(phone.simulator.disk.listFilePaths('/cache')).toEqual([]);
  expect(phone.simulator.disk.listFilePaths('/databases')).toEqual([LIVE_PATH]);
});

test('refuses a snapshot that no longer exists', async () => {
  await expect(
    inspectBackup(phone, { snapshotId: 'daily-1' }),
  ).rejects.toMatchObject({
    userMessage: expect.stringContaining('no longer on the phone'),
  });
});

test('leaves no file when it is cancelled', async () => {
  const controller = new AbortController();
  await expect(
    inspectBackup(phone, {
      pickedFile: await pickBytes(phone, await createArchiveBytes()),
      signal: controller.signal,
      onProgress: fraction => fraction > 0 && controller.abort(),
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(phone.simulator.disk.listFilePaths('/cache')).toEqual([]);
});

test('discardRestoreCandidate deletes the unpacked files', async () => {
  const candidate = await inspectBytes(await createArchiveBytes());
  await discardRestoreCandidate(phone, candidate);
  expect(phone.simulator.disk.listFilePaths('/cache')).toEqual([]);
});
