import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { MailedCodeStep } from '@/household/mailed-code-step';
import type { PermissionStatus } from '@/services/notifications';
import type { Services } from '@/services/services';
import { StateProvider } from '@/state/state-provider';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithProviders } from '../../../test/render-with-providers';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { ReminderSettings } from './reminder-settings';
import { SignOutRow } from './sign-out-row';

async function renderOnDevice(
  element: ReactElement,
  services: Partial<Services> = {},
): Promise<TestDevice> {
  const device = await createTestDevice();
  renderWithProviders(
    <StateProvider manager={device.manager}>{element}</StateProvider>,
    services,
  );
  await act(flushTasks);
  return device;
}

async function pressControl(role: string, name: RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(flushTasks);
}

describe('reminder switches', () => {
  function renderReminders(
    promptResult: PermissionStatus,
  ): Promise<TestDevice> {
    return renderOnDevice(<ReminderSettings />, {
      reminders: {
        ...createTestServices().reminders,
        requestPermission: async () => promptResult,
      },
    });
  }

  it('stores the preference once the permission is granted', async () => {
    const device = await renderReminders('granted');

    await pressControl('switch', /House meetings/);

    expect(device.session.account.get().preferences).toEqual({
      'reminders.meetings': true,
    });
  });

  it('explains a refused permission and stores nothing', async () => {
    const device = await renderReminders('denied');

    await pressControl('switch', /My chores/);

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(device.session.account.get().preferences).toEqual({});
  });
});

it('warns about unsent changes before signing out', async () => {
  const device = await renderOnDevice(<SignOutRow />);
  await act(() =>
    device.enqueueWrites({ type: 'updateHome', body: { name: 'Attic' } }),
  );

  await pressControl('button', /Sign out/);

  expect(screen.getByText(/^1 change hasn’t been sent/)).toBeOnTheScreen();
});

describe('resending a code', () => {
  async function renderCodeStep(onResend = jest.fn()): Promise<void> {
    const device = await createTestDevice();
    jest.useFakeTimers();
    renderWithProviders(
      <StateProvider manager={device.manager}>
        <MailedCodeStep
          email="ana@example.com"
          onVerify={jest.fn()}
          onResend={onResend}
        />
      </StateProvider>,
    );
  }

  afterEach(() => jest.useRealTimers());

  it('is disabled for 30 seconds', async () => {
    await renderCodeStep();

    await act(() => jest.advanceTimersByTimeAsync(29_000));

    expect(
      screen.getByRole('button', { name: 'Send a new code in 1 s' }),
    ).toBeDisabled();
  });

  it('requests a code after the delay', async () => {
    const onResend = jest.fn();
    await renderCodeStep(onResend);
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(
      await screen.findByText('A new code is on its way.'),
    ).toBeOnTheScreen();
    expect(onResend).toHaveBeenCalledTimes(1);
  });
});
