import type { FeatureRoutes } from '@/navigation/feature-routes';
import { Stack } from '@/navigation/stack';

import { MembershipScreen } from './membership-screen';
import { PurchaseListener } from './purchase-listener';
import { StudentCodeScreen, StudentEmailScreen } from './student-screens';

export const membershipRoutes: FeatureRoutes = {
  userScreens: (
    <>
      <Stack.Screen name="Membership" component={MembershipScreen} />
      <Stack.Screen name="StudentEmail" component={StudentEmailScreen} />
      <Stack.Screen name="StudentCode" component={StudentCodeScreen} />
    </>
  ),
  UserBackground: PurchaseListener,
};
