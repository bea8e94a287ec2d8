import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

/** `tone` is 'accent', 'pass', 'warning' or 'fail'; without it the card is plain. */
export function Card({ tone, style, ...props }) {
  const { tw } = useTheme();
  const colorClasses = tone
    ? `border-${tone}Border bg-${tone}Tint`
    : 'border-border bg-card';
  return (
    <View
      style={[tw.style('rounded-2xl border', colorClasses), style]}
      {...props}
    />
  );
}
