import { type ReactElement, useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/use-formatters';
import { useServices } from '@/services/services-context';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { useHomes } from '@/state/hooks/use-homes';
import { usePreference } from '@/state/hooks/use-preference';
import { useRows } from '@/state/hooks/use-rows';
import { useHomeLoadState } from '@/state/hooks/use-sync-status';
import { useToday } from '@/state/hooks/use-today';

import {
  type PlannedReminder,
  planReminders,
  selectReminders,
} from './reminder-plan';

/** The planned reminders of all homes, as JSON. Only the open home's rows are in memory. */
function useStoredPlan(): [json: string, setJson: (json: string) => void] {
  return usePreference<string>('reminders.plan', '[]');
}

function parsePlan(json: string): PlannedReminder[] {
  return JSON.parse(json) as PlannedReminder[];
}

function useHomePlan(): PlannedReminder[] {
  const { t } = useTranslation('chores');
  const { formatTime } = useFormatters();
  const { id: homeId, name: homeName } = useHome();
  const { myId } = useMembers();
  const today = useToday();
  // Deferred, so that a completed chore is painted before the turns are projected again.
  const chores = useDeferredValue(useRows('chores'));
  const absences = useRows('absences');
  const events = useRows('events');

  return useMemo(
    () =>
      planReminders({
        homeId,
        myId,
        today,
        chores,
        absences,
        events,
        choreBody: t('reminders.choreBody', { homeName }),
        getMeetingBody: ({ allDay, startAt }) =>
          allDay
            ? t('reminders.allDayMeetingBody', { homeName })
            : t('reminders.meetingBody', {
                homeName,
                time: formatTime(startAt),
              }),
      }),
    [absences, chores, events, formatTime, homeId, homeName, myId, t, today],
  );
}

function PlanWriter(): null {
  const { id: homeId } = useHome();
  const { homes } = useHomes();
  const homePlan = useHomePlan();
  const [planJson, setPlanJson] = useStoredPlan();

  useEffect(() => {
    const storedPlan = parsePlan(planJson);
    const plan = homes.flatMap(({ id }) =>
      id === homeId
        ? homePlan
        : storedPlan.filter(({ data }) => data.homeId === id),
    );
    setPlanJson(JSON.stringify(plan));
  }, [homeId, homePlan, homes, planJson, setPlanJson]);

  return null;
}

/** Keeps the open home's part of the stored plan current, once the home has loaded. */
export function ReminderPlanner(): ReactElement | null {
  return useHomeLoadState().status === 'ready' ? <PlanWriter /> : null;
}

/** Schedules the stored plan according to the user's switches. */
export function ReminderScheduler(): null {
  const { reminders, crashReporter } = useServices();
  const { homes } = useHomes();
  const [planJson] = useStoredPlan();
  const [hasChoreReminders] = usePreference<boolean>('reminders.chores', false);
  const [hasMeetingReminders] = usePreference<boolean>(
    'reminders.meetings',
    false,
  );

  useEffect(() => {
    const selectedReminders = selectReminders(parsePlan(planJson), {
      homeIds: homes.map(({ id }) => id),
      hasChoreReminders,
      hasMeetingReminders,
      now: new Date(),
    });
    reminders
      .replaceAll(selectedReminders)
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [
    crashReporter,
    hasChoreReminders,
    hasMeetingReminders,
    homes,
    planJson,
    reminders,
  ]);

  return null;
}

/** Cancels every reminder while nobody is signed in. */
export function ReminderCanceler(): null {
  const { reminders, crashReporter } = useServices();

  useEffect(() => {
    reminders
      .replaceAll([])
      .catch((error: unknown) => crashReporter.reportError(error));
  }, [crashReporter, reminders]);

  return null;
}
