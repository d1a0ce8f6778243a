import { expect } from '@playwright/test';

import type { TestApi } from '../test/test-api';
import { test } from './support/chore-fixtures';
import type { Device } from './support/device';
import { getButton, getDialogButton } from './support/locators';

async function pickTime(
  device: Device,
  field: RegExp,
  time: string,
): Promise<void> {
  await getButton(device.page, field).click();
  await device.pickDateTime(time);
}

/** Returns the path of the link on screen. */
async function copyFeedPath(device: Device): Promise<string> {
  await getButton(device.page, 'Copy link').click();
  return new URL((await device.getState()).copiedText ?? '').pathname;
}

/** Goes from the Calendar tab to a new link, and returns its path. */
async function createFeed(device: Device): Promise<string> {
  await getButton(device.page, 'Calendar link').click();
  await getButton(device.page, 'Create my link').click();
  return copyFeedPath(device);
}

async function fetchStatus(api: TestApi, path: string): Promise<number> {
  return (await fetch(api.url + path)).status;
}

test.beforeEach(({ setClock }) => setClock('2027-02-03T12:00:00Z'));

test('an event is added on the selected day, and its end follows its start', async ({
  api,
  household: { maya, home, openTab },
}) => {
  const device = await openTab('Calendar');
  const { page } = device;

  await page.getByRole('radio', { name: /\b5 February/ }).click();
  await getButton(page, 'Add an event').click();
  await page.getByLabel('What’s happening?').fill('Dinner');
  await pickTime(device, /^Start time/, '20:30');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Dinner/)).toContainText('20:30 – 21:30');
  await expect
    .poll(async () => (await api.fetchRows(maya, home)).events)
    .toMatchObject([{ startAt: '2027-02-05T20:30' }]);
});

test('an end before the start shows an error until it is corrected', async ({
  household: { openTab },
}) => {
  const device = await openTab('Calendar');
  const error = device.page.getByText('This ends before it starts');
  await getButton(device.page, 'Add an event').click();

  await pickTime(device, /^End time/, '18:00');
  await expect(error).toBeVisible();
  await pickTime(device, /^End time/, '21:00');

  await expect(error).toBeHidden();
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test(`an all-day event stays on its date in ${timezoneId}`, async ({
    api,
    openDevice,
    household: { maya, home },
  }) => {
    await api.createRow(maya, home, 'events', {
      title: 'Moving day',
      type: 'event',
      allDay: true,
      startAt: '2027-02-06',
      endAt: '2027-02-06',
    });
    const device = await openDevice({ user: maya, home, timezoneId });
    await device.openTab('Calendar');
    const markedDay = device.page.getByRole('radio', { name: /1 entry/ });

    await markedDay.click();

    await expect(markedDay).toHaveAccessibleName(
      'Saturday 6 February, 1 entry',
    );
    await expect(getButton(device.page, /^Moving day/)).toContainText(
      'All day',
    );
  });
}

test('a later month shows the projected turn of a rotating chore', async ({
  household: { createChore, openTab },
}) => {
  await createChore({ dueAt: '2027-02-10', repeatRule: 'monthly' });
  const { page } = await openTab('Calendar');

  await getButton(page, 'Next month').click();
  await page.getByRole('radio', { name: /10 March/ }).click();

  await expect(getButton(page, /^Bins/)).toContainText('Jonas');
});

test('a new calendar link works and the replaced one does not', async ({
  api,
  household: { openTab },
}) => {
  const device = await openTab('Calendar');
  const { page } = device;
  const replacedPath = await createFeed(device);

  await getButton(page, 'Get a new link').click();
  await getDialogButton(page, 'Get a new link').click();

  await expect(page.getByText('Your new link is ready')).toBeVisible();
  expect(await fetchStatus(api, await copyFeedPath(device))).toBe(200);
  expect(await fetchStatus(api, replacedPath)).toBe(404);
});

test('a calendar link stops working when it is turned off', async ({
  api,
  household: { openTab },
}) => {
  const device = await openTab('Calendar');
  const { page } = device;
  const path = await createFeed(device);
  expect(await fetchStatus(api, path)).toBe(200);

  await getButton(page, 'Turn off the link').click();
  await getDialogButton(page, 'Turn off').click();

  await expect(page.getByText('Hallway in your calendar')).toBeVisible();
  expect(await fetchStatus(api, path)).toBe(404);
});
