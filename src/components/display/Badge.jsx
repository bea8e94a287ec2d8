import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

/** A failure is filled, so that it stands out in a list of passes. */
export function Badge({ icon, label, tone }) {
  const { tw } = useTheme();
  const [color, background] =
    tone === 'fail' ? ['onFill', 'failFill'] : [tone, `${tone}Tint`];
  return (
    <View
      style={tw`min-h-7 flex-row items-center gap-1 rounded-full px-2.5 bg-${background}`}
    >
      <Icon name={icon} size={14} color={color} strokeWidth={2.5} />
      <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
