import { View } from 'react-native';
import {
  Card,
  IconButton,
  StatusBadge,
  Text,
  Touchable,
} from '../../components';
import { ResultField } from '../../components/testing/ResultField';
import { RowExtras } from '../../components/testing/RowExtras';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  evaluateMeasurement,
  formatLimit,
  formatRowLabel,
} from '../../domain/measurements';
import { STATUS_LABELS } from '../../domain/outcome';
import { findPreviousResult } from '../../domain/readingTrend';
import { useDisclosure } from '../../hooks/useDisclosure';

export function MeasurementCard({ editor, rowIndex, isActive, onActivate }) {
  const { tw } = useTheme();
  const sheet = useDisclosure();
  const { measurements } = editor.testDraft;
  const measurement = measurements[rowIndex];
  const { kind, testVoltage } = measurement;
  const label = formatRowLabel(measurements, rowIndex);
  const status = evaluateMeasurement(measurement);
  const previousResult = findPreviousResult(
    editor.history,
    measurements,
    rowIndex,
  );
  const isNumeric = kind !== 'polarity';

  return (
    <Card
      role="group"
      aria-label={label}
      tone={status === 'fail' ? 'fail' : undefined}
      style={tw`gap-2 px-3.5 pt-2.5 pb-3`}
    >
      <View style={tw`min-h-7 flex-row items-center gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap items-baseline gap-x-3`}>
          <Text variant="strong">{label}</Text>
          {previousResult ? (
            <Text variant="secondary">last {previousResult}</Text>
          ) : null}
        </View>
        {status in STATUS_LABELS && <StatusBadge status={status} />}
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <ResultField
          editor={editor}
          rowIndex={rowIndex}
          label={label}
          onFocus={onActivate}
          style={tw`grow basis-38`}
        />
        {isNumeric && (
          <View style={tw`grow basis-34 flex-row gap-2`}>
            <Touchable
              onPress={() => sheet.open('limit')}
              style={tw`min-h-13 flex-1 justify-center rounded-xl border border-inputBorder pl-3`}
            >
              <Text variant="caption">
                {testVoltage ? `Limit at ${testVoltage} V` : 'Limit'}
              </Text>
              <Text variant="strong">{formatLimit(measurement)}</Text>
            </Touchable>
            {kind === 'earthBond' && (
              <IconButton
                icon="calculator"
                label="Resistance Calculator"
                color="accent"
                iconSize={22}
                onPress={() => sheet.open('cable')}
                style={tw`h-13 w-12 rounded-xl bg-accentTint`}
              />
            )}
          </View>
        )}
      </View>
      <RowExtras
        editor={editor}
        rowIndex={rowIndex}
        isActive={isActive}
        sheet={sheet}
      />
    </Card>
  );
}
