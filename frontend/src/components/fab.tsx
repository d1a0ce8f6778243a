import type { ReactElement } from 'react';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './action';
import { Icon } from './icon';
import { Touchable } from './touchable';
import { useBottomInset } from './use-bottom-inset';

/** The main action of a screen. The scrolling body beneath it needs `hasFab`. */
export function Fab({
  label,
  onPress,
  icon = 'plus',
}: Omit<Action, 'isDisabled'>): ReactElement {
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.fab, { bottom: bottomInset + spacing.lg }]}
    >
      <Icon name={icon} size={28} color={colors.onPrimary} />
    </Touchable>
  );
}

const useStyles = createStylesHook(
  ({ colors, spacing, radius, size, shadow }) => ({
    fab: {
      position: 'absolute',
      right: spacing.lg,
      width: size.fab,
      height: size.fab,
      alignItems: 'center',
      borderRadius: radius.fab,
      backgroundColor: colors.primary,
      boxShadow: shadow.floating,
    },
  }),
);
