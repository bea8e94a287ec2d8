import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components';
import { useNotifications } from '../../context/NotificationProvider';
import { getDisplayStatus } from '../../domain/outcome';
import { isSameText } from '../../domain/text';
import { useCommand } from '../../hooks/useCommand';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftEditor, useTestDraft } from '../../hooks/useDraftEditor';
import { useConfirmWarnings } from '../../hooks/useSaveTest';
import { savingEndpoints } from '../../store/endpoints/saving';
import { discardTestDraft } from '../../store/testDraftThunks';
import { TestSteps } from './TestSteps';

function EditTestSteps({ testDraft }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirmAction, showToast } = useNotifications();
  const editor = useDraftEditor(testDraft);
  const confirmWarnings = useConfirmWarnings();
  const saveCorrection = useCommand(
    savingEndpoints.saveCorrection,
    'Changes not saved',
  );
  const releaseGuard = useDiscardGuard(testDraft.isEdited, () =>
    dispatch(discardTestDraft('edit')),
  );

  function confirmRelabelling() {
    const { applianceId, idText, id } = testDraft;
    const hasOtherTests =
      editor.history.length > 0 || editor.appliance?.latestTestId !== id;
    return (
      !hasOtherTests ||
      isSameText(idText, applianceId) ||
      confirmAction({
        title: `Relabel ${applianceId} as ${idText.trim()}?`,
        message:
          'All its tests take the new ID. If only this test is on the wrong appliance, delete it and record it again.',
        confirmLabel: 'Relabel',
      })
    );
  }

  async function saveDraft() {
    if (
      !(await confirmRelabelling()) ||
      !(await confirmWarnings(testDraft, editor.history))
    ) {
      return;
    }
    const { error } = await saveCorrection(testDraft);
    if (!error) {
      // An edit draft still carries the statuses that were stored.
      const isOutcomeChanged =
        getDisplayStatus(editor.outcome) !== getDisplayStatus(testDraft);
      showToast(
        'Changes saved',
        isOutcomeChanged
          ? {
              tone: 'warning',
              message: 'The outcome changed. Check the appliance’s label.',
            }
          : {},
      );
      releaseGuard();
      navigation.goBack();
    }
  }

  return (
    <TestSteps
      title="Edit Result"
      editor={editor}
      closeAction={
        <IconButton
          icon="close"
          label="Close test"
          onPress={navigation.goBack}
        />
      }
      onSave={saveDraft}
    />
  );
}

export function EditTestScreen() {
  const testDraft = useTestDraft('edit');
  return testDraft && <EditTestSteps testDraft={testDraft} />;
}
