import { createEditDraft } from '../../src/domain/draft/testDraft';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { loadStartupState } from '../../src/workflows/loadStartupState';
import { deleteSite } from '../../src/workflows/records/sites';
import { writeStoredValue } from '../../src/workflows/storage/storedValues';
import { deleteTestRecord } from '../../src/workflows/testing/deleteTestRecord';
import { capturePhoto } from '../../src/workflows/testing/photos';
import { describeOnPlatforms } from '../support/describeOnPlatforms';
import { completeDraft } from '../support/drafts';
import {
  correctTest,
  hasPhotoFile,
  saveDraft,
  saveNewTest,
  startDraft,
} from '../support/testingSteps';

describeOnPlatforms('loadStartupState', context => {
  const loadDrafts = async () => (await loadStartupState(context)).testDrafts;

  async function storeEditedDraft(testDraft) {
    const editedDraft = {
      ...testDraft,
      isEdited: true,
      photos: [await capturePhoto(context)],
    };
    await writeStoredValue(context.services, 'testDrafts', {
      [testDraft.mode]: editedDraft,
    });
    return editedDraft;
  }

  test('a first start has no draft and voice prompts off', async () => {
    expect(await loadStartupState(context)).toMatchObject({
      settings: { voice: false, limitsEdition: 4, currentSiteId: null },
      testDrafts: { new: null, edit: null },
    });
  });

  test('stored settings override the defaults', async () => {
    const settings = { idPrefix: 'AB', currentSiteId: context.site.id };
    await writeStoredValue(context.services, 'settings', settings);
    expect((await loadStartupState(context)).settings).toEqual({
      ...DEFAULT_SETTINGS,
      ...settings,
    });
  });

  test('a current site that no longer exists is cleared', async () => {
    await writeStoredValue(context.services, 'settings', {
      currentSiteId: 'deleted-site',
    });
    expect((await loadStartupState(context)).settings.currentSiteId).toBeNull();
  });

  test('an interrupted draft is restored with its results and photo', async () => {
    const testDraft = await storeEditedDraft(
      completeDraft(await startDraft(context)),
    );
    expect((await loadDrafts()).new).toEqual(testDraft);
    expect(hasPhotoFile(context, testDraft.photos[0])).toBe(true);
  });

  test('a draft that was already saved is dropped, and its photo is kept', async () => {
    const testDraft = await storeEditedDraft(await startDraft(context));
    await saveDraft(context, testDraft);
    expect((await loadDrafts()).new).toBeNull();
    expect(hasPhotoFile(context, testDraft.photos[0])).toBe(true);
  });

  test('a draft whose site was deleted is dropped', async () => {
    await storeEditedDraft(await startDraft(context));
    await deleteSite(context, context.site.id);
    expect((await loadDrafts()).new).toBeNull();
  });

  test('a stored draft that is not JSON does not block start-up', async () => {
    await context.services.keyValueStorage.setItem(
      'plugmark.testDrafts',
      '{"new":',
    );
    expect(await loadDrafts()).toEqual({ new: null, edit: null });
  });

  describe('with an interrupted edit', () => {
    let testRecord;
    let editDraft;

    beforeEach(async () => {
      testRecord = await saveNewTest(context);
      editDraft = await storeEditedDraft(
        createEditDraft(testRecord, DEFAULT_SETTINGS),
      );
      jest.advanceTimersByTime(1000);
    });

    test('the edit is restored', async () => {
      expect((await loadDrafts()).edit).toEqual(editDraft);
    });

    test('the edit is dropped if it was saved', async () => {
      await correctTest(context, testRecord);
      expect((await loadDrafts()).edit).toBeNull();
    });

    test('the edit is dropped if its test was deleted', async () => {
      await deleteTestRecord(context, { testId: testRecord.id });
      expect((await loadDrafts()).edit).toBeNull();
    });
  });
});
