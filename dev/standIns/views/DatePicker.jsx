import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../../src/components';
import { useTheme } from '../../../src/context/ColorSchemeProvider';

const CELL_COUNT = 6 * 7;

/** An inline month grid, as on iOS. */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  renderContainer,
}) {
  const { tw } = useTheme();
  const [month, setMonth] = useState(startOfMonth(value));
  const days = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(startOfISOWeek(month), index),
  );

  function renderDay(day) {
    const isSelected = differenceInCalendarDays(day, value) === 0;
    return (
      <Touchable
        aria-label={format(day, 'd MMMM yyyy')}
        disabled={
          differenceInCalendarDays(day, minimumDate) < 0 ||
          differenceInCalendarDays(day, maximumDate) > 0
        }
        onPress={() => onChange(day)}
        style={tw.style(
          'h-11 w-11 items-center justify-center rounded-full',
          isSelected && 'bg-primary',
        )}
      >
        <Text color={isSelected ? 'onFill' : 'text'}>{day.getDate()}</Text>
      </Touchable>
    );
  }

  return renderContainer(
    <View>
      <View style={tw`flex-row items-center justify-between`}>
        <IconButton
          icon="arrowLeft"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="strong">{format(month, 'MMMM yyyy')}</Text>
        <IconButton
          icon="arrowRight"
          label="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={tw`flex-row flex-wrap`}>
        {days.map(day => (
          <View key={day.getTime()} style={tw`h-11 w-[14.28%] items-center`}>
            {day.getMonth() === month.getMonth() && renderDay(day)}
          </View>
        ))}
      </View>
    </View>,
  );
}
