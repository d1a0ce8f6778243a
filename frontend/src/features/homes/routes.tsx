import type { FeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { HomePickerScreen } from './home-picker-screen';
import { JoinHomeScreen } from './join-home-screen';
import { LeaveHomeScreen } from './leave-home-screen';
import { RemovedHomeDialog } from './removed-home-dialog';

/* eslint-disable @typescript-eslint/no-require-imports --
   `getComponent` keeps the time zone database, the currency names and the QR encoder out of start-up. */
export const homesRoutes: FeatureRoutes = {
  userScreens: (
    <>
      <Stack.Screen name="HomePicker" component={HomePickerScreen} />
      <Stack.Screen
        name="CreateHome"
        getComponent={() => require('./create-home-screen').CreateHomeScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="JoinHome"
        component={JoinHomeScreen}
        options={MODAL_OPTIONS}
      />
    </>
  ),
  homeScreens: (
    <>
      <Stack.Screen
        name="HomeSettings"
        getComponent={() =>
          require('./home-settings-screen').HomeSettingsScreen
        }
      />
      <Stack.Screen
        name="HomeEditor"
        getComponent={() => require('./home-editor-screen').HomeEditorScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="LeaveHome" component={LeaveHomeScreen} />
    </>
  ),
  UserBackground: RemovedHomeDialog,
};
