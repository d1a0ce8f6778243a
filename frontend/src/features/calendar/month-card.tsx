import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { addCalendarDays, getMonthPart, type PlainDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import { createStylesHook } from '@/theme/create-styles-hook';

import {
  DayCell,
  type MonthSelection,
  MonthSelectionContext,
} from './day-cell';
import { addCalendarMonths, getMonthRange } from './months';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Below this window width, seven touch targets fit only if the card spans the whole window. */
const MIN_INSET_WIDTH = 348;
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function WeekdayLabels(): ReactElement {
  const { firstWeekday, formatWeekday } = useFormatters();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.weekdays}>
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
  );
}

/** Shows the month that contains `selectedDate`. */
export function MonthCard(selection: MonthSelection): ReactElement {
  const { t } = useTranslation('calendar');
  const { firstWeekday, formatMonth } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WIDTH;
  const { selectedDate, onSelect } = selection;

  function showMonthOf(date: PlainDate): void {
    const month = getMonthPart(date);
    if (month === getMonthPart(selectedDate)) return;
    onSelect(
      month === getMonthPart(today) ? today : getMonthRange(date).firstDate,
    );
  }

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="row"
          style={styles.fill}
        >
          {formatMonth(selectedDate, 'withYear')}
        </AppText>
        <IconButton
          icon="chevron-left"
          color="onSurfaceVariant"
          label={t('month.previous')}
          onPress={() => showMonthOf(addCalendarMonths(selectedDate, -1))}
        />
        <IconButton
          icon="chevron-right"
          color="onSurfaceVariant"
          label={t('month.next')}
          onPress={() => showMonthOf(addCalendarMonths(selectedDate, 1))}
        />
      </View>
      <WeekdayLabels />
      <MonthSelectionContext value={selection}>
        <Calendar
          enableSwipeMonths
          hideExtraDays
          initialDate={getMonthRange(selectedDate).firstDate}
          firstDay={firstWeekday}
          dayComponent={DayCell}
          theme={CALENDAR_THEME}
          style={styles.calendar}
          // The library's header ignores the device's locale, but swiping needs it mounted.
          headerStyle={styles.hidden}
          onMonthChange={({ dateString }) => showMonthOf(dateString)}
        />
      </MonthSelectionContext>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { padding: spacing.xs },
  fullWidth: { marginHorizontal: -spacing.lg, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
  },
  fill: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: spacing.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  hidden: { display: 'none' },
}));
