import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  numberOfLines = 1,
  style,
  ...props
}) {
  const { tw } = useTheme();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      style={[
        tw.style(
          'min-h-11 min-w-11 max-w-72 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-accentTint' : 'border-border bg-card',
        ),
        style,
      ]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text
        variant="medium"
        color={color}
        numberOfLines={numberOfLines}
        maxFontSizeMultiplier={1.3}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
      {trailingIcon ? (
        <Icon name={trailingIcon} size={16} color={color} />
      ) : null}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, to the edges of a padded parent. */
export function ChipRow({ children }) {
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}

/** A wrapping set of `{ value, label }` options, of which one is selected. */
export function ChipGroup({ label, options, value, onChange, chipStyle }) {
  const { tw } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row flex-wrap gap-2`}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={chipStyle}
        />
      ))}
    </View>
  );
}
