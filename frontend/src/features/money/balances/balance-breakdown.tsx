import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { Balance } from '@/domain/balances';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { useHomeCurrency } from '../use-home-currency';
import { NetRow } from './net-row';

/** A member's net balance above the four signed terms that add up to it. */
export function BalanceBreakdown({
  balance,
}: {
  balance: Balance;
}): ReactElement {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatSignedAmount } = useHomeCurrency();
  const terms = [
    { label: t('balances.paid'), amountMinor: balance.paidMinor },
    { label: t('balances.share'), amountMinor: -balance.shareMinor },
    { label: t('balances.sent'), amountMinor: balance.sentMinor },
    { label: t('balances.received'), amountMinor: -balance.receivedMinor },
  ];

  return (
    <View>
      <NetRow userId={balance.userId} netMinor={balance.netMinor} />
      <View style={styles.terms}>
        {terms.map(({ label, amountMinor }) => (
          <View key={label} accessible style={!isLargeText && styles.term}>
            <AppText variant="caption">{label}</AppText>
            <AppText
              variant="caption"
              color={amountMinor === 0 ? 'onSurfaceVariant' : 'onSurface'}
              isTabular
            >
              {formatSignedAmount(amountMinor)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  terms: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  term: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
