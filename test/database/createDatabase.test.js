import { createDatabase } from '../../src/database/createDatabase';
import { insertCustomers } from '../../src/database/customers';
import { insertSites } from '../../src/database/sites';
import { LIVE_FILE_NAME } from '../../src/workflows/storage/databaseFiles';
import { createLegacyRuntime } from '../support/runtimes';

let runtime;
let database;

beforeEach(async () => {
  runtime = await createLegacyRuntime('android');
  database = runtime.database;
});

afterEach(() => database.close());

function insertCustomer(executor, id) {
  return insertCustomers(executor, [
    { id, name: id, createdAt: '2026-03-10T10:00:00.000Z' },
  ]);
}

async function insertCustomerThenFail(executor) {
  await insertCustomer(executor, 'uncommitted');
  throw new Error('callback failed');
}

async function listCustomerIds() {
  const rows = await database.execute('SELECT id FROM customer');
  return rows.map(row => row.id);
}

/** Reopens the file with `interceptedSql` answered by `respond`. */
async function reopenWithInterception(interceptedSql, respond) {
  async function openDatabase(fileName) {
    const { execute, close } = await runtime.services.sqlite.openDatabase(
      fileName,
    );
    return {
      execute: (sql, parameters) =>
        sql === interceptedSql ? respond() : execute(sql, parameters),
      close,
    };
  }
  await database.close();
  database = createDatabase({ openDatabase }, LIVE_FILE_NAME);
}

test('a committed transaction survives reopening', async () => {
  await database.runTransaction(executor => insertCustomer(executor, 'a'));
  await database.close();
  expect(await listCustomerIds()).toEqual(['a']);
});

test('a failed callback rolls back and rejects with its error', async () => {
  await expect(database.runTransaction(insertCustomerThenFail)).rejects.toThrow(
    'callback failed',
  );
  expect(await listCustomerIds()).toEqual([]);
});

test('a failed COMMIT rolls back and rejects', async () => {
  runtime.simulator.sqlite.shouldFailNextWrite = true;
  await expect(
    database.runTransaction(executor => insertCustomer(executor, 'a')),
  ).rejects.toThrow('SQLITE_FULL');
  expect(await listCustomerIds()).toEqual([]);
});

test('a failed ROLLBACK leaves nothing for the next transaction to commit', async () => {
  await reopenWithInterception('ROLLBACK', () =>
    Promise.reject(new Error('disk I/O error')),
  );
  await expect(database.runTransaction(insertCustomerThenFail)).rejects.toThrow(
    'callback failed',
  );
  await database.runTransaction(executor => insertCustomer(executor, 'a'));
  expect(await listCustomerIds()).toEqual(['a']);
});

test('a query does not see the rows of an open transaction', async () => {
  let idsPromise;
  const transaction = database.runTransaction(async executor => {
    await insertCustomer(executor, 'a');
    idsPromise = listCustomerIds();
    await insertCustomerThenFail(executor);
  });
  await expect(transaction).rejects.toThrow('callback failed');
  expect(await idsPromise).toEqual([]);
});

test('a failed transaction does not roll back a concurrent one', async () => {
  await Promise.allSettled([
    database.runTransaction(insertCustomerThenFail),
    database.runTransaction(executor => insertCustomer(executor, 'a')),
  ]);
  expect(await listCustomerIds()).toEqual(['a']);
});

test('runWhileClosed holds later queries until its callback ends', async () => {
  const events = [];
  await Promise.all([
    database.runWhileClosed(async () => {
      await new Promise(resolve => setTimeout(resolve, 5));
      events.push('callback');
    }),
    listCustomerIds().then(() => events.push('query')),
  ]);
  expect(events).toEqual(['callback', 'query']);
});

test('foreign keys are enforced after reopening', async () => {
  await database.close();
  await expect(
    database.runTransaction(executor =>
      insertSites(executor, [
        { id: 'site-1', customerId: 'absent', name: 'Office' },
      ]),
    ),
  ).rejects.toThrow(/foreign key/i);
});

test('a connection that cannot enforce foreign keys is refused', async () => {
  await reopenWithInterception('PRAGMA foreign_keys = ON', async () => []);
  await expect(listCustomerIds()).rejects.toThrow('foreign_keys is off');
});
