import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { TabBar } from '@/components/tab-bar';
import { calendarRoutes } from '@/features/calendar/routes';
import { choresRoutes } from '@/features/chores/routes';
import { dashboardRoutes } from '@/features/dashboard/routes';
import { moneyRoutes } from '@/features/money/routes';
import { shoppingRoutes } from '@/features/shopping/routes';
import type { TabParams } from '@/navigation/params';

import { TabLayout } from './tab-layout';

const Tab = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Dashboard', title: 'home', icon: 'home', routes: dashboardRoutes },
  {
    name: 'Chores',
    title: 'chores',
    icon: 'check-circle',
    routes: choresRoutes,
  },
  { name: 'Money', title: 'money', icon: 'wallet', routes: moneyRoutes },
  { name: 'Shopping', title: 'shopping', icon: 'cart', routes: shoppingRoutes },
  {
    name: 'Calendar',
    title: 'calendar',
    icon: 'calendar-month',
    routes: calendarRoutes,
  },
] as const;

const SCREEN_OPTIONS: BottomTabNavigationOptions = { headerShown: false };

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tab.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ route, options, children }) => (
        <TabLayout routeKey={route.key} title={options.title}>
          {children}
        </TabLayout>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, title, icon, routes }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={routes.TabScreen}
          options={{
            title: t(`tabs.${title}`),
            tabBarIcon: ({ focused, color, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={color}
                size={size}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
