import { expect } from '@playwright/test';

import { openSettingsRow } from './support/account-steps';
import { test } from './support/chore-fixtures';
import type { Device } from './support/device';
import { getButton, getDialogButton } from './support/locators';

const BINS_REMINDER = 'Bins 2027-01-12T09:00:00.000Z';

async function listReminders(device: Device): Promise<string[]> {
  const { scheduledReminders } = await device.getState();
  return scheduledReminders.map(({ title, fireAt }) => `${title} ${fireAt}`);
}

/** Goes from the Dashboard to Account, and waits for the reminder of "Bins". */
async function enableChoreReminders(device: Device): Promise<void> {
  await openSettingsRow(device.page, /^Account/);
  await device.page.getByRole('switch', { name: /^My chores/ }).click();
  await expect.poll(() => listReminders(device)).toEqual([BINS_REMINDER]);
}

test.beforeEach(({ setClock }) => setClock('2027-01-12T08:00:00Z'));
test.beforeEach(({ household: { maya, createChore } }) =>
  createChore({ repeatRule: 'none', rotation: [], assigneeId: maya.id }),
);

test('a meeting that a housemate adds gets a reminder', async ({
  api,
  openDevice,
  household: { maya, jonas, home },
}) => {
  const device = await openDevice({ user: maya, home });
  await enableChoreReminders(device);
  await device.page.getByRole('switch', { name: /^House meetings/ }).click();

  await api.createRow(jonas, home, 'events', {
    title: 'House meeting',
    type: 'meeting',
    allDay: false,
    startAt: '2027-01-14T19:30',
    endAt: '2027-01-14T20:00',
  });

  await expect
    .poll(() => listReminders(device))
    .toEqual([BINS_REMINDER, 'House meeting 2027-01-14T19:00:00.000Z']);
});

test('a reminder opens its chore after a switch to another home', async ({
  api,
  openDevice,
  household: { maya, home },
}) => {
  const otherHome = await api.createHome([maya], { name: 'Cabin' });
  await api.createRow(maya, otherHome, 'chores', {
    title: 'Firewood',
    difficulty: 2,
    dueAt: '2027-01-16T11:00',
    assigneeId: maya.id,
  });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await enableChoreReminders(device);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Flat 2, switch home').click();
  await page.getByRole('radio', { name: 'Cabin' }).click();
  await expect
    .poll(() => listReminders(device))
    .toEqual([BINS_REMINDER, 'Firewood 2027-01-16T11:00:00.000Z']);

  const [binsReminder] = (await device.getState()).scheduledReminders;
  await device.updateState({ unhandledTap: binsReminder?.data });

  await expect(page.getByRole('heading', { name: 'Bins' })).toBeVisible();
});

test('signing out cancels the reminders', async ({
  openDevice,
  household: { maya, home },
}) => {
  const device = await openDevice({ user: maya, home });
  await enableChoreReminders(device);

  await getButton(device.page, 'Sign out').click();
  await getDialogButton(device.page, 'Sign out').click();

  await expect.poll(() => listReminders(device)).toEqual([]);
});
