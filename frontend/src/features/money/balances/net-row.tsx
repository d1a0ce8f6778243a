import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';

import { NetValue } from './net-value';

type NetRowProps = { userId: string; netMinor: number };

export function NetRow({ userId, netMinor }: NetRowProps): ReactElement {
  const getMemberName = useMemberName();

  return (
    <ListRow
      title={getMemberName(userId)}
      leading={<MemberAvatar userId={userId} />}
      trailing={<NetValue userId={userId} netMinor={netMinor} />}
    />
  );
}
