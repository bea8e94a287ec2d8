import './support/nativeFileSystem';
import { NativeModules } from 'react-native';
import LegacySql from 'sql.js-legacy';
import { createSqlite } from '../../src/services/sqlite';
import { setPlatform } from './support/setPlatform';

function executeStatement(database, { sql, params }) {
  try {
    const statement = database.prepare(sql, params);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    statement.free();
    return { type: 'success', result: rows.length > 0 ? { rows } : {} };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

/** Runs under the library's real JavaScript, on in-memory SQLite files. */
function createNativeModule() {
  const databases = {};
  return {
    open: jest.fn(({ name }, onSuccess) => {
      databases[name] ??= new LegacySql.Database();
      setImmediate(onSuccess);
    }),
    close: jest.fn((options, onSuccess) => setImmediate(onSuccess)),
    backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
      const database = databases[dbargs.dbname];
      setImmediate(
        onSuccess,
        executes.map(query => executeStatement(database, query)),
      );
    },
  };
}

function failNativeCall(options, onSuccess, onError) {
  setImmediate(onError, 'native failure');
}

const sqlite = createSqlite();
let connection;

beforeEach(async () => {
  NativeModules.SQLite = createNativeModule();
  connection = await sqlite.openDatabase('main.db');
  await connection.execute('CREATE TABLE site (name TEXT)');
});

afterEach(() => connection.close());

test.each([
  ['ios', '/app/Library'],
  ['android', '/app/databases'],
])('directory on %s is %s', (platform, expectedDirectory) => {
  setPlatform(platform);

  expect(createSqlite().directory).toBe(expectedDirectory);
});

test('openDatabase selects the iOS Library directory', () => {
  const [options] = NativeModules.SQLite.open.mock.lastCall;

  expect(options).toMatchObject({ name: 'main.db', dblocation: 'libs' });
});

test('openDatabase rejects when the native open fails', async () => {
  NativeModules.SQLite.open.mockImplementationOnce(failNativeCall);

  await expect(sqlite.openDatabase('corrupt.db')).rejects.toThrow(
    'Opening corrupt.db failed',
  );
});

test('execute binds parameters and returns row objects', async () => {
  expect(await connection.execute('SELECT ? AS name', ['Depot'])).toEqual([
    { name: 'Depot' },
  ]);
});

test('execute returns no rows for a write', async () => {
  expect(await connection.execute("INSERT INTO site VALUES ('Depot')")).toEqual(
    [],
  );
});

test('execute converts a statement failure to an Error', async () => {
  await expect(
    connection.execute('SELECT * FROM missing'),
  ).rejects.toStrictEqual(
    new Error('Statement on main.db failed: no such table: missing'),
  );
});

test('ROLLBACK undoes earlier statements after a later one fails', async () => {
  await connection.execute('BEGIN');
  await connection.execute("INSERT INTO site VALUES ('Depot')");
  await expect(connection.execute('DELETE FROM missing')).rejects.toThrow();

  await connection.execute('ROLLBACK');

  expect(await connection.execute('SELECT * FROM site')).toEqual([]);
});

test('execute rejects after close', async () => {
  await connection.close();

  await expect(connection.execute('SELECT 1')).rejects.toThrow(
    'main.db is closed',
  );
});

test('closing a stale connection leaves the reopened file open', async () => {
  const staleConnection = connection;
  await staleConnection.close();
  connection = await sqlite.openDatabase('main.db');

  await staleConnection.close();

  expect(await connection.execute('SELECT * FROM site')).toEqual([]);
});

test('close rejects with an Error although the library drops the reason', async () => {
  NativeModules.SQLite.close.mockImplementationOnce(failNativeCall);

  await expect(connection.close()).rejects.toThrow('Closing main.db failed');
});

test('two files are open independently', async () => {
  const otherConnection = await sqlite.openDatabase('other.db');
  const otherTables = await otherConnection.execute(
    'SELECT name FROM sqlite_master',
  );
  await otherConnection.close();

  expect(otherTables).toEqual([]);
  expect(await connection.execute('SELECT name FROM sqlite_master')).toEqual([
    { name: 'site' },
  ]);
});
