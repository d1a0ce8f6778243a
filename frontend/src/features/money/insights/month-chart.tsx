import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { VerticalBarChart } from '@/components/bar-charts';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { useFormatters } from '@/i18n/use-formatters';
import { createStylesHook } from '@/theme/create-styles-hook';

import { useHomeCurrency } from '../use-home-currency';
import { shiftMonth } from './spending';

const VISIBLE_MONTH_COUNT = 6;

/** Every month has the form `YYYY-MM`. */
type MonthChartProps = {
  firstMonth: string;
  lastMonth: string;
  selectedMonth: string;
  getTotal: (month: string) => number;
  onSelect: (month: string) => void;
};

function MonthComparison({
  selectedMonth,
  getTotal,
}: MonthChartProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatMonth } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const previousMonth = shiftMonth(selectedMonth, -1);
  const changeMinor = getTotal(selectedMonth) - getTotal(previousMonth);
  const direction = changeMinor > 0 ? 'more' : 'less';

  return (
    <AppText variant="caption">
      {t(`insights.${changeMinor === 0 ? 'same' : direction}`, {
        amount: formatAmount(Math.abs(changeMinor)),
        month: formatMonth(previousMonth),
      })}
    </AppText>
  );
}

/** The selected month's total above a pageable chart of six months. */
export function MonthChart(props: MonthChartProps): ReactElement {
  const { firstMonth, lastMonth, selectedMonth, getTotal, onSelect } = props;
  const { t } = useTranslation('money');
  const styles = useStyles();
  const { formatMonth } = useFormatters();
  const { formatAmount } = useHomeCurrency();
  const [lastVisibleMonth, setLastVisibleMonth] = useState(selectedMonth);
  const firstVisibleMonth = shiftMonth(
    lastVisibleMonth,
    1 - VISIBLE_MONTH_COUNT,
  );
  const visibleMonths = Array.from(
    { length: VISIBLE_MONTH_COUNT },
    (_, index) => shiftMonth(firstVisibleMonth, index),
  );

  function changePage(direction: 1 | -1): void {
    const month = shiftMonth(lastVisibleMonth, direction * VISIBLE_MONTH_COUNT);
    const clampedMonth = month > lastMonth ? lastMonth : month;
    setLastVisibleMonth(clampedMonth);
    onSelect(clampedMonth);
  }

  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="label" color="onSurfaceVariant" style={styles.month}>
          {formatMonth(selectedMonth, 'withYear')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label={t('insights.earlier')}
          isDisabled={firstVisibleMonth <= firstMonth}
          onPress={() => changePage(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('insights.later')}
          isDisabled={lastVisibleMonth >= lastMonth}
          onPress={() => changePage(1)}
        />
      </View>
      <View accessible aria-live="polite" style={styles.total}>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(getTotal(selectedMonth))}
        </AppText>
        <MonthComparison {...props} />
      </View>
      <VerticalBarChart
        label={t('insights.chart')}
        bars={visibleMonths.map((month) => ({
          key: month,
          label: formatMonth(month, 'short'),
          value: getTotal(month),
          valueText: formatAmount(getTotal(month)),
        }))}
        selectedKey={selectedMonth}
        onSelect={onSelect}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The negative margins cancel the padding of the buttons' touch targets.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  month: { flex: 1 },
  total: { paddingBottom: spacing.lg },
}));
