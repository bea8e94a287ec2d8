import { findCustomer } from '../../database/customers';
import { listTestsOutsideJob } from '../../database/jobQueries';
import { listItemsOfType } from '../../database/listItems';
import { listReports } from '../../database/reports';
import {
  listMatchingSignatureIds,
  listSignatures,
} from '../../database/signatures';
import { findSite } from '../../database/sites';
import { listTestRecords } from '../../database/testSearch';
import { listOutstandingAppliances } from '../../database/visits';
import { findLatestRevision } from '../../domain/job/certificates';
import { summarizeJob } from '../../domain/job/jobSummary';
import {
  buildReportContent,
  hashReportContent,
} from '../../domain/job/reportContent';
import { UserFacingError } from '../../domain/UserFacingError';
import { resolveDataPath } from '../storage/dataFiles';

async function loadSummary(database, filter) {
  return summarizeJob({
    tests: await listTestRecords(database, filter),
    otherTests: await listTestsOutsideJob(database, filter),
    outstandingAppliances: await listOutstandingAppliances(database, filter),
    repairCodes: await listItemsOfType(database, 'repairCode'),
    chargeCodes: await listItemsOfType(database, 'chargeCode'),
  });
}

/** A superseded revision, or one whose file is missing, is never current. */
async function findCurrentReport(services, job, settings) {
  const report = findLatestRevision(job.reports, job.dateRange);
  if (!report) {
    return null;
  }
  const contentHash = hashReportContent(buildReportContent(job, settings));
  const path = resolveDataPath(services, report.filePath);
  const isCurrent =
    report.contentHash === contentHash &&
    (await services.fileSystem.exists(path));
  return isCurrent ? report : null;
}

/**
 * Loads a job as JSON-safe data. `signatures` and `reports` are all of the
 * site's; `signature` and `currentReport` match the job as it is now, or are null.
 */
export async function loadJob(
  { database, services },
  { siteId, dateRange, settings },
) {
  const site = await findSite(database, siteId);
  if (!site) {
    throw new UserFacingError(`No site has siteId ${siteId}`, {
      userMessage: 'This site has been deleted. Choose another site.',
    });
  }
  const summary = await loadSummary(database, { siteId, dateRange });
  const signatures = await listSignatures(database, siteId);
  const matchingIds = await listMatchingSignatureIds(database, summary.testIds);
  const job = {
    site,
    customer: await findCustomer(database, site.customerId),
    dateRange,
    summary,
    signature:
      signatures.find(
        ({ id, isChanged }) => !isChanged && matchingIds.includes(id),
      ) ?? null,
    signatures,
    reports: await listReports(database, siteId),
  };
  return {
    ...job,
    currentReport: await findCurrentReport(services, job, settings),
  };
}
