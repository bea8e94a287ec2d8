import {
  findAppliance,
  insertAppliances,
  updateAppliance,
} from '../../database/appliances';
import { refreshApplianceStatuses } from '../../database/applianceStatuses';
import {
  findDescriptionProfile,
  setDescriptionProfile,
} from '../../database/descriptionProfiles';
import { findSite } from '../../database/sites';
import {
  findTestRecord,
  insertTestRecords,
  listApplianceHistory,
  updateTestRecord,
} from '../../database/testRecords';
import { recordVisitActivity } from '../../database/visits';
import { parseApplianceDetails } from '../../domain/applianceDetails';
import { getCurrentInstant } from '../../domain/dates';
import { convertDraftToRecord } from '../../domain/draft/convertDraftToRecord';
import { extractProfile } from '../../domain/draft/descriptionProfiles';
import {
  listDraftErrors,
  selectEarlierTests,
} from '../../domain/draft/draftValidation';
import { computeOutcome } from '../../domain/outcome';
import { createAttribution } from '../../domain/settings';
import { UserFacingError } from '../../domain/UserFacingError';
import { assertApplianceIdIsFree } from '../records/appliances';
import { findOrCreateLocation } from '../records/locations';
import { discardDataFiles } from '../storage/dataFiles';

function assertDraftIsValid(testDraft, earlierTests) {
  const [error] = listDraftErrors(testDraft, earlierTests);
  if (error) {
    throw new UserFacingError(
      `testDraft ${testDraft.id} has an invalid ${error.field}`,
      { userMessage: error.message },
    );
  }
}

/** Only an appliance's latest test says where it is and what class it has. */
function buildPlacement(testDraft, location) {
  const { siteId, testType } = testDraft;
  return {
    siteId,
    locationId: location?.id,
    testType,
    absenceReason: null,
    absenceDate: null,
  };
}

/** A correction must not reverse a move that came after the test. */
function buildCorrectedPlacement({
  testDraft,
  storedTest,
  storedAppliance,
  location,
}) {
  const isLocationCorrected =
    storedAppliance.siteId === storedTest.siteId &&
    (location?.name ?? null) !== storedTest.locationName;
  return {
    testType: testDraft.testType ?? storedAppliance.testType,
    ...(isLocationCorrected && { locationId: location?.id }),
  };
}

/** Validates the draft against the stored history and resolves what it names. */
async function prepareSave(executor, services, testDraft) {
  const storedAppliance =
    testDraft.applianceUuid &&
    (await findAppliance(executor, testDraft.applianceUuid));
  const history = storedAppliance
    ? await listApplianceHistory(executor, storedAppliance.id)
    : [];
  const earlierTests = selectEarlierTests(testDraft, history);
  assertDraftIsValid(testDraft, earlierTests);

  const location = await findOrCreateLocation(executor, services, {
    siteId: testDraft.siteId,
    name: testDraft.locationName,
  });
  return {
    storedAppliance,
    location,
    isLatestTest: history.every(
      test => test.id === testDraft.id || earlierTests.includes(test),
    ),
    testRecord: {
      ...convertDraftToRecord(testDraft, getCurrentInstant()),
      locationName: location?.name,
    },
  };
}

/** Returns what the description remembered before, for undo; null if unchanged. */
async function updateDescriptionProfile(executor, testDraft) {
  if (
    testDraft.applianceUuid ||
    computeOutcome(testDraft).electricalStatus !== 'pass'
  ) {
    return null;
  }
  const { description } = testDraft;
  const profile = await findDescriptionProfile(executor, description);
  await setDescriptionProfile(executor, description, extractProfile(testDraft));
  return { description, profile };
}

async function insertTest(executor, services, { testDraft, settings }) {
  const { storedAppliance, location, isLatestTest, testRecord } =
    await prepareSave(executor, services, testDraft);
  const appliance = {
    id: services.generateUuid(),
    customerId: (await findSite(executor, testDraft.siteId)).customerId,
    applianceId: testDraft.applianceId,
    ...storedAppliance,
    ...parseApplianceDetails(testDraft),
    ...(isLatestTest && buildPlacement(testDraft, location)),
  };
  if (storedAppliance) {
    await updateAppliance(executor, appliance);
  } else {
    await assertApplianceIdIsFree(executor, appliance);
    await insertAppliances(executor, [appliance]);
  }
  await insertTestRecords(executor, [
    {
      ...testRecord,
      ...createAttribution(settings),
      applianceUuid: appliance.id,
    },
  ]);
  await refreshApplianceStatuses(executor, [appliance.id]);
  await recordVisitActivity(executor, testDraft.siteId);
  return {
    previousAppliance: storedAppliance,
    savedAppliance: await findAppliance(executor, appliance.id),
    previousProfile: await updateDescriptionProfile(executor, testDraft),
  };
}

/**
 * Stores a new test and its appliance in one transaction. Returns the record,
 * and the `undoData` for deleteTestRecord: null if the draft was already stored.
 */
export function saveTestRecord(
  { database, services },
  { testDraft, settings },
) {
  return database.runTransaction(async executor => {
    const isStored = (await findTestRecord(executor, testDraft.id)) !== null;
    const undoData = isStored
      ? null
      : await insertTest(executor, services, { testDraft, settings });
    return {
      testRecord: await findTestRecord(executor, testDraft.id),
      undoData,
    };
  });
}

/** Stores an edit of a test and of its appliance's details in one transaction. */
export async function saveTestCorrection({ database, services }, testDraft) {
  const storedPhotos = await database.runTransaction(async executor => {
    const storedTest = await findTestRecord(executor, testDraft.id);
    const { storedAppliance, location, isLatestTest, testRecord } =
      await prepareSave(executor, services, testDraft);
    const appliance = {
      ...storedAppliance,
      ...parseApplianceDetails(testDraft),
      ...(isLatestTest &&
        buildCorrectedPlacement({
          testDraft,
          storedTest,
          storedAppliance,
          location,
        })),
      applianceId: testDraft.idText.trim(),
    };
    await assertApplianceIdIsFree(executor, appliance);
    await updateAppliance(executor, appliance);
    await updateTestRecord(executor, testRecord);
    await refreshApplianceStatuses(executor, [appliance.id]);
    return storedTest.photos;
  });
  const removedPhotos = storedPhotos.filter(
    ({ id }) => !testDraft.photos.some(photo => photo.id === id),
  );
  await discardDataFiles(
    services,
    removedPhotos.map(photo => photo.filePath),
  );
}
