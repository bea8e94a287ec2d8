// Undo restores a snapshot taken just before the import. Each snapshot has its
// own name, recorded in the import's transaction, so that a later import that
// fails, or a restored backup, can never be paired with the wrong one.
import { insertAppliances } from '../../database/appliances';
import { refreshApplianceStatuses } from '../../database/applianceStatuses';
import { createDatabase } from '../../database/createDatabase';
import { insertCustomers } from '../../database/customers';
import { findUndoableImport, recordImport } from '../../database/databaseState';
import { insertLocations } from '../../database/locations';
import {
  readStateToken,
  releaseApplianceIds,
  updateAppliances,
} from '../../database/registerQueries';
import { insertSites } from '../../database/sites';
import { insertTestRecords } from '../../database/testRecords';
import { removeDuplicates } from '../../domain/collections';
import { getCurrentInstant } from '../../domain/dates';
import { UserFacingError } from '../../domain/UserFacingError';
import {
  activateStagedDatabase,
  copyLiveDatabase,
  STAGED_FILE_NAME,
  stageDatabaseFile,
} from '../storage/databaseFiles';
import { discardPath } from '../storage/dataFiles';
import {
  createProgressReporter,
  processInBatches,
  scaleProgress,
} from '../progress';

const STALE_PLAN_ERROR_CODE = 'stalePlan';

const getSnapshotDirectory = ({ fileSystem }) =>
  `${fileSystem.dataDirectory}/import-undo`;

const getSnapshotPath = (services, snapshotName) =>
  `${getSnapshotDirectory(services)}/${snapshotName}`;

async function listSnapshotNames(services) {
  const { fileSystem } = services;
  const directory = getSnapshotDirectory(services);
  return (await fileSystem.exists(directory))
    ? (await fileSystem.listDirectory(directory)).map(({ name }) => name)
    : [];
}

async function discardSnapshots(services, snapshotNames) {
  for (const snapshotName of snapshotNames) {
    await discardPath(services, getSnapshotPath(services, snapshotName));
  }
}

async function assertPlanIsCurrent(executor, plan) {
  const stateToken = await readStateToken(executor);
  if (stateToken !== plan.stateToken) {
    throw new UserFacingError(
      `plan.stateToken must be "${stateToken}", received "${plan.stateToken}"`,
      {
        userMessage:
          'Your records have changed since this preview. Nothing was imported. Preview the file again.',
        code: STALE_PLAN_ERROR_CODE,
      },
    );
  }
}

/** Returns the number of appliances that were added, updated or given a test. */
async function writePlan(executor, plan, reportProgress) {
  const now = getCurrentInstant();
  const writeBatches = (items, start, end, writeBatch) =>
    processInBatches(items, scaleProgress(reportProgress, start, end), batch =>
      writeBatch(executor, batch),
    );
  const insertTests = (batchExecutor, tests) =>
    insertTestRecords(
      batchExecutor,
      tests.map(test => ({ ...test, savedAt: now, photos: [] })),
    );
  const { newAppliances, updatedAppliances, testRecords } = plan;
  const testedUuids = removeDuplicates(
    testRecords.map(test => test.applianceUuid),
  );

  await insertCustomers(
    executor,
    plan.newCustomers.map(customer => ({ ...customer, createdAt: now })),
  );
  await insertSites(executor, plan.newSites);
  await insertLocations(executor, plan.newLocations);
  await writeBatches(updatedAppliances, 0, 0.01, releaseApplianceIds);
  await writeBatches(updatedAppliances, 0.01, 0.05, updateAppliances);
  await writeBatches(newAppliances, 0.05, 0.15, insertAppliances);
  await writeBatches(testRecords, 0.15, 0.8, insertTests);
  await writeBatches(testedUuids, 0.8, 1, refreshApplianceStatuses);
  return new Set([
    ...testedUuids,
    ...[...newAppliances, ...updatedAppliances].map(({ id }) => id),
  ]).size;
}

/** Stores a plan in one transaction, and returns the summary that it records. */
export async function commitImport(runtime, { plan, onProgress, signal }) {
  const { database, services } = runtime;
  const reportProgress = createProgressReporter({ onProgress, signal });
  await reportProgress(0);
  const oldSnapshotNames = await listSnapshotNames(services);
  const snapshotName = `${services.generateUuid()}.db`;
  await services.fileSystem.makeDirectory(getSnapshotDirectory(services));
  await copyLiveDatabase(runtime, getSnapshotPath(services, snapshotName));

  try {
    const summary = await database.runTransaction(async executor => {
      await assertPlanIsCurrent(executor, plan);
      const importSummary = {
        fileName: plan.fileName,
        importedAt: getCurrentInstant(),
        testCount: plan.testRecords.length,
        applianceCount: await writePlan(executor, plan, reportProgress),
        snapshotName,
      };
      await recordImport(executor, importSummary);
      await reportProgress(1);
      return importSummary;
    });
    await discardSnapshots(services, oldSnapshotNames);
    return summary;
  } catch (error) {
    await discardSnapshots(services, [snapshotName]);
    throw error;
  }
}

/**
 * Returns the summary of the import that undoImport would undo, or null. A
 * restored backup may record an import whose snapshot is not on this phone.
 */
export async function findImportToUndo({ database, services }) {
  const snapshotNames = await listSnapshotNames(services);
  const summary = await findUndoableImport(database);
  return snapshotNames.includes(summary?.snapshotName) ? summary : null;
}

async function requireImportToUndo(runtime) {
  const summary = await findImportToUndo(runtime);
  if (!summary) {
    throw new UserFacingError(
      'The last transaction is not an undoable import',
      {
        userMessage:
          'This import can no longer be undone, because your records have changed since.',
      },
    );
  }
  return summary;
}

export async function undoImport(runtime) {
  const { services } = runtime;
  const { snapshotName } = await requireImportToUndo(runtime);
  await stageDatabaseFile(services, getSnapshotPath(services, snapshotName));

  // An empty transaction proves that the snapshot opens. It also advances the
  // revision, so that the import before this one does not look undoable.
  const stagedDatabase = createDatabase(services.sqlite, STAGED_FILE_NAME);
  try {
    await stagedDatabase.runTransaction(() => {});
  } finally {
    await stagedDatabase.close();
  }

  // A test that was saved while the snapshot was being copied must not be lost.
  await requireImportToUndo(runtime);
  await activateStagedDatabase(runtime);
  await discardSnapshots(services, [snapshotName]);
}
