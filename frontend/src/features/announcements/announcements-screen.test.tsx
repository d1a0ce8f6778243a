import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevStore } from '../../../dev/dev-store';
import { createFakePush } from '../../../dev/fake-push';
import {
  createStack,
  pressAndFlush,
  renderOnDevice,
} from '../../../test/render-on-device';
import { ANA, BEN, buildAnnouncement, NOW } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createTestDevice } from '../../../test/state/test-device';
import { announcementsRoutes } from './routes';

const FEED = createStack(<>{announcementsRoutes.homeScreens}</>);

// By default a query notifies on a timer, which can fire after `flushTasks` has returned.
beforeAll(() => notifyManager.setScheduler(queueMicrotask));
afterEach(() => jest.useRealTimers());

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
    await device.restartApp();

    await renderOnDevice(device, FEED);

    expect(screen.getByText(post.body)).toBeOnTheScreen();
    expect(screen.queryByText('New')).not.toBeOnTheScreen();
  });

  it('updates the age of a post on returning to the foreground', async () => {
    jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true });
    const device = await createTestDevice({
      announcements: [buildAnnouncement({ createdAt: NOW })],
    });
    await renderOnDevice(device, FEED, { connectivity: device.connectivity });

    jest.setSystemTime(Date.parse(NOW) + 5 * 60_000);
    act(() => device.connectivity.enterForeground());
    await act(flushTasks);

    expect(screen.getByText('5 min ago')).toBeOnTheScreen();
  });

  it('still offers to post after the notification permission is denied', async () => {
    const store = createDevStore({ notificationPromptAnswer: 'denied' });
    await renderOnDevice(await createTestDevice(), FEED, {
      push: createFakePush(store, () => 'token'),
    });

    await pressAndFlush('button', 'Turn on');

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write one' })).toBeEnabled();
  });
});

describe("the menu of the user's own post", () => {
  beforeEach(async () => {
    const post = buildAnnouncement({ authorId: ANA, body: 'Party on Friday' });
    await renderOnDevice(
      await createTestDevice({ announcements: [post] }),
      FEED,
    );
    await pressAndFlush('button', 'Options for this announcement');
  });

  it('edits it', async () => {
    await pressAndFlush('button', 'Edit');
    fireEvent.changeText(
      screen.getByDisplayValue('Party on Friday'),
      'Party on Saturday',
    );
    await pressAndFlush('button', 'Save');

    expect(screen.getByText('Party on Saturday')).toBeOnTheScreen();
  });

  it('pins it', async () => {
    await pressAndFlush('button', 'Pin to the top');

    expect(screen.getByRole('img', { name: 'Pinned' })).toBeOnTheScreen();
  });

  it('deletes it', async () => {
    await pressAndFlush('button', 'Delete');

    expect(screen.getByText('No announcements yet')).toBeOnTheScreen();
  });
});
