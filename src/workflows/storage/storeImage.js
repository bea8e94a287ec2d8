import { allocateDataPath, resolveDataPath } from './dataFiles';

/** Moves a picker's temporary image into app storage; returns its relative path. */
export async function storeImage(services, subdirectory, { path, mimeType }) {
  const extension = mimeType === 'image/png' ? 'png' : 'jpg';
  const relativePath = await allocateDataPath(
    services,
    subdirectory,
    extension,
  );
  await services.fileSystem.moveFile(
    path,
    resolveDataPath(services, relativePath),
  );
  return relativePath;
}
