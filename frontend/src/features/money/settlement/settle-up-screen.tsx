import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { HomeContent } from '@/household/home-content';
import type { ScreenProps } from '@/navigation/params';
import { useBalances, useMembers } from '@/state/hooks/use-home';

import { proposeParties } from './parties';
import { SettlementForm } from './settlement-form';

export function SettleUpScreen({
  navigation,
  route: { params: { fromUserId, toUserId, amountMinor } = {} },
}: ScreenProps<'SettleUp'>): ReactElement {
  const { t } = useTranslation('money');
  const { current, myId } = useMembers();
  const { debts } = useBalances();
  const memberIds = current.map(({ userId }) => userId);
  const parties =
    fromUserId && toUserId
      ? { fromUserId, toUserId }
      : proposeParties(debts, myId, memberIds);

  if (parties) {
    return (
      <SettlementForm
        initialParties={parties}
        initialAmountMinor={amountMinor}
      />
    );
  }
  return (
    <Screen title={t('settleUp')} leading="close">
      <HomeContent>
        <ScrollBody>
          <EmptyState
            illustration="money"
            title={t('settlement.alone.title')}
            message={t('settlement.alone.message')}
            action={{
              label: t('settlement.alone.action'),
              onPress: () => navigation.replace('HomeSettings'),
            }}
          />
        </ScrollBody>
      </HomeContent>
    </Screen>
  );
}
