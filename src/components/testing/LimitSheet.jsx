import { useState } from 'react';
import {
  BottomSheet,
  Button,
  Field,
  Icon,
  ListCard,
  ListRow,
  SegmentedControl,
  TextField,
} from '..';
import {
  setLimit,
  updateMeasurement,
} from '../../domain/draft/draftMeasurements';
import { NAMED_LIMITS } from '../../domain/limits';
import {
  MEASUREMENT_KINDS,
  TEST_VOLTAGES,
} from '../../domain/measurementKinds';
import { parseDecimal } from '../../domain/numbers';
import { useDisclosure } from '../../hooks/useDisclosure';
import { CableSheet } from './CableSheet';

const VOLTAGE_OPTIONS = TEST_VOLTAGES.map(value => ({
  value,
  label: `${value} V`,
}));

export function LimitSheet({ editor, rowIndex, label, onClose }) {
  const { kind, limit, testVoltage } = editor.testDraft.measurements[rowIndex];
  const { unit } = MEASUREMENT_KINDS[kind];
  const calculator = useDisclosure();
  const [limitText, setLimitText] = useState(String(limit ?? ''));
  const typedLimit = parseDecimal(limitText);

  function selectLimit(nextLimit) {
    onClose();
    if (nextLimit !== limit) {
      editor.updateDraft(draft => setLimit(draft, rowIndex, nextLimit));
    }
  }

  if (calculator.isOpen) {
    return <CableSheet editor={editor} onClose={onClose} />;
  }
  return (
    <BottomSheet title={`${label} limit`} onClose={onClose}>
      <ListCard>
        {NAMED_LIMITS[kind].map(named => (
          <ListRow
            key={named.limit}
            role="radio"
            aria-checked={named.limit === limit}
            title={`${named.limit} ${unit} – ${named.name}`}
            titleVariant="body"
            accessory={
              named.limit === limit && <Icon name="check" color="accent" />
            }
            onPress={() => selectLimit(named.limit)}
          />
        ))}
        {kind === 'earthBond' && (
          <ListRow
            title="Calculate from the cable"
            titleVariant="body"
            onPress={calculator.open}
          />
        )}
      </ListCard>
      {kind === 'insulation' && (
        <Field
          label="Test voltage"
          hint="Use 250 V for surge-protected equipment."
        >
          <SegmentedControl
            label="Test voltage"
            options={VOLTAGE_OPTIONS}
            value={testVoltage}
            onChange={value =>
              editor.updateDraft(draft =>
                updateMeasurement(draft, rowIndex, { testVoltage: value }),
              )
            }
          />
        </Field>
      )}
      <TextField
        label={`Other limit (${unit})`}
        inputMode="decimal"
        selectTextOnFocus
        value={limitText}
        onChangeText={setLimitText}
        onSubmitEditing={() => typedLimit && selectLimit(typedLimit)}
        error={limitText !== '' && !typedLimit && 'Enter a number above 0'}
        action={
          <Button
            label="Set limit"
            disabled={!typedLimit}
            onPress={() => selectLimit(typedLimit)}
          />
        }
      />
    </BottomSheet>
  );
}
