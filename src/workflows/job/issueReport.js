import {
  getHighestCertificateNumber,
  insertReport,
} from '../../database/reports';
import { createTaskQueue } from '../../domain/createTaskQueue';
import { getCurrentInstant } from '../../domain/dates';
import { findLatestRevision } from '../../domain/job/certificates';
import { assertJobHasTests } from '../../domain/job/jobSummary';
import {
  buildReportContent,
  hashReportContent,
} from '../../domain/job/reportContent';
import { throwIfAborted } from '../../domain/UserFacingError';
import { renderReport } from '../../formats/report/renderReport';
import { createProgressReporter, scaleProgress } from '../progress';
import {
  allocateDataPath,
  discardPath,
  resolveDataPath,
} from '../storage/dataFiles';
import { loadJob } from './loadJob';
import { loadReportImages } from './loadReportImages';

// The renderer reports no progress, so the last step covers all of its work.
const JOB_LOADED_FRACTION = 0.2;
const IMAGES_LOADED_FRACTION = 0.4;
const HTML_RENDERED_FRACTION = 0.6;

// The renderer takes one document at a time, and a number is printed in the
// file before its row reserves it.
const enqueueTask = createTaskQueue();

async function getNextNumbering(database, { reports, dateRange }, settings) {
  const previousReport = findLatestRevision(reports, dateRange);
  if (previousReport) {
    return {
      certificateNumber: previousReport.certificateNumber,
      revision: previousReport.revision + 1,
    };
  }
  return {
    certificateNumber: Math.max(
      settings.nextCertificateNumber,
      (await getHighestCertificateNumber(database)) + 1,
    ),
    revision: 1,
  };
}

async function storeReport({ database, services }, { report, html, signal }) {
  const path = resolveDataPath(services, report.filePath);
  const temporaryPath = await services.pdf.renderPdf({ html });
  try {
    throwIfAborted(signal);
    await services.fileSystem.moveFile(temporaryPath, path);
    await database.runTransaction(executor => insertReport(executor, report));
  } catch (error) {
    await discardPath(services, temporaryPath);
    await discardPath(services, path);
    throw error;
  }
}

async function createReport(
  runtime,
  { siteId, dateRange, settings, colors, onProgress, signal },
) {
  const { database, services } = runtime;
  const reportProgress = createProgressReporter({ onProgress, signal });
  const job = await loadJob(runtime, { siteId, dateRange, settings });
  assertJobHasTests(job.summary);
  await reportProgress(JOB_LOADED_FRACTION);

  const content = buildReportContent(job, settings);
  const images = await loadReportImages(
    services,
    content,
    scaleProgress(reportProgress, JOB_LOADED_FRACTION, IMAGES_LOADED_FRACTION),
  );
  const report = {
    id: services.generateUuid(),
    siteId,
    ...(await getNextNumbering(database, job, settings)),
    issuedAt: getCurrentInstant(),
    startDate: dateRange.startDate,
    endDate: dateRange.endDate,
    applianceCount: content.totals.applianceCount,
    contentHash: hashReportContent(content),
    filePath: await allocateDataPath(services, 'reports', 'pdf'),
  };
  const html = renderReport({ report, content, images, colors });
  await reportProgress(HTML_RENDERED_FRACTION);
  await storeReport(runtime, { report, html, signal });
  onProgress?.(1);
  return report;
}

/**
 * Prints the job as it is now, stores the PDF and returns its report row.
 * `options` is `{ siteId, dateRange, settings, colors, onProgress, signal }`,
 * where `colors` is the light colour scheme.
 */
export function issueReport(runtime, options) {
  return enqueueTask(() => createReport(runtime, options));
}
