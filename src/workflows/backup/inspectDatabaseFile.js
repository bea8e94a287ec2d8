import {
  countAbsentTests,
  countDatabaseContents,
  listAllTestIds,
  listDataFilePaths,
  listSchemaNames,
} from '../../database/backupQueries';
import { migrateDatabase } from '../../database/migrateDatabase';
import { resolveDataPath } from '../storage/dataFiles';
import { explainFailure } from './explainFailure';
import {
  assertDatabaseIsRestorable,
  runWithDatabase,
  runWithScratchFile,
} from './scratchDatabase';

const DAMAGED_MESSAGE =
  'The records in this file are damaged and cannot be restored. Nothing was changed.';

function listExpectedSchemaNames(services) {
  return runWithScratchFile(services, ({ name }) =>
    runWithDatabase(services, name, async database => {
      await migrateDatabase(database, services);
      return listSchemaNames(database);
    }),
  );
}

/** A file that was edited in another program can pass the integrity check. */
async function assertSchemaIsComplete(database, expectedNames) {
  const names = await listSchemaNames(database);
  const missingNames = expectedNames.filter(name => !names.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`The schema lacks ${missingNames.join(', ')}`);
  }
}

async function listValidDataFilePaths(services, database) {
  const relativePaths = await listDataFilePaths(database);
  // resolveDataPath throws for a path outside the data directory.
  relativePaths.forEach(relativePath =>
    resolveDataPath(services, relativePath),
  );
  return relativePaths;
}

async function countLostTests(liveDatabase, restoredDatabase) {
  const liveTestIds = await listAllTestIds(liveDatabase).catch(() => null);
  return liveTestIds && countAbsentTests(restoredDatabase, liveTestIds);
}

/**
 * Checks the database file at `path` and migrates it in place. Returns its
 * `counts` and the `relativePaths` of the data files that it names.
 */
export async function inspectDatabaseFile(runtime, path) {
  const { services } = runtime;
  const expectedNames = await listExpectedSchemaNames(services);

  async function inspectDatabase(database) {
    await assertDatabaseIsRestorable(database);
    await migrateDatabase(database, services);
    await assertSchemaIsComplete(database, expectedNames);
    return {
      relativePaths: await listValidDataFilePaths(services, database),
      counts: {
        ...(await countDatabaseContents(database)),
        lostTestCount: await countLostTests(runtime.database, database),
      },
    };
  }

  return runWithScratchFile(services, async scratchFile => {
    await services.fileSystem.moveFile(path, scratchFile.path);
    const inspection = await explainFailure(DAMAGED_MESSAGE, () =>
      runWithDatabase(services, scratchFile.name, inspectDatabase),
    );
    await services.fileSystem.moveFile(scratchFile.path, path);
    return inspection;
  });
}
