import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useNotifications } from '../context/NotificationProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before the screen closes with unsaved input. Returns `releaseGuard`, to
 * call once that input is saved.
 */
export function useDiscardGuard(hasUnsavedInput, onLeave) {
  const navigation = useNavigation();
  const { confirmAction } = useNotifications();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleased.current || (await confirmAction(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
      onLeave?.();
    }
  });

  return function releaseGuard() {
    isReleased.current = true;
  };
}
