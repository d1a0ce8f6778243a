import type { ExpenseCategory, ExpenseRepeatRule } from '@/api/types';
import { formatAmountInput, type AmountFormat } from '@/domain/amount';
import type { PlainDate } from '@/domain/dates';

import type { Cost } from './cost';
import { createEqualDraft, fillAmounts, type SplitDraft } from './split-draft';

export interface ReceiptDraft {
  /** A newly picked photo, which replaces the stored one. */
  pickedUri: string | null;
  isStoredRemoved: boolean;
}

export interface ExpenseFormValues {
  amount: string;
  title: string;
  category: ExpenseCategory;
  payerId: string;
  date: PlainDate;
  repeatRule: ExpenseRepeatRule;
  split: SplitDraft;
  receipt: ReceiptDraft;
}

export const UNCHANGED_RECEIPT: ReceiptDraft = {
  pickedUri: null,
  isStoredRemoved: false,
};

/** Returns the form values of a saved row, whose shares must be in join order. */
export function toFormValues(
  cost: Cost,
  schedule: Pick<ExpenseFormValues, 'date' | 'repeatRule'>,
  format: AmountFormat,
): ExpenseFormValues {
  const equalDraft = createEqualDraft(cost.shares.map(({ userId }) => userId));
  return {
    ...schedule,
    amount: formatAmountInput(cost.amountMinor, format),
    title: cost.title,
    category: cost.category,
    payerId: cost.payerId,
    split:
      cost.splitMode === 'equal'
        ? equalDraft
        : fillAmounts(equalDraft, cost.shares, format),
    receipt: UNCHANGED_RECEIPT,
  };
}
