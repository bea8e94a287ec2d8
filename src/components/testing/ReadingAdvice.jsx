import { View } from 'react-native';
import { Button, Icon, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';
import { findLimitName } from '../../domain/limits';
import { isLeakageKind } from '../../domain/measurementKinds';
import { evaluateMeasurement, parseReading } from '../../domain/measurements';
import { findPreviousResult, isMuchWorse } from '../../domain/readingTrend';

function describeLimit({ kind, limit }) {
  if (kind === 'earthBond') {
    return 'A long or thin cable allows a higher limit.';
  }

  const limitName = isLeakageKind(kind) && findLimitName({ kind, limit });
  return limitName
    ? `${limit} mA is the ${limitName} limit. Tap the limit for other equipment.`
    : null;
}

function findAdvice(measurement, previousResult) {
  const status = evaluateMeasurement(measurement);
  // A lone comparator or point is a reading that is still being typed.
  if (status === 'invalid' && !/^[<>]?[.,]?$/.test(measurement.result)) {
    return { color: 'fail', text: 'Enter a number of 0 or more, such as 0.06' };
  }
  if (status === 'fail' && parseReading(measurement.result)) {
    return {
      color: 'fail',
      text: describeLimit(measurement),
      isOutsideLimit: true,
    };
  }
  const wouldFailAgain =
    parseReading(previousResult) &&
    evaluateMeasurement({ ...measurement, result: previousResult }) === 'fail';
  if (wouldFailAgain && !parseReading(measurement.result)) {
    return {
      color: 'warning',
      text: `Last time’s ${previousResult} is outside this limit.`,
      isOutsideLimit: true,
    };
  }
  if (isMuchWorse(measurement, previousResult)) {
    return {
      color: 'warning',
      text: `Much worse than last time (${previousResult}). It still passes.`,
    };
  }
  return null;
}

/** Explains an invalid, failing or much worse reading. It never changes the outcome. */
export function ReadingAdvice({
  editor: { testDraft, history },
  rowIndex,
  onOpenCalculator,
}) {
  const { tw } = useTheme();
  const { measurements } = testDraft;
  const advice = findAdvice(
    measurements[rowIndex],
    findPreviousResult(history, measurements, rowIndex),
  );
  if (!advice?.text) {
    return null;
  }
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon name="alert" size={16} color={advice.color} />
      <Text variant="secondary" color={advice.color} style={tw`flex-1`}>
        {advice.text}
      </Text>
      {advice.isOutsideLimit && measurements[rowIndex].kind === 'earthBond' && (
        <Button
          variant="outline"
          isCompact
          label="Calculate"
          onPress={onOpenCalculator}
        />
      )}
    </View>
  );
}
