import { View } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { Text } from '../display/Text';

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`gap-1.5`, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="fail">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

export function getOutlineClasses({ hasError, isFocused }) {
  const idleColor = hasError ? 'border-failBorder' : 'border-inputBorder';
  const border = isFocused
    ? 'border-2 border-primary'
    : `border p-px ${idleColor}`;
  return `min-h-13 flex-row items-center rounded-xl bg-card ${border}`;
}
