import type { FeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { AnnouncementEditorScreen } from './announcement-editor-screen';
import { AnnouncementsScreen } from './announcements-screen';
import { PushRegistration } from './push-registration';
import { PushSync } from './push-sync';

export const announcementsRoutes: FeatureRoutes = {
  homeScreens: (
    <>
      <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
      <Stack.Screen
        name="AnnouncementEditor"
        component={AnnouncementEditorScreen}
        options={MODAL_OPTIONS}
      />
    </>
  ),
  UserBackground: PushRegistration,
  HomeBackground: PushSync,
};
