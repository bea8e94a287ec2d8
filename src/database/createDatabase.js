import { createTaskQueue } from '../domain/createTaskQueue';
import { incrementRevision } from './databaseState';

async function openConnection(sqlite, fileName) {
  const connection = await sqlite.openDatabase(fileName);
  try {
    // iOS opens every file in WAL mode, in which one file is not a whole copy.
    await connection.execute('PRAGMA journal_mode = DELETE');
    await connection.execute('PRAGMA foreign_keys = ON');
    const [pragma] = await connection.execute('PRAGMA foreign_keys');
    if (pragma.foreign_keys !== 1) {
      throw new Error(`PRAGMA foreign_keys is off for ${fileName}`);
    }
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/**
 * Wraps one SQLite file. A queue serialises all access, so that no query joins
 * another caller's transaction. Repositories take an executor: this object for
 * reads, or the one that `runTransaction` passes for writes.
 */
export function createDatabase(sqlite, fileName) {
  const enqueueTask = createTaskQueue();
  let connection = null;

  async function getConnection() {
    connection ??= await openConnection(sqlite, fileName);
    return connection;
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  async function executeTransaction(callback) {
    const executor = await getConnection();
    await executor.execute('BEGIN');
    try {
      const result = await callback(executor);
      await incrementRevision(executor);
      await executor.execute('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite has already rolled back, as on a full disk.
      // Closing discards whatever is uncommitted in every other case.
      await executor.execute('ROLLBACK').catch(closeConnection);
      throw error;
    }
  }

  return {
    execute: (sql, parameters) =>
      enqueueTask(async () => (await getConnection()).execute(sql, parameters)),

    runTransaction: callback => enqueueTask(() => executeTransaction(callback)),

    /** Runs `callback` with the file closed, so that it can copy or replace it. */
    runWhileClosed: callback =>
      enqueueTask(async () => {
        await closeConnection();
        return callback();
      }),

    close: () => enqueueTask(closeConnection),
  };
}
