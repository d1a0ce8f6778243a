import type { ReactElement } from 'react';

import { Avatar, type AvatarProps } from '@/components/avatar';
import { useMembers } from '@/state/hooks/use-home';
import { usePhotoSource } from '@/state/hooks/use-photo';

type MemberAvatarProps = Pick<AvatarProps, 'size' | 'hasRing' | 'label'> & {
  /** Null shows the unassigned avatar. */
  userId: string | null;
};

export function MemberAvatar({
  userId,
  ...avatarProps
}: MemberAvatarProps): ReactElement {
  const member = useMembers().findMember(userId);
  const source = usePhotoSource(member?.avatarRef, 'thumbnail');

  return (
    <Avatar
      {...avatarProps}
      name={member?.displayName ?? ''}
      joinIndex={member?.displayName ? member.colorIndex : undefined}
      source={source ?? undefined}
    />
  );
}
