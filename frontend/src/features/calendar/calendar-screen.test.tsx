import { act, fireEvent, screen } from '@testing-library/react-native';

import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../../test/render-with-providers';
import { buildEvent } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createTestDevice } from '../../../test/state/test-device';
import { CalendarScreen } from './calendar-screen';

it('describes an event over three days differently on each of them', async () => {
  const device = await createTestDevice({
    events: [
      buildEvent({ startAt: '2027-01-15T18:00', endAt: '2027-01-17T11:00' }),
    ],
  });
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <CalendarScreen />
    </StateProvider>,
  );
  await act(flushTasks);
  const captions = [/^From .* Day 1 of 3$/, /^All day/, /^Until .* 3 of 3$/];

  for (const [index, caption] of captions.entries()) {
    const days = screen.getAllByRole('radio', { name: /1 entry/ });
    fireEvent.press(days[index]);
    expect(await screen.findByText(caption)).toBeOnTheScreen();
  }
});
