import { useMemo } from 'react';

import type { ExpenseSeries } from '@/api/types';
import { compareStrings } from '@/domain/text';
import { useRows } from '@/state/hooks/use-rows';

function compareByNextRun(left: ExpenseSeries, right: ExpenseSeries): number {
  return (
    compareStrings(left.nextRunOn, right.nextRunOn) ||
    compareStrings(left.id, right.id)
  );
}

/** Returns the series that were not stopped, by status and then by next date. */
export function useSortedSeries(): Record<
  ExpenseSeries['status'],
  ExpenseSeries[]
> {
  const rows = useRows('expenseSeries');
  return useMemo(() => {
    const sortedRows = [...rows].sort(compareByNextRun);
    return {
      active: sortedRows.filter(({ status }) => status === 'active'),
      paused: sortedRows.filter(({ status }) => status === 'paused'),
    };
  }, [rows]);
}
