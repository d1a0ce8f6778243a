import { createTones, DARK_COLORS, LIGHT_COLORS } from './colors';
import type { ColorPair, Colors, Tone } from './colors';
import { TYPOGRAPHY } from './typography';

const METRICS = {
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 },
  radius: {
    badge: 8,
    chip: 10,
    tile: 12,
    card: 16,
    fab: 18,
    summary: 20,
    sheet: 24,
    full: 999,
  },
  size: {
    touchTarget: 44,
    compactControl: 36,
    control: 52,
    row: 56,
    fab: 56,
    tabBar: 60,
  },
  opacity: { pressed: 0.7, disabled: 0.45 },
  typography: TYPOGRAPHY,
} as const;

export type Theme = typeof METRICS & {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  shadow: { card: string; floating: string };
};

export const LIGHT_THEME: Theme = {
  ...METRICS,
  isDark: false,
  colors: LIGHT_COLORS,
  tones: createTones(LIGHT_COLORS),
  shadow: { card: '0 1px 2px #141A260F', floating: '0 4px 12px #141A2638' },
};

export const DARK_THEME: Theme = {
  ...METRICS,
  isDark: true,
  colors: DARK_COLORS,
  tones: createTones(DARK_COLORS),
  shadow: { card: '0 1px 2px #00000029', floating: '0 4px 12px #00000066' },
};
