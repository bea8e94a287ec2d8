import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from '../controls/Button';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';

/**
 * A screen around `form` that asks before discarding typed input. `onSave(values)`
 * may resolve to `{ data, error }`. Unless it has an error, `onSaved(data)`
 * follows, which by default goes back.
 */
export function FormScreen({
  form,
  title,
  submitLabel = 'Save',
  onSave,
  onSaved,
  ...scrollProps
}) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const releaseGuard = useDiscardGuard(isDirty);

  async function saveValues(values) {
    const result = await onSave(values);
    if (!result?.error) {
      releaseGuard();
      (onSaved ?? navigation.goBack)(result?.data);
    }
  }

  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          label={submitLabel}
          onPress={form.handleSubmit(saveValues)}
          style={tw`flex-1`}
        />
      }
    >
      <ScrollContent {...scrollProps} />
    </Screen>
  );
}
