import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { LIMITS } from '@/domain/limits';
import { RowEditorScreen } from '@/household/row-editor-screen';
import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';
import { useWrites } from '@/state/hooks/use-writes';

import {
  createEventPatch,
  createEventSchema,
  createNewEventValues,
  type EventValues,
  toEventFields,
  toEventValues,
} from './event-form';
import { EventTimeFields } from './event-time-fields';
import { EVENT_TYPES } from './event-types';

export function EventEditorScreen({
  navigation,
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  const { t, i18n } = useTranslation('calendar');
  const { enqueue, generateId } = useWrites();
  const today = useToday();
  const { eventId, date = today } = route.params ?? {};
  const event = useRow('events', eventId);
  const isDeleted = Boolean(event?.deletedAt);

  const [initialValues] = useState(() =>
    event ? toEventValues(event) : createNewEventValues(date, new Date()),
  );
  const form = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createEventSchema(i18n.t)),
  });
  const { control } = form;

  async function saveEvent(values: EventValues): Promise<void> {
    if (event) {
      const body = createEventPatch(initialValues, values);
      if (body) await enqueue({ type: 'updateEvent', id: event.id, body });
    } else {
      const body = { id: generateId(), ...toEventFields(values) };
      await enqueue({ type: 'createEvent', body });
    }
    navigation.goBack();
  }

  return (
    <RowEditorScreen
      title={event ? t('editor.editTitle') : t('editor.createTitle')}
      hasChanges={form.formState.isDirty}
      isDeleted={isDeleted}
      onSubmit={form.handleSubmit(saveEvent)}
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
