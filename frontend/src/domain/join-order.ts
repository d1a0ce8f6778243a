interface JoinedMember {
  userId: string;
  joinedAt: string;
}

/** Orders members as the server does: by `joinedAt`, then by `userId`. */
export function compareJoinOrder(
  left: JoinedMember,
  right: JoinedMember,
): number {
  return (
    Date.parse(left.joinedAt) - Date.parse(right.joinedAt) ||
    getSecondFraction(left.joinedAt) - getSecondFraction(right.joinedAt) ||
    (left.userId < right.userId ? -1 : 1)
  );
}

// The server stores microseconds, which Date.parse truncates.
function getSecondFraction(instant: string): number {
  return Number(/\.\d+/.exec(instant)?.[0] ?? 0);
}
