import { expect, type Locator, type Page } from '@playwright/test';

import { test } from './support/chore-fixtures';
import { createCompletion } from './support/chore-rows';
import { getButton, getDialogButton } from './support/locators';

function getBinsRow(page: Page): Locator {
  return getButton(page, /^Bins/);
}

test.beforeEach(({ setClock }) => setClock('2027-01-12T08:00:00Z'));

test('acceptance check 3: marking a rotating chore done passes the turn and advances a week', async ({
  household: { jonas, openTab },
}) => {
  const jonasDevice = await openTab('Chores', jonas);
  const mayaDevice = await openTab('Chores');
  const { page } = mayaDevice;
  await getButton(page, 'Add a chore').click();
  await page.getByLabel('What needs doing?').fill('Bins');
  await getButton(page, /^Due/).click();
  await mayaDevice.pickDateTime('2027-01-14');
  await getButton(page, /^Repeat/).click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await page.getByRole('radio', { name: 'Take turns' }).click();
  await getButton(page, 'Save').click();
  await expect(getBinsRow(jonasDevice.page)).toContainText('Maya · Thu');

  await getBinsRow(page).click();
  await getButton(page, 'Mark done').click();

  await expect(
    page.getByRole('group', { name: 'Jonas, Next · 21 Jan' }),
  ).toBeVisible();
  await expect(getBinsRow(jonasDevice.page)).toContainText('You · Thu 21 Jan');
});

test('acceptance check 4: a chore that requires a photo is completed only with one', async ({
  api,
  household: { maya, home, createChore, openTab },
}) => {
  await createChore({ photoRequired: true });
  const device = await openTab('Chores');
  const { page } = device;
  await page.getByRole('checkbox', { name: 'Mark Bins done' }).click();
  await expect(getButton(page, 'Mark done')).toBeDisabled();

  await getButton(page, 'Add a photo').click();
  await device.pickFile(() => getButton(page, 'Choose from library').click());
  await getButton(page, 'Mark done').click();

  const thumbnail = getButton(page, /^Your photo$/).locator('img');
  await expect(page.getByText('Today · on time')).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  await expect
    .poll(async () => (await api.fetchRows(maya, home)).choreCompletions)
    .toMatchObject([{ doneBy: maya.id, photoRef: expect.any(String) }]);
});

test('a member who completes out of turn is credited, and the rotation wraps around', async ({
  api,
  household: { maya, jonas, home, createChore, openTab },
}) => {
  const priya = await api.createUser('Priya');
  await api.joinHome(priya, home);
  await createChore({
    rotation: [maya.id, jonas.id, priya.id],
    rotationIndex: 2,
  });
  const { page } = await openTab('Chores');

  await page.getByRole('checkbox', { name: 'Mark Bins done' }).click();

  await expect(getBinsRow(page)).toContainText('You · Tue 19 Jan');
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(getBinsRow(page)).toContainText('You · Today');
});

test('the toast names who is next, and its Undo restores the turn and the date', async ({
  api,
  household: { maya, home, createChore, openTab },
}) => {
  await createChore();
  const { page } = await openTab('Chores');

  await page.getByRole('checkbox', { name: 'Mark Bins done' }).click();
  await expect(page.getByText('Done. Jonas is next: Tue 19 Jan')).toBeVisible();
  await getButton(page, /^Undo$/).click();

  await expect(getBinsRow(page)).toContainText('You · Today');
  await expect
    .poll(async () => (await api.fetchRows(maya, home)).choreCompletions)
    .toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('skipping moves a long-overdue chore past today and keeps the assignee', async ({
  household: { createChore, openTab },
}) => {
  await createChore({ dueAt: '2026-12-17' });
  const { page } = await openTab('Chores');
  await getBinsRow(page).click();

  await getButton(page, 'More actions').click();
  await getButton(page, /^Skip to next date/).click();
  await getDialogButton(page, 'Skip').click();

  await expect(
    page.getByRole('group', { name: 'You, Next · 14 Jan' }),
  ).toBeVisible();
  await expect(page.getByText('Nobody has marked this done')).toBeVisible();
});

test('a deleted chore is restored from Recently deleted', async ({
  household: { createChore, openTab },
}) => {
  await createChore();
  const { page } = await openTab('Chores');
  await getBinsRow(page).click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete chore').click();
  await expect(getBinsRow(page)).toBeHidden();

  await getButton(page, 'Recently deleted · 1').click();
  await getButton(page, 'Restore Bins').click();

  await expect(getBinsRow(page)).toContainText('You · Today');
});

test('Who did what shows the points and starts a chore with whoever did least', async ({
  api,
  household: { maya, home, createChore, openTab },
}) => {
  const choreId = await createChore({ difficulty: 3, dueAt: '2027-01-05' });
  await createCompletion(api, maya, home, { choreId, dueAt: '2027-01-05' });
  const { page } = await openTab('Chores');

  await getButton(page, 'Who did what').click();
  await expect(page.getByRole('listitem')).toHaveText([
    /You3 points/,
    /Jonas0 points/,
  ]);
  await getButton(page, /^Jonas has done the least lately/).click();

  await expect(getButton(page, 'Assigned to, Jonas')).toBeVisible();
});

test('time away passes the turn on and shows in the calendar', async ({
  household: { createChore, openTab },
}) => {
  await createChore();
  const device = await openTab('Chores');
  const { page } = device;

  await getButton(page, 'Away').click();
  await getButton(page, 'Add time away').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('12 – 18 Jan · 7 days')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getBinsRow(page)).toContainText('Jonas · Today');
  await device.openTab('Calendar');
  await expect(getButton(page, /^You’re away/)).toBeVisible();
});

test.describe('on the day before a daylight-saving change', () => {
  test.beforeEach(({ setClock }) => setClock('2027-03-27T08:30:00Z'));

  test('completing a weekly 09:00 chore keeps its time', async ({
    openDevice,
    household: { maya, home, createChore },
  }) => {
    await createChore({ dueAt: '2027-03-27T09:00' });
    const timezoneId = 'Europe/Berlin';
    const device = await openDevice({ user: maya, home, timezoneId });
    await device.openTab('Chores');
    await expect(getBinsRow(device.page)).toBeVisible();
    // Offline, the date that shows is the one that the app calculated.
    await device.setAirplaneMode(true);

    await device.page.getByRole('checkbox', { name: 'Mark Bins done' }).click();

    await expect(getBinsRow(device.page)).toContainText(/Sat 3 Apr, 0?9:00/);
  });
});

test('one tap adds a new member to the rotations and keeps the current turn', async ({
  api,
  household: { maya, jonas, home, createChore, openTab },
}) => {
  await createChore({ rotationIndex: 1 });
  const priya = await api.createUser('Priya');
  await api.joinHome(priya, home);
  const device = await openTab('Chores');
  await expect(device.page.getByText('Priya moved in')).toBeVisible();

  await getButton(device.page, /^Add$/).click();

  await expect
    .poll(async () => (await api.fetchRows(maya, home)).chores)
    .toMatchObject([
      { rotation: [maya.id, jonas.id, priya.id], assigneeId: jonas.id },
    ]);
});
