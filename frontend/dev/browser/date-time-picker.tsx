import { format, parse, set } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useTheme } from '@/theme/use-theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function PickerSheet(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate } = props;
  const { t } = useTranslation();
  const { colors, isDark, radius, spacing, typography } = useTheme();
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const [isValid, setIsValid] = useState(true);

  function formatBound(bound: Date | undefined): string | undefined {
    return bound && mode === 'date'
      ? format(bound, INPUT_FORMATS.date)
      : undefined;
  }

  function confirmSelection(): void {
    const selection = parse(text, INPUT_FORMATS[mode], value);
    const time = { hours: value.getHours(), minutes: value.getMinutes() };
    props.onConfirm(mode === 'date' ? set(selection, time) : selection);
  }

  return (
    <Sheet isVisible title={t(`picker.${mode}`)} onClose={props.onDismiss}>
      <input
        required
        type={mode}
        data-testid="date-time-input"
        aria-label={t(`picker.${mode}`)}
        value={text}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate)}
        onChange={({ target }) => {
          setText(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{
          padding: spacing.xl,
          border: `1px solid ${colors.outlineVariant}`,
          borderRadius: radius.card,
          outlineColor: colors.primary,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.headline.fontFamily,
          fontSize: typography.headline.fontSize,
        }}
      />
      <Button
        label={t('done')}
        isDisabled={!isValid}
        onPress={confirmSelection}
      />
    </Sheet>
  );
}

/** The browser's own date and time controls, in the app's sheet. */
export function BrowserDateTimePicker(
  props: DateTimePickerProps,
): ReactElement | null {
  return props.visible ? <PickerSheet key={props.mode} {...props} /> : null;
}
