import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getDialogButton } from './support/locators';

test.beforeEach(({ setClock }) => setClock('2027-02-03T12:00:00Z'));

test('an event is added, edited, deleted and restored', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  const device = await openDevice({ user, home });
  const { page } = device;
  const eventRow = page.getByRole('button', { name: /^Dinner/ });
  await device.openTab('Calendar');

  await page.getByRole('radio', { name: /\b5 February/ }).click();
  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByLabel('What’s happening?').fill('Dinner');
  await page.getByRole('button', { name: /^End time/ }).click();
  await device.pickDateTime('18:00');
  await expect(page.getByText('This ends before it starts')).toBeVisible();
  await page.getByRole('button', { name: /^End time/ }).click();
  await device.pickDateTime('21:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(eventRow).toContainText('19:00 – 21:00');

  await eventRow.click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await device.pickDateTime('20:30');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Delete event' }).click();
  await expect(eventRow).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(eventRow).toContainText('20:30 – 22:30');
  await expect
    .poll(async () => (await api.fetchRows(user, home)).events)
    .toMatchObject([{ endAt: '2027-02-05T22:30', deletedAt: null }]);
});

test('an all-day event stays on its date at UTC+13 and UTC-8', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  await api.createRow(user, home, 'events', {
    title: 'Moving day',
    type: 'event',
    allDay: true,
    startAt: '2027-02-06',
    endAt: '2027-02-06',
  });

  for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
    const device = await openDevice({ user, home, timezoneId });
    const { page } = device;
    await device.openTab('Calendar');
    const markedDay = page.getByRole('radio', { name: /1 entry/ });
    await expect(markedDay).toHaveAccessibleName(
      'Saturday 6 February, 1 entry',
    );
    await markedDay.click();
    await expect(
      page.getByRole('button', { name: /^Moving day/ }),
    ).toContainText('All day');
  }
});

test('a later month shows the projected turn of a rotating chore', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  await api.createRow(maya, home, 'chores', {
    title: 'Oven',
    difficulty: 3,
    dueAt: '2027-02-10',
    repeatRule: 'monthly',
    rotation: [maya.id, jonas.id],
  });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Calendar');

  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: /10 March/ }).click();

  await expect(page.getByRole('button', { name: /^Oven/ })).toContainText(
    'Jonas',
  );
});

test('the calendar link works until it is replaced or turned off', async ({
  api,
  openDevice,
  request,
}) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });
  const { page } = device;
  async function copyFeedPath(): Promise<string> {
    await page.getByRole('button', { name: 'Copy link' }).click();
    return new URL((await device.getState()).copiedText ?? '').pathname;
  }
  async function fetchStatus(path: string): Promise<number> {
    return (await request.get(api.url + path)).status();
  }
  await device.openTab('Calendar');
  await page.getByRole('button', { name: 'Calendar link' }).click();

  await page.getByRole('button', { name: 'Create my link' }).click();
  const firstPath = await copyFeedPath();
  expect(await fetchStatus(firstPath)).toBe(200);
  await page.getByRole('button', { name: 'Add to my calendar' }).click();
  expect((await device.getState()).openedUrls).toEqual([
    expect.stringMatching(`^webcal://.*${firstPath}$`),
  ]);

  await page.getByRole('button', { name: 'Get a new link' }).click();
  await getDialogButton(page, 'Get a new link').click();
  await expect(page.getByText('Your new link is ready')).toBeVisible();
  const secondPath = await copyFeedPath();
  expect(await fetchStatus(firstPath)).toBe(404);
  expect(await fetchStatus(secondPath)).toBe(200);

  await page.getByRole('button', { name: 'Turn off the link' }).click();
  await getDialogButton(page, 'Turn off').click();
  await expect(page.getByText('Hallway in your calendar')).toBeVisible();
  expect(await fetchStatus(secondPath)).toBe(404);
});
