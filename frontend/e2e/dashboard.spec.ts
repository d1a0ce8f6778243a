import { expect } from '@playwright/test';

import { test } from './support/chore-fixtures';

test.beforeEach(({ setClock }) => setClock('2027-01-12T09:00:00Z'));

test('each part of the Dashboard opens its screen', async ({
  api,
  openDevice,
  household: { maya, jonas, home },
}) => {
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

test('the title switches to another home', async ({
  api,
  openDevice,
  household: { maya, home },
}) => {
  await api.createHome([maya], { name: 'Cabin' });
  const { page } = await openDevice({ user: maya, home });

  await page.getByRole('button', { name: 'Flat 2, switch home' }).click();
  await page.getByRole('radio', { name: 'Cabin' }).click();

  await expect(
    page.getByRole('button', { name: 'Cabin, switch home' }),
  ).toBeVisible();
});

test('a rejected write is applied when it is retried with permission', async ({
  api,
  household: { maya, jonas, home, openTab },
}) => {
  async function setRole(role: string): Promise<void> {
    const path = `/homes/${home.id}/members/${jonas.id}`;
    await api.sendRequest(maya, 'PATCH', path, { role });
  }
  await setRole('admin');
  await api.createRow(maya, home, 'shopping-items', { name: 'Milk' });
  const device = await openTab('Shopping', jonas);
  const { page } = device;
  await expect(page.getByRole('checkbox', { name: 'Milk' })).toBeVisible();
  await device.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Options for Milk' }).click();
  await page.getByRole('button', { name: 'Mark as urgent' }).click();
  await setRole('member');
  await device.setAirplaneMode(false);
  await page.getByRole('button', { name: 'Review' }).click();

  await setRole('admin');
  await page.getByRole('button', { name: 'Retry: Milk' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect
    .poll(async () => (await api.fetchRows(maya, home)).shoppingItems)
    .toMatchObject([{ name: 'Milk', urgent: true }]);
});
