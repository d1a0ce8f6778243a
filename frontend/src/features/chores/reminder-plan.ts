import { subMinutes } from 'date-fns/subMinutes';

import type { Absence, CalendarEvent, Chore } from '@/api/types';
import {
  addCalendarDays,
  getDatePart,
  getTimePart,
  type PlainDate,
  toLocalDate,
  toPlainDate,
  toTimeOfDay,
  toWallClock,
  type WallClock,
} from '@/domain/dates';
import { compareStrings } from '@/domain/text';
import { listChoreTurns } from '@/household/chore-turns';
import type { Reminder } from '@/services/notifications';

/** iOS keeps at most this number of scheduled notifications. */
const MAX_REMINDER_COUNT = 64;
const PROJECTED_DAY_COUNT = 45;
const DEFAULT_TIME = '09:00';
const MEETING_LEAD_MINUTES = 30;

/** A reminder in a form that can be stored as JSON. */
export type PlannedReminder = Omit<Reminder, 'fireAt'> & { fireAt: WallClock };

interface PlanInput {
  homeId: string;
  myId: string;
  today: PlainDate;
  chores: readonly Chore[];
  absences: readonly Absence[];
  events: readonly CalendarEvent[];
  choreBody: string;
  getMeetingBody: (meeting: CalendarEvent) => string;
}

interface ReminderFilter {
  homeIds: readonly string[];
  hasChoreReminders: boolean;
  hasMeetingReminders: boolean;
  now: Date;
}

function toDeviceWallClock(instant: Date): WallClock {
  return toWallClock(toPlainDate(instant), toTimeOfDay(instant));
}

function takeEarliest(
  reminders: readonly PlannedReminder[],
  from: WallClock,
): PlannedReminder[] {
  return reminders
    .filter(({ fireAt }) => fireAt >= from)
    .sort((left, right) => compareStrings(left.fireAt, right.fireAt))
    .slice(0, MAX_REMINDER_COUNT);
}

function planChore(chore: Chore, input: PlanInput): PlannedReminder[] {
  const { homeId, myId, today, absences, choreBody } = input;
  if (chore.assigneeId !== myId && !chore.rotation.includes(myId)) return [];

  const firstDate = chore.dueAt > today ? getDatePart(chore.dueAt) : today;
  const lastDate = addCalendarDays(firstDate, PROJECTED_DAY_COUNT);
  return listChoreTurns(chore, absences, lastDate)
    .filter(({ assigneeId }) => assigneeId === myId)
    .map(({ dueAt }) => ({
      title: chore.title,
      body: choreBody,
      fireAt: toWallClock(
        getDatePart(dueAt),
        getTimePart(dueAt) ?? DEFAULT_TIME,
      ),
      data: { homeId, choreId: chore.id },
    }));
}

function planMeeting(
  meeting: CalendarEvent,
  { homeId, getMeetingBody }: PlanInput,
): PlannedReminder {
  return {
    title: meeting.title,
    body: getMeetingBody(meeting),
    fireAt: meeting.allDay
      ? toWallClock(meeting.startAt, DEFAULT_TIME)
      : toDeviceWallClock(
          subMinutes(toLocalDate(meeting.startAt), MEETING_LEAD_MINUTES),
        ),
    data: { homeId, eventId: meeting.id },
  };
}

/** Returns the reminders of one home from `today` on, whichever kinds are switched on. */
export function planReminders(input: PlanInput): PlannedReminder[] {
  const { chores, events, today } = input;
  const choreReminders = chores.flatMap((chore) => planChore(chore, input));
  const meetingReminders = events
    .filter(({ type, startAt }) => type === 'meeting' && startAt >= today)
    .map((meeting) => planMeeting(meeting, input));
  return [
    ...takeEarliest(choreReminders, today),
    ...takeEarliest(meetingReminders, today),
  ];
}

/** Returns the earliest future reminders that pass `filter`, within the platform's limit. */
export function selectReminders(
  plan: readonly PlannedReminder[],
  { homeIds, hasChoreReminders, hasMeetingReminders, now }: ReminderFilter,
): Reminder[] {
  const enabledReminders = plan.filter(
    ({ data }) =>
      homeIds.includes(data.homeId) &&
      ('choreId' in data ? hasChoreReminders : hasMeetingReminders),
  );
  return takeEarliest(enabledReminders, toDeviceWallClock(now)).map(
    (reminder) => ({ ...reminder, fireAt: toLocalDate(reminder.fireAt) }),
  );
}
