import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { useNotifications } from '../context/NotificationProvider';
import { hasDraftResults } from '../domain/draft/testDraft';
import { formatApplianceTitle } from '../domain/text';
import { draftEndpoints } from '../store/endpoints/drafts';
import { updateSettings } from '../store/settingsSlice';
import { useCommand } from './useCommand';

/** The target that retests `appliance` where it is recorded. */
export function createRetestTarget({ id, siteId, locationName }) {
  return { applianceUuid: id, siteId, locationName };
}

/**
 * Returns `startTest(screenName, target)`, which prepares the draft and opens
 * 'NewTest' or 'QuickTest'. `target` holds startTestDraft's options and the
 * screen's `scannedId` and `closesAfterSave`. Without it, an edited draft resumes.
 */
export function useStartTest() {
  const navigation = useNavigation();
  const store = useStore();
  const { showDialog } = useNotifications();
  const startDraft = useCommand(draftEndpoints.startDraft, 'Test not started');
  const refreshDraft = useCommand(
    draftEndpoints.refreshDraft,
    'Test not opened',
  );

  /** Resolves to 'resume', 'replace', or null if the engineer cancels. */
  function chooseDraftAction(target) {
    const { settings, testDrafts } = store.getState();
    const testDraft = testDrafts.new;
    const isSameTest = target
      ? Boolean(target.applianceUuid) &&
        target.applianceUuid === testDraft?.applianceUuid
      : testDraft?.siteId === settings.currentSiteId;
    if (isSameTest && testDraft.isEdited) {
      return 'resume';
    }
    if (!testDraft || !hasDraftResults(testDraft)) {
      return 'replace';
    }
    return showDialog({
      title: 'You have an unfinished test',
      message: `${formatApplianceTitle(
        testDraft,
      )} has results that are not saved.`,
      actions: [
        { label: 'Continue that test', value: 'resume', variant: 'primary' },
        { label: 'Discard it', value: 'replace', variant: 'dangerOutline' },
      ],
    });
  }

  return async function startTest(screenName, target) {
    const { scannedId, closesAfterSave, ...options } = target ?? {};
    if (!options.siteId && !store.getState().settings.currentSiteId) {
      navigation.navigate(screenName, { scannedId });
      return;
    }
    const action = await chooseDraftAction(target);
    if (action === null) {
      return;
    }
    const isResumed = action === 'resume';
    const { error } = await (isResumed ? refreshDraft() : startDraft(options));
    if (!error) {
      store.dispatch(
        updateSettings({
          currentSiteId: store.getState().testDrafts.new.siteId,
        }),
      );
      navigation.navigate(
        screenName,
        isResumed ? {} : { scannedId, closesAfterSave },
        {
          pop: true,
        },
      );
    }
  };
}
