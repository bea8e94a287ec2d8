import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper';
import { create } from 'twrnc';
import { COLORS, FONTS } from './tokens';

function createTheme(colorScheme, basePaperTheme, baseNavigationTheme) {
  const colors = COLORS[colorScheme];
  const { primary, background, card, text, border } = colors;
  return {
    colorScheme,
    colors,
    // Each scheme has its own twrnc instance, so `bg-card` needs no dark: variant.
    tw: create({ theme: { extend: { colors } } }),
    paperTheme: {
      ...basePaperTheme,
      fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
      colors: {
        ...basePaperTheme.colors,
        primary,
        background,
        surface: card,
        onSurface: text,
        error: colors.fail,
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
  light: createTheme('light', MD3LightTheme, DefaultTheme),
  dark: createTheme('dark', MD3DarkTheme, DarkTheme),
};
