import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlainDate } from '@/domain/dates';
import { isAbsent } from '@/domain/rotation';
import { useMemberName } from '@/household/use-member-name';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

import {
  suggestAssignee,
  summarizeWorkload,
  sumPointsByMember,
  type WorkloadSummary,
} from './workload';

export function useWorkloadSummary(): WorkloadSummary {
  const completions = useRows('choreCompletions');
  const today = useToday();
  return useMemo(
    () => summarizeWorkload(completions, today),
    [completions, today],
  );
}

/** Returns which of `candidateIds` should start a chore that is due on `date`, and why. */
export function useAssigneeSuggestion(
  summary: WorkloadSummary,
  candidateIds: readonly string[],
  date: PlainDate,
): { userId: string; reason: string } | null {
  const { t } = useTranslation('chores');
  const { myId, sortByJoinOrder } = useMembers();
  const getMemberName = useMemberName();
  const absences = useRows('absences');
  const pointsByMember = useMemo(() => sumPointsByMember(summary), [summary]);

  const userId = suggestAssignee(
    sortByJoinOrder(candidateIds).filter((id) => !isAbsent(id, date, absences)),
    pointsByMember,
  );
  if (userId === null) return null;
  return {
    userId,
    reason:
      userId === myId
        ? t('workload.leastYou')
        : t('workload.leastOther', { name: getMemberName(userId) }),
  };
}
