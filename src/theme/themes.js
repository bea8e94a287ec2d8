import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme } from 'react-native-paper';
import { create } from 'twrnc';
import { COLORS } from './tokens';

function createTheme(colorScheme, baseNavigationTheme) {
  const colors = COLORS[colorScheme];
  const { primary, background, card, text, border } = colors;
  return {
    colorScheme,
    colors,
    // Each scheme has its own twrnc instance, so `bg-card` needs no dark: variant.
    tw: create({ theme: { extend: { colors } } }),
    paperTheme: {
      ...PaperTheme,
      dark: colorScheme === 'dark',
      colors: {
        ...PaperTheme.colors,
        primary: colors.indicator,
        outlineVariant: border,
      },
    },
    navigationTheme: {
      ...baseNavigationTheme,
      colors: {
        ...baseNavigationTheme.colors,
        primary,
        background,
        card,
        text,
        border,
      },
    },
  };
}

export const THEMES = {
  light: createTheme('light', DefaultTheme),
  dark: createTheme('dark', DarkTheme),
};
