import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import SQLite from 'react-native-sqlite-storage';

/**
 * One connection. The caller serialises its calls and sends its own PRAGMA,
 * BEGIN, COMMIT and ROLLBACK statements, the last three without a semicolon.
 * @typedef {object} SqliteConnection
 * @property {(sql: string, parameters?: Array) => Promise<object[]>} execute
 *   Runs one statement and returns its rows. Rejects after `close`.
 * @property {() => Promise<void>} close Does nothing when called again.
 */

/** The library reports failures as strings, plain objects or `undefined`. */
function createSqliteError(operation, failure) {
  const reason = failure?.message ?? failure ?? 'unknown error';
  return new Error(`${operation} failed: ${reason}`);
}

function createConnection(database, fileName) {
  // The library never settles a statement on a closed handle, and it keys
  // handles by file name, so a stale one would reach a reopened file.
  let isOpen = true;

  return {
    async execute(sql, parameters = []) {
      if (!isOpen) {
        throw new Error(`Database ${fileName} is closed`);
      }
      const { rows } = await new Promise((resolve, reject) => {
        database.executeSql(sql, parameters, resolve, failure =>
          reject(createSqliteError(`Statement on ${fileName}`, failure)),
        );
      });
      return rows.raw();
    },

    async close() {
      if (!isOpen) {
        return;
      }
      isOpen = false;
      await new Promise((resolve, reject) => {
        database.close(resolve, failure =>
          reject(createSqliteError(`Closing ${fileName}`, failure)),
        );
      });
    },
  };
}

export function createSqlite() {
  return {
    /** Holds the database files. Android creates it at the first open. */
    directory:
      Platform.OS === 'ios'
        ? LibraryDirectoryPath
        : DocumentDirectoryPath.replace(/files$/, 'databases'),

    /**
     * Opens or creates `fileName` in `directory`.
     * @returns {Promise<SqliteConnection>}
     */
    async openDatabase(fileName) {
      // The library's promise mode resolves even when the open fails.
      const database = await new Promise((resolve, reject) => {
        SQLite.openDatabase(
          { name: fileName, location: 'Library' },
          resolve,
          failure => reject(createSqliteError(`Opening ${fileName}`, failure)),
        );
      });
      return createConnection(database, fileName);
    },
  };
}
