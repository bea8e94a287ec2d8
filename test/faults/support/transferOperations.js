// Operations of the form that recordOperations.js describes.
import { listAppliancesByLabelId } from '../../../src/database/appliances';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { createBackup } from '../../../src/workflows/backup/createBackup';
import {
  prepareDatabase,
  runDailyMaintenance,
} from '../../../src/workflows/backup/prepareDatabase';
import { listSnapshots } from '../../../src/workflows/backup/snapshots';
import { createRuntime } from '../../../src/workflows/createRuntime';
import { undoImport } from '../../../src/workflows/register/commitImport';
import {
  pickBytes,
  restoreSource,
} from '../../workflows/backup/support/phones';
import { addRow, findApplianceByLabel, listPhotoPaths } from './recordModel';
import { importRows } from './userActions';

async function importTest(
  { runtime, records },
  { site, applianceId, outcome, isUndone },
) {
  const { customerId } = site;
  const appliance = findApplianceByLabel(records, customerId, applianceId);
  const siteId = appliance?.siteId ?? site.id;
  const testedAt = new Date().toISOString();
  const isFailed = outcome.endsWith('Failure');
  await importRows(runtime, siteId, [
    [
      applianceId,
      testedAt,
      ...(isFailed ? ['0.5', 'Fail'] : ['>19.99', 'Pass']),
    ],
  ]);
  if (isUndone) {
    await undoImport(runtime);
    return records;
  }
  const matches = await listAppliancesByLabelId(runtime.database, applianceId);
  const { id, latestTestId } = matches.find(
    match => match.customerId === customerId,
  );
  const newRecords = addRow(records, 'tests', {
    id: latestTestId,
    applianceUuid: appliance?.id ?? id,
    siteId,
    testedAt,
    outcome: isFailed ? 'insulationFailure' : 'pass',
    photoPath: null,
    isImported: true,
  });
  return appliance
    ? newRecords
    : addRow(newRecords, 'appliances', { id, customerId, siteId, applianceId });
}

async function makeBackup({ runtime, records, photoFiles, backups }) {
  const { path } = await createBackup(runtime, { settings: DEFAULT_SETTINGS });
  backups.push({
    records,
    photoPaths: listPhotoPaths(records).filter(photoPath =>
      photoFiles.has(photoPath),
    ),
    bytes: runtime.simulator.disk.readBytes(path),
  });
  return records;
}

async function restoreArchive(
  { runtime, records, photoFiles, replacedStates },
  { backup },
) {
  await restoreSource(runtime, {
    pickedFile: await pickBytes(runtime, backup.bytes),
  });
  backup.photoPaths.forEach(path => photoFiles.add(path));
  replacedStates.push(records);
  return backup.records;
}

async function undoRestore(
  { runtime, records, replacedStates },
  { replacedRecords },
) {
  const snapshots = await listSnapshots(runtime);
  const { id } = snapshots.find(({ kind }) => kind === 'beforeRestore');
  await restoreSource(runtime, { snapshotId: id });
  replacedStates.push(records);
  return replacedRecords;
}

async function restartApp({ runtime, records }) {
  await runtime.simulator.sqlite.closeAll();
  Object.assign(runtime, createRuntime(runtime.services));
  await prepareDatabase(runtime);
  await runDailyMaintenance(runtime);
  return records;
}

export const TRANSFER_OPERATIONS = {
  importTest: { weight: 3, requiredChoice: 'site', run: importTest },
  makeBackup: { weight: 2, run: makeBackup },
  restoreArchive: { weight: 1, requiredChoice: 'backup', run: restoreArchive },
  undoRestore: {
    weight: 1,
    requiredChoice: 'replacedRecords',
    run: undoRestore,
  },
  restartApp: { weight: 1, run: restartApp },
};
