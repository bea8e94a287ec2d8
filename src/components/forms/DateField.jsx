import { parseISO } from 'date-fns/parseISO';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useServices } from '../../context/ServicesProvider';
import { formatDate, getToday, toLocalDate } from '../../domain/dates';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Button } from '../controls/Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { SelectField } from './SelectField';

/** Picks a local date with the platform's picker. */
export function DateField({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}) {
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const picker = useDisclosure();

  function selectDate(date) {
    picker.close();
    onChange(toLocalDate(date));
  }

  function renderSheet(inlinePicker) {
    return (
      <BottomSheet
        title={label}
        onClose={picker.close}
        footer={
          <Button label="Done" onPress={() => selectDate(picker.value)} />
        }
      >
        {inlinePicker}
      </BottomSheet>
    );
  }

  return (
    <>
      <SelectField
        label={label}
        icon="calendar"
        text={value && formatDate(value)}
        onPress={() => picker.open(parseISO(value ?? getToday()))}
        {...props}
      />
      {picker.isOpen && (
        <DatePicker
          value={picker.value}
          minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          colorScheme={colorScheme}
          accentColor={colors.primary}
          onChange={picker.open}
          onSelect={selectDate}
          onCancel={picker.close}
          renderContainer={renderSheet}
        />
      )}
    </>
  );
}
