import type { ReactElement, Ref } from 'react';
import { TextInput } from 'react-native';
import type { TextInputProps } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';

export type AppTextInputProps = TextInputProps & {
  label: string;
  ref?: Ref<TextInput>;
};

/** A themed input without a container. Its container must show the focus state. */
export function AppTextInput({
  label,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
}));
