import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { listDraftErrors } from '../../domain/draft/draftValidation';
import { STEPS } from '../../domain/draft/testDraft';
import { transformTestDraft } from '../../store/testDraftThunks';

/**
 * Moves between steps. A step's `errors`, field to message, appear only after an
 * attempt to pass it. `onBlocked` is called for each such attempt.
 */
export function useStepNavigation(
  { testDraft, history },
  { commitId, onBlocked },
) {
  const store = useStore();
  const [blockedAt, setBlockedAt] = useState(null);
  const stepIndex = STEPS.indexOf(testDraft.step);
  const getLatestDraft = () => store.getState().testDrafts[testDraft.mode];

  function showStep(step) {
    Keyboard.dismiss();
    store.dispatch(
      transformTestDraft(getLatestDraft(), draft => ({ ...draft, step })),
    );
  }

  /** Resolves to whether every step before `endIndex` is valid; shows the first that is not. */
  async function validateSteps(endIndex) {
    const idResult = await commitId();
    // The engineer sees a newly loaded appliance before going on.
    if (idResult === 'switched') {
      return false;
    }
    const [error] = listDraftErrors(getLatestDraft(), history);
    if (error && STEPS.indexOf(error.step) < endIndex) {
      setBlockedAt({ draftId: testDraft.id, step: error.step });
      showStep(error.step);
      onBlocked();
      return false;
    }
    return idResult === 'unchanged';
  }

  async function goToStep(targetIndex) {
    if (targetIndex <= stepIndex || (await validateSteps(targetIndex))) {
      showStep(STEPS[targetIndex]);
    }
  }

  const isBlocked =
    blockedAt?.draftId === testDraft.id && blockedAt.step === testDraft.step;
  const visibleErrors = isBlocked ? listDraftErrors(testDraft, history) : [];
  return {
    stepIndex,
    goToStep,
    validateAllSteps: () => validateSteps(STEPS.length),
    errors: Object.fromEntries(
      visibleErrors.map(({ field, message }) => [field, message]),
    ),
  };
}
