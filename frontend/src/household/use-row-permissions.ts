import { useAccess, useMembers } from '@/state/hooks/use-home';

interface RowPermissions {
  /** Editing and restoring need full access. */
  canChange: boolean;
  /** A read-only member may still delete their own rows. */
  canDelete: boolean;
}

/** Returns what the user may do with a row that belongs to `ownerId`. */
export function useRowPermissions(ownerId: string): RowPermissions {
  const { myId, canEdit } = useMembers();
  const { isReadOnly } = useAccess();
  const canChange = !isReadOnly && canEdit(ownerId);
  return { canChange, canDelete: canChange || ownerId === myId };
}
