import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { toPlainDate, toTimeOfDay } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';

import { useMemberPhrases } from '../use-member-phrases';

const EVENT_ICONS = {
  added: 'plus',
  repeated: 'repeat',
  recorded: 'plus',
  changed: 'pencil-outline',
  deleted: 'trash-can-outline',
} as const satisfies Record<string, IconName>;

interface HistoryEvent {
  kind: keyof typeof EVENT_ICONS;
  userId: string | null;
  /** An instant, or null if the event has not happened. */
  at: string | null;
}

export function HistorySection({
  events,
}: {
  events: readonly HistoryEvent[];
}): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const { formatNamedDate, formatTime } = useFormatters();
  const { getInlineName } = useMemberPhrases();

  function formatInstant(instant: Date): string {
    return t('common:date.withTime', {
      date: formatNamedDate(toPlainDate(instant)),
      time: formatTime(toTimeOfDay(instant)),
    });
  }

  return (
    <Section title={t('history.title')}>
      <RowGroup>
        {events.map(
          ({ kind, userId, at }) =>
            at !== null && (
              <ListRow
                key={kind}
                title={t(`history.${kind}`, { name: getInlineName(userId) })}
                subtitle={formatInstant(new Date(at))}
                leading={<Icon name={EVENT_ICONS[kind]} size={20} />}
              />
            ),
        )}
      </RowGroup>
    </Section>
  );
}
