import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useRows } from '@/state/hooks/use-rows';
import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../test/render-with-providers';
import { buildChore } from '../../test/state/builders';
import { flushTasks } from '../../test/state/manual-clock';
import { createTestDevice } from '../../test/state/test-device';
import { ChoreRow } from './chore-row';

function ChoreRows(): ReactElement[] {
  return useRows('chores').map((chore) => (
    <ChoreRow key={chore.id} chore={chore} />
  ));
}

it('completes one occurrence of a repeating chore on a double tap', async () => {
  const device = await createTestDevice({
    chores: [buildChore({ repeatRule: 'daily' })],
  });
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <ChoreRows />
    </StateProvider>,
  );
  await act(flushTasks);
  const checkbox = screen.getByRole('checkbox');

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await act(flushTasks);

  expect(device.getQueuedWrites()).toMatchObject([{ type: 'completeChore' }]);
});
