import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

type TileProps = {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: () => void;
};

export function Tile({
  icon,
  tone,
  title,
  caption,
  onPress,
}: TileProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <Card onPress={onPress} style={[styles.tile, !isLargeText && styles.half]}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

/** Two tiles side by side, or stacked with large text. */
export function TilePair({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.pair, !isLargeText && styles.row]}>{children}</View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  tile: { gap: spacing.sm },
  half: { flex: 1 },
  pair: { gap: spacing.md },
  row: { flexDirection: 'row' },
}));
