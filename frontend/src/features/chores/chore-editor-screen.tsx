import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form-text-field';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { SwitchRow } from '@/components/switch-row';
import { LIMITS } from '@/domain/limits';
import { RowEditorScreen } from '@/household/row-editor-screen';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';
import { useWrites } from '@/state/hooks/use-writes';

import { AssignmentFields } from './assignment-fields';
import {
  type ChoreValues,
  createChorePatch,
  createChoreSchema,
  createNewChoreValues,
  DIFFICULTIES,
  toChoreFields,
  toChoreValues,
} from './chore-form';
import { ScheduleFields } from './schedule-fields';

export function ChoreEditorScreen({
  navigation,
  route,
}: ScreenProps<'ChoreEditor'>): ReactElement {
  const { t, i18n } = useTranslation(['chores', 'common']);
  const { myId, current } = useMembers();
  const { enqueue, generateId } = useWrites();
  const today = useToday();
  const { choreId, dueDate = today, prefill } = route.params ?? {};
  const chore = useRow('chores', choreId);
  const isDeleted = Boolean(chore?.deletedAt);

  const [initialValues] = useState(() => {
    const memberIds = current.map(({ userId }) => userId);
    return chore
      ? toChoreValues(chore, memberIds)
      : createNewChoreValues({ dueDate, myId, memberIds }, prefill);
  });
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createChoreSchema(i18n.t)),
  });

  async function saveChore(values: ChoreValues): Promise<void> {
    if (chore) {
      const body = createChorePatch(initialValues, values);
      if (body) await enqueue({ type: 'updateChore', id: chore.id, body });
    } else {
      const body = { id: generateId(), ...toChoreFields(values) };
      await enqueue({ type: 'createChore', body });
    }
    navigation.goBack();
  }

  return (
    <RowEditorScreen
      title={chore ? t('editor.editTitle') : t('editor.createTitle')}
      hasChanges={formState.isDirty}
      isDeleted={isDeleted}
      onSubmit={handleSubmit(saveChore)}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        limit={LIMITS.title}
        autoFocus={initialValues.title === ''}
        returnKeyType="done"
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('editor.notes')}
        limit={LIMITS.notes}
        minLineCount={2}
      />
      <ScheduleFields control={control} />
      <Section title={t('editor.difficulty')}>
        <Controller
          control={control}
          name="difficulty"
          render={({ field }) => (
            <SegmentedSwitch<number>
              label={t('editor.difficulty')}
              options={DIFFICULTIES.map((value) => ({
                value,
                label: t(`common:difficulty.level${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <AssignmentFields control={control} isNew={!chore} />
      <RowGroup>
        <Controller
          control={control}
          name="photoRequired"
          render={({ field }) => (
            <SwitchRow
              title={t('editor.photoRequired')}
              subtitle={t('editor.photoRequiredHint')}
              leading={<IconTile icon="camera-outline" />}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </RowGroup>
    </RowEditorScreen>
  );
}
