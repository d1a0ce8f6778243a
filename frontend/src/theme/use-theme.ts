import { createContext, useContext } from 'react';

import { LIGHT_THEME } from './theme';
import type { Theme } from './theme';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
