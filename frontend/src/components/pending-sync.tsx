import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { Icon } from './icon';

/** Marks a row that has a queued write. */
export function PendingSync({
  isIconOnly = false,
}: {
  isIconOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (isIconOnly) {
    return (
      <Icon name="cloud-upload-outline" size={18} label={t('pendingSync')} />
    );
  }
  return (
    <View style={styles.marker}>
      <Icon name="cloud-upload-outline" size={14} />
      <AppText variant="caption">{t('pendingSync')}</AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
