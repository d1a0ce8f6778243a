import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CalendarEvent } from '@/api/types';
import { FormTextField } from '@/components/form-text-field';
import { SegmentedSwitch } from '@/components/segmented-switch';
import type { PlainDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useRowForm } from '@/household/use-row-form';
import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

import {
  createEventPatch,
  createEventSchema,
  createNewEventValues,
  EVENT_TYPES,
  toEventFields,
  toEventValues,
} from './event-form';
import { EventTimeFields } from './event-time-fields';

type EventFormProps = {
  /** Undefined for a new event, which starts on `date`. */
  event: CalendarEvent | undefined;
  date: PlainDate;
};

function EventForm({ event, date }: EventFormProps): ReactElement {
  const { t, i18n } = useTranslation('calendar');
  const { form, editorProps } = useRowForm({
    row: event,
    schema: createEventSchema(i18n.t),
    getInitialValues: () =>
      event ? toEventValues(event) : createNewEventValues(date, new Date()),
    toCreateWrite: (id, values) => ({
      type: 'createEvent',
      body: { id, ...toEventFields(values) },
    }),
    toUpdateWrite(id, original, edited) {
      const body = createEventPatch(original, edited);
      return body && { type: 'updateEvent', id, body };
    },
  });
  const { control } = form;

  return (
    <RowEditorScreen
      {...editorProps}
      title={event ? t('editor.editTitle') : t('editor.createTitle')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        limit={LIMITS.title}
        autoFocus={!event}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <SegmentedSwitch
            label={t('editor.type')}
            options={EVENT_TYPES.map((value) => ({
              value,
              label: t(`type.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <EventTimeFields form={form} />
      <FormTextField
        control={control}
        name="location"
        label={t('editor.location')}
        limit={LIMITS.location}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('editor.notes')}
        limit={LIMITS.notes}
        minLineCount={2}
      />
    </RowEditorScreen>
  );
}

export function EventEditorScreen({
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const { eventId, date } = route.params ?? {};
  const event = useRow('events', eventId);

  if (eventId !== undefined && !event) {
    return <MissingRowScreen title={t('editor.editTitle')} leading="close" />;
  }
  return <EventForm event={event} date={date ?? today} />;
}
