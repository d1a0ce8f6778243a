import { NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';

import type { ScreenGroup } from '@/navigation/feature-routes';
import type { StackParams } from '@/navigation/params';
import { Stack } from '@/navigation/stack';
import { createNavigationTheme } from '@/theme/navigation-theme';
import { useTheme } from '@/theme/use-theme';

import { DeferredScreen } from './deferred-screen';
import { FEATURES } from './features';
import { TabNavigator } from './tab-navigator';

interface StackNavigatorProps extends PropsWithChildren {
  initialRouteName: keyof StackParams;
  screenGroups: readonly ScreenGroup[];
}

function renderDeferred({ children }: PropsWithChildren): ReactElement {
  return <DeferredScreen>{children}</DeferredScreen>;
}

/**
 * A navigation history over the features' `screenGroups`. A new `key` discards
 * the history. `children` mount once they can navigate.
 */
export function StackNavigator({
  initialRouteName,
  screenGroups,
  children,
}: StackNavigatorProps): ReactElement {
  const navigationTheme = createNavigationTheme(useTheme());
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    void hideAsync();
  }

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
      >
        {screenGroups.includes('homeScreens') && (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {screenGroups.map((group) => (
          <Stack.Group
            key={group}
            screenLayout={group === 'homeScreens' ? renderDeferred : undefined}
          >
            {FEATURES.map((feature, index) => (
              <Fragment key={index}>{feature[group]}</Fragment>
            ))}
          </Stack.Group>
        ))}
      </Stack.Navigator>
      {isReady && children}
    </NavigationContainer>
  );
}
