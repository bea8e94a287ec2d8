import { useNotifications } from '../context/NotificationProvider';
import { useCommand } from './useCommand';

/** Returns a function that confirms and runs a deletion, and resolves to whether it did. */
export function useDeleteAction(endpoint) {
  const { confirmAction, showToast } = useNotifications();
  const runDeletion = useCommand(endpoint, 'Not deleted');

  return async function requestDeletion({ id, name, message }) {
    const isDeleted =
      (await confirmAction({
        title: `Delete ${name}?`,
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })) && !(await runDeletion(id)).error;
    if (isDeleted) {
      showToast(`Deleted ${name}`);
    }
    return isDeleted;
  };
}
