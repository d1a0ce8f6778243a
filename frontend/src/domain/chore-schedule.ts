import type { Recurrence } from './recurrence';
import type { ChoreSchedule } from './rotation';

interface ScheduledChore {
  repeatRule: Recurrence['rule'] | 'none';
  repeatInterval: number;
  anchorDay: number;
  rotation: readonly string[];
}

/** Returns null for a chore that does not repeat. */
export function getChoreSchedule(chore: ScheduledChore): ChoreSchedule | null {
  if (chore.repeatRule === 'none') return null;
  return {
    recurrence: {
      rule: chore.repeatRule,
      interval: chore.repeatInterval,
      anchorDay: chore.anchorDay,
    },
    rotation: chore.rotation,
  };
}
