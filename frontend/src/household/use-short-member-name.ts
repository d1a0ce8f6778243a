import { useMembers } from '@/state/hooks/use-home';

import { shortenName } from './shorten-name';
import { useMemberName } from './use-member-name';

/** Like `useMemberName`, but shortens a long name, for a row that also holds other text. */
export function useShortMemberName(): (userId: string | null) => string {
  const { current } = useMembers();
  const getMemberName = useMemberName();

  return (userId) =>
    shortenName(
      getMemberName(userId),
      current
        .filter((member) => member.userId !== userId)
        .map(({ displayName }) => displayName),
    );
}
