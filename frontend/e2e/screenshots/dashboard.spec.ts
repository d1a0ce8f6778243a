import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('dashboard', async ({ api, openDevice, captureScreen, setClock }) => {
  await setClock('2027-01-12T07:00:00Z');
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const theo = await api.createUser('Theo');
  const home = await api.createHome([maya, jonas, priya, theo]);
  await api.createHome([maya], { name: 'Lake cabin' });
  await api.createRow(maya, home, 'expenses', {
    title: 'Big weekly shop',
    amountMinor: 8640,
    date: '2027-01-11',
    payerId: maya.id,
    category: 'groceries',
    splitMode: 'custom',
    shares: [
      { userId: jonas.id, shareMinor: 5410 },
      { userId: theo.id, shareMinor: 3230 },
    ],
  });
  await api.createRow(jonas, home, 'chores', {
    title: 'Take out the bins',
    difficulty: 1,
    dueAt: '2027-01-10',
    repeatRule: 'weekly',
    assigneeId: jonas.id,
  });
  await api.createRow(maya, home, 'chores', {
    title: 'Clean the bathroom',
    difficulty: 3,
    dueAt: '2027-01-12',
    repeatRule: 'weekly',
    assigneeId: maya.id,
    photoRequired: true,
  });
  for (const name of ['Milk', 'Toilet paper']) {
    await api.createRow(jonas, home, 'shopping-items', { name, urgent: true });
  }
  await api.createRow(priya, home, 'events', {
    title: 'House meeting',
    type: 'meeting',
    startAt: '2027-01-14T19:30',
    endAt: '2027-01-14T20:15',
    allDay: false,
    location: 'Kitchen',
  });
  await api.createRow(priya, home, 'announcements', {
    body: 'The plumber comes on Friday between 9 and 11. Can someone let them in?',
    pinned: true,
  });
  await setClock('2027-01-12T09:05:00Z');
  const device = await openDevice({
    user: maya,
    home,
    state: { notificationPermission: 'granted' },
  });
  const { page } = device;
  await expect(page.getByText('2 urgent items')).toBeVisible();
  await captureScreen(page, 'dashboard');

  await page.getByRole('button', { name: 'Flat 2, switch home' }).click();
  await captureScreen(page, 'dashboard-homes');
  await page.getByRole('button', { name: 'Close' }).click();

  await setClock('2027-01-23T09:00:00Z');
  await device.returnToForeground();
  await expect(page.getByText('Your trial ends in 3 days.')).toBeVisible();
  await captureScreen(page, 'dashboard-access-warning');
});

test('dashboard of a new home', async ({ api, openDevice, captureScreen }) => {
  const maya = await api.createUser('Maya');
  const home = await api.createHome([maya]);
  const device = await openDevice({ user: maya });
  const { page } = device;
  const homeRow = page.getByRole('button', { name: home.name });
  await expect(homeRow).toBeVisible();

  device.network.setMode('stalled');
  await homeRow.click();
  await captureScreen(page, 'dashboard-loading');

  device.network.setMode('refusing');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'dashboard-error');

  device.network.setMode('forwarding');
  await expect(page.getByText('Invite someone')).toBeVisible();
  await captureScreen(page, 'dashboard-new-home');
});

test('rejected writes', async ({
  api,
  openDevice,
  captureScreen,
  setClock,
}) => {
  await setClock('2027-01-12T09:00:00Z');
  const maya = await api.createUser('Maya');
  const home = await api.createHome([maya]);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');
  await expect(page.getByText('Nothing on the list')).toBeVisible();
  await device.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Add Milk' }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await page.getByRole('textbox').fill('Toilet paper');
  await page.getByRole('button', { name: 'Add to list' }).click();
  await setClock('2027-01-27T09:00:00Z');
  await device.setAirplaneMode(false);
  await device.openTab('Home');
  await expect(page.getByText('Couldn’t save 2 changes').first()).toBeVisible();
  await captureScreen(page, 'dashboard-read-only');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'rejected-writes');
});
