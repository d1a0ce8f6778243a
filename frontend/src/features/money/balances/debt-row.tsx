import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import type { Debt } from '@/domain/debts';
import { MemberAvatar } from '@/household/member-avatar';
import { useWriteGuard } from '@/household/use-write-guard';
import { useMembers } from '@/state/hooks/use-home';
import type { ColorName } from '@/theme/colors';

import { isParty } from '../settlement/parties';
import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';

function getAmountColor(debt: Debt, myId: string): ColorName {
  if (debt.toUserId === myId) return 'success';
  return debt.fromUserId === myId ? 'error' : 'onSurfaceVariant';
}

export function DebtRow({ debt }: { debt: Debt }): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const { myId, isAdmin, findMember } = useMembers();
  const { formatAmount } = useHomeCurrency();
  const guardWrite = useWriteGuard();
  const title = useMemberPhrases().describeDebt(debt);
  const avatarUserId =
    debt.fromUserId === myId ? debt.toUserId : debt.fromUserId;

  return (
    <ListRow
      title={title}
      leading={<MemberAvatar userId={avatarUserId} />}
      subtitle={
        <>
          <AppText
            variant="label"
            weight="bold"
            color={getAmountColor(debt, myId)}
            isTabular
          >
            {formatAmount(debt.amountMinor)}
          </AppText>
          {findMember(avatarUserId)?.isFormer && (
            <AppText variant="caption">{t('common:formerMember')}</AppText>
          )}
        </>
      }
      trailingControl={
        (isAdmin || isParty(debt, myId)) && (
          <Button
            isCompact
            variant="tonal"
            label={t('settleUp')}
            accessibilityLabel={t('debts.settleLabel', { debt: title })}
            onPress={() =>
              guardWrite(() => navigation.navigate('SettleUp', debt))
            }
          />
        )
      }
    />
  );
}
