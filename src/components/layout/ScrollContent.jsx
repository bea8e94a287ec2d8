import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';

/** Keeps content at a readable width on a tablet. */
export const COLUMN_CLASSES = 'w-full max-w-[680px] self-center';

export function ScrollContent(props) {
  const { tw } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw.style(COLUMN_CLASSES, 'grow gap-3 p-4')}
      {...props}
    />
  );
}
