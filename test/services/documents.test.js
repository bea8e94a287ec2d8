import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { documents } from '../../src/services/documents';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));

const CANCELLATION = Object.assign(new Error('user canceled'), {
  code: 'OPERATION_CANCELED',
});
const FILE = {
  path: '/cache/All tests.csv',
  name: 'All tests.csv',
  mimeType: 'text/csv',
};
const FILE_URI = 'file:///cache/All%20tests.csv';

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([{ uri: 'content://1', name: 'Café.csv', size: 90 }]);
});

test('pickFile returns the name and size before copying anything', async () => {
  expect(await documents.pickFile()).toMatchObject({
    name: 'Café.csv',
    size: 90,
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('pickFile accepts a provider that omits the metadata', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null }]);

  expect(await documents.pickFile()).toMatchObject({
    name: 'Untitled',
    size: null,
  });
});

test('pickFile returns null when cancelled', async () => {
  pick.mockRejectedValue(CANCELLATION);

  expect(await documents.pickFile()).toBeNull();
});

test('pickFile rejects on any other failure', async () => {
  pick.mockRejectedValue(new Error('no presenter'));

  await expect(documents.pickFile()).rejects.toThrow('no presenter');
});

test('copyToCache decodes the URI of the copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/1/Caf%C3%A9.csv' },
  ]);
  const file = await documents.pickFile();

  expect(await file.copyToCache()).toBe('/cache/1/Café.csv');
});

test('copyToCache rejects when the copy resolves with an error status', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  const file = await documents.pickFile();

  await expect(file.copyToCache()).rejects.toThrow('ENOSPC');
});

test('saveFile saves a copy and leaves the source', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await documents.saveFile(FILE)).toBe(true);
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [FILE_URI],
    fileName: 'All tests.csv',
    mimeType: 'text/csv',
    copy: true,
  });
});

test('saveFile returns false when cancelled', async () => {
  saveDocuments.mockRejectedValue(CANCELLATION);

  expect(await documents.saveFile(FILE)).toBe(false);
});

test('saveFile rejects when the result holds an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No data was copied' }]);

  await expect(documents.saveFile(FILE)).rejects.toThrow('No data was copied');
});

test('viewFile passes an encoded file URI', async () => {
  await documents.viewFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: FILE_URI,
    mimeType: 'text/csv',
  });
});
