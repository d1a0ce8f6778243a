import { act, screen } from '@testing-library/react-native';

import { pressAndFlush, renderOnDevice } from '../../../test/render-on-device';
import { buildChore, buildCompletion, NOW } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createTestDevice } from '../../../test/state/test-device';
import { ChoresScreen } from './chores-screen';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.useRealTimers());

it('dates a completion "Yesterday" once midnight has passed', async () => {
  jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true });
  const chore = buildChore();
  const device = await createTestDevice({
    chores: [chore],
    choreCompletions: [buildCompletion({ choreId: chore.id, doneAt: NOW })],
  });
  await renderOnDevice(device, <ChoresScreen />);
  await pressAndFlush('radio', 'Completed');
  expect(screen.getByText('You · Today')).toBeOnTheScreen();

  jest.setSystemTime(Date.parse(NOW) + DAY_MS);
  device.clock.time += DAY_MS;
  act(() => device.connectivity.enterForeground());
  await act(flushTasks);

  expect(screen.getByText('You · Yesterday')).toBeOnTheScreen();
});
