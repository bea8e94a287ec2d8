import {
  findPendingSettings,
  setPendingSettings,
} from '../database/databaseState';
import { findSite } from '../database/sites';
import { findTestRecord } from '../database/testRecords';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { prepareDatabase } from './backup/prepareDatabase';
import { readStoredValue, writeStoredValue } from './storage/storedValues';

async function applyRestoredSettings({ database, services }) {
  const restoredSettings = await findPendingSettings(database);
  if (restoredSettings) {
    await writeStoredValue(services, 'settings', restoredSettings);
    await database.runTransaction(executor =>
      setPendingSettings(executor, null),
    );
  }
}

async function hasSite(database, siteId) {
  return siteId !== null && (await findSite(database, siteId)) !== null;
}

/** Returns the draft, or null if it was already saved or its subject is gone. */
async function selectResumableDraft(database, testDraft) {
  if (!testDraft?.isEdited || !(await hasSite(database, testDraft.siteId))) {
    return null;
  }
  const testRecord = await findTestRecord(database, testDraft.id);
  const isUnsaved =
    testDraft.mode === 'new'
      ? testRecord === null
      : testRecord?.savedAt === testDraft.savedAt;
  return isUnsaved ? testDraft : null;
}

/** Text that is not JSON must not keep the records from opening. */
async function readStoredDrafts(services) {
  try {
    return await readStoredValue(services, 'testDrafts');
  } catch (error) {
    if (error instanceof SyntaxError) {
      return null;
    }
    throw error;
  }
}

/** Opens the database and returns the stored state that still agrees with it. */
export async function loadStartupState(runtime) {
  const { database, services } = runtime;
  await prepareDatabase(runtime);
  await applyRestoredSettings(runtime);
  const settings = {
    ...DEFAULT_SETTINGS,
    ...(await readStoredValue(services, 'settings')),
  };
  if (!(await hasSite(database, settings.currentSiteId))) {
    settings.currentSiteId = null;
  }
  const storedDrafts = await readStoredDrafts(services);
  return {
    settings,
    testDrafts: {
      new: await selectResumableDraft(database, storedDrafts?.new),
      edit: await selectResumableDraft(database, storedDrafts?.edit),
    },
  };
}
