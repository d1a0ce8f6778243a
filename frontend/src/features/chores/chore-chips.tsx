import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chore } from '@/api/types';
import { Chip, ChipRow } from '@/components/chip';
import { DifficultyDots } from '@/components/difficulty-dots';
import { countDaysBetween, getTimePart } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';

import { DIFFICULTIES } from './chore-form';

function DueChip({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const { formatDate, formatTime } = useFormatters();
  const dayOffset = countDaysBetween(useToday(), chore.dueAt);

  if (chore.status === 'completed') {
    return <Chip tone="success" icon="check" label={t('common:done')} />;
  }
  if (dayOffset < 0) {
    return (
      <Chip tone="error" label={t('row.overdue', { count: -dayOffset })} />
    );
  }

  const date =
    [t('detail.dueToday'), t('detail.dueTomorrow')][dayOffset] ??
    t('detail.dueOn', { date: formatDate(chore.dueAt) });
  const time = getTimePart(chore.dueAt);
  return (
    <Chip
      tone="primary"
      label={
        time === null
          ? date
          : t('common:date.withTime', { date, time: formatTime(time) })
      }
    />
  );
}

export function ChoreChips({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const { repeatRule, repeatInterval, difficulty } = chore;
  const level = DIFFICULTIES[difficulty - 1] ?? DIFFICULTIES[0];

  return (
    <ChipRow>
      {chore.deletedAt === null && <DueChip chore={chore} />}
      {repeatRule !== 'none' && (
        <Chip
          icon="repeat"
          label={t(`interval.${repeatRule}`, { count: repeatInterval })}
        />
      )}
      <Chip
        label={t(`common:difficulty.level${level}`)}
        trailing={
          <View aria-hidden>
            <DifficultyDots difficulty={difficulty} />
          </View>
        }
      />
    </ChipRow>
  );
}
