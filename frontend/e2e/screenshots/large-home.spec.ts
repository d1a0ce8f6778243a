import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { createLargeHome } from '../support/large-home';
import { getExactButton } from '../support/locators';

test.beforeEach(({ setClock }) => setClock('2027-01-12T09:00:00Z'));

test('dashboard and settings of a large home', async ({
  api,
  openDevice,
  captureScreen,
}) => {
  const { page } = await openDevice(await createLargeHome(api));
  await expect(page.getByText('1 urgent item')).toBeVisible();
  await captureScreen(page, 'large-home-dashboard');

  await getExactButton(page, 'Home settings').click();
  await expect(page.getByText('12 members')).toBeVisible();
  await captureScreen(page, 'large-home-settings');

  await getExactButton(page, /Maximiliane/).click();
  await captureScreen(page, 'large-home-member');
});

test('chores of a large home', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice(await createLargeHome(api));
  const { page } = device;
  await device.openTab('Chores');
  await expect(getExactButton(page, /^Take the recycling/)).toBeVisible();
  await captureScreen(page, 'large-home-chores');

  await getExactButton(page, 'Who did what').click();
  await captureScreen(page, 'large-home-workload');
  await getExactButton(page, 'Back').click();

  await getExactButton(page, /^Take the recycling/).click();
  await captureScreen(page, 'large-home-chore');

  await getExactButton(page, 'Edit').click();
  await page.getByText('Goes first').scrollIntoViewIfNeeded();
  await captureScreen(page, 'large-home-chore-editor');
});

test('shopping and calendar of a large home', async ({
  api,
  openDevice,
  captureScreen,
}) => {
  const device = await openDevice(await createLargeHome(api));
  const { page } = device;
  await device.openTab('Shopping');
  await expect(page.getByRole('checkbox', { name: /flour/ })).toBeVisible();
  await captureScreen(page, 'large-home-shopping');

  await device.openTab('Calendar');
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await captureScreen(page, 'large-home-agenda');

  await getExactButton(page, /House meeting/).click();
  await expect(page.getByText(/^Added by/)).toBeVisible();
  await captureScreen(page, 'large-home-event');
});
