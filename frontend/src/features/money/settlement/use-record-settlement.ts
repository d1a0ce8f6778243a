import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/types';
import { useConfirm } from '@/components/confirm-provider';
import { useToast } from '@/components/use-toast';
import type { Debt } from '@/domain/debts';
import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { useRow, useRows } from '@/state/hooks/use-rows';
import { useWrites } from '@/state/hooks/use-writes';

import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';
import { findDuplicateSettlement } from './duplicate-settlement';
import { getSettlementDate } from './settlement-date';

interface SettlementRecorder {
  /** Whether the home's rows include the settlement. */
  isRecorded: boolean;
  /** Resolves to false if the user cancels at the duplicate warning. */
  recordSettlement: (payment: Debt) => Promise<boolean>;
}

/** Records one settlement. */
export function useRecordSettlement(): SettlementRecorder {
  const { t } = useTranslation('money');
  const { haptics } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const { formatDate } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const { describePayment, getInlineName } = useMemberPhrases();
  const { enqueueWrites, generateId } = useWrites();
  const settlements = useRows('settlements');
  const [id] = useState(generateId);
  const isRecorded = useRow('settlements', id) !== undefined;

  function confirmDuplicate(duplicate: Settlement): Promise<boolean> {
    return confirm({
      title: t('settlement.duplicate.title'),
      message: t('settlement.duplicate.message', {
        payment: describePayment(duplicate),
        amount: formatAmount(duplicate.amountMinor),
        date: formatDate(getSettlementDate(duplicate)),
        name: getInlineName(duplicate.createdBy),
      }),
      confirmLabel: t('settlement.duplicate.confirm'),
    });
  }

  async function recordSettlement(payment: Debt): Promise<boolean> {
    const duplicate = findDuplicateSettlement(settlements, payment, Date.now());
    if (duplicate && !(await confirmDuplicate(duplicate))) return false;

    await enqueueWrites({ type: 'createSettlement', body: { id, ...payment } });
    haptics.playSuccess();
    toast.showUndo(t('settlement.recorded'), () =>
      enqueueWrites({ type: 'deleteRow', collection: 'settlements', id }),
    );
    return true;
  }

  return { isRecorded, recordSettlement };
}
