import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Absence } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { getDayOfMonth, type PlainDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import type { CalendarEntry } from './calendar-entries';

type DayCellProps = {
  date: PlainDate;
  /** The accessible name. */
  label: string;
  entries?: readonly CalendarEntry[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: PlainDate) => void;
};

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
  absences,
}: {
  date: PlainDate;
  absences: readonly Absence[];
}): ReactElement {
  const styles = useStyles();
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

export const DayCell = memo(function DayCell({
  date,
  label,
  entries = [],
  isToday,
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const { formatNumber } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();

  const absences = entries.flatMap((entry) =>
    entry.kind === 'absence' ? [entry.absence] : [],
  );
  const dotKinds = DOT_KINDS.filter((kind) =>
    entries.some((entry) => entry.kind === kind),
  );

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {absences.length > 0 && <AbsenceBand date={date} absences={absences} />}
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
          {formatNumber(getDayOfMonth(date))}
        </AppText>
      </View>
      {dotKinds.length > 0 && (
        <View style={styles.dots}>
          {dotKinds.map((kind) => (
            <View
              key={kind}
              style={[
                styles.dot,
                { backgroundColor: colors[DOT_COLORS[kind]] },
              ]}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const CIRCLE_SIZE = 32;
const DOT_SIZE = 5;

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  cell: {
    flex: 1,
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
  dots: { flexDirection: 'row', gap: spacing.xxs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
}));
