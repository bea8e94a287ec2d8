import './support/nativeFileSystem';
import fs from 'node:fs';
import os from 'node:os';
import { createFileSystem } from '../../src/services/fileSystem';
import { setPlatform } from './support/setPlatform';

test.each([
  ['ios', '/app/Library/Plugmark'],
  ['android', '/app/files/Plugmark'],
])('dataDirectory on %s is %s', (platform, expectedDirectory) => {
  setPlatform(platform);

  expect(createFileSystem().dataDirectory).toBe(expectedDirectory);
});

test('getFileUri percent-encodes each path segment', () => {
  expect(createFileSystem().getFileUri('/app/Café #1 100%.jpg')).toBe(
    'file:///app/Caf%C3%A9%20%231%20100%25.jpg',
  );
});

describe.each(['ios', 'android'])('on %s', platform => {
  let fileSystem;
  let directory;
  let source;
  let destination;

  beforeEach(() => {
    setPlatform(platform);
    fileSystem = createFileSystem();
    directory = fs.mkdtempSync(`${os.tmpdir()}/plugmark-`);
    source = `${directory}/source`;
    destination = `${directory}/destination`;
  });

  afterEach(() => {
    fs.rmSync(directory, { recursive: true });
  });

  test('writeText and appendText write UTF-8 after a byte order mark', async () => {
    await fileSystem.writeText(source, '\uFEFF£');
    await fileSystem.appendText(source, 'é');

    expect(fs.readFileSync(source, 'hex')).toBe('efbbbfc2a3c3a9');
  });

  test('readText keeps a byte order mark', async () => {
    fs.writeFileSync(source, '\uFEFF0.05 Ω');

    expect(await fileSystem.readText(source)).toBe('\uFEFF0.05 Ω');
  });

  test('readBase64 returns the bytes that writeBase64 wrote', async () => {
    await fileSystem.writeBase64(source, 'AP+A');

    expect(await fileSystem.readBase64(source)).toBe('AP+A');
  });

  test.each([
    ['SQLite format 3', 'SQLite'],
    ['PK', 'PK'],
    ['', ''],
  ])(
    'readBase64 with byteCount 6 reads "%s" as "%s"',
    async (text, expected) => {
      fs.writeFileSync(source, text);

      expect(await fileSystem.readBase64(source, { byteCount: 6 })).toBe(
        btoa(expected),
      );
    },
  );

  test('listDirectory returns plain entries', async () => {
    fs.mkdirSync(destination);
    fs.writeFileSync(source, 'abc');

    expect(await fileSystem.listDirectory(directory)).toEqual([
      { name: 'destination', size: expect.any(Number), isDirectory: true },
      { name: 'source', size: 3, isDirectory: false },
    ]);
  });

  describe.each(['copyFile', 'moveFile'])('%s', methodName => {
    test('replaces an existing destination', async () => {
      fs.writeFileSync(source, 'new');
      fs.writeFileSync(destination, 'previous');

      await fileSystem[methodName](source, destination);

      expect(fs.readFileSync(destination, 'utf8')).toBe('new');
    });

    test('keeps the destination when the source is missing', async () => {
      fs.writeFileSync(destination, 'previous');

      await expect(fileSystem[methodName](source, destination)).rejects.toThrow(
        source,
      );

      expect(fs.readFileSync(destination, 'utf8')).toBe('previous');
    });
  });

  test('deletePath deletes a directory tree', async () => {
    await fileSystem.makeDirectory(`${source}/nested`);

    await fileSystem.deletePath(source);

    expect(await fileSystem.exists(source)).toBe(false);
  });

  test('deletePath accepts a missing path', async () => {
    await expect(fileSystem.deletePath(source)).resolves.toBeUndefined();
  });
});
