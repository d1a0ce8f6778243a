import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParams } from './account-params';
import type { AnnouncementsParams } from './announcements-params';
import type { CalendarParams } from './calendar-params';
import type { ChoresParams } from './chores-params';
import type { DashboardParams } from './dashboard-params';
import type { HomesParams } from './homes-params';
import type { MembershipParams } from './membership-params';
import type { MoneyParams } from './money-params';
import type { ShoppingParams } from './shopping-params';

export type TabParams = {
  Dashboard: undefined;
  Chores: undefined;
  Money: undefined;
  Shopping: undefined;
  Calendar: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  AnnouncementsParams &
  CalendarParams &
  ChoresParams &
  DashboardParams &
  HomesParams &
  MembershipParams &
  MoneyParams &
  ShoppingParams;

/** The props of the stack screen registered as `Name`. */
export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

// Types `useNavigation()` in the whole app.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
