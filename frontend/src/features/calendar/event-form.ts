import { millisecondsInHour } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { CalendarEvent, EventPatch } from '@/api/types';
import { getChangedFields } from '@/domain/changed-fields';
import {
  getDatePart,
  type PlainDate,
  toPlainDate,
  toWallClock,
  type WallClock,
} from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { createTextSchema } from '@/household/text-schema';

export const EVENT_TYPES = ['event', 'meeting'] as const;

const DEFAULT_HOUR = 19;
const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

/** `startAt` and `endAt` always have a time, which an all-day event keeps until it is saved. */
export type EventValues = Required<EventPatch>;

// UTC has no daylight-saving changes, so it gives plain wall-clock arithmetic.
function toUtcTime(value: WallClock): number {
  return Date.parse(`${value}:00Z`);
}

function addMilliseconds(value: WallClock, durationMs: number): WallClock {
  return new Date(toUtcTime(value) + durationMs)
    .toISOString()
    .slice(0, WALL_CLOCK_LENGTH);
}

function getHourStart(date: PlainDate, hour: number): WallClock {
  return addMilliseconds(toWallClock(date, '00:00'), hour * millisecondsInHour);
}

export function toEventFields(values: EventValues): EventValues {
  if (!values.allDay) return values;
  return {
    ...values,
    startAt: getDatePart(values.startAt),
    endAt: getDatePart(values.endAt),
  };
}

function hasValidRange(values: EventValues): boolean {
  const { startAt, endAt } = toEventFields(values);
  return endAt >= startAt;
}

export function createEventSchema(
  t: TFunction,
): z.ZodType<EventValues, EventValues> {
  return z
    .object({
      title: createTextSchema(t, LIMITS.title).min(
        1,
        t('editor.titleRequired', { ns: 'calendar' }),
      ),
      type: z.enum(EVENT_TYPES),
      allDay: z.boolean(),
      startAt: z.string(),
      endAt: z.string(),
      location: createTextSchema(t, LIMITS.location),
      notes: createTextSchema(t, LIMITS.notes),
    })
    .refine(hasValidRange, {
      path: ['endAt'],
      message: t('editor.endBeforeStart', { ns: 'calendar' }),
    });
}

/** A new event lasts an hour. It starts in the evening, or at the next full hour if that has passed. */
export function createNewEventValues(date: PlainDate, now: Date): EventValues {
  const earliestHour = date === toPlainDate(now) ? now.getHours() + 1 : 0;
  const hour = Math.max(earliestHour, DEFAULT_HOUR);
  return {
    title: '',
    type: 'event',
    allDay: false,
    startAt: getHourStart(date, hour),
    endAt: getHourStart(date, hour + 1),
    location: '',
    notes: '',
  };
}

export function toEventValues(event: CalendarEvent): EventValues {
  const { title, type, allDay, startAt, endAt, location, notes } = event;
  return {
    title,
    type,
    allDay,
    startAt: allDay ? getHourStart(startAt, DEFAULT_HOUR) : startAt,
    endAt: allDay ? getHourStart(endAt, DEFAULT_HOUR + 1) : endAt,
    location,
    notes,
  };
}

/**
 * Returns the end that keeps the duration when the start moves to `newStartAt`. An end that is
 * before the start stays, so that moving the start can correct the range.
 */
export function getShiftedEnd(
  values: EventValues,
  newStartAt: WallClock,
): WallClock {
  const { startAt, endAt } = values;
  if (!hasValidRange(values)) return endAt;
  return addMilliseconds(endAt, toUtcTime(newStartAt) - toUtcTime(startAt));
}

/** Returns null when nothing changed. */
export function createEventPatch(
  original: EventValues,
  edited: EventValues,
): EventPatch | null {
  return getChangedFields(toEventFields(original), toEventFields(edited), [
    ['startAt', 'endAt', 'allDay'],
  ]);
}
