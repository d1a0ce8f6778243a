import { expect, type Page } from '@playwright/test';

import type { RecordedPush } from '../dev/dev-state';
import { test } from './support/chore-fixtures';
import type { Device } from './support/device';

async function enableNotifications({ page }: Device): Promise<void> {
  const registration = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await page.getByRole('button', { name: 'Turn on' }).click();
  await registration;
}

/** Goes from the Dashboard to the empty feed, and posts `body`. */
async function postAnnouncement(page: Page, body: string): Promise<void> {
  await page.getByRole('button', { name: /^Announcements/ }).click();
  await page.getByRole('button', { name: 'Write one' }).click();
  await page.getByRole('textbox', { name: 'Announcement' }).fill(body);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
}

async function expectPostInViewport(page: Page, body: string): Promise<void> {
  await expect(
    page.getByRole('heading', { name: 'Announcements', exact: true }),
  ).toBeVisible();
  await expect(
    page.getByText(body, { exact: true }).filter({ visible: true }),
  ).toBeInViewport();
}

test('acceptance check 12: an announcement notifies the other member once', async ({
  api,
  openDevice,
  household: { maya, jonas, home },
}) => {
  const author = await openDevice({ user: maya, home });
  const reader = await openDevice({ user: jonas, home });
  await enableNotifications(author);
  await enableNotifications(reader);
  // The server commits the first request, but its response is lost, so the app replays the write.
  const statuses: number[] = [];
  await author.page.route('**/announcements', async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length === 1 ? route.abort() : route.fulfill({ response }));
  });
  const body = 'The plumber comes on Friday.';

  await postAnnouncement(author.page, body);

  await expect
    .poll(async () => (await reader.getState()).receivedPushes)
    .toMatchObject([{ body }]);
  const [push] = (await reader.getState()).receivedPushes;
  await reader.updateState({ unhandledTap: push?.data });
  await expectPostInViewport(reader.page, body);

  // The outbox is sent in order, so a later post's push follows any duplicate.
  await expect.poll(() => statuses).toEqual([200, 200]);
  await api.createRow(maya, home, 'announcements', { body: 'A later post' });
  const { pushToken: token } = await reader.getState();
  await expect
    .poll(async () => {
      const pushes = await api.sendRequest<RecordedPush[]>(
        null,
        'GET',
        '/dev/pushes',
      );
      return pushes
        .filter(({ data }) => data.homeId === home.id)
        .map((sentPush) => [sentPush.token, sentPush.body])
        .sort();
    })
    .toEqual([
      [token, 'A later post'],
      [token, body],
    ]);
});

test('a tap on a push opens its home and post from a cold start', async ({
  api,
  openDevice,
  household: { maya, jonas },
}) => {
  const home = await api.createHome([jonas, maya], { name: 'Cabin' });
  const body = 'The key is under the mat.';
  const announcementId = await api.createRow(jonas, home, 'announcements', {
    body,
  });
  for (let index = 0; index < 12; index++) {
    await api.createRow(jonas, home, 'announcements', {
      body: `Pinned post ${index}`,
      pinned: true,
    });
  }

  const { page } = await openDevice({
    user: maya,
    state: { unhandledTap: { homeId: home.id, announcementId } },
  });

  await expectPostInViewport(page, body);
});
