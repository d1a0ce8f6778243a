import type { Expense, ExpensePatch } from '@/api/types';
import { getChangedFields } from '@/domain/changed-fields';

import { SPLIT_FIELDS } from './cost';
import type { ExpenseFormResult } from './expense-schema';

/** Returns the fields that differ from `original`, whose shares must be in join order. */
export function createExpensePatch(
  original: Expense,
  { cost, date, repeatRule, receipt }: ExpenseFormResult,
): ExpensePatch {
  return {
    ...getChangedFields(original, { ...cost, date }, [SPLIT_FIELDS]),
    ...(repeatRule !== 'none' && { repeatRule }),
    ...(receipt.isStoredRemoved && { receiptRef: null }),
  };
}
