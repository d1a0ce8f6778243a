import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon';
import type { SelectProps } from './option';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Without it, the chip only displays information. */
  onPress?: () => void;
  /** Makes the chip a toggle with this state. */
  isSelected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  /** The colors of a chip that is not selected. */
  tone?: Tone;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  icon,
  trailing,
  onPress,
  isSelected,
  role,
  tone,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const tint = isSelected ? tones.primary : tone && tones[tone];
  const foreground = tint?.foreground ?? colors.onSurface;
  const visibleIcon = isSelected ? 'check' : icon;
  const content = (
    <View
      style={[
        styles.chip,
        isLargeText ? styles.largeChip : isNarrow && styles.narrowChip,
        tint && {
          backgroundColor: tint.background,
          borderColor: tint.background,
        },
      ]}
    >
      {visibleIcon && <Icon name={visibleIcon} size={15} color={foreground} />}
      <AppText variant="label" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
      {trailing}
    </View>
  );

  if (!onPress) {
    return <View style={styles.staticTarget}>{content}</View>;
  }
  return (
    <Touchable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-label={accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.label}
    >
      {content}
    </Touchable>
  );
}

type ChipRowProps = PropsWithChildren<{
  layout?: 'wrap' | 'center' | 'scroll';
}>;

export function ChipRow({
  layout = 'wrap',
  children,
}: ChipRowProps): ReactElement {
  const styles = useStyles();

  if (layout === 'scroll') {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.row, layout === 'center' && styles.centered]}>
      {children}
    </View>
  );
}

export function ChipSelect<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius, size }) => ({
  chip: {
    minHeight: size.compactControl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.chip,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  largeChip: { marginVertical: spacing.xs, paddingVertical: spacing.xs },
  narrowChip: { paddingHorizontal: spacing.sm - 1 },
  label: { flexShrink: 1 },
  staticTarget: { flexShrink: 1, paddingVertical: spacing.xs },
  // The negative margins cancel the part of the touch target that extends past the visible chip.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scroll: {
    flexGrow: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  centered: { justifyContent: 'center' },
}));
