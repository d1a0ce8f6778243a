import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCurrencyExponent } from '@/domain/currency';
import { useFormatters } from '@/i18n/use-formatters';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import type { AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';
import { useFocusState } from './use-focus-state';

const MAX_FONT_SIZE = 46;
const MIN_FONT_SIZE = 20;
const DIGIT_WIDTH_RATIO = 0.66;
const SYMBOL_SIZE_RATIO = 0.6;
const CARET_WIDTH = 4;

/** `value` is the typed text, which `parseAmount` converts to minor units. */
type AmountInputProps = Omit<AppTextInputProps, 'style'> & {
  value: string;
  currency: string;
};

function useAmountInputProps(currency: string): {
  placeholder: string;
  inputMode: 'numeric' | 'decimal';
} {
  const { formatPlainAmount } = useFormatters();
  return {
    placeholder: formatPlainAmount(0, currency),
    inputMode: getCurrencyExponent(currency) === 0 ? 'numeric' : 'decimal',
  };
}

/** The large, centered amount at the top of an editor. Its font shrinks to fit the screen. */
export function AmountField({
  currency,
  error,
  ...inputProps
}: AmountInputProps & { error?: string }): ReactElement {
  const { spacing } = useTheme();
  const styles = useStyles();
  const symbol = useFormatters().getCurrencySymbol(currency);
  const amountProps = useAmountInputProps(currency);
  const availableWidth = useWindowDimensions().width - 2 * spacing.xxl;
  const visibleText = inputProps.value || amountProps.placeholder;
  const fittedSize =
    availableWidth / ((visibleText.length + symbol.length) * DIGIT_WIDTH_RATIO);
  const fontSize = Math.max(Math.min(fittedSize, MAX_FONT_SIZE), MIN_FONT_SIZE);

  return (
    <View style={styles.largeField}>
      <View style={styles.largeLine}>
        <AppText
          aria-hidden
          allowFontScaling={false}
          weight="bold"
          color="onSurfaceVariant"
          style={{
            fontSize: fontSize * SYMBOL_SIZE_RATIO,
            lineHeight: fontSize,
            marginTop: fontSize / 4,
          }}
        >
          {symbol}
        </AppText>
        <View style={styles.largeInputBox}>
          {/* An input does not size to its text, so an invisible copy sets the width. */}
          <AppText
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            weight="bold"
            style={[styles.sizer, { fontSize }]}
          >
            {visibleText}
          </AppText>
          <AppTextInput
            {...amountProps}
            accessibilityHint={error}
            {...inputProps}
            allowFontScaling={false}
            style={[styles.largeInput, { fontSize }]}
          />
        </View>
      </View>
      <FieldError message={error} isCentered />
    </View>
  );
}

/** The small amount box at the end of a row. */
export function CompactAmountField({
  currency,
  isInvalid = false,
  ...inputProps
}: AmountInputProps & { isInvalid?: boolean }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const amountProps = useAmountInputProps(currency);
  const { isFocused, focusHandlers } = useFocusState(inputProps);

  return (
    <View
      style={[
        styles.compactBox,
        isLargeText && styles.wideBox,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      <AppText
        aria-hidden
        numberOfLines={1}
        weight="bold"
        isTabular
        style={styles.compactSizer}
      >
        {inputProps.value || amountProps.placeholder}
      </AppText>
      <AppTextInput
        {...amountProps}
        selectTextOnFocus
        {...inputProps}
        {...focusHandlers}
        style={styles.compactInput}
      />
    </View>
  );
}

const useStyles = createStylesHook(
  ({ colors, spacing, radius, size, typography }) => ({
    largeField: { paddingBottom: spacing.xs },
    largeLine: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xxs,
    },
    largeInputBox: { flexShrink: 1, minWidth: size.touchTarget },
    sizer: { opacity: 0, lineHeight: 58, paddingRight: CARET_WIDTH },
    // The input extends past the copy, so that a new digit fits before the next layout pass.
    largeInput: {
      ...StyleSheet.absoluteFill,
      right: -spacing.xxl,
      fontFamily: typography.amount.fontFamily,
    },
    compactBox: {
      minWidth: 92,
      maxWidth: 180,
      minHeight: size.touchTarget,
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: radius.chip,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.background,
    },
    wideBox: { maxWidth: 256 },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    compactSizer: {
      opacity: 0,
      paddingLeft: spacing.md + CARET_WIDTH,
      paddingRight: spacing.md,
    },
    compactInput: {
      ...StyleSheet.absoluteFill,
      paddingHorizontal: spacing.md,
      textAlign: 'right',
      fontFamily: typography.amount.fontFamily,
      fontVariant: ['tabular-nums'],
    },
  }),
);
