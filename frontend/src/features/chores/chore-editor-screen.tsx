import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { FormTextField } from '@/components/form-text-field';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { SwitchRow } from '@/components/switch-row';
import type { PlainDate } from '@/domain/dates';
import { LIMITS } from '@/domain/limits';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useRowForm } from '@/household/use-row-form';
import type { ChorePrefill } from '@/navigation/chores-params';
import type { ScreenProps } from '@/navigation/params';
import { useMembers } from '@/state/hooks/use-home';
import { useRow } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

import { AssignmentFields } from './assignment-fields';
import {
  createChorePatch,
  createChoreSchema,
  createNewChoreValues,
  DIFFICULTIES,
  toChoreFields,
  toChoreValues,
} from './chore-form';
import { ScheduleFields } from './schedule-fields';

type ChoreFormProps = {
  /** Undefined for a new chore, which starts from `dueDate` and `prefill`. */
  chore: Chore | undefined;
  dueDate: PlainDate;
  prefill: ChorePrefill | undefined;
};

function ChoreForm({ chore, dueDate, prefill }: ChoreFormProps): ReactElement {
  const { t, i18n } = useTranslation(['chores', 'common']);
  const { myId, current } = useMembers();
  const memberIds = current.map(({ userId }) => userId);
  const { form, editorProps } = useRowForm({
    row: chore,
    schema: createChoreSchema(i18n.t),
    getInitialValues: () =>
      chore
        ? toChoreValues(chore, memberIds)
        : createNewChoreValues({ dueDate, myId, memberIds }, prefill),
    toCreateWrite: (id, values) => ({
      type: 'createChore',
      body: { id, ...toChoreFields(values) },
    }),
    toUpdateWrite(id, original, edited) {
      const body = createChorePatch(original, edited);
      return body && { type: 'updateChore', id, body };
    },
  });
  const { control } = form;

  return (
    <RowEditorScreen
      {...editorProps}
      title={chore ? t('editor.editTitle') : t('editor.createTitle')}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('editor.title')}
        limit={LIMITS.title}
        autoFocus={!chore && !prefill?.title}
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

export function ChoreEditorScreen({
  route,
}: ScreenProps<'ChoreEditor'>): ReactElement {
  const { t } = useTranslation('chores');
  const today = useToday();
  const { choreId, dueDate, prefill } = route.params ?? {};
  const chore = useRow('chores', choreId);

  if (choreId !== undefined && !chore) {
    return <MissingRowScreen title={t('editor.editTitle')} leading="close" />;
  }
  return (
    <ChoreForm chore={chore} dueDate={dueDate ?? today} prefill={prefill} />
  );
}
