import { findSite } from '../../database/sites';
import { formatCertificateNumber } from '../../domain/job/certificates';
import { UserFacingError } from '../../domain/UserFacingError';
import { buildFileName } from '../../formats/fileNames';
import { allocateOutgoingPath, resolveDataPath } from '../storage/dataFiles';

/**
 * Copies a report to the cache under a readable name, so that no other app can
 * alter the issued file. Returns `{ path, name, mimeType }`.
 */
export async function copyReportToCache({ database, services }, report) {
  const sourcePath = resolveDataPath(services, report.filePath);
  if (!(await services.fileSystem.exists(sourcePath))) {
    throw new UserFacingError(`No file exists at ${report.filePath}`, {
      userMessage:
        'This certificate’s file is not on this phone. Restore a backup, or issue it again.',
    });
  }
  const site = await findSite(database, report.siteId);
  const name = buildFileName(
    ['Certificate', formatCertificateNumber(report), site.name],
    'pdf',
  );
  const path = await allocateOutgoingPath(services, name);
  await services.fileSystem.copyFile(sourcePath, path);
  return { path, name, mimeType: 'application/pdf' };
}

export async function viewReport(runtime, report) {
  const file = await copyReportToCache(runtime, report);
  try {
    await runtime.services.documents.viewFile(file);
  } catch (error) {
    throw new UserFacingError(`Viewing ${file.name} failed: ${error.message}`, {
      userMessage:
        'The certificate could not be opened. Install a PDF viewer, or share it instead.',
    });
  }
}

/** @returns {Promise<boolean>} False when the share sheet was dismissed. */
export async function shareReport(runtime, report) {
  return runtime.services.share.shareContent({
    files: [await copyReportToCache(runtime, report)],
    subject: `Certificate ${formatCertificateNumber(report)}`,
  });
}
