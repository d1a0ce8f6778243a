import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/summary-card';
import { useFormatters } from '@/i18n/use-formatters';
import { useBalances, useHome } from '@/state/hooks/use-home';

import { useShortMemberName } from './use-short-member-name';
import { useWriteGuard } from './use-write-guard';

type BalanceSummaryProps = {
  /** Adds the counterparties, "Settle up" and a link to Money, for a screen that does not list the debts. */
  hasAction?: boolean;
};

/** The user's net balance in the open home. */
export function BalanceSummary({
  hasAction = false,
}: BalanceSummaryProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatMoney, formatNameList } = useFormatters();
  const { currency } = useHome();
  const { mine, debts } = useBalances();
  const getMemberName = useShortMemberName();
  const guardWrite = useWriteGuard();

  const value = formatMoney(Math.abs(mine.netMinor), currency);
  const onPress = hasAction
    ? () => navigation.navigate('Tabs', { screen: 'Money' })
    : undefined;
  if (mine.netMinor === 0) {
    return (
      <SummaryCard
        label={t('summary.settled')}
        value={value}
        caption={hasAction ? t('summary.settledCaption') : undefined}
        onPress={onPress}
      />
    );
  }

  const direction = mine.netMinor > 0 ? 'owed' : 'owing';
  const label = t(`summary.${direction}.label`);
  if (!hasAction) {
    return <SummaryCard label={label} value={value} />;
  }

  const counterpartyNames = debts.flatMap(({ fromUserId, toUserId }) => {
    if (fromUserId === mine.userId) return [getMemberName(toUserId)];
    return toUserId === mine.userId ? [getMemberName(fromUserId)] : [];
  });
  return (
    <SummaryCard
      label={label}
      value={value}
      caption={t(`summary.${direction}.names`, {
        names: formatNameList(counterpartyNames),
      })}
      onPress={onPress}
      action={{
        label: t('settleUp'),
        onPress: () => guardWrite(() => navigation.navigate('SettleUp')),
      }}
    />
  );
}
