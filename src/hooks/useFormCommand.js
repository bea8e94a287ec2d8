import { DUPLICATE_ERROR_CODE } from '../workflows/records/assertUniqueName';
import { useCommand } from './useCommand';

/** Like useCommand, but shows a duplicate beside the form's `uniqueField`. */
export function useFormCommand(endpoint, { form, uniqueField = 'name' }) {
  const runCommand = useCommand(endpoint, 'Not saved', DUPLICATE_ERROR_CODE);

  return async function runFormCommand(argument) {
    const result = await runCommand(argument);
    if (result.error?.code === DUPLICATE_ERROR_CODE) {
      form.setError(
        uniqueField,
        { message: result.error.userMessage },
        { shouldFocus: true },
      );
    }
    return result;
  };
}
