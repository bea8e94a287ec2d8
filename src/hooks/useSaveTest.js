import { useNotifications } from '../context/NotificationProvider';
import { listDraftWarnings } from '../domain/draft/draftValidation';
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

  return async function saveTest(testDraft, nextDescription) {
    if (!(await confirmWarnings(testDraft, history))) {
      return null;
    }
    const { data: save = null } = await runSave({ testDraft, nextDescription });
    if (save && autoPrint) {
      printInBackground(save.testRecord.applianceUuid);
    }
    return save;
  };
}
