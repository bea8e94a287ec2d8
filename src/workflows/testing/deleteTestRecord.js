import {
  deleteApplianceRow,
  findAppliance,
  updateAppliance,
} from '../../database/appliances';
import { refreshApplianceStatuses } from '../../database/applianceStatuses';
import {
  findDescriptionProfile,
  setDescriptionProfile,
} from '../../database/descriptionProfiles';
import { listLocations } from '../../database/locations';
import { findSite } from '../../database/sites';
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

/** Reverts the site and the location together, as far as they still exist. */
async function revertPlacement(
  executor,
  { siteId, locationId },
  { previousAppliance, savedAppliance },
) {
  const hasMovedSince =
    siteId !== savedAppliance.siteId ||
    locationId !== savedAppliance.locationId;
  if (hasMovedSince || !(await findSite(executor, previousAppliance.siteId))) {
    return { siteId, locationId };
  }
  const locations = await listLocations(executor, previousAppliance.siteId);
  return {
    siteId: previousAppliance.siteId,
    locationId: locations.find(({ id }) => id === previousAppliance.locationId)
      ?.id,
  };
}

/** Reverts the profile unless a later save or undo has replaced it. */
async function revertProfile(
  executor,
  { description, previousProfile, savedProfile },
) {
  const profile = await findDescriptionProfile(executor, description);
  if (JSON.stringify(profile) === JSON.stringify(savedProfile)) {
    await setDescriptionProfile(executor, description, previousProfile);
  }
}

async function revertSave(executor, undoData) {
  const { previousAppliance, savedAppliance, profileChange } = undoData;
  const appliance = await findAppliance(executor, savedAppliance.id);
  if (previousAppliance) {
    if (appliance.latestTestId === previousAppliance.latestTestId) {
      await updateAppliance(executor, {
        ...revertAppliance(appliance, undoData),
        ...(await revertPlacement(executor, appliance, undoData)),
      });
    }
  } else if (appliance.latestTestId === null) {
    await deleteApplianceRow(executor, appliance.id);
  }
  if (profileChange) {
    await revertProfile(executor, profileChange);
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
