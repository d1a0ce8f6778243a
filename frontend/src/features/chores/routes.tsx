import type { TabFeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { AbsenceEditorScreen } from './absence-editor-screen';
import { AbsencesScreen } from './absences-screen';
import { ChoreDetailScreen } from './chore-detail-screen';
import { ChoreEditorScreen } from './chore-editor-screen';
import { ChoresScreen } from './chores-screen';
import {
  ReminderCanceler,
  ReminderPlanner,
  ReminderScheduler,
} from './reminder-backgrounds';
import { WorkloadScreen } from './workload-screen';

export const choresRoutes: TabFeatureRoutes = {
  TabScreen: ChoresScreen,
  homeScreens: (
    <>
      <Stack.Screen name="ChoreDetail" component={ChoreDetailScreen} />
      <Stack.Screen
        name="ChoreEditor"
        component={ChoreEditorScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="Workload" component={WorkloadScreen} />
      <Stack.Screen name="Absences" component={AbsencesScreen} />
      <Stack.Screen
        name="AbsenceEditor"
        component={AbsenceEditorScreen}
        options={MODAL_OPTIONS}
      />
    </>
  ),
  HomeBackground: ReminderPlanner,
  UserBackground: ReminderScheduler,
  SignedOutBackground: ReminderCanceler,
};
