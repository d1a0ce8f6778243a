import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

/** An icon up to this size sits in a line of text, and grows with it. */
const MAX_INLINE_SIZE = 16;
const MAX_INLINE_SCALE = 1.5;

type IconProps = {
  name: IconName;
  size?: number;
  /** A color value from the theme. Defaults to `onSurfaceVariant`. */
  color?: string;
  /** Without a label, the icon is decorative and hidden from screen readers. */
  label?: string;
};

export function Icon({
  name,
  size = 24,
  color,
  label,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const glyph = (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={size <= MAX_INLINE_SIZE}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
      color={color ?? colors.onSurfaceVariant}
    />
  );

  if (label === undefined) {
    return glyph;
  }
  return (
    <View accessible role="img" aria-label={label}>
      {glyph}
    </View>
  );
}
