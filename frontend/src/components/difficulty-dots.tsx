import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

const LEVELS = [1, 2, 3] as const;

export function DifficultyDots({
  difficulty,
}: {
  difficulty: number;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
          style={[styles.dot, level <= currentLevel && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  dots: { flexDirection: 'row', gap: spacing.xs - 1, paddingHorizontal: 1 },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  filled: { backgroundColor: colors.primary },
}));
