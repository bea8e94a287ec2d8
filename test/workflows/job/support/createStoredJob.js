import { updateTestRecord } from '../../../../src/database/testRecords';
import { DEFAULT_SETTINGS } from '../../../../src/domain/settings';
import { COLORS } from '../../../../src/theme/tokens';
import { issueReport } from '../../../../src/workflows/job/issueReport';
import { loadJob } from '../../../../src/workflows/job/loadJob';
import { saveSignature } from '../../../../src/workflows/job/saveSignature';
import {
  storeAppliance,
  storeSite,
  storeTestRecord,
} from '../../../support/factories';
import { JOB_DATE_RANGE } from '../../../support/reportFixtures';
import { createLegacyRuntime } from '../../../support/runtimes';

export const SIGNATURE_BASE64 = 'c2lnbmF0dXJl';

/** Stores a job of one passed test, and returns it with the workflows bound to it. */
export async function createStoredJob(platform) {
  const runtime = await createLegacyRuntime(platform);
  const site = await storeSite(runtime);
  const appliance = await storeAppliance(runtime, site, {
    pricePence: 4321,
    notes: 'Private note',
  });
  const testRecord = await storeTestRecord(runtime, appliance);
  const options = {
    siteId: site.id,
    dateRange: JOB_DATE_RANGE,
    settings: DEFAULT_SETTINGS,
  };
  return {
    runtime,
    site,
    appliance,
    testRecord,
    options,
    loadJob: overrides => loadJob(runtime, { ...options, ...overrides }),
    issueReport: overrides =>
      issueReport(runtime, { ...options, colors: COLORS.light, ...overrides }),
    saveSignature: overrides =>
      saveSignature(runtime, {
        ...options,
        testIds: [testRecord.id],
        lastSavedAt: testRecord.savedAt,
        signerName: 'Site Manager',
        imageBase64: SIGNATURE_BASE64,
        ...overrides,
      }),
    addTest: overrides => storeTestRecord(runtime, appliance, overrides),
    editTest: changes =>
      runtime.database.runTransaction(executor =>
        updateTestRecord(executor, {
          ...testRecord,
          savedAt: '2026-03-11T09:00:00.000Z',
          ...changes,
        }),
      ),
    listFilePaths: directory => runtime.simulator.disk.listFilePaths(directory),
    // In Node, the stand-in renderer stores a report's HTML as its PDF.
    readReport: ({ filePath }) =>
      runtime.services.fileSystem.readText(`/data/${filePath}`),
  };
}
