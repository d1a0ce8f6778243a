import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { Touchable } from './touchable';

type CardProps = {
  children: ReactNode;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }
  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors, spacing, radius, shadow }) => ({
  card: {
    justifyContent: 'flex-start',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
}));
