import { useFormState } from 'react-hook-form';
import { useNotifications } from '../../context/NotificationProvider';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { Button } from '../controls/Button';
import { BottomSheet } from '../overlays/BottomSheet';

/** A sheet around `form` that asks before discarding typed input. */
export function FormSheet({
  form,
  title,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  children,
}) {
  const { confirmAction } = useNotifications();
  const { isDirty } = useFormState({ control: form.control });

  async function requestClose() {
    if (!isDirty || (await confirmAction(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    >
      {children}
    </BottomSheet>
  );
}
