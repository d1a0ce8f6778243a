import type { Member } from '@/api/types';
import type { Debt } from '@/domain/debts';

type MemberWithRole = Pick<Member, 'userId' | 'role'>;

interface LeavePlan {
  kind: 'leave' | 'settle' | 'delete';
  /** The payments that bring the leaving member's balance to zero. */
  closingDebts: readonly Debt[];
  /** The members of whom one must become an admin first. Empty if an admin remains. */
  successorIds: readonly string[];
}

export function hasOtherAdmin(
  currentMembers: readonly MemberWithRole[],
  userId: string,
): boolean {
  return currentMembers.some(
    (member) => member.userId !== userId && member.role === 'admin',
  );
}

/** Returns what must happen for `userId` to leave the home. */
export function createLeavePlan(
  userId: string,
  currentMembers: readonly MemberWithRole[],
  debts: readonly Debt[],
): LeavePlan {
  const otherIds = currentMembers
    .map((member) => member.userId)
    .filter((id) => id !== userId);
  if (otherIds.length === 0) {
    return { kind: 'delete', closingDebts: [], successorIds: [] };
  }

  const closingDebts = debts.filter(
    ({ fromUserId, toUserId }) => fromUserId === userId || toUserId === userId,
  );
  return {
    kind: closingDebts.length > 0 ? 'settle' : 'leave',
    closingDebts,
    successorIds: hasOtherAdmin(currentMembers, userId) ? [] : otherIds,
  };
}
