import { useFormatters } from '@/i18n/use-formatters';

import { useCurrentTime } from './use-current-time';

/** Returns the age of an ISO instant as text, updated every minute. */
export function useTimeAgo(instant: string): string {
  return useFormatters().formatTimeAgo(instant, useCurrentTime());
}
