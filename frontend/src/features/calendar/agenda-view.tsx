import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Fab } from '@/components/fab';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';

import { listAgendaDays } from './agenda-days';
import { EntryList } from './entry-list';
import { addCalendarMonths } from './months';
import { useCalendarEntries } from './use-calendar-entries';

const PAGE_MONTH_COUNT = 3;

type AgendaViewProps = { header: ReactNode; onAddEvent: () => void };

export function AgendaView({
  header,
  onAddEvent,
}: AgendaViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate, formatNamedDate } = useFormatters();
  const today = useToday();
  const [monthCount, setMonthCount] = useState(PAGE_MONTH_COUNT);
  const lastDate = addCalendarMonths(today, monthCount);
  const entriesByDate = useCalendarEntries({ firstDate: today, lastDate });

  const sections = useMemo(
    () =>
      listAgendaDays(entriesByDate, today).map(({ date, entries }) => ({
        key: date,
        header: { title: formatNamedDate(date, 'long') },
        items: entries,
      })),
    [entriesByDate, formatNamedDate, today],
  );

  return (
    <>
      <EntryList
        header={header}
        sections={sections}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t('agenda.emptyTitle')}
            message={t('agenda.emptyMessage')}
            action={{ label: t('addEvent'), icon: 'plus', onPress: onAddEvent }}
          />
        }
        footer={
          <>
            <AppText variant="caption" align="center">
              {t('agenda.shownUntil', { date: formatDate(lastDate, 'short') })}
            </AppText>
            <Button
              variant="text"
              label={t('agenda.showMore')}
              onPress={() => setMonthCount(monthCount + PAGE_MONTH_COUNT)}
            />
          </>
        }
      />
      {sections.length > 0 && (
        <Fab label={t('addEvent')} onPress={onAddEvent} />
      )}
    </>
  );
}
