import type { Expense, ExpenseSeries } from '@/api/types';
import { useRow } from '@/state/hooks/use-rows';

/** Returns the series of `expense`, unless it has none or it was stopped. */
export function useOngoingSeries(expense: Expense): ExpenseSeries | undefined {
  const series = useRow('expenseSeries', expense.seriesId);
  return series?.deletedAt === null ? series : undefined;
}
