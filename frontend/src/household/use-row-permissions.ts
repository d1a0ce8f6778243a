import { useCallback } from 'react';

import { useAccess, useMembers } from '@/state/hooks/use-home';

interface RowPermissions {
  /** Editing and restoring need full access. */
  canChange: boolean;
  canDelete: boolean;
}

/** A read-only member, also an admin, may delete only their own rows. */
export function useCanDelete(): (ownerId: string) => boolean {
  const { myId, canEdit } = useMembers();
  const { isReadOnly } = useAccess();
  return useCallback(
    (ownerId) => (isReadOnly ? ownerId === myId : canEdit(ownerId)),
    [canEdit, isReadOnly, myId],
  );
}

/** Returns what the user may do with a row that belongs to `ownerId`. */
export function useRowPermissions(ownerId: string): RowPermissions {
  const { canEdit } = useMembers();
  const { isReadOnly } = useAccess();
  const canDelete = useCanDelete();
  return {
    canChange: !isReadOnly && canEdit(ownerId),
    canDelete: canDelete(ownerId),
  };
}
