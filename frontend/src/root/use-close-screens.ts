import { StackActions, useNavigation } from '@react-navigation/native';

import { useServices } from '@/services/services-context';

type CloseParams = { closeRequestId?: string };

/**
 * Returns a function that closes every screen above the first and then calls `onClosed`. An editor
 * with unsaved input asks first, and if the user keeps editing, `onClosed` is never called.
 */
export function useCloseScreens(): (onClosed: () => void) => void {
  const navigation = useNavigation();
  const { generateId } = useServices();

  return (onClosed) => {
    const [firstRoute, secondRoute] = navigation.getState()?.routes ?? [];
    if (!firstRoute || !secondRoute) {
      onClosed();
      return;
    }

    // A declined action emits no event. The id tells this action from a later save or close.
    const closeRequestId = generateId();
    const unsubscribe = navigation.addListener('state', ({ data }) => {
      const { routes } = data.state;
      if (routes.length > 1) return;
      unsubscribe();
      const params = routes[0]?.params as CloseParams | undefined;
      if (params?.closeRequestId === closeRequestId) onClosed();
    });
    navigation.dispatch(
      StackActions.popTo(firstRoute.name, { closeRequestId }),
    );
  };
}
