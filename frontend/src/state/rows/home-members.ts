import type { Member } from '@/api/types';

export interface HomeMember extends Member {
  /** The index in join order, which selects the avatar color. */
  colorIndex: number;
  isMe: boolean;
  isFormer: boolean;
}

export interface HomeMembers {
  /** Current and former members, in join order. */
  all: readonly HomeMember[];
  /** Current members, in join order. */
  current: readonly HomeMember[];
  myId: string;
  /** Undefined until the home's first sync. */
  me: HomeMember | undefined;
  isAdmin: boolean;
  findMember: (userId: string | null | undefined) => HomeMember | undefined;
  /** Whether the user is `creatorId` or an admin. It does not consider read-only access. */
  canEdit: (creatorId: string) => boolean;
  sortByJoinOrder: (userIds: readonly string[]) => string[];
}

/** `members` must be in join order. */
export function createHomeMembers(
  members: readonly Member[],
  myId: string,
): HomeMembers {
  const all = members.map((member, index) => ({
    ...member,
    colorIndex: index,
    isMe: member.userId === myId,
    isFormer: member.leftAt !== null,
  }));
  const membersById = new Map(all.map((member) => [member.userId, member]));
  const me = membersById.get(myId);
  const isAdmin = me?.role === 'admin';
  return {
    all,
    current: all.filter((member) => !member.isFormer),
    myId,
    me,
    isAdmin,
    findMember: (userId) => (userId ? membersById.get(userId) : undefined),
    canEdit: (creatorId) => isAdmin || creatorId === myId,
    sortByJoinOrder: (userIds) =>
      all
        .map((member) => member.userId)
        .filter((userId) => userIds.includes(userId)),
  };
}
