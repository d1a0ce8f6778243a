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
const INACTIVE_THUMB_SCALE = 0.72;
const THUMB_TIMING = { duration: 150 };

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
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, THUMB_TIMING) },
      { scale: withTiming(value ? 1 : INACTIVE_THUMB_SCALE, THUMB_TIMING) },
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
    padding: spacing.xxs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    backgroundColor: colors.onSurfaceVariant,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: opacity.disabled },
}));
