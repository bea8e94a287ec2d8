import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { addLocalDays, addLocalMonths, getToday } from '../../domain/dates';
import { ChipGroup } from '../controls/Chip';
import { DateField } from './DateField';
import { Field } from './Field';

const CUSTOM_LABEL = 'Choose dates';

function listPresets(isOptional) {
  const endDate = getToday();
  const createPreset = (label, startDate) => ({
    label,
    dateRange: { startDate, endDate },
  });
  return [
    ...(isOptional ? [{ label: 'Any date' }] : []),
    createPreset('Today', endDate),
    createPreset('7 days', addLocalDays(endDate, -6)),
    createPreset('30 days', addLocalDays(endDate, -29)),
    createPreset('12 months', addLocalMonths(endDate, -12)),
  ];
}

/** `value` is `{ startDate, endDate }`, or undefined for any date if `isOptional`. */
export function DateRangeField({ value, onChange, isOptional = false }) {
  const { tw } = useTheme();
  const [isCustom, setIsCustom] = useState(false);
  const presets = listPresets(isOptional);
  const matchingPreset = presets.find(
    ({ dateRange }) =>
      dateRange?.startDate === value?.startDate &&
      dateRange?.endDate === value?.endDate,
  );
  const showsDates = Boolean(value) && (isCustom || !matchingPreset);

  function selectPreset(label) {
    setIsCustom(label === CUSTOM_LABEL);
    const preset = presets.find(candidate => candidate.label === label);
    onChange(
      preset
        ? preset.dateRange
        : value ?? { startDate: getToday(), endDate: getToday() },
    );
  }

  return (
    <Field label="Dates">
      <ChipGroup
        label="Dates"
        options={[...presets, { label: CUSTOM_LABEL }].map(({ label }) => ({
          value: label,
          label,
        }))}
        value={showsDates ? CUSTOM_LABEL : matchingPreset.label}
        onChange={selectPreset}
      />
      {showsDates && (
        <View style={tw`mt-1.5 flex-row flex-wrap gap-3`}>
          <DateField
            label="From"
            value={value.startDate}
            maximumDate={value.endDate}
            onChange={startDate => onChange({ ...value, startDate })}
            style={tw`grow basis-40`}
          />
          <DateField
            label="To"
            value={value.endDate}
            minimumDate={value.startDate}
            maximumDate={getToday()}
            onChange={endDate => onChange({ ...value, endDate })}
            style={tw`grow basis-40`}
          />
        </View>
      )}
    </Field>
  );
}
