import { listReportPhotoPaths } from '../../domain/job/reportContent';
import { resolveDataPath } from '../storage/dataFiles';

// Bounds the memory that rendering takes, and keeps the PDF small enough to email.
const MAX_TOTAL_IMAGE_BYTES = 12 * 1024 * 1024;

async function readDataUrl(fileSystem, path) {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await fileSystem.readBase64(path)}`;
}

/**
 * Returns a Map from relative path to data URL. It omits a file that is missing,
 * empty or beyond MAX_TOTAL_IMAGE_BYTES; the template reports the omission.
 */
export async function loadReportImages(services, content, reportProgress) {
  const { fileSystem } = services;
  const relativePaths = [
    content.signature?.imagePath,
    content.business.logoPath,
    ...listReportPhotoPaths(content),
  ].filter(Boolean);
  const images = new Map();
  let remainingBytes = MAX_TOTAL_IMAGE_BYTES;
  for (const [index, relativePath] of relativePaths.entries()) {
    const path = resolveDataPath(services, relativePath);
    const byteCount = (await fileSystem.exists(path))
      ? await fileSystem.getFileSize(path)
      : 0;
    if (byteCount > 0 && byteCount <= remainingBytes) {
      images.set(relativePath, await readDataUrl(fileSystem, path));
      remainingBytes -= byteCount;
    }
    await reportProgress((index + 1) / relativePaths.length);
  }
  return images;
}
