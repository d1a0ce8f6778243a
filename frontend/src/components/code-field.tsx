import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import type { AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';
import { useFocusState } from './use-focus-state';

export const CODE_LENGTH = 6;

const CODE_KINDS = {
  numeric: {
    ignoredCharacters: /\D/g,
    inputProps: {
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      textContentType: 'oneTimeCode',
    },
  },
  alphanumeric: {
    ignoredCharacters: /[^A-Z\d]/g,
    inputProps: {
      autoCapitalize: 'characters',
      autoComplete: 'off',
      keyboardType: 'ascii-capable',
    },
  },
} as const;

type CodeFieldProps = Omit<AppTextInputProps, 'style' | 'onChangeText'> & {
  kind: keyof typeof CODE_KINDS;
  value: string;
  /** Receives the code in upper case, without separators. */
  onChangeText: (code: string) => void;
  /** Called when an edit results in a new, complete code. */
  onComplete?: (code: string) => void;
  error?: string;
};

/** One input drawn as six cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({
  kind,
  onChangeText,
  onComplete,
  error,
  ...inputProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  const { value } = inputProps;
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const characters = text
      .normalize('NFKC')
      .toUpperCase()
      .replace(CODE_KINDS[kind].ignoredCharacters, '');
    const appendedCharacters = characters.startsWith(value)
      ? characters.slice(value.length)
      : '';
    // A complete code that is pasted after earlier input replaces that input.
    const code =
      appendedCharacters.length === CODE_LENGTH
        ? appendedCharacters
        : characters.slice(0, CODE_LENGTH);
    onChangeText(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                Boolean(error) && styles.invalid,
                isFocused && index === activeIndex && styles.active,
              ]}
            >
              <AppText variant="headline" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          {...CODE_KINDS[kind].inputProps}
          caretHidden
          autoCorrect={false}
          spellCheck={false}
          accessibilityHint={error}
          {...inputProps}
          {...focusHandlers}
          onChangeText={handleChangeText}
          style={styles.input}
        />
      </View>
      <FieldError message={error} isCentered />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  field: { gap: spacing.xs },
  cells: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  cell: {
    flex: 1,
    maxWidth: 54,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.tile,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: {
    ...StyleSheet.absoluteFill,
    opacity: 0.02,
    color: colors.background,
  },
}));
