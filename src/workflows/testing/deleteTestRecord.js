import {
  deleteApplianceRow,
  findAppliance,
  updateAppliance,
} from '../../database/appliances';
import { refreshApplianceStatuses } from '../../database/applianceStatuses';
import { setDescriptionProfile } from '../../database/descriptionProfiles';
import { deleteTestRow, findTestRecord } from '../../database/testRecords';
import { discardDataFiles } from '../storage/dataFiles';

/** Reverts the fields that the save changed and that nothing has changed since. */
function revertAppliance(
  currentAppliance,
  { previousAppliance, savedAppliance },
) {
  return Object.fromEntries(
    Object.entries(currentAppliance).map(([field, value]) => [
      field,
      value === savedAppliance[field] ? previousAppliance[field] : value,
    ]),
  );
}

async function revertSave(executor, undoData) {
  const { previousAppliance, savedAppliance, previousProfile } = undoData;
  const appliance = await findAppliance(executor, savedAppliance.id);
  if (previousAppliance) {
    if (appliance.latestTestId === previousAppliance.latestTestId) {
      await updateAppliance(executor, revertAppliance(appliance, undoData));
    }
  } else if (appliance.latestTestId === null) {
    await deleteApplianceRow(executor, appliance.id);
  }
  if (previousProfile) {
    await setDescriptionProfile(
      executor,
      previousProfile.description,
      previousProfile.profile,
    );
  }
}

/**
 * Deletes a test and its photos. With the `undoData` that saveTestRecord
 * returned, it also reverts what that save did to the appliance.
 */
export async function deleteTestRecord(
  { database, services },
  { testId, undoData = null },
) {
  const photos = await database.runTransaction(async executor => {
    const testRecord = await findTestRecord(executor, testId);
    if (!testRecord) {
      return [];
    }
    await deleteTestRow(executor, testId);
    await refreshApplianceStatuses(executor, [testRecord.applianceUuid]);
    if (undoData) {
      await revertSave(executor, undoData);
    }
    return testRecord.photos;
  });
  await discardDataFiles(
    services,
    photos.map(photo => photo.filePath),
  );
}
