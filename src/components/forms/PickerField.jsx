import { useDisclosure } from '../../hooks/useDisclosure';
import { PickerSheet } from '../overlays/PickerSheet';
import { SelectField } from './SelectField';

/** A SelectField with its PickerSheet. A value outside `options` shows as it is. */
export function PickerField({
  label,
  options,
  value,
  onChange,
  allowsFreeText,
  clearLabel,
  ...props
}) {
  const sheet = useDisclosure();
  const text = options.find(option => option.value === value)?.label ?? value;
  return (
    <>
      <SelectField label={label} text={text} onPress={sheet.open} {...props} />
      {sheet.isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          allowsFreeText={allowsFreeText}
          clearLabel={clearLabel}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
