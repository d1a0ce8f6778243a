import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '@/theme/create-styles-hook';

import { ListRow } from './list-row';
import type { ListRowProps } from './list-row';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'isDisabled'
> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the track is only drawn: a native one would be a nested control. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.activeTrack,
            rowProps.isDisabled && styles.disabled,
          ]}
        >
          <Animated.View
            style={[styles.thumb, value && styles.activeThumb, thumbPosition]}
          />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius, opacity }) => ({
  track: {
    width: 50,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.onSurfaceVariant,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: opacity.disabled },
}));
