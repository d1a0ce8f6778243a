import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useRows } from '@/state/hooks/use-rows';

import { renderOnDevice } from '../../test/render-on-device';
import { buildChore } from '../../test/state/builders';
import { flushTasks } from '../../test/state/manual-clock';
import { createTestDevice } from '../../test/state/test-device';
import { ChoreRow } from './chore-row';
import { useChoreRowActions } from './use-chore-row-actions';

function ChoreRows(): ReactElement[] {
  const actions = useChoreRowActions(jest.fn());
  return useRows('chores').map((chore) => (
    <ChoreRow key={chore.id} chore={chore} actions={actions} />
  ));
}

it('completes one occurrence of a repeating chore on a double tap', async () => {
  const device = await createTestDevice({
    chores: [buildChore({ repeatRule: 'daily' })],
  });
  await renderOnDevice(device, <ChoreRows />);
  const checkbox = screen.getByRole('checkbox');

  fireEvent.press(checkbox);
  fireEvent.press(checkbox);
  await act(flushTasks);

  expect(device.getQueuedWrites()).toMatchObject([{ type: 'completeChore' }]);
});
