import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { ResultField } from '../../components/testing/ResultField';
import { RowExtras } from '../../components/testing/RowExtras';
import { useTheme } from '../../context/ColorSchemeProvider';
import { updateMeasurement } from '../../domain/draft/draftMeasurements';
import {
  evaluateMeasurement,
  formatLimit,
  formatRowLabel,
} from '../../domain/measurements';
import { STATUS_LABELS } from '../../domain/outcome';
import { findPreviousResult } from '../../domain/readingTrend';
import { joinParts } from '../../domain/text';
import { useDisclosure } from '../../hooks/useDisclosure';

const CHECKBOX_FILLS = { pass: 'passFill', fail: 'failFill' };

function RowCheckbox({ label, status, isChecked, onToggle }) {
  const { tw } = useTheme();
  const box = (
    <View
      style={tw.style(
        'm-2.5 h-6 w-6 items-center justify-center rounded-lg',
        isChecked
          ? `bg-${CHECKBOX_FILLS[status] ?? 'primary'}`
          : 'border-2 border-textSecondary',
      )}
    >
      {isChecked && (
        <Icon
          name={status === 'fail' ? 'close' : 'check'}
          size={16}
          color="onFill"
          strokeWidth={3}
        />
      )}
    </View>
  );
  return onToggle ? (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${label} performed`}
      onPress={onToggle}
    >
      {box}
    </Touchable>
  ) : (
    box
  );
}

export function CheckRow({ editor, rowIndex, setup, isActive, onActivate }) {
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const { measurements } = editor.testDraft;
  const { kind, result, isPerformed, testVoltage } = measurements[rowIndex];
  const label = formatRowLabel(measurements, rowIndex);
  const isPlanned = setup
    ? setup.steps.some(step => step.kind === kind)
    : isPerformed && result !== null;
  const isChecked = Boolean(result) || isPlanned;
  const status = isChecked
    ? evaluateMeasurement(measurements[rowIndex])
    : 'notTested';
  const previousResult = findPreviousResult(
    editor.history,
    measurements,
    rowIndex,
  );
  const LabelContainer = kind === 'polarity' ? View : Touchable;

  function togglePerformed() {
    editor.updateDraft(draft =>
      updateMeasurement(draft, rowIndex, {
        isPerformed: !isChecked,
        result: '',
      }),
    );
  }

  return (
    <View role="group" aria-label={label} style={tw`gap-2 py-1.5 pr-2 pl-3`}>
      <View style={tw`-ml-2 flex-row items-center`}>
        <RowCheckbox
          label={label}
          status={status}
          isChecked={isChecked}
          onToggle={!result && !setup && togglePerformed}
        />
        <LabelContainer
          onPress={() => sheet.open('limit')}
          style={tw`min-h-11 flex-1 justify-center pr-1`}
        >
          <Text variant="strong" color={isChecked ? 'text' : 'textSecondary'}>
            {label}
          </Text>
          <Text
            variant="secondary"
            color={status in CHECKBOX_FILLS ? status : 'textSecondary'}
          >
            {joinParts(
              STATUS_LABELS[status],
              formatLimit(measurements[rowIndex]),
              testVoltage && `${testVoltage}\u00A0V`,
              previousResult && `last\u00A0${previousResult}`,
            )}
          </Text>
        </LabelContainer>
        <ResultField
          editor={editor}
          rowIndex={rowIndex}
          label={label}
          placeholder="–"
          onFocus={onActivate}
          style={tw`w-[44%]`}
        />
      </View>
      <RowExtras
        editor={editor}
        rowIndex={rowIndex}
        isActive={isActive}
        sheet={sheet}
      />
    </View>
  );
}
