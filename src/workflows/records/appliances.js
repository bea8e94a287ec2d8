import {
  deleteApplianceRow,
  findAppliance,
  listAppliancesByLabelId,
  updateAppliance,
} from '../../database/appliances';
import { listApplianceHistory } from '../../database/testRecords';
import { recordVisitActivity, setAbsenceReason } from '../../database/visits';
import { parseApplianceDetails } from '../../domain/applianceDetails';
import { discardDataFiles } from '../storage/dataFiles';
import { assertUniqueName } from './assertUniqueName';
import { findOrCreateLocation } from './locations';

export async function assertApplianceIdIsFree(executor, appliance) {
  const matches = await listAppliancesByLabelId(
    executor,
    appliance.applianceId,
  );
  assertUniqueName(
    matches.filter(({ customerId }) => customerId === appliance.customerId),
    appliance,
    'applianceId',
  );
}

/** Returns `{ appliance, history }`, or null if the appliance no longer exists. */
export async function loadApplianceWithHistory({ database }, applianceUuid) {
  const appliance = await findAppliance(database, applianceUuid);
  return (
    appliance && {
      appliance,
      history: await listApplianceHistory(database, applianceUuid),
    }
  );
}

async function applyChanges(executor, applianceUuid, changes) {
  const appliance = {
    ...(await findAppliance(executor, applianceUuid)),
    ...changes,
  };
  await assertApplianceIdIsFree(executor, appliance);
  await updateAppliance(executor, appliance);
}

export function saveApplianceDetails({ database }, { applianceUuid, form }) {
  return database.runTransaction(executor =>
    applyChanges(executor, applianceUuid, parseApplianceDetails(form)),
  );
}

export function relabelAppliance({ database }, { applianceUuid, applianceId }) {
  return database.runTransaction(executor =>
    applyChanges(executor, applianceUuid, { applianceId: applianceId.trim() }),
  );
}

/** A foreign key keeps the appliance within its customer's sites. */
export function moveAppliance(
  { database, services },
  { applianceUuid, siteId, locationName },
) {
  return database.runTransaction(async executor => {
    const location = await findOrCreateLocation(executor, services, {
      siteId,
      name: locationName,
    });
    await applyChanges(executor, applianceUuid, {
      siteId,
      locationId: location?.id,
    });
  });
}

export function markAppliancesAbsent(
  { database },
  { siteId, applianceUuids, absenceReason },
) {
  return database.runTransaction(async executor => {
    await recordVisitActivity(executor, siteId);
    await setAbsenceReason(executor, applianceUuids, absenceReason);
  });
}

export async function deleteAppliance({ database, services }, applianceUuid) {
  const history = await database.runTransaction(async executor => {
    const tests = await listApplianceHistory(executor, applianceUuid);
    await deleteApplianceRow(executor, applianceUuid);
    return tests;
  });
  await discardDataFiles(
    services,
    history.flatMap(test => test.photos).map(photo => photo.filePath),
  );
}
