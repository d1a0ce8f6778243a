import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

type ProgressBarProps = {
  label: string;
  /** A fraction that is clamped to the range from 0 to 1. */
  progress: number;
  variant?: 'primary' | 'success' | 'error' | 'onSummary';
};

export function ProgressBar({
  label,
  progress,
  variant = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Number.isNaN(progress)
    ? 0
    : Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, variant === 'onSummary' && styles.summaryTrack]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[variant] },
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  track: {
    height: 8,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
  summaryTrack: { backgroundColor: colors.summaryTrack },
  fill: { height: '100%', borderRadius: radius.full },
}));
