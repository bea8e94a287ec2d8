import { Pressable } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

/**
 * The base of every control. It calls `onPress` without an event, and ignores
 * further presses until a returned promise settles, so a double tap acts once.
 */
export function Touchable({ onPress, disabled, style, ...props }) {
  const { tw } = useTheme();
  const runExclusively = useExclusiveAction();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => runExclusively(onPress)}
      style={({ pressed }) => [
        style,
        pressed && tw`opacity-60`,
        disabled && tw`opacity-40`,
      ]}
      {...props}
    />
  );
}
