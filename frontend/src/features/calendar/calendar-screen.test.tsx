import { fireEvent, screen } from '@testing-library/react-native';

import type { CalendarEvent } from '@/api/types';
import { Stack } from '@/navigation/stack';

import {
  createStack,
  pressAndFlush,
  renderOnDevice,
} from '../../../test/render-on-device';
import { buildEvent } from '../../../test/state/builders';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { EventEditorScreen } from './event-editor-screen';
import { calendarRoutes } from './routes';

const DINNER = buildEvent({ title: 'Dinner' });

async function renderCalendar(event: CalendarEvent): Promise<TestDevice> {
  const device = await createTestDevice({ events: [event] });
  await renderOnDevice(
    device,
    createStack(
      <>
        <Stack.Screen name="Tabs" component={calendarRoutes.TabScreen} />
        {calendarRoutes.homeScreens}
      </>,
    ),
  );
  return device;
}

async function openDinnerEditor(): Promise<TestDevice> {
  const device = await renderCalendar(DINNER);
  await pressAndFlush('button', /Dinner/);
  await pressAndFlush('button', 'Edit');
  return device;
}

async function deleteDinner(): Promise<void> {
  await renderCalendar(DINNER);
  await pressAndFlush('button', /Dinner/);
  await pressAndFlush('button', 'Delete event');
}

describe('the month view', () => {
  it.each([
    [/^Friday.* 1 entry$/, /^From .* Day 1 of 3$/],
    [/^Saturday.* 1 entry$/, /^All day · Day 2 of 3$/],
    [/^Sunday.* 1 entry$/, /^Until .* Day 3 of 3$/],
  ])(
    'describes a three-day event on %s as %s',
    async (dayName, expectedCaption) => {
      await renderCalendar(
        buildEvent({ startAt: '2027-01-15T18:00', endAt: '2027-01-17T11:00' }),
      );

      await pressAndFlush('radio', dayName);

      expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
    },
  );
});

describe('the event editor', () => {
  it('sends only the edited field', async () => {
    const device = await openDinnerEditor();

    fireEvent.changeText(screen.getByLabelText('Location (optional)'), 'Roof');
    await pressAndFlush('button', 'Save');

    expect(device.getQueuedWrites()).toEqual([
      { type: 'updateEvent', id: DINNER.id, body: { location: 'Roof' } },
    ]);
  });

  it('closes without a write when nothing changed', async () => {
    const device = await openDinnerEditor();

    await pressAndFlush('button', 'Save');

    expect(screen.queryByText('Edit event')).toBeNull();
    expect(device.getQueuedWrites()).toEqual([]);
  });

  it('asks before it discards an edit', async () => {
    await openDinnerEditor();

    fireEvent.changeText(screen.getByLabelText('Location (optional)'), 'Roof');
    await pressAndFlush('button', 'Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('shows no form for an unknown eventId', async () => {
    await renderOnDevice(
      await createTestDevice(),
      createStack(
        <Stack.Screen
          name="EventEditor"
          component={EventEditorScreen}
          initialParams={{ eventId: 'unknown' }}
        />,
      ),
    );

    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});

describe('deleting an event', () => {
  it('removes it from its day', async () => {
    await deleteDinner();

    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    await deleteDinner();

    await pressAndFlush('button', 'Undo');

    expect(screen.getByRole('button', { name: /Dinner/ })).toBeOnTheScreen();
  });
});
