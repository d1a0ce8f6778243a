import type { TabFeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { CalendarFeedScreen } from './calendar-feed-screen';
import { CalendarScreen } from './calendar-screen';
import { EventDetailScreen } from './event-detail-screen';
import { EventEditorScreen } from './event-editor-screen';

export const calendarRoutes: TabFeatureRoutes = {
  TabScreen: CalendarScreen,
  homeScreens: (
    <>
      <Stack.Screen name="EventDetail" component={EventDetailScreen} />
      <Stack.Screen
        name="EventEditor"
        component={EventEditorScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
    </>
  ),
};
