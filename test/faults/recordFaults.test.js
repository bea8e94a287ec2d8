import { createEditDraft } from '../../src/domain/draft/testDraft';
import { DEFAULT_SETTINGS as settings } from '../../src/domain/settings';
import { deleteAppliance } from '../../src/workflows/records/appliances';
import { deleteSite } from '../../src/workflows/records/sites';
import { deleteTestRecord } from '../../src/workflows/testing/deleteTestRecord';
import {
  saveTestCorrection,
  saveTestRecord,
} from '../../src/workflows/testing/saveTestRecord';
import { startTestDraft } from '../../src/workflows/testing/startTestDraft';
import { storePhotoFile } from '../workflows/backup/support/phones';
import { describeFaultSweep } from './support/describeFaultSweep';
import { enterResults } from './support/userActions';

async function createDraft(phone, { applianceUuid, outcome }) {
  const testDraft = await startTestDraft(phone, {
    siteId: phone.site.id,
    settings,
    applianceUuid,
    locationName: 'Workshop',
    description: 'Drill',
  });
  return {
    ...enterResults(testDraft, outcome),
    photos: [storePhotoFile(phone)],
  };
}

function saveDraft(runtime, testDraft) {
  return saveTestRecord(runtime, { testDraft, settings });
}

describeFaultSweep('saving the test of a new appliance', {
  prepareInput: phone => createDraft(phone, { outcome: 'pass' }),
  runWorkflow: saveDraft,
});

describeFaultSweep('saving a failed retest', {
  prepareInput: phone =>
    createDraft(phone, {
      applianceUuid: phone.appliance.id,
      outcome: 'insulationFailure',
    }),
  runWorkflow: saveDraft,
});

describeFaultSweep('undoing a save', {
  async prepareInput(phone) {
    const testDraft = await createDraft(phone, { outcome: 'pass' });
    const { undoData } = await saveDraft(phone, testDraft);
    return { testId: testDraft.id, undoData };
  },
  runWorkflow: deleteTestRecord,
});

describeFaultSweep('editing the result and photo of a signed test', {
  prepareInput: phone => ({
    ...enterResults(
      createEditDraft(phone.testRecord, settings),
      'insulationFailure',
    ),
    photos: [storePhotoFile(phone)],
  }),
  runWorkflow: saveTestCorrection,
});

describeFaultSweep('deleting a signed test', {
  prepareInput: ({ testRecord }) => ({ testId: testRecord.id }),
  runWorkflow: deleteTestRecord,
});

describeFaultSweep('deleting an appliance', {
  prepareInput: ({ appliance }) => appliance.id,
  runWorkflow: deleteAppliance,
});

describeFaultSweep('deleting a site', {
  prepareInput: ({ site }) => site.id,
  runWorkflow: deleteSite,
});
