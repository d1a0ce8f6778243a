import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCodePoints } from '@/domain/text';
import { useFormatters } from '@/i18n/use-formatters';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './app-text';
import { AppTextInput } from './app-text-input';
import type { AppTextInputProps } from './app-text-input';
import { FieldError } from './field-error';
import { Icon } from './icon';
import type { IconName } from './icon';
import { useFocusState } from './use-focus-state';

const COUNTER_THRESHOLD = 0.8;

export type TextFieldProps = Omit<AppTextInputProps, 'style'> & {
  value: string;
  /** Shows `label` as the placeholder, for a field that is alone on its screen. */
  isLabelHidden?: boolean;
  icon?: IconName;
  /** Controls at the end of the field. */
  trailing?: ReactNode;
  error?: string;
  /** Shows a counter near this number of code points. The text is never truncated. */
  limit?: number;
  isCounterAlwaysVisible?: boolean;
  /** The minimum height of a multiline field, in lines. */
  minLineCount?: number;
};

function CharacterCounter({
  value,
  limit,
  isAlwaysVisible,
}: {
  value: string;
  limit: number;
  isAlwaysVisible: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const length = countCodePoints(value);

  if (!isAlwaysVisible && length < limit * COUNTER_THRESHOLD) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={length > limit ? 'error' : undefined}
      isTabular
      style={[styles.note, styles.counter]}
    >
      {t('field.characterCount', {
        length: formatNumber(length),
        limit: formatNumber(limit),
      })}
    </AppText>
  );
}

export function TextField({
  isLabelHidden = false,
  icon,
  trailing,
  error,
  limit,
  isCounterAlwaysVisible = false,
  minLineCount = 3,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { spacing, typography } = useTheme();
  const styles = useStyles();
  const { isFocused, focusHandlers } = useFocusState(inputProps);
  const [labelHeight, setLabelHeight] = useState<number>(
    typography.caption.lineHeight,
  );
  const { label, value, multiline } = inputProps;
  const paddingTop = spacing.sm + (isLabelHidden ? 0 : labelHeight);

  return (
    <View>
      <View
        style={[
          styles.card,
          isLabelHidden && styles.outlined,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(trailing) && styles.cardWithTrailing,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <View style={styles.fill}>
          {/* The label lies beneath the input's top padding, so that a tap on it focuses the input. */}
          {!isLabelHidden && (
            <AppText
              aria-hidden
              variant="caption"
              style={styles.label}
              onLayout={(event) =>
                setLabelHeight(event.nativeEvent.layout.height)
              }
            >
              {label}
            </AppText>
          )}
          <AppTextInput
            placeholder={isLabelHidden ? label : undefined}
            accessibilityHint={error}
            {...inputProps}
            {...focusHandlers}
            style={[
              styles.input,
              { paddingTop },
              !isLabelHidden && !multiline && value !== '' && styles.emphasized,
              multiline && styles.multiline,
              multiline && {
                minHeight:
                  paddingTop +
                  spacing.sm +
                  minLineCount * typography.body.lineHeight,
              },
            ]}
          />
        </View>
        {trailing}
      </View>
      <View style={styles.notes}>
        <FieldError message={error} />
        {limit !== undefined && (
          <CharacterCounter
            value={value}
            limit={limit}
            isAlwaysVisible={isCounterAlwaysVisible}
          />
        )}
      </View>
    </View>
  );
}

const BORDER_WIDTH = 1.5;

const useStyles = createStylesHook(
  ({ colors, spacing, radius, size, shadow, typography }) => ({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg - BORDER_WIDTH,
      borderWidth: BORDER_WIDTH,
      borderColor: colors.surface,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
      boxShadow: shadow.card,
    },
    cardWithTrailing: { paddingRight: spacing.xxs },
    outlined: { borderColor: colors.outlineVariant },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    fill: { flex: 1 },
    label: {
      position: 'absolute',
      top: spacing.sm,
      left: 0,
      right: 0,
      pointerEvents: 'none',
    },
    input: {
      minHeight: size.control - 2 * BORDER_WIDTH,
      paddingBottom: spacing.sm,
    },
    emphasized: { fontFamily: typography.row.fontFamily },
    multiline: {
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
    notes: { flexDirection: 'row' },
    note: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    counter: { flexShrink: 0, marginLeft: 'auto' },
  }),
);
