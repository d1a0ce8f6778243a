import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon';

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isLarge?: boolean;
};

export function Badge({
  label,
  tone = 'primary',
  icon,
  isLarge = false,
}: BadgeProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  const styles = useStyles();

  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText
        variant={isLarge ? 'label' : 'small'}
        weight="bold"
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radius }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
}));
