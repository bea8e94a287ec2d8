import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { IconButton } from '..';
import { useNotifications } from '../../context/NotificationProvider';
import { discardTestDraft } from '../../store/testDraftThunks';

const LEAVE_DIALOG = {
  title: 'Leave this test?',
  message:
    'It is not saved yet. You can keep it and finish it later from Home.',
  actions: [
    { label: 'Keep for later', value: 'keep', variant: 'primary' },
    { label: 'Discard', value: 'discard', variant: 'dangerOutline' },
    { label: 'Cancel' },
  ],
};

export function CloseDraftButton({ testDraft, disabled }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { showDialog } = useNotifications();

  async function closeDraft() {
    const choice = testDraft.isEdited ? await showDialog(LEAVE_DIALOG) : 'keep';
    if (choice) {
      navigation.goBack();
    }
    if (choice === 'discard') {
      dispatch(discardTestDraft('new'));
    }
  }

  return (
    <IconButton
      icon="close"
      label="Close test"
      disabled={disabled}
      onPress={closeDraft}
    />
  );
}
