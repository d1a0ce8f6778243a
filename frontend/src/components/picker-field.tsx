import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { AppText } from './app-text';
import { Card } from './card';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type PickerFieldProps = {
  label: string;
  /** Without it, the field shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
  isDisabled?: boolean;
};

/** A label above a value that opens a picker. It belongs inside a `FieldGroup`. */
export function PickerField({
  label,
  valueText,
  placeholder,
  onPress,
  onClear,
  isDisabled = false,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const visibleText = valueText ?? placeholder ?? t('field.notSet');
  const hasClearButton = onClear !== undefined && valueText !== undefined;
  const isMuted = valueText === undefined || isDisabled;

  return (
    <View style={[styles.field, useIsLargeText() && styles.fullWidth]}>
      <Touchable
        aria-label={t('field.labelWithValue', { label, value: visibleText })}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[
          styles.target,
          hasClearButton ? styles.beforeClear : styles.growing,
        ]}
      >
        <AppText variant="caption">{label}</AppText>
        <View style={styles.valueLine}>
          <AppText
            variant="row"
            color={isMuted ? 'onSurfaceVariant' : 'onSurface'}
            style={styles.value}
          >
            {visibleText}
          </AppText>
          {!hasClearButton && (
            <Icon
              name={isDisabled ? 'lock-outline' : 'chevron-down'}
              size={isDisabled ? 15 : 18}
            />
          )}
        </View>
      </Touchable>
      {hasClearButton && (
        <Touchable
          aria-label={t('field.clear', { label })}
          onPress={onClear}
          style={styles.clearButton}
        >
          <Icon name="close-circle" size={16} />
        </Touchable>
      )}
    </View>
  );
}

/** A card that lays out picker fields side by side and wraps them when they do not fit. */
export function FieldGroup({
  error,
  children,
}: PropsWithChildren<{ error?: string }>): ReactElement {
  const styles = useStyles();

  return (
    <View>
      <Card style={styles.group}>{children}</Card>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, size }) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
  },
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'center',
  },
  fullWidth: { minWidth: '100%' },
  growing: { flexGrow: 1 },
  beforeClear: { paddingRight: spacing.xs },
  // The icon takes the chevron's position, on the value's line.
  clearButton: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    paddingBottom: spacing.md - 1,
  },
  target: {
    flexShrink: 1,
    minHeight: size.row,
    padding: spacing.sm,
  },
  valueLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  value: { flexShrink: 1 },
}));
