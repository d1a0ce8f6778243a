import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { getMonthPart } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';
import { useToday } from '@/state/hooks/use-today';
import { createStylesHook } from '@/theme/create-styles-hook';

import { MonthGrid, type MonthSelection } from './month-grid';
import { addCalendarMonths, getMonthRange } from './months';

/** Below this window width, seven touch targets fit only if the card spans the whole window. */
const MIN_INSET_WIDTH = 348;
const SWIPE_START_OFFSET = 16;
const SWIPE_DISTANCE = 48;

/** Shows the month that contains `selectedDate`. */
export function MonthCard(selection: MonthSelection): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const isFullWidth = useWindowDimensions().width < MIN_INSET_WIDTH;
  const { selectedDate, onSelect } = selection;

  function changeMonth(monthCount: number): void {
    const date = addCalendarMonths(selectedDate, monthCount);
    const isCurrentMonth = getMonthPart(date) === getMonthPart(today);
    onSelect(isCurrentMonth ? today : getMonthRange(date).firstDate);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_OFFSET, SWIPE_START_OFFSET])
    .failOffsetY([-SWIPE_START_OFFSET, SWIPE_START_OFFSET])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        changeMonth(translationX < 0 ? 1 : -1);
      }
    });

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
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          color="onSurfaceVariant"
          label={t('month.next')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <MonthGrid {...selection} />
        </View>
      </GestureDetector>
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
}));
