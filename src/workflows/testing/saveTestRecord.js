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
  resolveTestTime,
  selectEarlierTests,
} from '../../domain/draft/draftValidation';
import { selectChangedDetails } from '../../domain/draft/testDraft';
import { computeOutcome } from '../../domain/outcome';
import { createAttribution } from '../../domain/settings';
import { isSameText } from '../../domain/text';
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

/** An ID that was typed but not looked up would save under the previous ID. */
function assertIdIsCommitted({ idText, applianceId }) {
  if (!isSameText(idText, applianceId)) {
    throw new UserFacingError(
      `idText "${idText}" differs from applianceId "${applianceId}"`,
      {
        userMessage:
          'The appliance ID was changed. Go back to the Appliance step to confirm it.',
      },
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
    isSameText(storedAppliance.locationName, storedTest.locationName) &&
    !isSameText(testDraft.locationName, storedTest.locationName);
  return {
    testType: testDraft.testType ?? storedAppliance.testType,
    ...(isLocationCorrected && { locationId: location?.id }),
  };
}

/** Validates the draft against the stored history and builds its record. */
async function prepareSave(executor, testDraft) {
  const storedAppliance =
    testDraft.applianceUuid &&
    (await findAppliance(executor, testDraft.applianceUuid));
  const history = storedAppliance
    ? await listApplianceHistory(executor, storedAppliance.id)
    : [];
  const earlierTests = selectEarlierTests(testDraft, history);
  assertDraftIsValid(testDraft, earlierTests);

  const testRecord = convertDraftToRecord(testDraft, getCurrentInstant());
  return {
    storedAppliance,
    isLatestTest: history.every(
      test => test.id === testDraft.id || earlierTests.includes(test),
    ),
    testRecord: {
      ...testRecord,
      testedAt: resolveTestTime(testRecord, history),
    },
  };
}

function resolveLocation(executor, services, { siteId, locationName }) {
  return findOrCreateLocation(executor, services, {
    siteId,
    name: locationName,
  });
}

/** Returns the description's profile before and after, for undo; null if unchanged. */
async function updateDescriptionProfile(executor, testDraft) {
  if (
    testDraft.applianceUuid ||
    testDraft.isProfileException ||
    computeOutcome(testDraft).electricalStatus !== 'pass'
  ) {
    return null;
  }
  const { description } = testDraft;
  const previousProfile = await findDescriptionProfile(executor, description);
  const savedProfile = extractProfile(testDraft);
  await setDescriptionProfile(executor, description, savedProfile);
  return { description, previousProfile, savedProfile };
}

async function insertTest(executor, services, { testDraft, settings }) {
  const { storedAppliance, isLatestTest, testRecord } = await prepareSave(
    executor,
    testDraft,
  );
  assertIdIsCommitted(testDraft);
  const location = await resolveLocation(executor, services, testDraft);
  const appliance = {
    id: services.generateUuid(),
    customerId: (await findSite(executor, testDraft.siteId)).customerId,
    applianceId: testDraft.applianceId.trim(),
    ...parseApplianceDetails(testDraft),
    ...storedAppliance,
    ...selectChangedDetails(testDraft),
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
      locationName: location?.name,
    },
  ]);
  await refreshApplianceStatuses(executor, [appliance.id]);
  await recordVisitActivity(executor, testDraft.siteId);
  return {
    previousAppliance: storedAppliance,
    savedAppliance: await findAppliance(executor, appliance.id),
    profileChange: await updateDescriptionProfile(executor, testDraft),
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

async function updateTest(executor, services, { testDraft, storedTest }) {
  const { storedAppliance, isLatestTest, testRecord } = await prepareSave(
    executor,
    testDraft,
  );
  // An unchanged name may be that of a location since renamed or deleted.
  const location = isSameText(testDraft.locationName, storedTest.locationName)
    ? { name: storedTest.locationName }
    : await resolveLocation(executor, services, testDraft);
  const applianceId = testDraft.idText.trim();
  const appliance = {
    ...storedAppliance,
    ...selectChangedDetails(testDraft),
    ...(isLatestTest &&
      buildCorrectedPlacement({
        testDraft,
        storedTest,
        storedAppliance,
        location,
      })),
    ...(applianceId !== testDraft.applianceId && { applianceId }),
  };
  await assertApplianceIdIsFree(executor, appliance);
  await updateAppliance(executor, appliance);
  await updateTestRecord(executor, {
    ...testRecord,
    locationName: location?.name,
  });
  await refreshApplianceStatuses(executor, [appliance.id]);
}

/** Stores an edit of a test and of its appliance's details in one transaction. */
export async function saveTestCorrection({ database, services }, testDraft) {
  const storedPhotos = await database.runTransaction(async executor => {
    const storedTest = await findTestRecord(executor, testDraft.id);
    if (!storedTest) {
      throw new UserFacingError(`testRecord ${testDraft.id} does not exist`, {
        userMessage: 'This test has been deleted.',
      });
    }
    await updateTest(executor, services, { testDraft, storedTest });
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
