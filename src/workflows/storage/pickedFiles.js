import { discardPath } from './dataFiles';

// "PK\x03", which starts a ZIP archive.
export const ZIP_SIGNATURE = { base64: 'UEsD', byteCount: 3 };

export async function hasSignature(fileSystem, path, { base64, byteCount }) {
  return (await fileSystem.readBase64(path, { byteCount })) === base64;
}

/** Runs `callback(path)` on a copy of `pickedFile`, then deletes the copy's directory. */
export async function runWithCachedCopy(services, pickedFile, callback) {
  const path = await pickedFile.copyToCache();
  try {
    return await callback(path);
  } finally {
    await discardPath(services, path.slice(0, path.lastIndexOf('/')));
  }
}
