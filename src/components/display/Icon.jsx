import { memo } from 'react';
import { useTheme } from '../../context/ColorSchemeProvider';
import * as icons from './icons';

export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}) {
  const { tw, colors } = useTheme();
  const Glyph = icons[name];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={tw`shrink-0`}
    />
  );
});
