import { act, fireEvent, screen } from '@testing-library/react-native';

import { Stack } from '@/navigation/stack';

import {
  createStack,
  pressAndFlush,
  renderOnDevice,
} from '../../../test/render-on-device';
import { buildItem } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { RejectedWritesScreen } from './rejected-writes-screen';

async function renderRejectedEdit(): Promise<TestDevice> {
  const item = buildItem({ name: 'Rice' });
  const device = await createTestDevice({ shoppingItems: [item] });
  device.server.onWrite(() => createErrorResponse(403, 'forbidden'));
  await device.enqueueWrites({
    type: 'updateShoppingItem',
    id: item.id,
    body: { urgent: true },
  });
  await renderOnDevice(
    device,
    createStack(
      <Stack.Screen name="RejectedWrites" component={RejectedWritesScreen} />,
    ),
  );
  return device;
}

it('shows the reason of a rejected write', async () => {
  await renderRejectedEdit();

  expect(screen.getByText(/^Only the person who added this/)).toBeOnTheScreen();
});

it('discards a rejected write after a confirmation', async () => {
  const device = await renderRejectedEdit();

  await pressAndFlush('button', 'Discard: Rice');
  fireEvent.press(screen.getByLabelText('Discard'));
  await act(flushTasks);

  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  expect(device.getQueuedWrites()).toEqual([]);
});
