import { useMemo } from 'react';

import type { Absence } from '@/api/types';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';

/** Returns the absences of the members who have not left the home. */
export function useMemberAbsences(): readonly Absence[] {
  const absences = useRows('absences');
  const { findMember } = useMembers();
  return useMemo(
    () =>
      absences.filter(({ userId }) => findMember(userId)?.isFormer === false),
    [absences, findMember],
  );
}
