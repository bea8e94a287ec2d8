import { Text as NativeText } from 'react-native';
import { useTheme } from '../../context/ColorSchemeProvider';
import { TEXT_STYLES } from '../../theme/textStyles';

const SECONDARY_VARIANTS = ['secondary', 'label', 'caption', 'section'];

/** `variant` names a text style, and `color` a colour token. */
export function Text({ variant = 'body', color, style, ...props }) {
  const { tw } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? 'textSecondary'
    : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TEXT_STYLES[variant],
        tw.style(`text-${color ?? defaultColor}`),
        style,
      ]}
      {...props}
    />
  );
}
