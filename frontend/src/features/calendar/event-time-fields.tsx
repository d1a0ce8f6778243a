import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '@/components/date-time-fields';
import { FieldGroup } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { SwitchRow } from '@/components/switch-row';
import {
  getDatePart,
  getTimePart,
  toWallClock,
  type WallClock,
} from '@/domain/dates';

import { type EventValues, getShiftedEnd } from './event-form';

type BoundFieldsProps = {
  bound: 'start' | 'end';
  value: WallClock;
  hasTime: boolean;
  onChange: (value: WallClock) => void;
  error?: string;
};

function BoundFields({
  bound,
  value,
  hasTime,
  onChange,
  error,
}: BoundFieldsProps): ReactElement {
  const { t } = useTranslation('calendar');
  const date = getDatePart(value);
  const time = getTimePart(value);

  return (
    <FieldGroup error={error}>
      <DateField
        label={t(`editor.${bound}Date`)}
        value={date}
        onChange={(newDate) => onChange(toWallClock(newDate, time))}
      />
      {hasTime && (
        <TimeField
          label={t(`editor.${bound}Time`)}
          value={time}
          onChange={(newTime) => onChange(toWallClock(date, newTime))}
        />
      )}
    </FieldGroup>
  );
}

export function EventTimeFields({
  form: { control, getValues, trigger },
}: {
  form: UseFormReturn<EventValues>;
}): ReactElement {
  const { t } = useTranslation('calendar');
  const { field: allDay } = useController({ control, name: 'allDay' });
  const { field: start } = useController({ control, name: 'startAt' });
  const { field: end, fieldState } = useController({ control, name: 'endAt' });

  function changeAllDay(isAllDay: boolean): void {
    allDay.onChange(isAllDay);
    void trigger('endAt');
  }

  function changeEnd(endAt: WallClock): void {
    end.onChange(endAt);
    void trigger('endAt');
  }

  function changeStart(startAt: WallClock): void {
    const endAt = getShiftedEnd(getValues(), startAt);
    start.onChange(startAt);
    changeEnd(endAt);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('editor.allDay')}
          value={allDay.value}
          onChange={changeAllDay}
        />
      </RowGroup>
      <BoundFields
        bound="start"
        value={start.value}
        hasTime={!allDay.value}
        onChange={changeStart}
      />
      <BoundFields
        bound="end"
        value={end.value}
        hasTime={!allDay.value}
        onChange={changeEnd}
        error={fieldState.error?.message}
      />
    </>
  );
}
