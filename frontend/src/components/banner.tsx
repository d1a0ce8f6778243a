import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './action';
import { AppText } from './app-text';
import { Icon } from './icon';
import type { IconName } from './icon';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

type BannerProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Pick<Action, 'label' | 'onPress'>;
};

export function Banner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
}: BannerProps): ReactElement {
  const { background, foreground } = useTheme().tones[tone];
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const hasIcon = !isLargeText && !(isNarrow && action);
  const textColor = { color: foreground };
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={isLargeText ? styles.stackedAction : styles.action}
    >
      <AppText
        variant="label"
        weight="bold"
        align={isLargeText ? 'left' : 'right'}
        style={textColor}
      >
        {action.label}
      </AppText>
    </Touchable>
  );

  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      {hasIcon && <Icon name={icon} size={22} color={foreground} />}
      <View style={styles.body}>
        <View accessible role="status" style={styles.text}>
          {title ? (
            <AppText variant="label" weight="bold" style={textColor}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="label" weight="regular" style={textColor}>
              {message}
            </AppText>
          ) : null}
        </View>
        {isLargeText && actionButton}
      </View>
      {!isLargeText && actionButton}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
  },
  body: { flex: 1 },
  text: { paddingVertical: spacing.md },
  stackedAction: { marginTop: -spacing.sm, marginBottom: spacing.xs },
  action: { maxWidth: '35%' },
}));
