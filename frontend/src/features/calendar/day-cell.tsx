import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import type { PlainDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import type { CalendarEntry, EntriesByDate } from './calendar-entries';

export interface MonthSelection {
  selectedDate: PlainDate;
  entriesByDate: EntriesByDate;
  onSelect: (date: PlainDate) => void;
}

/** The calendar library passes only its own props to a day, so the others come from here. */
export const MonthSelectionContext = createContext<MonthSelection | null>(null);

const DOT_KINDS = ['event', 'chore', 'completion'] as const;
const DOT_COLORS = {
  event: 'primary',
  chore: 'success',
  completion: 'outline',
} as const satisfies Record<(typeof DOT_KINDS)[number], ColorName>;

function getNumberColor(isSelected: boolean, isToday: boolean): ColorName {
  if (isSelected) return 'onPrimary';
  return isToday ? 'onPrimaryContainer' : 'onSurface';
}

/** The tint behind a date on which a member is away. Consecutive dates join into one shape. */
function AbsenceBand({
  date,
  entries,
}: {
  date: PlainDate;
  entries: readonly CalendarEntry[];
}): ReactElement | null {
  const styles = useStyles();
  const absences = entries.flatMap((entry) =>
    entry.kind === 'absence' ? [entry.absence] : [],
  );

  if (absences.length === 0) return null;

  const isFirst = absences.every(({ startDate }) => startDate === date);
  const isLast = absences.every(({ endDate }) => endDate === date);
  return (
    <View
      style={[
        styles.band,
        isFirst && styles.bandStart,
        isLast && styles.bandEnd,
      ]}
    />
  );
}

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation('calendar');
  const { formatDate, formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const today = useToday();
  const selection = use(MonthSelectionContext);

  if (!date || !selection) return null;

  const { dateString, day } = date;
  const entries = selection.entriesByDate.get(dateString) ?? [];
  const kinds = DOT_KINDS.filter((kind) =>
    entries.some((entry) => entry.kind === kind),
  );
  const isSelected = dateString === selection.selectedDate;
  const isToday = dateString === today;
  const dateText = formatDate(dateString, 'long');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('month.day', {
        date: isToday ? t('month.today', { date: dateText }) : dateText,
        count: entries.length,
      })}
      onPress={() => selection.onSelect(dateString)}
      style={styles.cell}
    >
      <AbsenceBand date={dateString} entries={entries} />
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          color={getNumberColor(isSelected, isToday)}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(day)}
        </AppText>
      </View>
      <View style={styles.dots}>
        {kinds.map((kind) => (
          <View
            key={kind}
            style={[styles.dot, { backgroundColor: colors[DOT_COLORS[kind]] }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const CIRCLE_SIZE = 32;
const DOT_SIZE = 5;

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  cell: {
    alignSelf: 'stretch',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xxs,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.warningContainer,
  },
  bandStart: {
    left: spacing.xs,
    borderTopLeftRadius: radius.card,
    borderBottomLeftRadius: radius.card,
  },
  bandEnd: {
    right: spacing.xs,
    borderTopRightRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
}));
