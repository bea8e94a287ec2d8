import { selectFirstRow } from './statements';

/** `revision` counts the transactions committed to this database. */
export function incrementRevision(executor) {
  return executor.execute('UPDATE databaseState SET revision = revision + 1');
}

/** Marks the current transaction as an import, described by `summary`. */
export function recordImport(executor, summary) {
  return executor.execute(
    'UPDATE databaseState SET importSummary = ?, importRevision = revision + 1',
    [JSON.stringify(summary)],
  );
}

/** Returns the last import's summary if nothing has changed since, or null. */
export async function findUndoableImport(executor) {
  const row = await selectFirstRow(
    executor,
    'SELECT importSummary FROM databaseState WHERE importRevision = revision',
  );
  return row && JSON.parse(row.importSummary);
}

/**
 * Restored settings travel inside the restored database until they reach
 * key-value storage, so that one file move commits both.
 */
export function setPendingSettings(executor, settings) {
  return executor.execute('UPDATE databaseState SET pendingSettings = ?', [
    settings && JSON.stringify(settings),
  ]);
}

export async function findPendingSettings(executor) {
  const row = await selectFirstRow(
    executor,
    'SELECT pendingSettings FROM databaseState',
  );
  return JSON.parse(row.pendingSettings);
}
