import {
  findFreeIdNumber,
  listAppliancesByLabelId,
} from '../../database/appliances';
import {
  findDescriptionProfile,
  findDescriptionTestType,
} from '../../database/descriptionProfiles';
import {
  findLastLocationName,
  findLastRetestPeriods,
} from '../../database/recentUsage';
import { findSite } from '../../database/sites';
import { formatApplianceId } from '../../domain/applianceIds';
import { getToday } from '../../domain/dates';
import {
  applyDescription,
  getDefaultProfile,
} from '../../domain/draft/descriptionProfiles';
import { createTestDraft, loadAppliance } from '../../domain/draft/testDraft';
import { loadApplianceWithHistory } from '../records/appliances';

export async function generateApplianceId({ database }, settings) {
  const number = await findFreeIdNumber(database, settings);
  return {
    number,
    applianceId: formatApplianceId({ ...settings, nextIdNumber: number }),
  };
}

/** Tries the stored profile, then a default one, then the type of imported appliances. */
export async function getDescriptionProfile({ database }, description) {
  const profile =
    (await findDescriptionProfile(database, description)) ??
    getDefaultProfile(description);
  return profile.isAssumed && description !== ''
    ? getDefaultProfile(
        description,
        await findDescriptionTestType(database, description),
      )
    : profile;
}

/**
 * Creates a draft: a retest if `applianceUuid` is given, else a new appliance.
 * Without `locationName` it continues in the room of the site's last test today.
 */
export async function startTestDraft(
  runtime,
  { siteId, settings, applianceUuid, locationName, description = '' },
) {
  const { database, services } = runtime;
  const testDraft = createTestDraft({
    id: services.generateUuid(),
    siteId,
    settings,
    generatedId: await generateApplianceId(runtime, settings),
    locationName:
      locationName ??
      (await findLastLocationName(database, siteId, getToday())) ??
      '',
    retestPeriods: await findLastRetestPeriods(database, siteId),
  });
  const known =
    applianceUuid && (await loadApplianceWithHistory(runtime, applianceUuid));
  if (!known) {
    return applyDescription(
      testDraft,
      description,
      await getDescriptionProfile(runtime, description),
    );
  }
  const { appliance, history } = known;
  const storedLocationName =
    appliance.siteId === siteId ? appliance.locationName : null;
  return {
    ...loadAppliance(testDraft, appliance, history),
    locationName: testDraft.locationName || storedLocationName || '',
  };
}

/**
 * Finds who uses `applianceId`: `ownAppliance` belongs to the customer of
 * `siteId`, and `foreignAppliances` to other customers.
 */
export async function lookUpApplianceId({ database }, { siteId, applianceId }) {
  const site = await findSite(database, siteId);
  const appliances = await listAppliancesByLabelId(database, applianceId);
  const isOwn = appliance => appliance.customerId === site?.customerId;
  return {
    ownAppliance: appliances.find(isOwn) ?? null,
    foreignAppliances: appliances.filter(appliance => !isOwn(appliance)),
  };
}
