import type { EventType } from '@/api/types';
import type { IconName } from '@/components/icon';

export const EVENT_ICONS: Record<EventType, IconName> = {
  event: 'calendar-star',
  meeting: 'account-group',
};
