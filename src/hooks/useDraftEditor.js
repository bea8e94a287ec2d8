import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { selectEarlierTests } from '../domain/draft/draftValidation';
import { computeOutcome } from '../domain/outcome';
import { applianceEndpoints } from '../store/endpoints/appliances';
import { transformTestDraft } from '../store/testDraftThunks';

// `data` would keep the previous appliance's history while the next one loads.
const CURRENT_DATA_OPTIONS = {
  selectFromResult: ({ currentData }) => ({ currentData }),
};

export function useTestDraft(mode) {
  return useSelector(state => state.testDrafts[mode]);
}

/**
 * Returns the `editor` that the testing components share. `updateDraft` takes
 * changed fields or a transform, and returns the updated draft.
 */
export function useDraftEditor(testDraft) {
  const dispatch = useDispatch();
  const { currentData } = applianceEndpoints.loadAppliance.useQuery(
    testDraft.applianceUuid ?? skipToken,
    CURRENT_DATA_OPTIONS,
  );

  function updateDraft(update) {
    return dispatch(
      transformTestDraft(testDraft, draft => ({
        ...draft,
        ...(typeof update === 'function' ? update(draft) : update),
        isEdited: true,
      })),
    );
  }

  return {
    testDraft,
    updateDraft,
    outcome: computeOutcome(testDraft),
    appliance: currentData?.appliance ?? null,
    history: selectEarlierTests(testDraft, currentData?.history ?? []),
    isHistoryLoaded:
      testDraft.applianceUuid === null || currentData !== undefined,
  };
}
