import type { Option } from '@/components/option';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useMembers } from '@/state/hooks/use-home';

/** Returns the current members, in join order, as options whose value is the user id. */
export function useMemberOptions(): Option<string>[] {
  const getMemberName = useMemberName();
  return useMembers().current.map(({ userId }) => ({
    value: userId,
    label: getMemberName(userId),
    leading: <MemberAvatar userId={userId} />,
  }));
}
