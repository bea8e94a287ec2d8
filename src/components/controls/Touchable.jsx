import { useRef } from 'react';
import { Pressable } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

/**
 * The base of every control. It calls `onPress` without an event, and ignores
 * further presses until a returned promise settles, so a double tap acts once.
 */
export function Touchable({
  onPress,
  disabled,

  style,
  ...props
}) {
  const { tw } = useTheme();
  const isPending = useRef(false);

  async function handlePress() {
    if (isPending.current) {
      return;
    }
    isPending.current = true;
    try {
      await onPress();
    } finally {
      isPending.current = false;
    }
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && tw`opacity-60`,
        disabled && tw`opacity-40`,
      ]}
      {...props}
    />
  );
}
