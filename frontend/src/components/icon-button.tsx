import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';

export type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'tonal';
  /** Overrides the icon color of the variant. */
  color?: ColorName;
  isDisabled?: boolean;
  /** Makes the button a toggle with this state. */
  isChecked?: boolean;
  /** Shows an unread dot. `label` must state its meaning too. */
  hasDot?: boolean;
};

const ICON_COLORS = {
  plain: 'onSurface',
  filled: 'onPrimary',
  tonal: 'onPrimaryContainer',
} as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  isDisabled = false,
  isChecked,
  hasDot = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.container, styles[variant]]}>
        <Icon name={icon} color={colors[color]} />
        {hasDot && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, radius, opacity }) => ({
  target: { alignItems: 'center' },
  container: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  disabled: { opacity: opacity.disabled },
  dot: {
    position: 'absolute',
    top: 4,
    right: 3,
    width: 12,
    height: 12,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.error,
  },
}));
