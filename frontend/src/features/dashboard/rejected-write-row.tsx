import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { useTimeAgo } from '@/household/use-time-ago';
import { useErrorMessage } from '@/i18n/use-error-message';
import type { Collection } from '@/state/rows/table';
import type { RejectedWrite } from '@/state/writes/queue-summary';
import { createStylesHook } from '@/theme/create-styles-hook';

const COLLECTION_ICONS: Record<Collection, IconName> = {
  chores: 'broom',
  choreCompletions: 'broom',
  absences: 'umbrella-beach-outline',
  expenses: 'wallet-outline',
  expenseSeries: 'wallet-outline',
  settlements: 'wallet-outline',
  shoppingItems: 'cart-outline',
  events: 'calendar-blank-outline',
  announcements: 'bullhorn-outline',
};

type RejectedWriteRowProps = {
  rejectedWrite: RejectedWrite;
  onRetry: () => void;
  onDiscard: () => void;
};

export function RejectedWriteRow({
  rejectedWrite: { write, collection, title, code, createdAt, dependentCount },
  onRetry,
  onDiscard,
}: RejectedWriteRowProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const operation =
    'collection' in write
      ? t(`rejected.writes.${write.type}`, {
          noun: t(`rejected.nouns.${write.collection}`),
        })
      : t(`rejected.writes.${write.type}`);
  const time = useTimeAgo(createdAt);
  const description = title ?? operation;

  return (
    <View style={styles.row}>
      <IconTile
        icon={collection ? COLLECTION_ICONS[collection] : 'home-outline'}
        tone="error"
      />
      <View style={styles.body}>
        <View>
          {/* Complete and selectable, since it can be the only copy of a long announcement. */}
          <AppText variant="row" selectable>
            {description}
          </AppText>
          <AppText variant="caption">
            {title === null ? time : t('rejected.details', { operation, time })}
          </AppText>
        </View>
        <AppText variant="label" weight="regular" color="error">
          {code === 'read_only'
            ? t('rejected.readOnlyReason')
            : getErrorMessage({ code })}
        </AppText>
        {dependentCount > 0 && (
          <AppText variant="caption">
            {t('rejected.dependents', { count: dependentCount })}
          </AppText>
        )}
        <View style={styles.actions}>
          <Button
            isCompact
            variant="text"
            label={t('common:discard')}
            accessibilityLabel={t('rejected.discardLabel', { description })}
            onPress={onDiscard}
          />
          <Button
            isCompact
            variant="tonal"
            label={t('common:retry')}
            accessibilityLabel={t('rejected.retryLabel', { description })}
            onPress={onRetry}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
}));
