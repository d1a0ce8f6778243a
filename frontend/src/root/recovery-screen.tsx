import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { createStylesHook } from '@/theme/create-styles-hook';

/** It cannot use `Screen`, because the navigator is unmounted while this shows. */
export function RecoveryScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingBottom: 2 * spacing.xxl,
  },
}));
