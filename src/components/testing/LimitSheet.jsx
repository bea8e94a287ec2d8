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

const VOLTAGE_OPTIONS = TEST_VOLTAGES.map(value => ({
  value,
  label: `${value} V`,
}));

function TypedLimitField({ limit, unit, onSelect }) {
  const [limitText, setLimitText] = useState(String(limit ?? ''));
  const typedLimit = parseDecimal(limitText);
  return (
    <TextField
      label={`Other limit (${unit})`}
      inputMode="decimal"
      selectsAllOnFocus
      value={limitText}
      onChangeText={setLimitText}
      onSubmitEditing={() => typedLimit && onSelect(typedLimit)}
      error={limitText !== '' && !typedLimit && 'Enter a number above 0'}
      action={
        <Button
          label="Set limit"
          disabled={!typedLimit}
          onPress={() => onSelect(typedLimit)}
        />
      }
    />
  );
}

export function LimitSheet({
  editor,
  rowIndex,
  label,
  onOpenCalculator,
  onClose,
}) {
  const { kind, limit, testVoltage } = editor.testDraft.measurements[rowIndex];
  const { unit } = MEASUREMENT_KINDS[kind];

  function selectLimit(nextLimit) {
    onClose();
    if (nextLimit !== limit) {
      editor.updateDraft(draft => setLimit(draft, rowIndex, nextLimit));
    }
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
            onPress={onOpenCalculator}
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
      <TypedLimitField limit={limit} unit={unit} onSelect={selectLimit} />
    </BottomSheet>
  );
}
