import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { RowValue } from '@/components/row-value';
import { Section } from '@/components/section';
import type { Debt } from '@/domain/debts';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useHome, useMembers } from '@/state/hooks/use-home';

import { Footnote } from './footnote';

function ClosingDebtRow({ debt }: { debt: Debt }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatMoney } = useFormatters();
  const { currency } = useHome();
  const getMemberName = useMemberName();
  const isPaying = debt.fromUserId === useMembers().myId;
  const counterpartyId = isPaying ? debt.toUserId : debt.fromUserId;

  return (
    <ListRow
      title={t(isPaying ? 'leave.youPay' : 'leave.paysYou', {
        name: getMemberName(counterpartyId),
      })}
      leading={<MemberAvatar userId={counterpartyId} />}
      trailing={
        <RowValue
          value={formatMoney(debt.amountMinor, currency)}
          color={isPaying ? 'error' : 'success'}
        />
      }
    />
  );
}

export function ClosingDebtSection({
  debts,
}: {
  debts: readonly Debt[];
}): ReactElement {
  const { t } = useTranslation('homes');

  return (
    <Section title={t('leave.balanceTitle')}>
      <RowGroup>
        {debts.map((debt) => (
          <ClosingDebtRow key={debt.fromUserId + debt.toUserId} debt={debt} />
        ))}
      </RowGroup>
      <Footnote>{t('leave.balanceHint', { count: debts.length })}</Footnote>
    </Section>
  );
}
