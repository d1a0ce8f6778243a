import { StyleSheet } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from './theme';
import type { Theme } from './theme';
import { useTheme } from './use-theme';

/** Builds one style sheet per theme at module load, and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
