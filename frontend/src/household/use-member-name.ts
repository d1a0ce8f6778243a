import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '@/state/hooks/use-home';

/** Returns a function from a user id to "You", the display name, "Former member" or, for null, "Unassigned". */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation(['common', 'sync']);
  const { myId, findMember } = useMembers();

  return useCallback(
    (userId) => {
      if (userId === null) return t('sync:unassigned');
      if (userId === myId) return t('you');
      // A deleted account has an empty displayName.
      return findMember(userId)?.displayName || t('formerMember');
    },
    [findMember, myId, t],
  );
}
