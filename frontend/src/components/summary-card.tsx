import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_SCALED_AMOUNT_LENGTH } from '@/theme/typography';

import type { Action } from './action';
import { AppText } from './app-text';
import { Button } from './button';
import { ProgressBar } from './progress-bar';
import { Touchable } from './touchable';

/** A longer value does not fit one line of a small phone in the `amount` variant. */
const MAX_FULL_SIZE_LENGTH = 13;

type SummaryCardProps = {
  label: string;
  value: string;
  caption?: string;
  /** A fraction from 0 to 1. */
  progress?: number;
  action?: Action;
  /** Makes the text a button beside `action`. */
  onPress?: () => void;
};

export function SummaryCard({
  label,
  value,
  caption,
  progress,
  action,
  onPress,
}: SummaryCardProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      <AppText variant="caption" color="onSummary">
        {label}
      </AppText>
      <AppText
        variant="amount"
        color="onSummary"
        allowFontScaling={value.length <= MAX_SCALED_AMOUNT_LENGTH}
        style={value.length > MAX_FULL_SIZE_LENGTH && styles.longValue}
      >
        {value}
      </AppText>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar variant="onSummary" label={label} progress={progress} />
        </View>
      )}
      {caption ? (
        <AppText variant="caption" color="onSummary">
          {caption}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={styles.card}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.text}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.text}>
          {content}
        </View>
      )}
      {action && <Button {...action} variant="onSummary" isCompact />}
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, spacing, radius, typography }) => ({
    card: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.md,
      rowGap: spacing.xs,
      paddingHorizontal: spacing.xl,
      paddingVertical: spacing.lg,
      borderRadius: radius.summary,
      backgroundColor: colors.summary,
    },
    text: { flexGrow: 1, flexShrink: 1 },
    longValue: { fontSize: typography.headline.fontSize },
    progress: { paddingVertical: spacing.sm },
  }),
);
