import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';
import { archive } from '../../src/services/archive';

jest.mock('react-native-zip-archive');

const ARCHIVE_PATH = '/cache/Plugmark backup.zip';

test('zipDirectory passes paths without percent-encoding', async () => {
  await archive.zipDirectory('/cache/backup 1', ARCHIVE_PATH);

  expect(zip).toHaveBeenCalledWith('/cache/backup 1', ARCHIVE_PATH);
});

test('unzipArchive passes paths without percent-encoding', async () => {
  await archive.unzipArchive(ARCHIVE_PATH, '/cache/restore 1');

  expect(unzip).toHaveBeenCalledWith(ARCHIVE_PATH, '/cache/restore 1');
});

test('getUnpackedSize returns the declared size', async () => {
  getUncompressedSize.mockResolvedValue(4096);

  expect(await archive.getUnpackedSize(ARCHIVE_PATH)).toBe(4096);
});
