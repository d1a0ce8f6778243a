import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '@/components/date-time-fields';
import { ListRow } from '@/components/list-row';
import { FieldGroup } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { SelectField } from '@/components/select-field';
import { Stepper } from '@/components/stepper';
import { LIMITS } from '@/domain/limits';

import { type ChoreValues, REPEAT_RULES } from './chore-form';

export function ScheduleFields({
  control,
}: {
  control: Control<ChoreValues>;
}): ReactElement {
  const { t } = useTranslation('chores');
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: dueTime } = useController({ control, name: 'dueTime' });
  const { field: rule } = useController({ control, name: 'repeatRule' });
  const { field: interval } = useController({
    control,
    name: 'repeatInterval',
  });

  return (
    <>
      <FieldGroup>
        <DateField
          label={t('editor.dueDate')}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
        <TimeField
          label={t('editor.dueTime')}
          placeholder={t('editor.anyTime')}
          value={dueTime.value}
          onChange={dueTime.onChange}
          onClear={() => dueTime.onChange(null)}
        />
        <SelectField
          label={t('editor.repeat')}
          options={REPEAT_RULES.map((value) => ({
            value,
            label: t(`repeat.${value}`),
          }))}
          value={rule.value}
          onChange={rule.onChange}
        />
      </FieldGroup>
      {rule.value !== 'none' && (
        <RowGroup>
          <ListRow
            title={t(`interval.${rule.value}`, { count: interval.value })}
            trailingControl={
              <Stepper
                label={t('editor.interval')}
                minimum={1}
                maximum={LIMITS.repeatInterval}
                value={interval.value}
                onChange={interval.onChange}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
