import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { useNotifications } from '../../context/NotificationProvider';
import { useServices } from '../../context/ServicesProvider';
import {
  hasElectricalResults,
  markRemainingNotTested,
} from '../../domain/draft/draftMeasurements';
import { listDraftErrors } from '../../domain/draft/draftValidation';
import {
  completeAsPass,
  completeAsVisualOnly,
  confirmVisualCheck,
} from '../../domain/draft/quickTest';
import { applySetup } from '../../domain/draft/testerRun';
import {
  computeOutcome,
  getDisplayStatus,
  STATUS_LABELS,
} from '../../domain/outcome';
import { joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useSaveTest } from '../../hooks/useSaveTest';

const SHEET_FIELDS = ['visual', 'retestPeriods'];
const FULL_FLOW_FIELDS = ['fuseText', 'priceText'];

/** The behaviour of Pass, Visual only and Fail. */
export function useQuickActions({ editor, tester, commitId, scrollToTop }) {
  const navigation = useNavigation();
  const route = useRoute();
  const store = useStore();
  const { system } = useServices();
  const { showToast } = useNotifications();
  const { testDraft, updateDraft, history, outcome } = editor;
  const saveTest = useSaveTest(history);
  const runExclusively = useExclusiveAction();
  const missingInput = useDisclosure();
  const failureSheet = useDisclosure();
  const [rejection, setRejection] = useState(null);
  const getLatestDraft = () => store.getState().testDrafts.new;

  function showError(error) {
    setRejection({ testDraft: getLatestDraft(), error });
    scrollToTop();
  }

  function openFullFlow() {
    const [error] = listDraftErrors(getLatestDraft(), history);
    updateDraft({ step: error?.step ?? 'Finish' });
    navigation.navigate('NewTest', {
      popCountAfterSave: route.params?.closesAfterSave ? 2 : 1,
    });
  }

  /** Resolves to the draft as `complete` fills it, or shows what blocks it. */
  async function prepareDraft(complete, retryAction) {
    Keyboard.dismiss();
    const idResult = await commitId();

    const completedDraft = complete(getLatestDraft());
    const [error] = listDraftErrors(completedDraft, history);
    if (idResult !== 'unchanged' && error?.field !== 'applianceId') {
      return null;
    }
    if (
      computeOutcome(completedDraft).overallStatus === 'fail' ||
      FULL_FLOW_FIELDS.includes(error?.field)
    ) {
      openFullFlow();
    } else if (SHEET_FIELDS.includes(error?.field)) {
      missingInput.open({
        field: error.field,
        onContinue: () => runExclusively(retryAction),
      });
    } else if (error) {
      showError(error);
    } else {
      return completedDraft;
    }
    return null;
  }

  async function saveDraft(completedDraft) {
    if (!completedDraft) {
      return;
    }
    // A retest is not a pattern for the next appliance, which would be a new one.
    const nextDescription = testDraft.applianceUuid
      ? ''
      : completedDraft.description;
    const save = await saveTest(completedDraft, nextDescription);
    if (!save) {
      // Otherwise this screen would look like the next appliance's once the toast goes.
      updateDraft({});
      showError({
        field: 'unsaved',
        message: `${completedDraft.applianceId} is not saved. Try again before you move on.`,
      });
      return;
    }
    const { applianceId, description } = save.testRecord;
    system.vibrate();
    showToast(`${applianceId} saved`, {
      message: joinParts(
        description,
        STATUS_LABELS[getDisplayStatus(save.testRecord)],
      ),
    });
    scrollToTop();
    if (route.params?.closesAfterSave) {
      navigation.goBack();
    }
  }

  async function passByHand() {
    await saveDraft(await prepareDraft(completeAsPass, passByHand));
  }

  async function passVisualOnly() {
    await saveDraft(await prepareDraft(completeAsVisualOnly, passVisualOnly));
  }

  async function runAndPass() {
    const simulatePass = draft =>
      completeAsPass(tester.setup ? applySetup(draft, tester.setup) : draft);
    if (await prepareDraft(simulatePass, runAndPass)) {
      updateDraft(confirmVisualCheck);
      const testedDraft = await tester.startRun(tester.setup);
      if (!testedDraft) {
        scrollToTop();
      } else if (computeOutcome(testedDraft).overallStatus === 'pass') {
        await saveDraft(testedDraft);
      } else {
        openFullFlow();
      }
    }
  }

  function recordFailure(transform) {
    updateDraft(transform);
    openFullFlow();
  }

  async function failAppliance() {
    if ((await commitId()) !== 'unchanged') {
      return;
    }
    if (outcome.overallStatus === 'fail') {
      recordFailure(markRemainingNotTested);
    } else {
      failureSheet.open();
    }
  }

  const hasResults = hasElectricalResults(testDraft);
  // When a tester in use drops out the button stays a run, so a habitual tap passes nothing.
  const usesTester = tester.isInUse && !hasResults;
  const canPass = outcome.overallStatus !== 'fail' && editor.isHistoryLoaded;
  return {
    usesTester,
    failureSheet,
    recordFailure,
    canPass,
    canPassVisualOnly: canPass && !hasResults,
    missingInput,
    openFullFlow,
    errors:
      rejection?.testDraft === testDraft
        ? { [rejection.error.field]: rejection.error.message }
        : {},
    passAppliance: () => runExclusively(usesTester ? runAndPass : passByHand),
    runAndPass: () => runExclusively(runAndPass),
    passVisualOnly: () => runExclusively(passVisualOnly),
    failAppliance: () => runExclusively(failAppliance),
  };
}
