// An operation takes `(context, choices)`, acts on `context.runtime` as a user
// would, and returns the model's records afterwards. `requiredChoice` names the
// row without which it cannot run.
import { findSite } from '../../../src/database/sites';
import { findTestRecord } from '../../../src/database/testRecords';
import { createEditDraft } from '../../../src/domain/draft/testDraft';
import { DEFAULT_SETTINGS as settings } from '../../../src/domain/settings';
import { UserFacingError } from '../../../src/domain/UserFacingError';
import {
  deleteAppliance,
  moveAppliance,
  relabelAppliance,
} from '../../../src/workflows/records/appliances';
import { deleteSite, saveSite } from '../../../src/workflows/records/sites';
import { deleteTestRecord } from '../../../src/workflows/testing/deleteTestRecord';
import {
  saveTestCorrection,
  saveTestRecord,
} from '../../../src/workflows/testing/saveTestRecord';
import { startTestDraft } from '../../../src/workflows/testing/startTestDraft';
import { storePhotoFile } from '../../workflows/backup/support/phones';
import {
  addRow,
  deleteRow,
  findApplianceByLabel,
  isTestAllowed,
  listPhotoPaths,
  markSignaturesChanged,
  updateRow,
} from './recordModel';
import { enterResults, signJob } from './userActions';

const ALL_DATES = { startDate: '2020-01-01', endDate: '2030-01-01' };

function expectRefusal(promise) {
  return expect(promise).rejects.toBeInstanceOf(UserFacingError);
}

async function addSite({ runtime, records }, { customerName }) {
  const id = await saveSite(runtime, {
    customerName,
    name: runtime.services.generateUuid(),
  });
  const { customerId } = await findSite(runtime.database, id);
  return addRow(records, 'sites', { id, customerId });
}

/** A label that the customer already has starts a retest at that appliance's site. */
async function saveTest(
  context,
  { site, applianceId, outcome, testedAt, isUndone },
) {
  const { runtime, records, photoFiles } = context;
  const appliance = findApplianceByLabel(records, site.customerId, applianceId);
  const siteId = appliance?.siteId ?? site.id;
  const photo = storePhotoFile(runtime);
  photoFiles.add(photo.filePath);
  const blankDraft = await startTestDraft(runtime, {
    siteId,
    settings,
    applianceUuid: appliance?.id,
    description: 'Kettle',
  });
  const testDraft = {
    ...enterResults(blankDraft, outcome),
    ...(!appliance && { applianceId, idText: applianceId }),
    testedAt,
    photos: [photo],
  };
  const test = {
    id: testDraft.id,
    applianceUuid: appliance?.id,
    siteId,
    testedAt,
    outcome,
    photoPath: photo.filePath,
  };

  const savePromise = saveTestRecord(runtime, { testDraft, settings });
  if (!isTestAllowed(addRow(records, 'tests', test), test.id)) {
    await expectRefusal(savePromise);
    return records;
  }
  const { testRecord, undoData } = await savePromise;
  if (isUndone) {
    await deleteTestRecord(runtime, { testId: test.id, undoData });
    photoFiles.delete(photo.filePath);
    return records;
  }
  const { applianceUuid } = testRecord;
  const newRecords = addRow(records, 'tests', { ...test, applianceUuid });
  return appliance
    ? newRecords
    : addRow(newRecords, 'appliances', {
        id: applianceUuid,
        customerId: site.customerId,
        siteId,
        applianceId,
      });
}

async function correctTest(
  { runtime, records },
  { manualTest, outcome, testedAt },
) {
  const { id } = manualTest;
  const editDraft = createEditDraft(
    await findTestRecord(runtime.database, id),
    settings,
  );
  const savePromise = saveTestCorrection(runtime, {
    ...enterResults(editDraft, outcome),
    testedAt,
  });
  const newRecords = updateRow(records, 'tests', { id, outcome, testedAt });
  if (!isTestAllowed(newRecords, id)) {
    await expectRefusal(savePromise);
    return records;
  }
  await savePromise;
  return markSignaturesChanged(newRecords, [id]);
}

async function changeLabel({ runtime, records }, { appliance, applianceId }) {
  const { id, customerId } = appliance;
  const savePromise = relabelAppliance(runtime, {
    applianceUuid: id,
    applianceId,
  });
  const labelOwner = findApplianceByLabel(records, customerId, applianceId);
  if (labelOwner && labelOwner.id !== id) {
    await expectRefusal(savePromise);
    return records;
  }
  await savePromise;
  return updateRow(records, 'appliances', { id, applianceId });
}

async function changeSite({ runtime, records }, { appliance, site }) {
  const savePromise = moveAppliance(runtime, {
    applianceUuid: appliance.id,
    siteId: site.id,
    locationName: 'Store room',
  });
  if (site.customerId !== appliance.customerId) {
    await expect(savePromise).rejects.toThrow(/foreign key/i);
    return records;
  }
  await savePromise;
  return updateRow(records, 'appliances', {
    id: appliance.id,
    siteId: site.id,
  });
}

async function signSiteTests({ runtime, records }, { test: { siteId } }) {
  return addRow(records, 'signatures', {
    id: await signJob(runtime, { siteId, dateRange: ALL_DATES }),
    siteId,
    testIds: records.tests
      .filter(test => test.siteId === siteId)
      .map(test => test.id),
    isChanged: false,
  });
}

function createDeletion(requiredChoice, deleteById) {
  async function run({ runtime, records, photoFiles }, choices) {
    const { id } = choices[requiredChoice];
    await deleteById(runtime, id);
    const newRecords = deleteRow(records, id);
    const keptPaths = listPhotoPaths(newRecords);
    listPhotoPaths(records)
      .filter(path => !keptPaths.includes(path))
      .forEach(path => photoFiles.delete(path));
    return newRecords;
  }
  return { weight: 1, requiredChoice, run };
}

export const RECORD_OPERATIONS = {
  addSite: { weight: 2, run: addSite },
  saveTest: { weight: 12, requiredChoice: 'site', run: saveTest },
  correctTest: { weight: 4, requiredChoice: 'manualTest', run: correctTest },
  changeLabel: { weight: 1, requiredChoice: 'appliance', run: changeLabel },
  changeSite: { weight: 3, requiredChoice: 'appliance', run: changeSite },
  signSiteTests: { weight: 2, requiredChoice: 'test', run: signSiteTests },
  deleteTest: createDeletion('test', (runtime, testId) =>
    deleteTestRecord(runtime, { testId }),
  ),
  deleteAppliance: createDeletion('appliance', deleteAppliance),
  deleteSite: createDeletion('site', deleteSite),
};
