import { UserFacingError } from '../domain/UserFacingError';
import { createSchema } from './migrations/001-createSchema';
import { selectFirstRow } from './statements';

/** The migration at index N takes a file from version N to version N + 1. */
export const MIGRATIONS = [createSchema];

/** "PLMK" in ASCII. */
const APPLICATION_ID = 0x504c4d4b;

/**
 * Returns the file's schema version, which is 0 for an empty file. Throws for
 * another application's database and for a version newer than `migrations`.
 */
export async function readSchemaVersion(executor, migrations = MIGRATIONS) {
  const { user_version: version } = await selectFirstRow(
    executor,
    'PRAGMA user_version',
  );
  const { application_id: applicationId } = await selectFirstRow(
    executor,
    'PRAGMA application_id',
  );
  const firstTable = await selectFirstRow(
    executor,
    "SELECT name FROM sqlite_master WHERE name <> 'android_metadata' LIMIT 1",
  );
  if (firstTable && applicationId !== APPLICATION_ID) {
    throw new UserFacingError(
      `application_id must be ${APPLICATION_ID}, received ${applicationId}`,
      {
        userMessage: 'This database was not made by Plugmark.',
      },
    );
  }
  if (version > migrations.length) {
    throw new UserFacingError(
      `user_version must be at most ${migrations.length}, received ${version}`,
      {
        userMessage:
          'These records were saved by a newer version of Plugmark. Update the app to open them.',
      },
    );
  }
  return version;
}

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(
  database,
  { generateUuid, migrations = MIGRATIONS },
) {
  const version = await readSchemaVersion(database, migrations);
  if (version === migrations.length) {
    return;
  }
  await database.runTransaction(async executor => {
    for (const applyMigration of migrations.slice(version)) {
      await applyMigration(executor, { generateUuid });
    }
    await executor.execute(`PRAGMA application_id = ${APPLICATION_ID}`);
    await executor.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}

/** Throws unless SQLite's integrity and foreign key checks both pass. */
export async function checkIntegrity(executor) {
  const { integrity_check: result } = await selectFirstRow(
    executor,
    'PRAGMA integrity_check(1)',
  );
  if (result !== 'ok') {
    throw new Error(`PRAGMA integrity_check returned "${result}"`);
  }
  const violation = await selectFirstRow(executor, 'PRAGMA foreign_key_check');
  if (violation) {
    throw new Error(
      `PRAGMA foreign_key_check failed for table ${violation.table}`,
    );
  }
}
