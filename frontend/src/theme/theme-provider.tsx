import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from './theme';
import { ThemeContext } from './use-theme';

/** Provides the theme that matches the system color scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // The native root view shows while one navigator replaces another.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
