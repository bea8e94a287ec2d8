import { useNotifications } from '../context/NotificationProvider';
import { isLaxerThanProfile } from '../domain/draft/descriptionProfiles';
import { listDraftWarnings } from '../domain/draft/draftWarnings';
import { computeOutcome } from '../domain/outcome';
import { savingEndpoints } from '../store/endpoints/saving';
import { useCommand } from './useCommand';
import { usePrintLabel } from './usePrintLabel';
import { useSetting } from './useSettings';

/** Returns a function that resolves to whether the engineer accepts a draft's warnings. */
export function useConfirmWarnings() {
  const { confirmAction } = useNotifications();
  return async function confirmWarnings(testDraft, history) {
    for (const warning of listDraftWarnings(testDraft, history)) {
      if (
        !(await confirmAction({
          ...warning,
          confirmLabel: 'Save as a pass',
          cancelLabel: 'Go back',
        }))
      ) {
        return false;
      }
    }
    return true;
  };
}

/** Returns a function that saves a new test and resolves to the save, or to null. */
export function useSaveTest(history) {
  const confirmWarnings = useConfirmWarnings();
  const runSave = useCommand(savingEndpoints.saveTest, 'Test not saved');
  const { printInBackground } = usePrintLabel();
  const autoPrint = useSetting('autoPrint');
  const { showDialog } = useNotifications();

  /** One unusual appliance must not silently weaken the test of all later ones. */
  async function askIfException(testDraft) {
    if (
      computeOutcome(testDraft).electricalStatus !== 'pass' ||
      !isLaxerThanProfile(testDraft)
    ) {
      return false;
    }
    const shouldRemember = await showDialog({
      title: `Test every new “${testDraft.description}” this way?`,
      message:
        'This one has fewer tests or a looser limit than usual for its description.',
      actions: [
        { label: 'Just this one', variant: 'primary' },
        { label: 'Remember it', value: true },
      ],
    });
    return !shouldRemember;
  }

  return async function saveTest(testDraft, nextDescription) {
    if (!(await confirmWarnings(testDraft, history))) {
      return null;
    }
    const { data: save = null } = await runSave({
      testDraft: {
        ...testDraft,
        isProfileException: await askIfException(testDraft),
      },
      nextDescription,
    });
    if (save && autoPrint) {
      printInBackground(save.testRecord);
    }
    return save;
  };
}
