import { expect, type Page } from '@playwright/test';

import type { RecordedPush } from '../dev/dev-state';
import type { Device } from './support/device';
import { test } from './support/fixtures';

async function enableNotifications({ page }: Device): Promise<void> {
  const registration = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok(),
  );
  await page.getByRole('button', { name: 'Turn on' }).click();
  await registration;
}

async function openFeed(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Announcements/ }).click();
}

async function postAnnouncement(page: Page, body: string): Promise<void> {
  await page
    .getByRole('button', { name: /^(Write one|New announcement)$/ })
    .click();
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
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  const author = await openDevice({ user: maya, home });
  const reader = await openDevice({ user: jonas, home });
  await enableNotifications(author);
  await enableNotifications(reader);
  // The server commits the first request, but its response is lost, so the app replays the write.
  await author.page.route(
    '**/announcements',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  const replay = author.page.waitForResponse('**/announcements');
  const body = 'The plumber comes on Friday.';

  await openFeed(author.page);
  await postAnnouncement(author.page, body);

  await expect
    .poll(async () => (await reader.getState()).receivedPushes)
    .toMatchObject([{ body }]);
  const [push] = (await reader.getState()).receivedPushes;
  await reader.updateState({ unhandledTap: push?.data });
  await expectPostInViewport(reader.page, body);

  // The outbox is sent in order, so a later post's push follows any duplicate.
  expect((await replay).ok()).toBe(true);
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
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  await api.createHome([maya]);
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

test('a post is edited, pinned and deleted after notifications were refused', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const home = await api.createHome([await api.createUser('Jonas'), maya]);
  const { page } = await openDevice({
    user: maya,
    home,
    state: { notificationPromptAnswer: 'denied' },
  });
  async function selectMenuAction(name: string): Promise<void> {
    await page.getByRole('button', { name: /^Options for this/ }).click();
    await page.getByRole('button', { name }).click();
  }
  await openFeed(page);
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await postAnnouncement(page, 'Party on Friday');

  await selectMenuAction('Edit');
  await page.getByRole('textbox').fill('Party on Saturday');
  await page.getByRole('button', { name: 'Save' }).click();
  await expectPostInViewport(page, 'Party on Saturday');

  await selectMenuAction('Pin to the top');
  await expect(page.getByRole('img', { name: 'Pinned' })).toBeVisible();

  await selectMenuAction('Delete');
  await expect(page.getByRole('button', { name: 'Write one' })).toBeVisible();
});
