import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab } from '@/components/fab';
import { Screen } from '@/components/screen';
import { BalanceSummary } from '@/household/balance-summary';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';

import { DebtSection } from '../balances/debt-section';
import { SeriesNotices } from '../series/series-notices';
import { SeriesShortcut } from '../series/series-shortcut';
import { useAddExpenseAction } from '../use-add-expense-action';
import { EmptyFeed } from './empty-feed';
import { FeedList } from './feed-list';
import { MoneyMenu } from './money-menu';
import { useFeedMonths } from './use-feed-months';

function MoneyOverview(): ReactElement {
  const months = useFeedMonths();
  const addExpenseAction = useAddExpenseAction();
  const hasRows = months.length > 0;

  return (
    <>
      <FeedList
        months={months}
        hasFab={hasRows}
        emptyState={<EmptyFeed />}
        header={
          <>
            <HomeStatus />
            {hasRows && (
              <>
                <BalanceSummary />
                <SeriesNotices />
                <DebtSection />
                <SeriesShortcut />
              </>
            )}
          </>
        }
      />
      {hasRows && <Fab {...addExpenseAction} />}
    </>
  );
}

export function MoneyScreen(): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      title={t('common:tabs.money')}
      leading={{
        icon: 'magnify',
        label: t('search.label'),
        onPress: () => navigation.navigate('ExpenseSearch'),
      }}
      actions={[
        {
          icon: 'chart-box-outline',
          label: t('insights.title'),
          onPress: () => navigation.navigate('Insights'),
        },
        {
          icon: 'dots-vertical',
          label: t('menu.label'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      <HomeContent hasSummary>
        <MoneyOverview />
      </HomeContent>
      <MoneyMenu isVisible={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}
