// `job` is `{ siteId, dateRange }`.
import { attachTestDetails } from './testDetails';
import { buildFilterCondition } from './testFilter';

/** Lists `{ id, savedAt }` for each of the job's tests. */
export async function listJobTestVersions(executor, job) {
  const { sql, parameters } = await buildFilterCondition(executor, job);
  return executor.execute(
    `SELECT id, savedAt FROM testRecord WHERE ${sql}`,
    parameters,
  );
}

/**
 * Lists the tests outside the job of the appliances in it. An appliance with
 * only electrical passes is skipped: its latest test alone sets its status.
 */
export async function listTestsOutsideJob(executor, job) {
  const { sql, parameters } = await buildFilterCondition(executor, job);
  const rows = await executor.execute(
    `SELECT * FROM testRecord
     WHERE NOT (${sql}) AND applianceUuid IN (
       SELECT applianceUuid FROM testRecord
       WHERE (overallStatus = 'fail' OR electricalStatus = 'notTested')
         AND applianceUuid IN (SELECT applianceUuid FROM testRecord WHERE ${sql}))`,
    [...parameters, ...parameters],
  );
  return attachTestDetails(executor, rows);
}
