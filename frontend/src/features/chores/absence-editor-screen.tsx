import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { DateField } from '@/components/date-time-fields';
import { FieldGroup } from '@/components/picker-field';
import { SelectField } from '@/components/select-field';
import { addCalendarDays, type PlainDate } from '@/domain/dates';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useMemberOptions } from '@/household/use-member-options';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useToday } from '@/state/hooks/use-today';
import { useWrites } from '@/state/hooks/use-writes';

import { type AbsenceValues, createAbsenceSchema } from './absence-form';

const DEFAULT_DAY_COUNT = 7;

export function AbsenceEditorScreen({
  navigation,
}: ScreenProps<'AbsenceEditor'>): ReactElement {
  const { t } = useTranslation('chores');
  const { myId, isAdmin } = useMembers();
  const { enqueueWrites, generateId } = useWrites();
  const memberOptions = useMemberOptions();
  const today = useToday();
  const { control, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    resolver: zodResolver(createAbsenceSchema(t)),
    defaultValues: {
      userId: myId,
      startDate: today,
      endDate: addCalendarDays(today, DEFAULT_DAY_COUNT - 1),
    },
  });
  const { isDirty, errors } = useFormState({ control });
  const { field: member } = useController({ control, name: 'userId' });
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: end } = useController({ control, name: 'endDate' });

  function changeStartDate(date: PlainDate): void {
    start.onChange(date);
    if (date > end.value) end.onChange(date);
    void trigger('endDate');
  }

  async function saveAbsence(values: AbsenceValues): Promise<void> {
    const body = { id: generateId(), ...values };
    await enqueueWrites({ type: 'createAbsence', body });
    navigation.goBack();
  }

  return (
    <RowEditorScreen
      title={t('away.editorTitle')}
      hasChanges={isDirty}
      onSubmit={handleSubmit(saveAbsence)}
    >
      {isAdmin && (
        <FieldGroup>
          <SelectField
            label={t('away.member')}
            options={memberOptions}
            value={member.value}
            onChange={member.onChange}
          />
        </FieldGroup>
      )}
      <FieldGroup error={errors.endDate?.message}>
        <DateField
          label={t('away.startDate')}
          value={start.value}
          onChange={changeStartDate}
        />
        <DateField
          label={t('away.endDate')}
          minimumDate={today}
          value={end.value}
          onChange={end.onChange}
        />
      </FieldGroup>
      <Banner tone="neutral" message={t('away.editorHint')} />
    </RowEditorScreen>
  );
}
