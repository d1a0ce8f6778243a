import { accountRoutes } from '@/features/account/routes';
import { announcementsRoutes } from '@/features/announcements/routes';
import { calendarRoutes } from '@/features/calendar/routes';
import { choresRoutes } from '@/features/chores/routes';
import { dashboardRoutes } from '@/features/dashboard/routes';
import { homesRoutes } from '@/features/homes/routes';
import { membershipRoutes } from '@/features/membership/routes';
import { moneyRoutes } from '@/features/money/routes';
import { shoppingRoutes } from '@/features/shopping/routes';
import type { FeatureRoutes } from '@/navigation/feature-routes';

export const FEATURES: readonly FeatureRoutes[] = [
  accountRoutes,
  announcementsRoutes,
  calendarRoutes,
  choresRoutes,
  dashboardRoutes,
  homesRoutes,
  membershipRoutes,
  moneyRoutes,
  shoppingRoutes,
];
