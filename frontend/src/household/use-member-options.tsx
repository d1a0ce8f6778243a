import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/option';
import { useMembers } from '@/state/hooks/use-home';

import { MemberAvatar } from './member-avatar';
import { useMemberName } from './use-member-name';

/** Returns options whose value is the user id. `userIds` defaults to the current members in join order. */
export function useMemberOptions(
  userIds?: readonly string[],
): Option<string>[] {
  const { t } = useTranslation();
  const { current, findMember } = useMembers();
  const getMemberName = useMemberName();
  const optionIds = userIds ?? current.map(({ userId }) => userId);

  return optionIds.map((userId) => ({
    value: userId,
    label: getMemberName(userId),
    description: findMember(userId)?.isFormer ? t('formerMember') : undefined,
    leading: <MemberAvatar userId={userId} />,
  }));
}
