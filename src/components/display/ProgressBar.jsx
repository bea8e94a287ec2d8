import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

/** `segments` are `{ fraction, color }`, drawn end to end. */
export function ProgressBar({ label, segments }) {
  const { tw } = useTheme();
  const totalFraction = segments.reduce(
    (total, { fraction }) => total + fraction,
    0,
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(totalFraction * 100)}
      style={tw`h-2 flex-row overflow-hidden rounded-full bg-neutralTint`}
    >
      {segments.map(({ fraction, color }) => (
        <View
          key={color}
          style={[tw`bg-${color}`, { width: `${fraction * 100}%` }]}
        />
      ))}
    </View>
  );
}
