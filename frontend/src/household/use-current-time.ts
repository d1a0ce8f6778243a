import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/services/services-context';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the device's time, updated every minute while the screen is focused. */
export function useCurrentTime(): Date {
  const { connectivity } = useServices();
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      function updateTime(): void {
        setNow(new Date());
      }

      updateTime();
      const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
      const unsubscribe = connectivity.onForeground(updateTime);
      return () => {
        clearInterval(intervalId);
        unsubscribe();
      };
    }, [connectivity]),
  );

  return now;
}
