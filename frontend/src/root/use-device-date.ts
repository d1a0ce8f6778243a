import { useEffect, useState } from 'react';

import { systemClock } from '@/api/clock';
import type { PlainDate } from '@/domain/dates';
import type { Services } from '@/services/services';
import { useObservable } from '@/state/hooks/use-observable';
import { CurrentDate } from '@/state/session/current-date';

/** Like `useToday`, for the providers above the session. */
export function useDeviceDate({ connectivity }: Services): PlainDate {
  const [currentDate] = useState(() => new CurrentDate(systemClock));

  useEffect(() => {
    currentDate.startTimer();
    const unsubscribe = connectivity.onForeground(() =>
      currentDate.startTimer(),
    );
    return () => {
      unsubscribe();
      currentDate.stopTimer();
    };
  }, [connectivity, currentDate]);

  return useObservable(currentDate);
}
