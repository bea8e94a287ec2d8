// Table and column names come from our code; values are always bound.
import { splitIntoChunks } from '../domain/collections';

const MAX_BOUND_VARIABLES = 999;

export function createPlaceholders(values) {
  return values.map(() => '?').join(',');
}

export async function selectFirstRow(executor, sql, parameters) {
  const [row = null] = await executor.execute(sql, parameters);
  return row;
}

/**
 * Runs `buildSql(placeholders)` over `values` in chunks, and returns all rows.
 * `leadingParameters` are bound before each chunk.
 */
export async function executeForValues(
  executor,
  values,
  buildSql,
  leadingParameters = [],
) {
  const rowChunks = [];
  const chunkSize = MAX_BOUND_VARIABLES - leadingParameters.length;
  for (const chunk of splitIntoChunks(values, chunkSize)) {
    rowChunks.push(
      await executor.execute(buildSql(createPlaceholders(chunk)), [
        ...leadingParameters,
        ...chunk,
      ]),
    );
  }
  return rowChunks.flat();
}

async function writeRows(executor, command, rows) {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const columnList = columns.map(column => `"${column}"`).join(',');
  const rowPlaceholders = `(${createPlaceholders(columns)})`;
  const rowsPerStatement = Math.floor(MAX_BOUND_VARIABLES / columns.length);
  for (const chunk of splitIntoChunks(rows, rowsPerStatement)) {
    const valueList = chunk.map(() => rowPlaceholders).join(',');
    await executor.execute(
      `${command} (${columnList}) VALUES ${valueList}`,
      chunk.flatMap(row => columns.map(column => row[column] ?? null)),
    );
  }
}

/** Inserts rows that have the same keys, with as few statements as possible. */
export function insertRows(executor, table, rows) {
  return writeRows(executor, `INSERT INTO ${table}`, rows);
}

/** Use only on tables that no foreign key references: REPLACE deletes first. */
export function replaceRows(executor, table, rows) {
  return writeRows(executor, `INSERT OR REPLACE INTO ${table}`, rows);
}

export function updateRow(executor, table, { id, ...fields }) {
  const assignments = Object.keys(fields).map(column => `"${column}" = ?`);
  return executor.execute(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(fields).map(value => value ?? null), id],
  );
}

export function deleteRow(executor, table, id) {
  return executor.execute(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
