import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { RowValue } from '@/components/row-value';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { Section } from '@/components/section';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { getMonthPart } from '@/domain/dates';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';
import { useToday } from '@/state/hooks/use-today';

import { useAddExpenseAction } from '../use-add-expense-action';
import { useHomeCurrency } from '../use-home-currency';
import { CategorySection } from './category-section';
import { MonthChart } from './month-chart';
import {
  calculatePercent,
  createEmptyMonth,
  sumSpendingByMonth,
  type MonthSpending,
  type SpendingScope,
} from './spending';

const SCOPES = ['home', 'mine'] as const;

function OwnPartSection({
  spending: { home, mine, paidMinor },
}: {
  spending: MonthSpending;
}): ReactElement {
  const { t } = useTranslation('money');
  const { formatAmount } = useHomeCurrency();

  return (
    <Section title={t('insights.yourPart')}>
      <RowGroup>
        <ListRow
          title={t('insights.mine')}
          subtitle={t('insights.percentOfHome', {
            percent: calculatePercent(mine.totalMinor, home.totalMinor),
          })}
          trailing={<RowValue value={formatAmount(mine.totalMinor)} />}
        />
        <ListRow
          title={t('insights.youPaid')}
          subtitle={t('insights.youPaidDescription')}
          trailing={<RowValue value={formatAmount(paidMinor)} />}
        />
      </RowGroup>
    </Section>
  );
}

function SpendingCharts({
  spendingByMonth,
}: {
  spendingByMonth: ReadonlyMap<string, MonthSpending>;
}): ReactElement {
  const { t } = useTranslation('money');
  const currentMonth = getMonthPart(useToday());
  const [scope, setScope] = useState<SpendingScope>('home');
  const [month, setMonth] = useState(currentMonth);
  const knownMonths = [...spendingByMonth.keys(), currentMonth].sort();
  const spending = spendingByMonth.get(month) ?? createEmptyMonth();

  return (
    <>
      <SegmentedSwitch
        label={t('insights.scope')}
        options={SCOPES.map((value) => ({
          value,
          label: t(`insights.${value}`),
        }))}
        value={scope}
        onChange={setScope}
      />
      <MonthChart
        firstMonth={knownMonths[0] ?? currentMonth}
        lastMonth={knownMonths.at(-1) ?? currentMonth}
        selectedMonth={month}
        getTotal={(key) => spendingByMonth.get(key)?.[scope].totalMinor ?? 0}
        onSelect={setMonth}
      />
      <CategorySection month={month} spending={spending[scope]} />
      {spending.home.totalMinor > 0 && <OwnPartSection spending={spending} />}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation('money');
  const { myId } = useMembers();
  const { refreshHome } = useRefresh();
  const addExpenseAction = useAddExpenseAction();
  const expenses = useRows('expenses');
  const spendingByMonth = useMemo(
    () => sumSpendingByMonth(expenses, myId),
    [expenses, myId],
  );

  return (
    <Screen title={t('insights.title')} leading="back">
      <HomeContent hasSummary>
        <ScrollBody onRefresh={refreshHome}>
          <HomeStatus />
          {expenses.length > 0 ? (
            <SpendingCharts spendingByMonth={spendingByMonth} />
          ) : (
            <EmptyState
              illustration="money"
              title={t('insights.emptyTitle')}
              message={t('insights.emptyMessage')}
              action={addExpenseAction}
            />
          )}
        </ScrollBody>
      </HomeContent>
    </Screen>
  );
}
