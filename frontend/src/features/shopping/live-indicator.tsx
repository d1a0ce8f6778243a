import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { useIsOffline } from '@/state/hooks/use-sync-status';
import { createStylesHook } from '@/theme/create-styles-hook';

/** Shown while other members' changes reach this device. */
export function LiveIndicator(): ReactElement | null {
  const { t } = useTranslation('shopping');
  const styles = useStyles();

  if (useIsOffline()) {
    return null;
  }
  return (
    <View style={styles.indicator}>
      <View style={styles.dot} />
      <AppText variant="label" color="success">
        {t('live')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: {
    width: 6,
    height: 6,
    borderRadius: radius.full,
    backgroundColor: colors.success,
  },
}));
