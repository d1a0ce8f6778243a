import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { addCalendarDays, type PlainDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import { createStylesHook } from '@/theme/create-styles-hook';

import type { EntriesByDate } from './calendar-entries';
import { DayCell } from './day-cell';
import { listMonthWeeks } from './months';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];

export interface MonthSelection {
  selectedDate: PlainDate;
  entriesByDate: EntriesByDate;
  onSelect: (date: PlainDate) => void;
}

export function MonthGrid({
  selectedDate,
  entriesByDate,
  onSelect,
}: MonthSelection): ReactElement {
  const { t } = useTranslation('calendar');
  const { firstWeekday, formatDate, formatWeekday } = useFormatters();
  const styles = useStyles();
  const today = useToday();

  function describeDay(date: PlainDate): string {
    const dateText = formatDate(date, 'long');
    const name =
      date === today ? t('month.today', { date: dateText }) : dateText;
    const count = entriesByDate.get(date)?.length;
    return count ? t('month.day', { date: name, count }) : name;
  }

  return (
    <>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_OFFSETS.map((offset) => (
          <AppText
            key={offset}
            variant="caption"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {formatWeekday(
              addCalendarDays(REFERENCE_SUNDAY, firstWeekday + offset),
              'narrow',
            )}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(selectedDate, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} style={styles.fill} />
            ) : (
              <DayCell
                key={date}
                date={date}
                label={describeDay(date)}
                isToday={date === today}
                entries={entriesByDate.get(date)}
                isSelected={date === selectedDate}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  week: { flexDirection: 'row' },
  weekdays: { paddingBottom: spacing.xs },
  fill: { flex: 1 },
}));
