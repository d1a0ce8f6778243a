import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './action';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

type ButtonColors = { background?: ColorName; foreground: ColorName };

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'onPrimaryContainer' },
  text: { foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  dangerText: { foreground: 'error' },
  inverse: { background: 'inverseSurface', foreground: 'inverseOnSurface' },
  onSummary: { background: 'onSummary', foreground: 'onSummaryButton' },
} as const satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

type ButtonProps = Action & {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): ButtonColors {
  const enabledColors: ButtonColors = VARIANT_COLORS[variant];
  if (!isDisabled) {
    return enabledColors;
  }
  return {
    background: enabledColors.background && 'surfaceVariant',
    foreground: 'onSurfaceVariant',
  };
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { background, foreground } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={style}
    >
      <View
        style={[
          styles.container,
          isCompact && styles.compact,
          isCompact && isLargeText && styles.largeCompact,
          background
            ? { backgroundColor: colors[background] }
            : styles.borderless,
        ]}
      >
        {isLoading && (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        )}
        {icon && !isLoading && !isLargeText && (
          <Icon
            name={icon}
            size={isCompact ? 16 : 20}
            color={colors[foreground]}
          />
        )}
        <AppText
          variant={isCompact ? 'label' : 'row'}
          weight={background ? 'bold' : 'semibold'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ spacing, radius, size }) => ({
  container: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: {
    minHeight: size.compactControl,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  // Large text fills the touch target, which otherwise separates wrapped buttons.
  largeCompact: { marginVertical: spacing.xs },
  borderless: { minHeight: size.touchTarget },
  label: { flexShrink: 1 },
}));
