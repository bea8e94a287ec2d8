import { assertJobHasTests } from '../../domain/job/jobSummary';
import { throwIfAborted } from '../../domain/UserFacingError';
import { buildFileName } from '../../formats/fileNames';
import { buildSummaryEmail } from '../../formats/summaryEmail';
import { exportTestsCsv } from '../register/exportTestsCsv';
import { loadJob } from './loadJob';
import { copyReportToCache } from './reportFiles';
import { sendMessage } from './sendMessage';

/**
 * Composes the summary with the customer's CSV, and returns sendMessage's
 * result. `isReportAttached` has no effect unless the job has a current report.
 */
export async function emailJobSummary(
  runtime,
  {
    siteId,
    dateRange,
    settings,
    recipient,
    isReportAttached,
    onProgress,
    signal,
  },
) {
  const job = await loadJob(runtime, { siteId, dateRange, settings });
  assertJobHasTests(job.summary);
  const attachedReport = isReportAttached ? job.currentReport : null;
  const csvFile = await exportTestsCsv(runtime, {
    filter: { siteId, dateRange },
    fileName: buildFileName(
      ['PAT results', job.site.name, job.summary.testDateRange.endDate],
      'csv',
    ),
    isCustomerCopy: true,
    onProgress,
    signal,
  });
  const attachments = [
    attachedReport && (await copyReportToCache(runtime, attachedReport)),
    { path: csvFile.path, name: csvFile.name, mimeType: csvFile.mimeType },
  ].filter(Boolean);
  throwIfAborted(signal);
  return sendMessage(runtime, {
    recipient,
    ...buildSummaryEmail({ job, settings, attachedReport }),
    attachments,
  });
}
