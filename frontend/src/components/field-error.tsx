import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

type FieldErrorProps = { message: string | undefined; isCentered?: boolean };

/** Shows and announces `message` below a field. Renders nothing without one. */
export function FieldError({
  message,
  isCentered = false,
}: FieldErrorProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  return (
    <View
      accessible
      role="alert"
      style={[styles.error, isCentered && styles.centered]}
    >
      <Icon name="alert-circle-outline" size={16} color={colors.error} />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  error: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  centered: { justifyContent: 'center' },
  message: { flexShrink: 1 },
}));
