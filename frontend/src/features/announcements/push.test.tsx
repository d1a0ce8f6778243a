import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { DevState } from '../../../dev/dev-state';
import { createDevStore, type DevStore } from '../../../dev/dev-store';
import { createFakePush } from '../../../dev/fake-push';
import { renderOnDevice } from '../../../test/render-on-device';
import { BEN, buildAnnouncement, HOME_ID } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { PushRegistration } from './push-registration';
import { PushSync } from './push-sync';

// By default a query notifies on a timer, which can fire after `flushTasks` has returned.
beforeAll(() => notifyManager.setScheduler(queueMicrotask));

/** Returns the store of the fake push service. */
async function renderWithFakePush(
  device: TestDevice,
  element: ReactElement,
  state: Partial<DevState> = {},
): Promise<DevStore> {
  const store = createDevStore(state);
  await renderOnDevice(device, element, {
    push: createFakePush(store, () => 'first-token'),
    connectivity: device.connectivity,
  });
  return store;
}

describe('PushRegistration', () => {
  async function createRegisteringDevice(): Promise<[TestDevice, unknown[]]> {
    const device = await createTestDevice();
    const uploadedBodies: unknown[] = [];
    device.server.handleRequest = ({ path, body }) => {
      if (path !== '/me/push-token') return undefined;
      uploadedBodies.push(body);
      return new Response(null, { status: 204 });
    };
    return [device, uploadedBodies];
  }

  async function enterForeground(device: TestDevice): Promise<void> {
    act(() => device.connectivity.enterForeground());
    await act(flushTasks);
  }

  it('does not prompt for the permission', async () => {
    const [device] = await createRegisteringDevice();

    const store = await renderWithFakePush(device, <PushRegistration />);

    expect(store.getState().notificationPermission).toBe('undetermined');
  });

  it('uploads the token again only once it has changed', async () => {
    const [device, uploadedBodies] = await createRegisteringDevice();
    const store = await renderWithFakePush(device, <PushRegistration />, {
      notificationPermission: 'granted',
    });

    await enterForeground(device);
    store.updateState({ pushToken: 'second-token' });
    await enterForeground(device);

    expect(uploadedBodies).toMatchObject([
      { token: 'first-token' },
      { token: 'second-token' },
    ]);
  });

  it('uploads the token after the permission is granted in the system settings', async () => {
    const [device, uploadedBodies] = await createRegisteringDevice();
    const store = await renderWithFakePush(device, <PushRegistration />, {
      notificationPermission: 'denied',
    });

    store.updateState({ notificationPermission: 'granted' });
    await enterForeground(device);

    expect(uploadedBodies).toHaveLength(1);
  });

  it('uploads the token on reconnection', async () => {
    const [device, uploadedBodies] = await createRegisteringDevice();
    await device.setOnline(false);
    await renderWithFakePush(device, <PushRegistration />, {
      notificationPermission: 'granted',
    });

    await act(() => device.setOnline(true));
    await act(flushTasks);

    expect(uploadedBodies).toHaveLength(1);
  });
});

describe('PushSync', () => {
  it('syncs a post that the socket did not deliver', async () => {
    const device = await createTestDevice();
    const store = await renderWithFakePush(device, <PushSync />);
    const post = buildAnnouncement({ authorId: BEN });
    device.server.commitRows({ announcements: [post] }, false);
    const data = { homeId: HOME_ID, announcementId: post.id };

    act(() =>
      store.updateState({
        receivedPushes: [{ token: '', title: '', body: post.body, data }],
      }),
    );
    await act(flushTasks);

    expect(device.getRows('announcements')).toEqual([post]);
  });
});
