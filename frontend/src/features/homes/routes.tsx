import type { FeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { CreateHomeScreen } from './create-home-screen';
import { HomeEditorScreen } from './home-editor-screen';
import { HomePickerScreen } from './home-picker-screen';
import { HomeSettingsScreen } from './home-settings-screen';
import { JoinHomeScreen } from './join-home-screen';
import { LeaveHomeScreen } from './leave-home-screen';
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
  homeScreens: (
    <>
      <Stack.Screen name="HomeSettings" component={HomeSettingsScreen} />
      <Stack.Screen
        name="HomeEditor"
        component={HomeEditorScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="LeaveHome" component={LeaveHomeScreen} />
    </>
  ),
  UserBackground: RemovedHomeDialog,
};
