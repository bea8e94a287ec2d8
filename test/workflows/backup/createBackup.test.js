import { strFromU8, unzipSync } from 'fflate';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import {
  createBackup,
  exportDatabaseFile,
} from '../../../src/workflows/backup/createBackup';
import {
  corruptTestTable,
  createPhoneWithJob,
  dumpRecords,
  encodeText,
  overwriteLiveFile,
  setClock,
  storePhotoFile,
} from './support/phones';

const settings = {
  ...DEFAULT_SETTINGS,
  business: { ...DEFAULT_SETTINGS.business, logoPath: 'logos/logo.png' },
};

let phone;

beforeEach(async () => {
  setClock('2026-06-01T09:05');
  phone = await createPhoneWithJob();
  phone.simulator.disk.putBytes('/data/logos/logo.png', encodeText('logo'));
});

afterEach(() => jest.useRealTimers());

async function createBackupEntries() {
  const { path } = await createBackup(phone, { settings });
  return unzipSync(phone.simulator.disk.readBytes(path));
}

describe('createBackup', () => {
  test('names the file by the local date and time', async () => {
    expect(await createBackup(phone, { settings })).toEqual({
      path: '/cache/outgoing/Plugmark-backup-2026-06-01-0905.zip',
      name: 'Plugmark-backup-2026-06-01-0905.zip',
      mimeType: 'application/zip',
    });
  });

  test('holds the database, the settings and only the files that they name', async () => {
    storePhotoFile(phone);
    const { files } = await dumpRecords(phone);
    expect(Object.keys(await createBackupEntries()).sort()).toEqual(
      [
        'plugmark.db',
        'settings.json',
        'logos/logo.png',
        ...Object.keys(files),
      ].sort(),
    );
  });

  test('stores its own time as lastBackupAt', async () => {
    const entries = await createBackupEntries();
    expect(JSON.parse(strFromU8(entries['settings.json']))).toEqual({
      ...settings,
      lastBackupAt: new Date().toISOString(),
    });
  });

  test('skips a photo whose file is missing', async () => {
    const [{ filePath }] = phone.testRecord.photos;
    await phone.services.fileSystem.deletePath(`/data/${filePath}`);
    expect(Object.keys(await createBackupEntries())).not.toContain(filePath);
  });

  test('reports progress that rises to 1', async () => {
    const fractions = [];
    await createBackup(phone, {
      settings,
      onProgress: fraction => fractions.push(fraction),
    });
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  test('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    await expect(
      createBackup(phone, {
        settings,
        signal: controller.signal,
        onProgress: fraction => fraction === 1 && controller.abort(),
      }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(phone.simulator.disk.listFilePaths('/cache')).toEqual([]);
  });

  test('refuses a damaged database, which could not be restored', async () => {
    await corruptTestTable(phone);
    await expect(createBackup(phone, { settings })).rejects.toMatchObject({
      userMessage: expect.stringContaining('did not pass their check'),
    });
  });
});

test('exportDatabaseFile copies a file that cannot be opened', async () => {
  await overwriteLiveFile(phone, 'damaged');
  const { path } = await exportDatabaseFile(phone);
  expect(await phone.services.fileSystem.readText(path)).toBe('damaged');
});
