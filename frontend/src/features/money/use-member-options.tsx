import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/option';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';
import { useMembers } from '@/state/hooks/use-home';

export function useMemberOptions(userIds: readonly string[]): Option<string>[] {
  const { t } = useTranslation();
  const { findMember } = useMembers();
  const getMemberName = useMemberName();

  return userIds.map((userId) => ({
    value: userId,
    label: getMemberName(userId),
    description: findMember(userId)?.isFormer ? t('formerMember') : undefined,
    leading: <MemberAvatar userId={userId} />,
  }));
}
