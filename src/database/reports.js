// An issued report is never updated: a correction inserts the next revision.
import { insertRows, selectFirstRow } from './statements';

export function insertReport(executor, report) {
  return insertRows(executor, 'report', [report]);
}

/** Lists a site's reports, newest first. */
export function listReports(executor, siteId) {
  return executor.execute(
    'SELECT * FROM report WHERE siteId = ? ORDER BY issuedAt DESC, rowid DESC',
    [siteId],
  );
}

/** Returns the highest number stored for any site, or 0 without reports. */
export async function getHighestCertificateNumber(executor) {
  const row = await selectFirstRow(
    executor,
    'SELECT coalesce(max(certificateNumber), 0) AS certificateNumber FROM report',
  );
  return row.certificateNumber;
}
