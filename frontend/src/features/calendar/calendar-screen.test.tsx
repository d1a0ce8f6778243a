import { act, fireEvent, screen } from '@testing-library/react-native';

import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../../test/render-with-providers';
import { buildEvent } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createTestDevice } from '../../../test/state/test-device';
import { CalendarScreen } from './calendar-screen';

it.each([
  [/^Friday.* 1 entry$/, /^From .* Day 1 of 3$/],
  [/^Saturday.* 1 entry$/, /^All day · Day 2 of 3$/],
  [/^Sunday.* 1 entry$/, /^Until .* Day 3 of 3$/],
])(
  'describes a three-day event on %s as %s',
  async (dayName, expectedCaption) => {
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

    fireEvent.press(screen.getByRole('radio', { name: dayName }));
    await act(flushTasks);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  },
);
