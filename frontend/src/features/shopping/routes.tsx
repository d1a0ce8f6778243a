import type { TabFeatureRoutes } from '@/navigation/feature-routes';
import { MODAL_OPTIONS, Stack } from '@/navigation/stack';

import { ItemEditorScreen } from './item-editor-screen';
import { ShoppingScreen } from './shopping-screen';

export const shoppingRoutes: TabFeatureRoutes = {
  TabScreen: ShoppingScreen,
  homeScreens: (
    <Stack.Screen
      name="ShoppingItemEditor"
      component={ItemEditorScreen}
      options={MODAL_OPTIONS}
    />
  ),
};
