import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components';
import { CloseDraftButton } from '../../components/testing/CloseDraftButton';
import { DraftGate } from '../../components/testing/DraftGate';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useDraftEditor } from '../../hooks/useDraftEditor';
import { useSaveTest } from '../../hooks/useSaveTest';
import { SavedTestSheet } from './SavedTestSheet';
import { TestSteps } from './TestSteps';

function NewTestSteps({ testDraft, onSaved }) {
  const navigation = useNavigation();
  const editor = useDraftEditor(testDraft);
  const saveTest = useSaveTest(editor.history);

  async function saveDraft() {
    const save = await saveTest(testDraft);
    if (save) {
      onSaved(save);
    }
  }

  return (
    <TestSteps
      title="New Test"
      editor={editor}
      closeAction={<CloseDraftButton testDraft={testDraft} />}
      firstStepAction={
        <IconButton
          icon="zap"
          label="Quick Test"
          onPress={() => navigation.popTo('QuickTest')}
        />
      }
      onSave={saveDraft}
    />
  );
}

export function NewTestScreen({ navigation, route }) {
  const savedSheet = useDisclosure();

  function continueTesting() {
    savedSheet.close();
    // A test that Quick Test handed over returns to where it started.
    if (route.params?.popCountAfterSave && navigation.isFocused()) {
      navigation.pop(route.params.popCountAfterSave);
    }
  }

  return (
    <>
      <DraftGate title="New Test">
        {testDraft => (
          <NewTestSteps testDraft={testDraft} onSaved={savedSheet.open} />
        )}
      </DraftGate>
      {savedSheet.isOpen && (
        <SavedTestSheet save={savedSheet.value} onClose={continueTesting} />
      )}
    </>
  );
}
