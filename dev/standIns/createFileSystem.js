import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(
    chunks.reduce((total, chunk) => total + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * An in-memory `fileSystem` service. As on a phone, a write needs its parent
 * directory. `onChange(path, bytes)` reports each change; `bytes` is null for a
 * deletion. `disk` gives other stand-ins and tests synchronous access.
 */
export function createFileSystem({ initialFiles = [], onChange } = {}) {
  const chunksByPath = new Map();
  const directories = new Set(['/cache', '/databases']);

  function addDirectory(path) {
    if (path !== '') {
      directories.add(path);
      addDirectory(getParentPath(path));
    }
  }

  function readBytes(path) {
    const chunks = chunksByPath.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return chunks.length === 1 ? chunks[0] : concatenateChunks(chunks);
  }

  function putBytes(path, bytes) {
    addDirectory(getParentPath(path));
    chunksByPath.set(path, [bytes]);
    return onChange?.(path, bytes);
  }

  async function writeBytes(path, bytes) {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`ENOENT: no directory for ${path}`);
    }
    await putBytes(path, bytes);
  }

  const listFilePaths = directory =>
    [...chunksByPath.keys()].filter(path => path.startsWith(`${directory}/`));

  async function deletePath(path) {
    for (const filePath of [path, ...listFilePaths(path)]) {
      if (chunksByPath.delete(filePath)) {
        await onChange?.(filePath, null);
      }
    }
    for (const directory of directories) {
      if (`${directory}/`.startsWith(`${path}/`)) {
        directories.delete(directory);
      }
    }
  }

  async function listDirectory(directory) {
    if (!directories.has(directory)) {
      throw new Error(`ENOENT: no directory at ${directory}`);
    }
    return [...directories, ...chunksByPath.keys()]
      .filter(path => getParentPath(path) === directory)
      .map(path => ({
        name: path.slice(directory.length + 1),
        size: directories.has(path) ? 0 : readBytes(path).length,
        isDirectory: directories.has(path),
      }));
  }

  for (const [path, bytes] of initialFiles) {
    addDirectory(getParentPath(path));
    chunksByPath.set(path, [bytes]);
  }

  const hasFile = path => chunksByPath.has(path);
  const encodeText = text => new Uint8Array(new TextEncoder().encode(text));

  return {
    disk: { hasFile, readBytes, putBytes, listFilePaths },
    fileSystem: {
      dataDirectory: '/data',
      cacheDirectory: '/cache',
      exists: async path => hasFile(path) || directories.has(path),
      makeDirectory: async path => addDirectory(path),
      listDirectory,
      deletePath,
      getFileSize: async path => readBytes(path).length,
      readText: async path =>
        new TextDecoder('utf-8', { ignoreBOM: true }).decode(readBytes(path)),
      readBase64: async (path, { byteCount } = {}) =>
        toBase64(readBytes(path).subarray(0, byteCount)),
      writeText: (path, text) => writeBytes(path, encodeText(text)),
      writeBase64: (path, base64) => writeBytes(path, fromBase64(base64)),
      async appendText(path, text) {
        chunksByPath.get(path).push(encodeText(text));
      },
      copyFile: async (source, destination) =>
        writeBytes(destination, readBytes(source)),
      async moveFile(source, destination) {
        await writeBytes(destination, readBytes(source));
        await deletePath(source);
      },
      // Browsers detect the image format from the bytes.
      getFileUri: path =>
        `data:image/png;base64,${
          hasFile(path) ? toBase64(readBytes(path)) : ''
        }`,
    },
  };
}
