import { View } from 'react-native';
import { Icon, ListCard, ListRow, Section, Text } from '../../components';
import { useTheme } from '../../context/ColorSchemeProvider';
import {
  evaluateMeasurement,
  formatLimit,
  formatResult,
  formatRowLabel,
  parseReading,
} from '../../domain/measurements';
import { STATUS_LABELS } from '../../domain/outcome';
import { joinParts } from '../../domain/text';

const STATUS_ICONS = { pass: 'checkCircle', fail: 'closeCircle' };

function MeasurementResult({ measurement }) {
  const { tw } = useTheme();
  const status = evaluateMeasurement(measurement);
  const isJudged = status in STATUS_ICONS;
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <View style={tw`items-end`}>
        <Text
          variant={status === 'notTested' ? 'label' : 'title'}
          color={status === 'fail' ? 'fail' : undefined}
          maxFontSizeMultiplier={1.3}
        >
          {formatResult(measurement)}
        </Text>
        {isJudged && parseReading(measurement.result) && (
          <Text variant="caption" color={status}>
            {STATUS_LABELS[status]}
          </Text>
        )}
      </View>
      {isJudged && (
        <Icon name={STATUS_ICONS[status]} color={status} size={22} />
      )}
    </View>
  );
}

export function MeasurementList({ measurements }) {
  return (
    <Section title="Measurements">
      <ListCard>
        {measurements.length === 0 && (
          <ListRow title="No readings were recorded" titleVariant="body" />
        )}
        {measurements.map((measurement, rowIndex) => (
          <ListRow
            key={rowIndex}
            title={formatRowLabel(measurements, rowIndex)}
            titleVariant="body"
            subtitle={joinParts(
              measurement.kind !== 'polarity' &&
                `Limit ${formatLimit(measurement)}`,
              measurement.testVoltage && `${measurement.testVoltage}\u00A0V`,
            )}
            accessory={<MeasurementResult measurement={measurement} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}
