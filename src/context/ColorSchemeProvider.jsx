import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { THEMES } from '../theme/themes';

const ThemeContext = createContext(THEMES.light);

export function ColorSchemeProvider({ children }) {
  const themeSetting = useSelector(state => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark =
    (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ThemeProvider theme={theme.paperTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}

/** Returns `{ tw, colors, colorScheme }` for the active scheme. */
export function useTheme() {
  return useContext(ThemeContext);
}
