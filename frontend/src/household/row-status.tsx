import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { PendingSync } from '@/components/pending-sync';
import { useRowStatus } from '@/state/hooks/use-rows';
import type { Collection } from '@/state/rows/table';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

type RowStatusProps = {
  collection: Collection;
  id: string;
  isIconOnly?: boolean;
};

function RejectedMarker({
  isIconOnly,
}: Pick<RowStatusProps, 'isIconOnly'>): ReactElement {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const styles = useStyles();
  const label = t('rejected.title');

  if (isIconOnly) {
    return (
      <Icon name="alert-circle" size={18} color={colors.error} label={label} />
    );
  }
  return (
    <View style={styles.marker}>
      <Icon name="alert-circle" size={14} color={colors.error} />
      <AppText variant="caption" color="error">
        {label}
      </AppText>
    </View>
  );
}

/** Marks a row that has a queued or rejected write. A synced row has no marker. */
export function RowStatus({
  collection,
  id,
  isIconOnly,
}: RowStatusProps): ReactElement | null {
  switch (useRowStatus(collection, id)) {
    case 'synced':
      return null;
    case 'pending':
      return <PendingSync isIconOnly={isIconOnly} />;
    case 'rejected':
      return <RejectedMarker isIconOnly={isIconOnly} />;
  }
}

const useStyles = createStylesHook(({ spacing }) => ({
  marker: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
