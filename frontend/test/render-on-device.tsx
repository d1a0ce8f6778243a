import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Stack } from '@/navigation/stack';
import type { Services } from '@/services/services';
import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from './render-with-providers';
import { flushTasks } from './state/manual-clock';
import type { TestDevice } from './state/test-device';

/** Renders `element` with the session and the open home of `device`. */
export async function renderOnDevice(
  device: TestDevice,
  element: ReactElement,
  serviceOverrides: Partial<Services> = {},
): Promise<void> {
  renderWithProviders(
    <StateProvider manager={device.manager}>{element}</StateProvider>,
    { connectivity: device.connectivity, ...serviceOverrides },
  );
  await act(flushTasks);
}

/** Returns a navigator that starts on the first `Stack.Screen` of `screens`. */
export function createStack(screens: ReactElement): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens}
    </Stack.Navigator>
  );
}

/** Presses a control, and runs the tasks that the press starts. */
export async function pressAndFlush(
  role: 'button' | 'checkbox' | 'radio',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushTasks);
}
