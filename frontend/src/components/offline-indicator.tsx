import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { Icon } from './icon';

export function OfflineIndicator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="status" style={styles.indicator}>
      <Icon name="cloud-off-outline" size={15} />
      <AppText variant="caption" style={styles.text}>
        {t('offline')}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  indicator: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flexShrink: 1 },
}));
