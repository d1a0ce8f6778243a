import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('each part of the Dashboard opens its screen', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock('2027-01-12T09:00:00Z');
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  await api.createRow(jonas, home, 'chores', {
    title: 'Take out the bins',
    difficulty: 1,
    dueAt: '2027-01-10',
  });
  await api.createRow(jonas, home, 'shopping-items', {
    name: 'Milk',
    urgent: true,
  });
  await api.createRow(jonas, home, 'events', {
    title: 'House meeting',
    type: 'meeting',
    startAt: '2027-01-14T19:30',
    endAt: '2027-01-14T20:15',
    allDay: false,
  });
  await api.createRow(jonas, home, 'announcements', { body: 'No hot water' });
  const device = await openDevice({ user: maya, home });
  const { page } = device;

  for (const [name, tab] of [
    [/€0\.00/, 'Money'],
    [/^1 urgent item/, 'Shopping'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name: tab })).toBeVisible();
    await device.openTab('Home');
  }
  for (const [name, heading] of [
    [/^Take out the bins/, 'Take out the bins'],
    [/^House meeting/, 'House meeting'],
    [/No hot water/, 'Announcements'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('the title switches to another home', async ({ api, openDevice }) => {
  const maya = await api.createUser('Maya');
  const home = await api.createHome([maya]);
  await api.createHome([maya], { name: 'Cabin' });
  const { page } = await openDevice({ user: maya, home });

  await page.getByRole('button', { name: 'Flat 2, switch home' }).click();
  await page.getByRole('radio', { name: 'Cabin' }).click();

  await expect(
    page.getByRole('button', { name: 'Cabin, switch home' }),
  ).toBeVisible();
});

test('rejected writes show their reason, and are discarded or retried', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  async function setRole(role: string): Promise<void> {
    const path = `/homes/${home.id}/members/${jonas.id}`;
    await api.sendRequest(maya, 'PATCH', path, { role });
  }
  await setRole('admin');
  await api.createRow(maya, home, 'shopping-items', { name: 'Milk' });
  await api.createRow(maya, home, 'shopping-items', { name: 'Rice' });
  const device = await openDevice({ user: jonas, home });
  const { page } = device;
  await device.openTab('Shopping');
  await expect(page.getByRole('checkbox', { name: 'Rice' })).toBeVisible();
  await device.setAirplaneMode(true);
  for (const name of ['Milk', 'Rice']) {
    await page.getByRole('button', { name: `Options for ${name}` }).click();
    await page.getByRole('button', { name: 'Mark as urgent' }).click();
  }
  await setRole('member');

  await device.setAirplaneMode(false);
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Only the person who added this')).toHaveCount(2);

  await page.getByRole('button', { name: 'Discard: Rice' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await setRole('admin');
  await page.getByRole('button', { name: 'Retry: Milk' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect
    .poll(async () => {
      const { shoppingItems = [] } = await api.fetchRows(maya, home);
      return shoppingItems.filter(({ urgent }) => urgent);
    })
    .toMatchObject([{ name: 'Milk' }]);
});
