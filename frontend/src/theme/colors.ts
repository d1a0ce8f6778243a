export const LIGHT_COLORS = {
  background: '#F4F6FB',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECF5',
  onSurface: '#141A26',
  onSurfaceVariant: '#5A6478',
  outline: '#C5CBD8',
  outlineVariant: '#E3E7F0',
  primary: '#1D5FE0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DEE9FF',
  onPrimaryContainer: '#0B3A94',
  success: '#0B7A4B',
  successContainer: '#DBF5E7',
  error: '#C2312B',
  onError: '#FFFFFF',
  errorContainer: '#FDE6E3',
  warning: '#8A5200',
  warningContainer: '#FFF0D1',
  summary: '#1D5FE0',
  onSummary: '#FFFFFF',
  summaryTrack: '#FFFFFF47',
  onSummaryButton: '#0B3A94',
  inverseSurface: '#141A26',
  inverseOnSurface: '#FFFFFF',
  inversePrimary: '#8DB4FF',
  pressed: '#141A260F',
  scrim: '#0A0D1480',
  viewerBackground: '#000000',
  onViewerBackground: '#FFFFFF',
  illustrationPaper: '#FFFFFF',
  illustrationAccent: '#1D5FE0',
  illustrationLine: '#C9D6F0',
  illustrationGround: '#141A26',
  illustrationYellow: '#FFC55C',
  illustrationGreen: '#7EDDB0',
  illustrationPurple: '#C5A8FA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#11141B',
  surface: '#1C212B',
  surfaceVariant: '#272D3A',
  onSurface: '#EEF1F7',
  onSurfaceVariant: '#9EA8BC',
  outline: '#485164',
  outlineVariant: '#2C3341',
  primary: '#8DB4FF',
  onPrimary: '#06265F',
  primaryContainer: '#1E3768',
  onPrimaryContainer: '#D5E3FF',
  success: '#62D6A0',
  successContainer: '#143527',
  error: '#FF948A',
  onError: '#45100C',
  errorContainer: '#45201E',
  warning: '#F5C165',
  warningContainer: '#3D2E10',
  summary: '#1F4DAD',
  onSummary: '#FFFFFF',
  summaryTrack: '#FFFFFF47',
  onSummaryButton: '#0B3A94',
  inverseSurface: '#EEF1F7',
  inverseOnSurface: '#141A26',
  inversePrimary: '#1550C4',
  pressed: '#EEF1F714',
  scrim: '#000000A6',
  viewerBackground: '#000000',
  onViewerBackground: '#FFFFFF',
  illustrationPaper: '#EEF1F7',
  illustrationAccent: '#4C86F5',
  illustrationLine: '#BCC9E4',
  illustrationGround: '#9EA8BC',
  illustrationYellow: '#FFC55C',
  illustrationGreen: '#62D6A0',
  illustrationPurple: '#B897F5',
};

export type ColorPair = { background: string; foreground: string };

/** The meaning of a tinted element, such as a badge, an icon tile or a banner. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

export function createTones(colors: Colors): Record<Tone, ColorPair> {
  return {
    primary: {
      background: colors.primaryContainer,
      foreground: colors.onPrimaryContainer,
    },
    success: {
      background: colors.successContainer,
      foreground: colors.success,
    },
    warning: {
      background: colors.warningContainer,
      foreground: colors.warning,
    },
    error: { background: colors.errorContainer, foreground: colors.error },
    neutral: {
      background: colors.surfaceVariant,
      foreground: colors.onSurfaceVariant,
    },
  };
}
