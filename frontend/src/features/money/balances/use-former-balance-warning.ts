import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useMemberName } from '@/household/use-member-name';
import { useMembers } from '@/state/hooks/use-home';

import { useHomeCurrency } from '../use-home-currency';
import { calculateNetChanges } from './net-changes';
import type { LedgerRow, NetChange } from './net-changes';
import { useNetBalance } from './use-net-balance';

interface RowChange {
  before: LedgerRow;
  after: LedgerRow;
  confirmLabel: string;
}

/**
 * Returns a function that asks for confirmation if a change moves a former member's balance, and
 * resolves to whether the change may proceed.
 */
export function useFormerBalanceWarning(): (
  change: RowChange,
) => Promise<boolean> {
  const { t } = useTranslation('money');
  const confirm = useConfirm();
  const { findMember } = useMembers();
  const { formatAmount } = useHomeCurrency();
  const getMemberName = useMemberName();
  const getNetBalance = useNetBalance();

  function describeOutcome({ userId, changeMinor }: NetChange): string {
    const name = getMemberName(userId);
    const netMinor = getNetBalance(userId) + changeMinor;
    if (netMinor === 0) return t('formerBalance.isSettled', { name });
    return t(netMinor > 0 ? 'formerBalance.isOwed' : 'formerBalance.owes', {
      name,
      amount: formatAmount(Math.abs(netMinor)),
    });
  }

  return async ({ before, after, confirmLabel }) => {
    const outcomes = calculateNetChanges(before, after)
      .filter(({ userId }) => findMember(userId)?.isFormer)
      .map(describeOutcome);
    if (outcomes.length === 0) return true;
    return confirm({
      title: t('formerBalance.title'),
      message: [...outcomes, t('formerBalance.consequence')].join(' '),
      confirmLabel,
      isDestructive: Boolean(after.deletedAt),
    });
  };
}
