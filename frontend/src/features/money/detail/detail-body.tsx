import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Expense, Settlement } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { ScrollBody } from '@/components/scroll-body';
import { HomeStatus } from '@/household/home-status';
import { RowStatus } from '@/household/row-status';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_SCALED_AMOUNT_LENGTH } from '@/theme/typography';

import { useHomeCurrency } from '../use-home-currency';
import { DeletionButton } from './deletion-button';

type DetailBodyProps = PropsWithChildren<{
  collection: 'expenses' | 'settlements';
  row: Expense | Settlement;
  /** Shown above the title. */
  graphic: ReactNode;
  title: string;
  caption: string;
}>;

/** The layout that the details of an expense and of a settlement share. */
export function DetailBody({
  collection,
  row,
  graphic,
  title,
  caption,
  children,
}: DetailBodyProps): ReactElement {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const { formatAmount } = useHomeCurrency();
  const { refreshHome } = useRefresh();
  const amountText = formatAmount(row.amountMinor);
  const isDeleted = row.deletedAt !== null;
  const deletionButton = <DeletionButton collection={collection} row={row} />;

  return (
    <ScrollBody onRefresh={refreshHome}>
      <HomeStatus />
      {isDeleted && (
        <Banner
          tone="warning"
          icon="trash-can-outline"
          title={t('deleted')}
          message={t('detail.notCounted')}
        />
      )}
      {isDeleted && deletionButton}
      <View style={styles.heading}>
        {graphic}
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          align="center"
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="amount"
          align="center"
          color={isDeleted ? 'onSurfaceVariant' : 'onSurface'}
          allowFontScaling={amountText.length <= MAX_SCALED_AMOUNT_LENGTH}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isDeleted && styles.struckThrough}
        >
          {amountText}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {caption}
        </AppText>
        <RowStatus collection={collection} id={row.id} />
      </View>
      {children}
      {!isDeleted && deletionButton}
    </ScrollBody>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs },
  title: { paddingTop: spacing.sm },
  struckThrough: { textDecorationLine: 'line-through' },
}));
