import type { ReactElement } from 'react';

import { Avatar, type AvatarProps } from '@/components/avatar';
import { useMembers } from '@/state/hooks/use-home';
import { useHomes } from '@/state/hooks/use-homes';
import { usePhotoSource } from '@/state/hooks/use-photo';
import { useUser } from '@/state/hooks/use-session';

function HomeColoredAvatar(props: AvatarProps): ReactElement {
  return <Avatar {...props} joinIndex={useMembers().me?.colorIndex} />;
}

/** The signed-in user's avatar. It needs no open home, and takes the user's color in one. */
export function UserAvatar({ size }: Pick<AvatarProps, 'size'>): ReactElement {
  const { displayName, avatarRef } = useUser();
  const source = usePhotoSource(avatarRef, 'thumbnail') ?? undefined;
  const avatarProps = { name: displayName, source, size };

  return useHomes().selectedHomeId === null ? (
    <Avatar {...avatarProps} joinIndex={0} />
  ) : (
    <HomeColoredAvatar {...avatarProps} />
  );
}
