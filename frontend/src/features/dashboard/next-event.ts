import type { CalendarEvent } from '@/api/types';
import { toPlainDate, toTimeOfDay, toWallClock } from '@/domain/dates';

/** Returns the earliest event that has not ended at `now`, on the device's clock. */
export function findNextEvent(
  events: readonly CalendarEvent[],
  now: Date,
): CalendarEvent | undefined {
  const today = toPlainDate(now);
  const currentTime = toWallClock(today, toTimeOfDay(now));
  let nextEvent: CalendarEvent | undefined;
  for (const event of events) {
    const hasEnded = event.endAt < (event.allDay ? today : currentTime);
    if (!hasEnded && (!nextEvent || event.startAt < nextEvent.startAt)) {
      nextEvent = event;
    }
  }
  return nextEvent;
}
