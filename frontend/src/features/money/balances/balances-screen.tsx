import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { GroupedList } from '@/components/grouped-list';
import { Screen } from '@/components/screen';
import type { Balance } from '@/domain/balances';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useBalances, useMembers } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { BalanceBreakdown } from './balance-breakdown';

function hasActivity(balance: Balance): boolean {
  const { paidMinor, shareMinor, sentMinor, receivedMinor } = balance;
  return paidMinor + shareMinor + sentMinor + receivedMinor > 0;
}

export function BalancesScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { all } = useBalances();
  const { findMember } = useMembers();
  const { refreshHome } = useRefresh();

  function isFormer({ userId }: Balance): boolean {
    return findMember(userId)?.isFormer ?? true;
  }

  const sections = [
    {
      key: 'current',
      header: { title: t('balances.current') },
      items: all.filter((balance) => !isFormer(balance)),
    },
    {
      key: 'former',
      header: { title: t('balances.former') },
      items: all.filter(isFormer).filter(hasActivity),
    },
  ].filter(({ items }) => items.length > 0);

  return (
    <Screen title={t('balances.title')} leading="back">
      <HomeContent>
        <GroupedList
          sections={sections}
          getItemKey={(balance) => balance.userId}
          renderItem={(balance) => <BalanceBreakdown balance={balance} />}
          onRefresh={refreshHome}
          header={<HomeStatus />}
          footer={
            <AppText variant="caption" align="center">
              {t('balances.simplification')}
            </AppText>
          }
        />
      </HomeContent>
    </Screen>
  );
}
