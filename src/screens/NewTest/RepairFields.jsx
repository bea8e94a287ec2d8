import { View } from 'react-native';
import { Chip, Field, PickerField, Section, TextField } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import { removeDuplicates } from '../../domain/collections';
import { MAX_REPAIR_CODE_COUNT } from '../../domain/draft/testDraft';
import { useCodeFormatter, useListItems } from '../../hooks/useListItems';

export function RepairFields({ editor: { testDraft, updateDraft } }) {
  const { tw } = useTheme();
  const { repairCodes } = testDraft;
  const formatRepairCode = useCodeFormatter('repairCode');
  const formatChargeCode = useCodeFormatter('chargeCode');
  const offeredCodes = removeDuplicates([
    ...useListItems('repairCode').map(({ value }) => value),
    ...repairCodes,
  ]);
  const chargeOptions = useListItems('chargeCode').map(({ value }) => ({
    value,
    label: formatChargeCode(value),
  }));

  function toggleRepairCode(code) {
    updateDraft({
      repairCodes: repairCodes.includes(code)
        ? repairCodes.filter(other => other !== code)
        : [...repairCodes, code],
    });
  }

  return (
    <Section title="Repairs and charges">
      <Field label={`Repair codes, up to ${MAX_REPAIR_CODE_COUNT}`}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          {offeredCodes.map(code => {
            const isSelected = repairCodes.includes(code);
            return (
              <Chip
                key={code}
                role="checkbox"
                aria-checked={isSelected}
                label={formatRepairCode(code)}
                isSelected={isSelected}
                disabled={
                  !isSelected && repairCodes.length >= MAX_REPAIR_CODE_COUNT
                }
                onPress={() => toggleRepairCode(code)}
              />
            );
          })}
        </View>
      </Field>
      <TextField
        label="Repair notes"
        multiline
        value={testDraft.repairInfo}
        onChangeText={repairInfo => updateDraft({ repairInfo })}
      />
      <PickerField
        label="Charge code"
        placeholder="None"
        clearLabel="None"
        options={chargeOptions}
        value={testDraft.chargeCode}
        onChange={chargeCode => updateDraft({ chargeCode })}
      />
    </Section>
  );
}
