// A print job names only an appliance. Its label is built when it is printed.
import { executeForValues } from './statements';

/**
 * Lists the jobs in print order, except those whose appliance has no test.
 * `latestStatus` is the status that the label would show.
 */
export function listPrintJobs(executor) {
  return executor.execute(
    `SELECT printJob.applianceUuid AS applianceUuid, applianceId, description,
       CASE WHEN isFailed THEN 'fail' ELSE latestStatus END AS latestStatus,
       latestTestedAt
     FROM printJob
     CROSS JOIN appliance ON appliance.id = printJob.applianceUuid
     CROSS JOIN applianceStatus ON applianceStatus.applianceUuid = appliance.id
     ORDER BY printJob.sequence`,
  );
}

/** An appliance that is already queued keeps its position. */
export function insertPrintJob(executor, applianceUuid) {
  return executor.execute(
    `INSERT OR IGNORE INTO printJob (applianceUuid)
     SELECT applianceUuid FROM applianceStatus WHERE applianceUuid = ?`,
    [applianceUuid],
  );
}

export function deletePrintJobRows(executor, applianceUuids) {
  return executeForValues(
    executor,
    applianceUuids,
    placeholders =>
      `DELETE FROM printJob WHERE applianceUuid IN (${placeholders})`,
  );
}
