import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import type { IconName } from './icon';

/** Decorative, so it gives its room to large text. */
export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement | null {
  const { background, foreground } = useTheme().tones[tone];
  const styles = useStyles();

  if (useIsLargeText()) {
    return null;
  }
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const useStyles = createStylesHook(({ radius }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
}));
