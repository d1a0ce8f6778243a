import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import type { PlainDate } from '@/domain/dates';
import { useWriteGuard } from '@/household/use-write-guard';
import { useFormatters } from '@/i18n/use-formatters';

import { EntryList } from './entry-list';
import { MonthCard } from './month-card';
import { getMonthRange } from './months';
import { useCalendarEntries } from './use-calendar-entries';

type MonthViewProps = {
  header: ReactNode;
  selectedDate: PlainDate;
  onSelect: (date: PlainDate) => void;
};

export function MonthView({
  header,
  selectedDate,
  onSelect,
}: MonthViewProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const entriesByDate = useCalendarEntries(getMonthRange(selectedDate));
  const items = entriesByDate.get(selectedDate);

  const dayHeader = {
    title: formatDate(selectedDate, 'long'),
    action: {
      label: t('addChore'),
      onPress: () =>
        guardWrite(() =>
          navigation.navigate('ChoreEditor', { dueDate: selectedDate }),
        ),
    },
  };

  return (
    <EntryList
      header={
        <>
          {header}
          <MonthCard
            selectedDate={selectedDate}
            entriesByDate={entriesByDate}
            onSelect={onSelect}
          />
        </>
      }
      sections={items ? [{ key: 'day', header: dayHeader, items }] : []}
      footer={
        !items && (
          <Section {...dayHeader}>
            <RowGroup>
              <ListRow
                title={t('month.emptyDay')}
                titleColor="onSurfaceVariant"
                leading={<IconTile icon="calendar-blank" tone="neutral" />}
              />
            </RowGroup>
          </Section>
        )
      }
    />
  );
}
