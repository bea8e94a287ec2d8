import { listSchemaNames } from '../../src/database/backupQueries';
import {
  checkIntegrity,
  migrateDatabase,
  MIGRATIONS,
  readSchemaVersion,
} from '../../src/database/migrateDatabase';
import { storeSite } from '../support/factories';
import { createLegacyRuntime, PLATFORMS } from '../support/runtimes';

const addColumn = executor =>
  executor.execute('ALTER TABLE site ADD COLUMN postcode TEXT');
const fillColumn = executor =>
  executor.execute("UPDATE site SET postcode = 'LS1'");
const failMigration = () => Promise.reject(new Error('migration failed'));

describe.each(PLATFORMS)('migrations with %s binding rules', platform => {
  let runtime;
  let database;

  beforeEach(async () => {
    runtime = await createLegacyRuntime(platform);
    database = runtime.database;
    await storeSite(runtime);
  });

  afterEach(() => database.close());

  function applyExtraMigrations(...extraMigrations) {
    return migrateDatabase(database, {
      generateUuid: runtime.services.generateUuid,
      migrations: [...MIGRATIONS, ...extraMigrations],
    });
  }

  test('an empty file reaches the current version', async () => {
    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length);
  });

  test('only the pending migrations run', async () => {
    await applyExtraMigrations(addColumn);
    await applyExtraMigrations(addColumn, fillColumn);
    expect(await database.execute('SELECT postcode FROM site')).toEqual([
      { postcode: 'LS1' },
    ]);
  });

  test('a failed migration also reverts the ones before it', async () => {
    await expect(
      applyExtraMigrations(addColumn, failMigration),
    ).rejects.toThrow('migration failed');
    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length);
    expect(await listSchemaNames(database)).not.toContain('site.postcode');
  });

  test('a file from a newer version is refused', async () => {
    await applyExtraMigrations(addColumn);
    await expect(applyExtraMigrations()).rejects.toThrow(
      'user_version must be at most',
    );
  });

  test('a file from another application is refused', async () => {
    await database.execute('PRAGMA application_id = 0');
    await expect(applyExtraMigrations()).rejects.toThrow(
      'application_id must be',
    );
  });

  test('checkIntegrity finds a row whose parent is missing', async () => {
    await database.execute('PRAGMA foreign_keys = OFF');
    await database.execute('DELETE FROM customer');
    await expect(checkIntegrity(database)).rejects.toThrow('table site');
  });
});
