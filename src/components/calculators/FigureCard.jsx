import { View } from 'react-native';
import { GradientBackground, Text } from '..';
import { useTheme } from '../../context/ColorSchemeProvider';

/** Shows a calculator's `figures`, label to text, side by side. */
export function FigureCard({ figures }) {
  const { tw } = useTheme();
  return (
    <View
      aria-live="polite"
      style={tw`flex-row gap-3 overflow-hidden rounded-2xl p-4`}
    >
      <GradientBackground gradient="blue" />
      {Object.entries(figures).map(([label, text]) => (
        <View key={label} style={tw`flex-1 justify-between gap-1`}>
          <Text variant="medium" color="onFill">
            {label}
          </Text>
          <Text variant="reading" maxFontSizeMultiplier={1.3} color="onFill">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
