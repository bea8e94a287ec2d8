import { useForm, useWatch } from 'react-hook-form';
import { FormField, FormScreen } from '../../components';
import { FigureCard } from '../../components/calculators/FigureCard';
import { CODE_INPUT_PROPS, createRule } from '../../components/forms/formRules';
import {
  formatApplianceId,
  MAX_ID_DIGITS,
  MAX_ID_PREFIX_LENGTH,
} from '../../domain/applianceIds';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

const findNumberError = text =>
  /^\d+$/.test(text) ? null : 'Enter a whole number';
const findPaddingError = text =>
  /^[1-9]$/.test(text) ? null : `Enter a number from 1 to ${MAX_ID_DIGITS}`;

function parseIdSettings({ idPrefix, numberText, paddingText }) {
  return {
    idPrefix: idPrefix.trimStart(),
    nextIdNumber: Number(numberText),
    idPadding: Number(paddingText),
  };
}

export function IdSettingsScreen() {
  const { idPrefix, nextIdNumber, idPadding } = useSettings();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    mode: 'onChange',
    defaultValues: {
      idPrefix,
      numberText: String(nextIdNumber),
      paddingText: String(idPadding),
    },
  });
  const values = useWatch({ control: form.control });
  const isValid =
    !findNumberError(values.numberText) &&
    !findPaddingError(values.paddingText);

  return (
    <FormScreen
      form={form}
      title="Appliance IDs"
      onSave={() => updateSettings(parseIdSettings(values))}
    >
      <FigureCard
        figures={{
          'Next ID': isValid ? formatApplianceId(parseIdSettings(values)) : '–',
        }}
      />
      <FormField
        form={form}
        name="idPrefix"
        label="Prefix"
        nextName="numberText"
        maxLength={MAX_ID_PREFIX_LENGTH}
        {...CODE_INPUT_PROPS}
      />
      <FormField
        form={form}
        name="numberText"
        label="Next number"
        nextName="paddingText"
        hint="IDs that are already in use are skipped."
        inputMode="numeric"
        maxLength={MAX_ID_DIGITS}
        selectsAllOnFocus
        rules={createRule(findNumberError)}
      />
      <FormField
        form={form}
        name="paddingText"
        label="Padding"
        hint="Zeros fill the number out to this many digits."
        inputMode="numeric"
        maxLength={1}
        selectsAllOnFocus
        rules={createRule(findPaddingError)}
      />
    </FormScreen>
  );
}
