import type { FeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { CreateHomeScreen } from './create-home-screen';
import { HomePickerScreen } from './home-picker-screen';
import { JoinHomeScreen } from './join-home-screen';
import { RemovedHomeDialog } from './removed-home-dialog';

export const homesRoutes: FeatureRoutes = {
  userScreens: (
    <>
      <Stack.Screen name="HomePicker" component={HomePickerScreen} />
      <Stack.Screen
        name="CreateHome"
        component={CreateHomeScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="JoinHome"
        component={JoinHomeScreen}
        options={MODAL_OPTIONS}
        getId={({ params }) => params?.code}
      />
    </>
  ),
  UserBackground: RemovedHomeDialog,
};
