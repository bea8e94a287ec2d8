// The bulk reads and writes of a register import.
import { splitIntoChunks } from '../domain/collections';
import { toApplianceRow } from './appliances';
import {
  createPlaceholders,
  executeForValues,
  selectFirstRow,
} from './statements';

const PAGE_SIZE = 500;
// Each appliance binds 33 of a statement's 999 variables.
const APPLIANCES_PER_UPDATE = 25;

/**
 * Returns text that differs between any two states of the database. Undo takes
 * the revision back, so the revision alone can repeat.
 */
export async function readStateToken(executor) {
  const { revision, importSummary } = await selectFirstRow(
    executor,
    'SELECT revision, importSummary FROM databaseState',
  );
  return `${revision} ${importSummary}`;
}

export function listAllLocations(executor) {
  return executor.execute('SELECT id, siteId, name FROM location');
}

/** Returns `{ id, applianceUuid }` for each of `testIds` that is stored. */
export function listTestsByIds(executor, testIds) {
  return executeForValues(
    executor,
    testIds,
    placeholders =>
      `SELECT id, applianceUuid FROM testRecord WHERE id IN (${placeholders})`,
  );
}

function listTestSummaries(executor, applianceUuids) {
  return executeForValues(
    executor,
    applianceUuids,
    placeholders => `
      SELECT id, applianceUuid, testedAt, overallStatus, importKey FROM testRecord
      WHERE applianceUuid IN (${placeholders})
      ORDER BY applianceUuid, testedAt, sequence`,
  );
}

/**
 * Passes the customers' appliances to `onPage(appliances, tests)`, with a
 * summary of each of their tests, oldest first for each appliance.
 */
export async function readAppliancePages(executor, customerIds, onPage) {
  for (const chunk of splitIntoChunks(customerIds, PAGE_SIZE)) {
    let appliances = [];
    do {
      appliances = await executor.execute(
        `SELECT rowid AS rowId, * FROM appliance
         WHERE rowid > ? AND customerId IN (${createPlaceholders(chunk)})
         ORDER BY rowid LIMIT ${PAGE_SIZE}`,
        [appliances.at(-1)?.rowId ?? 0, ...chunk],
      );
      const applianceUuids = appliances.map(appliance => appliance.id);
      await onPage(
        appliances,
        await listTestSummaries(executor, applianceUuids),
      );
    } while (appliances.length === PAGE_SIZE);
  }
}

/**
 * Frees the appliances' IDs until updateAppliances stores them again, so that
 * one can take the ID that another gives up, in either order.
 */
export function releaseApplianceIds(executor, appliances) {
  return executeForValues(
    executor,
    appliances.map(appliance => appliance.id),
    placeholders =>
      `UPDATE appliance SET applianceIdKey = id WHERE id IN (${placeholders})`,
  );
}

/**
 * Overwrites every stored field of many appliances in few statements. SQLite
 * 3.9 has no UPSERT, and REPLACE would delete their tests.
 */
export async function updateAppliances(executor, appliances) {
  const allRows = appliances.map(toApplianceRow);
  for (const rows of splitIntoChunks(allRows, APPLIANCES_PER_UPDATE)) {
    const columns = Object.keys(rows[0]).filter(column => column !== 'id');
    const cases = rows.map(() => 'WHEN ? THEN ?').join(' ');
    const assignments = columns.map(
      column => `"${column}" = CASE id ${cases} END`,
    );
    await executor.execute(
      `UPDATE appliance SET ${assignments.join(', ')}
       WHERE id IN (${createPlaceholders(rows)})`,
      [
        ...columns.flatMap(column =>
          rows.flatMap(row => [row.id, row[column] ?? null]),
        ),
        ...rows.map(row => row.id),
      ],
    );
  }
}
