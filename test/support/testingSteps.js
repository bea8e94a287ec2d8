// The engineer's steps through the real workflows. `context` is that of
// describeOnPlatforms.
import { findAppliance } from '../../src/database/appliances';
import { createEditDraft } from '../../src/domain/draft/testDraft';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  saveTestCorrection,
  saveTestRecord,
} from '../../src/workflows/testing/saveTestRecord';
import { startTestDraft } from '../../src/workflows/testing/startTestDraft';
import { ANNUAL_PERIODS, completeDraft } from './drafts';
import { storeSite } from './factories';

export function startDraft(context, options) {
  return startTestDraft(context, {
    siteId: context.site.id,
    settings: DEFAULT_SETTINGS,
    description: 'Kettle',
    ...options,
  });
}

/** Completes and saves the draft. Returns the stored record with its `undoData`. */
export async function saveDraft(
  context,
  testDraft,
  { results, ...fields } = {},
) {
  const { testRecord, undoData } = await saveTestRecord(context, {
    testDraft: {
      ...completeDraft(testDraft, results),
      ...ANNUAL_PERIODS,
      ...fields,
    },
    settings: DEFAULT_SETTINGS,
  });
  return { ...testRecord, undoData };
}

export async function saveNewTest(context, fields) {
  return saveDraft(context, await startDraft(context), fields);
}

export async function saveRetest(context, { applianceUuid }, fields) {
  return saveDraft(
    context,
    await startDraft(context, { applianceUuid }),
    fields,
  );
}

export function correctTest(context, testRecord, fields) {
  return saveTestCorrection(context, {
    ...createEditDraft(testRecord, DEFAULT_SETTINGS),
    ...fields,
  });
}

export function findTestedAppliance({ database }, { applianceUuid }) {
  return findAppliance(database, applianceUuid);
}

export function storeSiblingSite(context) {
  return storeSite(context, {
    customerId: context.site.customerId,
    name: 'Depot',
  });
}

export function storeForeignSite(context) {
  return storeSite(context, { customerName: 'Birch Ltd', name: 'Mill' });
}

export async function countRows({ database }, table) {
  const [{ rowCount }] = await database.execute(
    `SELECT count(*) AS rowCount FROM ${table}`,
  );
  return rowCount;
}

export function hasPhotoFile({ simulator }, { filePath }) {
  return simulator.disk.hasFile(`/data/${filePath}`);
}
