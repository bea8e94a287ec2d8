import { Pressable } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

/** Hidden from screen readers, which use the sheet's or dialog's own buttons. */
export function Backdrop({ onPress }) {
  const { tw } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress()}
      style={tw`absolute inset-0 bg-scrim`}
    />
  );
}
