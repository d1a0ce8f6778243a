import { useState } from 'react';
import type { ReactElement } from 'react';

import {
  toLocalDate,
  toPlainDate,
  toTimeOfDay,
  toWallClock,
} from '@/domain/dates';
import type { PlainDate, TimeOfDay } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { useFormatters } from '@/i18n/use-formatters';
import type { DateTimePickerProps } from '@/services/date-time-picker';
import { useServices } from '@/services/services-context';

import { PickerField } from './picker-field';
import type { PickerFieldProps } from './picker-field';

const DEFAULT_TIME = '09:00';

type SharedFieldProps = Omit<PickerFieldProps, 'valueText' | 'onPress'>;

type NativePickerFieldProps = Omit<PickerFieldProps, 'onPress'> & {
  picker: Omit<DateTimePickerProps, 'visible' | 'onDismiss'>;
};

function NativePickerField({
  picker,
  ...fieldProps
}: NativePickerFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField {...fieldProps} onPress={() => setIsOpen(true)} />
      <DateTimePicker
        {...picker}
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          picker.onConfirm(date);
        }}
      />
    </>
  );
}

type DateFieldProps = SharedFieldProps & {
  value: PlainDate;
  onChange: (value: PlainDate) => void;
  minimumDate?: PlainDate;
};

export function DateField({
  value,
  onChange,
  minimumDate = LIMITS.firstDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatNamedDate } = useFormatters();

  return (
    <NativePickerField
      {...fieldProps}
      valueText={formatNamedDate(value)}
      picker={{
        mode: 'date',
        value: toLocalDate(value),
        minimumDate: toLocalDate(minimumDate),
        maximumDate: toLocalDate(LIMITS.lastDate),
        onConfirm: (date) => onChange(toPlainDate(date)),
      }}
    />
  );
}

type TimeFieldProps = SharedFieldProps & {
  value: TimeOfDay | null;
  onChange: (value: TimeOfDay) => void;
};

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { formatTime } = useFormatters();

  return (
    <NativePickerField
      {...fieldProps}
      valueText={value === null ? undefined : formatTime(value)}
      picker={{
        mode: 'time',
        // A fixed date without a daylight-saving change keeps every time of day selectable.
        value: toLocalDate(toWallClock('2020-01-15', value ?? DEFAULT_TIME)),
        onConfirm: (date) => onChange(toTimeOfDay(date)),
      }}
    />
  );
}
