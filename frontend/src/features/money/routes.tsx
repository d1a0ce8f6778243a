import type { TabFeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { BalancesScreen } from './balances/balances-screen';
import { ExpenseDetailScreen } from './detail/expense-detail-screen';
import { SettlementDetailScreen } from './detail/settlement-detail-screen';
import { ExpenseEditorScreen } from './editor/expense-editor-screen';
import { MoneyScreen } from './feed/money-screen';
import { SearchScreen } from './feed/search-screen';
import { ImportScreen } from './import/import-screen';
import { InsightsScreen } from './insights/insights-screen';
import { SeriesEditorScreen } from './series/series-editor-screen';
import { SeriesListScreen } from './series/series-list-screen';
import { SettleUpScreen } from './settlement/settle-up-screen';

export const moneyRoutes: TabFeatureRoutes = {
  TabScreen: MoneyScreen,
  homeScreens: (
    <>
      <Stack.Screen name="Balances" component={BalancesScreen} />
      <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
      <Stack.Screen name="ExpenseSearch" component={SearchScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
      <Stack.Screen name="SeriesList" component={SeriesListScreen} />
      <Stack.Screen
        name="SettlementDetail"
        component={SettlementDetailScreen}
      />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="SeriesEditor" component={SeriesEditorScreen} />
        <Stack.Screen name="SettleUp" component={SettleUpScreen} />
      </Stack.Group>
    </>
  ),
};
