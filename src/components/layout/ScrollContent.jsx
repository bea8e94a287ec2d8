import { useTheme } from '../../context/ColorSchemeProvider';
import { FieldScrollView } from './FieldScrollView';

/** Keeps content at a readable width on a tablet. */
export const COLUMN_CLASSES = 'w-full max-w-[680px] self-center';

export function ScrollContent(props) {
  const { tw } = useTheme();
  return (
    <FieldScrollView
      contentContainerStyle={tw.style(COLUMN_CLASSES, 'grow gap-3 p-4')}
      {...props}
    />
  );
}
