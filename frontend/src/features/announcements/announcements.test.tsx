import { notifyManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Stack } from '@/navigation/stack';
import { StateProvider } from '@/state/state-provider';

import type { DevState } from '../../../dev/dev-state';
import { createDevStore, type DevStore } from '../../../dev/dev-store';
import { createFakePush } from '../../../dev/fake-push';
import { renderWithProviders } from '../../../test/render-with-providers';
import {
  ANA,
  BEN,
  buildAnnouncement,
  HOME_ID,
} from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { AnnouncementsScreen } from './announcements-screen';
import { PushRegistration } from './push-registration';
import { PushSync } from './push-sync';

const FEED = (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="Announcements" component={AnnouncementsScreen} />
  </Stack.Navigator>
);

// By default a query notifies on a timer, which can fire after `flushTasks` has returned.
beforeAll(() => notifyManager.setScheduler(queueMicrotask));

/** Returns the store of the fake push service. */
async function renderOnDevice(
  device: TestDevice,
  element: ReactElement,
  state: Partial<DevState> = {},
): Promise<DevStore> {
  const store = createDevStore(state);
  renderWithProviders(
    <StateProvider manager={device.manager}>{element}</StateProvider>,
    {
      push: createFakePush(store, () => 'first-token'),
      connectivity: device.connectivity,
    },
  );
  await act(flushTasks);
  return store;
}

describe('the feed', () => {
  it('lists pinned posts first, and then the newest', async () => {
    const device = await createTestDevice({
      announcements: [
        buildAnnouncement({
          body: 'Post B',
          createdAt: '2027-01-06T09:00:00Z',
        }),
        buildAnnouncement({ body: 'Post C', pinned: true }),
        buildAnnouncement({
          body: 'Post A',
          createdAt: '2027-01-07T09:00:00Z',
        }),
      ],
    });

    await renderOnDevice(device, FEED);

    expect(
      screen.getAllByText(/^Post /).map(({ children }) => children[0]),
    ).toEqual(['Post C', 'Post A', 'Post B']);
  });

  it("marks only other members' posts as new", async () => {
    const device = await createTestDevice({
      announcements: [ANA, BEN].map((authorId) =>
        buildAnnouncement({ authorId }),
      ),
    });

    await renderOnDevice(device, FEED);

    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  it('marks no post as new on the next visit', async () => {
    const post = buildAnnouncement({ authorId: BEN });
    const device = await createTestDevice({ announcements: [post] });
    await renderOnDevice(device, FEED);
    screen.unmount();
    await device.restart();

    await renderOnDevice(device, FEED);

    expect(screen.getByText(post.body)).toBeOnTheScreen();
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });
});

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

    const store = await renderOnDevice(device, <PushRegistration />);

    expect(store.getState().notificationPermission).toBe('undetermined');
  });

  it('uploads the token again only once it has changed', async () => {
    const [device, uploadedBodies] = await createRegisteringDevice();
    const store = await renderOnDevice(device, <PushRegistration />, {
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
    const store = await renderOnDevice(device, <PushRegistration />, {
      notificationPermission: 'denied',
    });

    store.updateState({ notificationPermission: 'granted' });
    await enterForeground(device);

    expect(uploadedBodies).toHaveLength(1);
  });

  it('uploads the token on reconnection', async () => {
    const [device, uploadedBodies] = await createRegisteringDevice();
    await device.setOnline(false);
    await renderOnDevice(device, <PushRegistration />, {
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
    const store = await renderOnDevice(device, <PushSync />);
    const post = buildAnnouncement({ authorId: BEN });
    device.server.commit({ announcements: [post] }, false);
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
