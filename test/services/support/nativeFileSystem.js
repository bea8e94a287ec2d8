// The native half of react-native-fs, backed by Node's fs. Import this file
// before any module that imports the library.
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { NativeModules, Platform } from 'react-native';

async function getStats(path) {
  const stats = await fs.stat(path);
  return { size: stats.size, type: stats.isDirectory() ? '1' : '0' };
}

function checkIosDestination(destination) {
  if (Platform.OS === 'ios' && existsSync(destination)) {
    throw new Error(`destination already exists: ${destination}`);
  }
}

export const nativeFileSystem = {
  getConstants: () => ({
    CachesDirectoryPath: '/app/cache',
    DocumentDirectoryPath: '/app/files',
    LibraryDirectoryPath: '/app/Library',
    FileTypeDirectory: '1',
    FileTypeRegular: '0',
  }),
  exists: async path => existsSync(path),
  stat: getStats,
  mkdir: path => fs.mkdir(path, { recursive: true }),
  unlink: path => fs.rm(path, { recursive: true }),
  readFile: path => fs.readFile(path, 'base64'),
  writeFile: (path, base64) => fs.writeFile(path, base64, 'base64'),
  appendFile: (path, base64) => fs.appendFile(path, base64, 'base64'),

  async read(path, length, position) {
    const bytes = await fs.readFile(path);
    if (Platform.OS === 'android' && bytes.length === 0) {
      throw new Error('InputStream.read returned -1');
    }
    return bytes.toString('base64', position, position + length);
  },

  async readDir(path) {
    const names = await fs.readdir(path);
    return Promise.all(
      names.map(async name => ({
        name,
        ...(await getStats(`${path}/${name}`)),
      })),
    );
  },

  async copyFile(source, destination) {
    checkIosDestination(destination);
    await fs.copyFile(source, destination);
  },

  async moveFile(source, destination) {
    checkIosDestination(destination);
    await fs.rename(source, destination);
  },

  uploadFiles: jest.fn(),
  stopUpload: jest.fn(),
  onUploadProgress: jest.fn(),
};

NativeModules.ReactNativeFs = nativeFileSystem;
