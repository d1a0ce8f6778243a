import type { PlainDate } from '@/domain/dates';

import { useUserSession } from '../contexts';
import { useObservable } from './use-observable';

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): PlainDate {
  return useObservable(useUserSession().today);
}
