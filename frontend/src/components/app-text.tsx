import { type ReactElement, use } from 'react';
import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { FONT_FAMILIES } from '@/theme/fonts';
import type { FontWeight } from '@/theme/fonts';
import { MaxFontScaleContext } from '@/theme/max-font-scale';
import { MAX_HEADING_FONT_SCALES } from '@/theme/typography';
import type { TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Defaults to `onSurfaceVariant` for captions and `onSurface` for the other variants. */
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that amounts align in a column. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const maxFontScale = use(MaxFontScaleContext);
  const defaultColor = variant === 'caption' ? 'onSurfaceVariant' : 'onSurface';

  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_HEADING_FONT_SCALES[variant] ?? maxFontScale,
        maxFontScale,
      )}
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color ?? defaultColor] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const useStyles = createStylesHook(({ typography }) => ({
  ...typography,
  // A long word breaks rather than widening its row.
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
}));
