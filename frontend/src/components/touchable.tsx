import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: a button role, the minimum target size and pressed feedback. */
export function Touchable({
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStylesHook(({ size, opacity }) => ({
  target: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
}));
