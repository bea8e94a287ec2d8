import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`, with a `fill` token to colour the selection. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row rounded-xl bg-neutralTint p-0.5`, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const selectedColor = option.fill ? 'onFill' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw.style(
              'min-h-11 min-w-11 grow shrink items-center justify-center rounded-[10px] px-1.5',
              isSelected && `bg-${option.fill ?? 'card'}`,
            )}
          >
            <Text
              variant="control"
              color={isSelected ? selectedColor : 'neutral'}
              maxFontSizeMultiplier={1.4}
              style={tw`text-center`}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
