import { toLocalDate } from '../domain/dates';
import { selectFirstRow } from './statements';
import { attachTestDetails } from './testDetails';
import {
  buildDateCondition,
  buildFilterCondition,
  combineConditions,
} from './testFilter';
import { SELECT_TEST_RECORDS } from './testRecords';

export const PAGE_SIZE = 50;
const BATCH_SIZE = 500;

async function countMatchingRows(executor, { sql, parameters }) {
  const row = await selectFirstRow(
    executor,
    `SELECT count(*) AS rowCount FROM testRecord WHERE ${sql}`,
    parameters,
  );
  return row.rowCount;
}

export async function countTests(executor, filter) {
  return countMatchingRows(
    executor,
    await buildFilterCondition(executor, filter),
  );
}

export function countOutcomes(executor, dateRange) {
  const { sql, parameters } = buildDateCondition(dateRange);
  return selectFirstRow(
    executor,
    `SELECT count(*) AS testCount, total(overallStatus = 'pass') AS passedCount,
       total(overallStatus = 'fail') AS failedCount
     FROM testRecord WHERE ${sql}`,
    parameters,
  );
}

/**
 * Returns one page of test summaries, newest first. When more follow,
 * `nextCursor` continues the list and `lastDayCount` is the number of matches
 * on the day that the page ends in.
 */
export async function searchTests(executor, filter, cursor = null) {
  const filterCondition = await buildFilterCondition(executor, filter);
  const { sql, parameters } = combineConditions(
    cursor && {
      sql: 'testedAt <= ? AND (testedAt < ? OR sequence < ?)',
      parameters: [cursor.testedAt, cursor.testedAt, cursor.sequence],
    },
    filterCondition,
  );
  // The inner query sorts index entries; only one page of rows is then read.
  const rows = await executor.execute(
    `SELECT testRecord.id, sequence, testedAt, locationName, testRecord.testType,
       electricalStatus, overallStatus, applianceId, description, testRecord.siteId,
       (SELECT name FROM site WHERE id = testRecord.siteId) AS siteName
     FROM testRecord CROSS JOIN appliance ON appliance.id = applianceUuid
     WHERE sequence IN (
       SELECT sequence FROM testRecord WHERE ${sql}
       ORDER BY testedAt DESC, sequence DESC LIMIT ${PAGE_SIZE + 1})
     ORDER BY testedAt DESC, sequence DESC`,
    parameters,
  );
  if (rows.length <= PAGE_SIZE) {
    return { tests: rows, nextCursor: null, lastDayCount: null };
  }
  const { testedAt, sequence } = rows[PAGE_SIZE - 1];
  const lastDate = toLocalDate(testedAt);
  return {
    tests: rows.slice(0, PAGE_SIZE),
    nextCursor: { testedAt, sequence },
    lastDayCount: await countMatchingRows(
      executor,
      combineConditions(
        buildDateCondition({ startDate: lastDate, endDate: lastDate }),
        filterCondition,
      ),
    ),
  };
}

/** Passes the whole records that match `filter` to `onBatch`, oldest first. */
export async function readTestBatches(executor, filter, onBatch) {
  const filterCondition = await buildFilterCondition(executor, filter);
  let rows = [];
  do {
    const cursor = rows.at(-1);
    const { sql, parameters } = combineConditions(
      cursor && {
        sql: 'testedAt >= ? AND (testedAt > ? OR sequence > ?)',
        parameters: [cursor.testedAt, cursor.testedAt, cursor.sequence],
      },
      filterCondition,
    );
    rows = await executor.execute(
      `${SELECT_TEST_RECORDS} WHERE sequence IN (
         SELECT sequence FROM testRecord WHERE ${sql}
         ORDER BY testedAt, sequence LIMIT ${BATCH_SIZE})
       ORDER BY testedAt, sequence`,
      parameters,
    );
    if (rows.length > 0) {
      await onBatch(await attachTestDetails(executor, rows));
    }
  } while (rows.length === BATCH_SIZE);
}

/** Lists the whole records that match `filter`, oldest first. */
export async function listTestRecords(executor, filter) {
  const batches = [];
  await readTestBatches(executor, filter, batch => batches.push(batch));
  return batches.flat();
}
