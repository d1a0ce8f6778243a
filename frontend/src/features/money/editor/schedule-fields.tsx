import { useMemo, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { DateField } from '@/components/date-time-fields';
import { FieldGroup } from '@/components/picker-field';
import { SelectField } from '@/components/select-field';
import { getNextOccurrence } from '@/domain/recurrence';
import { useMemberOptions } from '@/household/use-member-options';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';

import type { ExpenseFormValues } from './expense-form-values';
import type { ExpenseFormControl } from './expense-schema';
import {
  countPastCopies,
  createRecurrence,
  REPEAT_RULES,
  SERIES_REPEAT_RULES,
  type ScheduleKind,
} from './schedule';

type ScheduleNoteProps = { kind: ScheduleKind } & Pick<
  ExpenseFormValues,
  'date' | 'repeatRule'
>;

/** States what saving a repeating expense adds. */
function ScheduleNote({
  kind,
  date,
  repeatRule,
}: ScheduleNoteProps): ReactElement | null {
  const { t } = useTranslation('money');
  const { formatDate } = useFormatters();
  const today = useToday();
  const pastCopyCount = useMemo(
    () => countPastCopies(kind, { date, repeatRule }, today),
    [kind, date, repeatRule, today],
  );

  if (pastCopyCount > 0) {
    const message = t('editor.pastCopies', { count: pastCopyCount });
    return <Banner tone="warning" icon="history" message={message} />;
  }
  if (repeatRule === 'none' || kind === 'series') return null;
  const nextDate = getNextOccurrence(date, createRecurrence(date, repeatRule));
  return (
    <Banner
      icon="repeat"
      message={t('editor.nextCopy', { date: formatDate(nextDate) })}
    />
  );
}

type ScheduleFieldsProps = {
  control: ExpenseFormControl;
  kind: ScheduleKind;
  memberIds: readonly string[];
};

/** Who pays, when, and how often. */
export function ScheduleFields({
  control,
  kind,
  memberIds,
}: ScheduleFieldsProps): ReactElement {
  const { t } = useTranslation('money');
  const payerOptions = useMemberOptions(memberIds);
  const payer = useController({ control, name: 'payerId' });
  const date = useController({ control, name: 'date' });
  const repeatRule = useController({
    control,
    name: 'repeatRule',
    rules: { deps: 'date' },
  });
  const repeatRules = kind === 'series' ? SERIES_REPEAT_RULES : REPEAT_RULES;
  const error = payer.fieldState.error ?? date.fieldState.error;

  return (
    <>
      <FieldGroup error={error?.message}>
        <SelectField
          label={t('editor.payer')}
          placeholder={t('editor.payerPlaceholder')}
          options={payerOptions}
          value={payer.field.value}
          onChange={payer.field.onChange}
        />
        <DateField
          label={t(kind === 'series' ? 'series.nextDate' : 'editor.date')}
          value={date.field.value}
          onChange={date.field.onChange}
        />
        {kind !== 'copy' && (
          <SelectField
            label={t('editor.repeat')}
            options={repeatRules.map((value) => ({
              value,
              label: t(`repeat.${value}`),
            }))}
            value={repeatRule.field.value}
            onChange={repeatRule.field.onChange}
          />
        )}
      </FieldGroup>
      <ScheduleNote
        kind={kind}
        date={date.field.value}
        repeatRule={repeatRule.field.value}
      />
    </>
  );
}
