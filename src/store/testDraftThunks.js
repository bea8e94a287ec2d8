import { applyDescription } from '../domain/draft/descriptionProfiles';
import { hasDraftResults } from '../domain/draft/testDraft';
import { discardUnsavedPhotos } from '../workflows/testing/photos';
import {
  generateApplianceId,
  getDescriptionProfile,
  startTestDraft,
} from '../workflows/testing/startTestDraft';
import { clearTestDraft, setTestDraft } from './testDraftSlice';

/**
 * Applies `transform` to the stored draft, unless another draft has replaced it:
 * a photo or a reading that arrives late must not reach the next appliance.
 */
export const transformTestDraft =
  ({ id, mode }, transform) =>
  (dispatch, getState) => {
    const testDraft = getState().testDrafts[mode];
    if (testDraft?.id !== id) {
      return null;
    }
    return dispatch(setTestDraft(transform(testDraft))).payload;
  };

export const discardTestDraft = mode => (dispatch, getState, runtime) => {
  const testDraft = getState().testDrafts[mode];
  dispatch(clearTestDraft(mode));
  return testDraft && discardUnsavedPhotos(runtime, testDraft);
};

/** Replaces the new-test draft. `options` are those of startTestDraft. */
export const replaceTestDraft =
  options => async (dispatch, getState, runtime) => {
    const { settings, testDrafts } = getState();
    const testDraft = await startTestDraft(runtime, {
      siteId: settings.currentSiteId,
      ...options,
      settings,
    });
    dispatch(setTestDraft(testDraft));
    if (testDrafts.new) {
      await discardUnsavedPhotos(runtime, testDrafts.new);
    }
    return testDraft;
  };

/** Brings a new-test draft that has no results up to date with the settings. */
export const refreshTestDraft = () => async (dispatch, getState, runtime) => {
  const { settings, testDrafts } = getState();
  if (!testDrafts.new || hasDraftResults(testDrafts.new)) {
    return;
  }
  const generatedId = await generateApplianceId(runtime, settings);
  const { limitsEdition } = settings;
  const profileToReapply =
    limitsEdition !== testDrafts.new.limitsEdition &&
    (await getDescriptionProfile(runtime, testDrafts.new.description));
  const visualMode = settings.extendedVisual ? 'extended' : 'basic';
  dispatch(
    transformTestDraft(testDrafts.new, testDraft => {
      // A result may have been entered while the database answered.
      if (hasDraftResults(testDraft)) {
        return testDraft;
      }
      const { applianceId } = generatedId;
      const usesGeneratedId =
        testDraft.idText === testDraft.generatedId.applianceId;
      return {
        ...(profileToReapply
          ? applyDescription(
              { ...testDraft, limitsEdition },
              testDraft.description,
              profileToReapply,
            )
          : testDraft),
        visualMode,
        generatedId,
        ...(usesGeneratedId && { applianceId, idText: applianceId }),
      };
    }),
  );
};
