import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

const LEVELS = [1, 2, 3] as const;

export function DifficultyDots({
  difficulty,
}: {
  difficulty: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const currentLevel =
    LEVELS.find((level) => level === difficulty) ?? LEVELS[0];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`difficulty.level${currentLevel}`)}
      style={styles.dots}
    >
      {LEVELS.map((level) => (
        <View
          key={level}
          style={[
            styles.dot,
            isLargeText && styles.largeDot,
            level <= currentLevel && styles.filled,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  dots: {
    flexDirection: 'row',
    gap: spacing.xs - 1,
    paddingHorizontal: 1,
    paddingVertical: spacing.sm - spacing.xxs,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  largeDot: { width: 10, height: 10 },
  filled: { backgroundColor: colors.primary },
}));
