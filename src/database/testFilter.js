import { getDayEndInstant, getDayStartInstant } from '../domain/dates';
import { createMatchKey } from '../domain/text';
import { selectFirstRow } from './statements';

// Up to this many matching appliances, reading their tests and sorting them is
// faster than reading tests in date order until a page of them has matched.
const MAX_SELECTIVE_MATCH_COUNT = 300;

const STATUS_CONDITIONS = {
  pass: "overallStatus = 'pass'",
  visualOnly: "overallStatus = 'pass' AND electricalStatus = 'notTested'",
  fail: "overallStatus = 'fail'",
};

/** Joins `{ sql, parameters }` conditions with AND, ignoring falsy entries. */
export function combineConditions(...conditions) {
  const activeConditions = conditions.filter(Boolean);
  return {
    sql: activeConditions.map(({ sql }) => sql).join(' AND ') || '1',
    parameters: activeConditions.flatMap(({ parameters = [] }) => parameters),
  };
}

async function buildSearchCondition(executor, searchKey) {
  const { matchCount, rowIds } = await selectFirstRow(
    executor,
    `SELECT count(*) AS matchCount, group_concat(rowId) AS rowIds FROM (
       SELECT rowid AS rowId FROM appliance WHERE instr(searchText, ?)
       LIMIT ${MAX_SELECTIVE_MATCH_COUNT + 1})`,
    [searchKey],
  );
  if (matchCount <= MAX_SELECTIVE_MATCH_COUNT) {
    return {
      sql: `applianceUuid IN (SELECT id FROM appliance WHERE rowid IN (${
        rowIds ?? ''
      }))`,
    };
  }
  return {
    sql: 'instr((SELECT searchText FROM appliance WHERE id = applianceUuid), ?)',
    parameters: [searchKey],
  };
}

export function buildDateCondition({ startDate, endDate }) {
  return {
    sql: 'testedAt >= ? AND testedAt < ?',
    parameters: [getDayStartInstant(startDate), getDayEndInstant(endDate)],
  };
}

/**
 * Builds the WHERE condition on testRecord for a filter, all of whose fields
 * are optional. `dateRange` is `{ startDate, endDate }`, both included.
 */
export async function buildFilterCondition(
  executor,
  { searchText = '', customerId, siteId, dateRange, status, testType },
) {
  const searchKey = createMatchKey(searchText);
  return combineConditions(
    searchKey && (await buildSearchCondition(executor, searchKey)),
    siteId && { sql: 'testRecord.siteId = ?', parameters: [siteId] },
    customerId &&
      !siteId && {
        sql: 'testRecord.siteId IN (SELECT id FROM site WHERE customerId = ?)',
        parameters: [customerId],
      },
    dateRange && buildDateCondition(dateRange),
    status && { sql: STATUS_CONDITIONS[status] },
    testType && { sql: 'testRecord.testType = ?', parameters: [testType] },
  );
}
