import { applyDescription } from '../../domain/draft/descriptionProfiles';
import { transferResults } from '../../domain/draft/testDraft';
import {
  capturePhoto,
  discardUnsavedPhotos,
} from '../../workflows/testing/photos';
import {
  getDescriptionProfile,
  lookUpApplianceId,
  startTestDraft,
} from '../../workflows/testing/startTestDraft';
import { api, createQueryFn } from '../api';
import { updateSettings } from '../settingsSlice';
import { setTestDraft } from '../testDraftSlice';
import {
  refreshTestDraft,
  replaceTestDraft,
  transformTestDraft,
} from '../testDraftThunks';

/** Points the draft at another appliance: a known one, or a new `applianceId`. */
async function switchAppliance(
  runtime,
  { applianceId, shouldKeepResults, ...options },
  { dispatch, getState, settings },
) {
  const sourceDraft = getState().testDrafts.new;
  const targetDraft = {
    ...(await startTestDraft(runtime, { ...options, settings })),
    ...(!options.applianceUuid && { applianceId, idText: applianceId }),
  };
  // Input made while the database answered wins. The ID is looked up again later.
  if (getState().testDrafts.new !== sourceDraft) {
    return;
  }
  dispatch(updateSettings({ currentSiteId: options.siteId }));
  if (shouldKeepResults) {
    dispatch(setTestDraft(transferResults(sourceDraft, targetDraft)));
  } else {
    dispatch(setTestDraft(targetDraft));
    await discardUnsavedPhotos(runtime, sourceDraft);
  }
}

async function chooseDescription(
  runtime,
  { testDraft, description },
  { dispatch },
) {
  const profile = await getDescriptionProfile(runtime, description);
  dispatch(
    transformTestDraft(testDraft, draft => ({
      ...applyDescription(draft, description, profile),
      isEdited: true,
    })),
  );
}

export const { endpoints: draftEndpoints } = api.injectEndpoints({
  endpoints: ({ mutation }) => ({
    startDraft: mutation({
      queryFn: createQueryFn((runtime, options, { dispatch }) =>
        dispatch(replaceTestDraft(options)),
      ),
    }),
    refreshDraft: mutation({
      queryFn: createQueryFn((runtime, _, { dispatch }) =>
        dispatch(refreshTestDraft()),
      ),
    }),
    // A mutation, because a cached answer could name the wrong appliance.
    lookUpApplianceId: mutation({ queryFn: createQueryFn(lookUpApplianceId) }),
    switchAppliance: mutation({ queryFn: createQueryFn(switchAppliance) }),
    chooseDescription: mutation({ queryFn: createQueryFn(chooseDescription) }),
    capturePhoto: mutation({ queryFn: createQueryFn(capturePhoto) }),
    discardUnsavedPhotos: mutation({
      queryFn: createQueryFn(discardUnsavedPhotos),
    }),
  }),
});
