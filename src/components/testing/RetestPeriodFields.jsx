import { View } from 'react-native';
import { BottomSheet, Button, Chip, Field, PickerField } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { removeDuplicates } from '../../domain/collections';
import { MAX_RETEST_MONTHS } from '../../domain/retestRisk';
import { formatCount } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { RiskCalculator } from '../calculators/RiskCalculator';

const SHORTCUT_MONTHS = [6, 12, 24];
const MONTH_OPTIONS = removeDuplicates([
  ...[1, 3, 6, 12, 24, 36, 48, 60],
  ...Array.from({ length: MAX_RETEST_MONTHS }, (_, index) => index + 1),
]).map(value => ({ value, label: formatCount(value, 'month') }));
const FIELD_LABELS = {
  visualRetestMonths: 'Visual retest',
  electricalRetestMonths: 'Electrical retest',
};

export function RetestPeriodFields({
  editor: { testDraft, updateDraft },
  error,
}) {
  const { tw } = useTheme();
  const calculator = useDisclosure();

  function applySuggestion(periods) {
    calculator.close();
    updateDraft(periods);
  }

  return (
    <>
      <Field error={error}>
        <View style={tw`flex-row items-end gap-3`}>
          {Object.entries(FIELD_LABELS).map(([field, label]) => (
            <PickerField
              key={field}
              label={label}
              options={MONTH_OPTIONS}
              value={testDraft[field]}
              onChange={months => updateDraft({ [field]: months })}
              style={tw`flex-1`}
            />
          ))}
        </View>
      </Field>
      <View style={tw`flex-row flex-wrap gap-2`}>
        {SHORTCUT_MONTHS.map(months => (
          <Chip
            key={months}
            label={`Both ${months}`}
            aria-label={`Both ${months} months`}
            isSelected={
              testDraft.visualRetestMonths === months &&
              testDraft.electricalRetestMonths === months
            }
            onPress={() =>
              updateDraft({
                visualRetestMonths: months,
                electricalRetestMonths: months,
              })
            }
            style={tw`grow`}
          />
        ))}
      </View>
      <Button
        variant="outline"
        isCompact
        icon="shield"
        label="Risk Calculator"
        onPress={calculator.open}
      />
      {calculator.isOpen && (
        <BottomSheet title="Risk Calculator" onClose={calculator.close}>
          <RiskCalculator
            testType={testDraft.testType}
            onApply={applySuggestion}
          />
        </BottomSheet>
      )}
    </>
  );
}
