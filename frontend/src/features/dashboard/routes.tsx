import type { TabFeatureRoutes } from '@/navigation/feature-routes';
import { Stack } from '@/navigation/stack';

import { DashboardScreen } from './dashboard-screen';
import { RejectedWritesScreen } from './rejected-writes-screen';

export const dashboardRoutes: TabFeatureRoutes = {
  TabScreen: DashboardScreen,
  homeScreens: (
    <Stack.Screen name="RejectedWrites" component={RejectedWritesScreen} />
  ),
};
