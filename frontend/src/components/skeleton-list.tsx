import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '@/theme/create-styles-hook';

import { RowGroup } from './row-group';

type SkeletonListProps = { rowCount?: number; hasSummary?: boolean };

/** The loading placeholder of a list. Reanimated skips the pulse when reduced motion is on. */
export function SkeletonList({
  rowCount = 5,
  hasSummary = false,
}: SkeletonListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <Animated.View style={[styles.list, pulseStyle]}>
        {hasSummary && <View style={styles.summary} />}
        <View style={[styles.line, styles.heading]} />
        <RowGroup>
          {Array.from({ length: rowCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.circle} />
              <View style={styles.lines}>
                <View
                  style={[
                    styles.line,
                    index % 2 === 0 ? styles.longTitle : styles.shortTitle,
                  ]}
                />
                <View style={[styles.line, styles.subtitle]} />
              </View>
            </View>
          ))}
        </RowGroup>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius, size }) => ({
  list: { gap: spacing.md },
  summary: {
    height: 96,
    borderRadius: radius.summary,
    backgroundColor: colors.surfaceVariant,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  circle: {
    width: size.compactControl,
    height: size.compactControl,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    height: 12,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  heading: { width: 110, marginTop: spacing.sm, marginLeft: spacing.xs },
  longTitle: { width: '70%' },
  shortTitle: { width: '50%' },
  subtitle: { width: '32%', height: 9 },
}));
