import { useMemo } from 'react';

import { useMemberAbsences } from '@/household/use-member-absences';
import { useRows } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

import {
  type DateRange,
  type EntriesByDate,
  groupEntriesByDate,
} from './calendar-entries';

export function useCalendarEntries({
  firstDate,
  lastDate,
}: DateRange): EntriesByDate {
  const absences = useMemberAbsences();
  const events = useRows('events');
  const chores = useRows('chores');
  const completions = useRows('choreCompletions');
  const today = useToday();

  return useMemo(
    () =>
      groupEntriesByDate(
        { absences, events, chores, completions },
        { firstDate, lastDate },
        today,
      ),
    [absences, chores, completions, events, firstDate, lastDate, today],
  );
}
