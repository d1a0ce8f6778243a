import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { MemberAvatar } from '@/household/member-avatar';
import { createStylesHook } from '@/theme/create-styles-hook';

import type { Parties } from './parties';

export function PartyAvatars({ parties }: { parties: Parties }): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.line}>
      <MemberAvatar userId={parties.fromUserId} size="large" />
      <Icon name="arrow-right" size={24} />
      <MemberAvatar userId={parties.toUserId} size="large" />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
}));
