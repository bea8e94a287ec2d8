import { useNotifications } from '../context/NotificationProvider';
import { DUPLICATE_ERROR_CODE } from '../workflows/records/assertUniqueName';
import { getUserMessage, useCommand } from './useCommand';

/** Like useCommand, but shows a duplicate beside the form's `uniqueField`. */
export function useFormCommand(endpoint, { form, uniqueField = 'name' }) {
  const { showToast } = useNotifications();
  const runCommand = useCommand(endpoint);

  return async function runFormCommand(argument) {
    const result = await runCommand(argument);
    if (result.error?.code === DUPLICATE_ERROR_CODE) {
      form.setError(
        uniqueField,
        { message: result.error.userMessage },
        { shouldFocus: true },
      );
    } else if (result.error) {
      showToast('Not saved', {
        tone: 'fail',
        message: getUserMessage(result.error),
      });
    }
    return result;
  };
}
