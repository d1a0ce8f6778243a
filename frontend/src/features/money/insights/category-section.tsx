import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { HorizontalBarChart } from '@/components/bar-charts';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Section } from '@/components/section';
import { useFormatters } from '@/i18n/use-formatters';

import { CATEGORIES, CATEGORY_TILES } from '../categories';
import { useHomeCurrency } from '../use-home-currency';
import { calculatePercent, type Spending } from './spending';

type CategorySectionProps = { month: string; spending: Spending };

export function CategorySection({
  month,
  spending: { totalMinor, categoryTotals },
}: CategorySectionProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const { formatAmount } = useHomeCurrency();

  if (totalMinor === 0) {
    return (
      <Card>
        <AppText color="onSurfaceVariant" align="center">
          {t('insights.nothingSpent', { month: formatMonth(month) })}
        </AppText>
      </Card>
    );
  }

  const bars = CATEGORIES.map((category) => {
    const value = categoryTotals[category] ?? 0;
    return {
      key: category,
      label: t(`category.${category}`),
      leading: <IconTile {...CATEGORY_TILES[category]} />,
      value,
      valueText: t('insights.categoryValue', {
        amount: formatAmount(value),
        percent: calculatePercent(value, totalMinor),
      }),
    };
  })
    .filter(({ value }) => value > 0)
    .sort((left, right) => right.value - left.value);

  return (
    <Section
      title={t('insights.categories')}
      action={{
        label: t('insights.seeExpenses'),
        onPress: () => navigation.navigate('ExpenseSearch', { month }),
      }}
    >
      <Card>
        <HorizontalBarChart bars={bars} />
      </Card>
    </Section>
  );
}
