import { expect } from '@playwright/test';

import type { TestApi, TestHome, TestUser } from '../test/test-api';
import { openSettingsRow } from './support/account-steps';
import { test } from './support/fixtures';
import { getButton, getDialogButton } from './support/locators';

async function createHomeWithTwoAdmins(
  api: TestApi,
): Promise<{ user: TestUser; home: TestHome }> {
  const user = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([user, jonas]);
  const memberPath = `/homes/${home.id}/members/${jonas.id}`;
  await api.sendRequest(user, 'PATCH', memberPath, { role: 'admin' });
  return { user, home };
}

test('a promoted member gets the admin actions at once', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  const { page: jonasPage } = await openDevice({ user: jonas, home });
  await getButton(jonasPage, 'Home settings').click();
  const { page } = await openDevice({ user: maya, home });

  await openSettingsRow(page, 'Jonas');
  await getButton(page, 'Make admin').click();

  await expect(getButton(jonasPage, 'New code')).toBeVisible();
});

test('an admin demotes another admin', async ({ api, openDevice }) => {
  const { page } = await openDevice(await createHomeWithTwoAdmins(api));

  await openSettingsRow(page, 'Jonas');
  await getButton(page, 'Remove as admin').click();

  await expect(page.getByText('Jonas is no longer an admin')).toBeVisible();
  await expect(getButton(page, 'Jonas')).not.toContainText('Admin');
});

test('an admin who steps down loses the admin actions', async ({
  api,
  openDevice,
}) => {
  const { page } = await openDevice(await createHomeWithTwoAdmins(api));

  await openSettingsRow(page, 'Maya (you)');
  await getButton(page, 'Step down as admin').click();
  await getDialogButton(page, 'Step down').click();

  await expect(page.getByText('You’re no longer an admin')).toBeVisible();
  await expect(getButton(page, 'New code')).toBeHidden();
});

test('an admin changes the currency of a home without expenses', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  const { page } = await openDevice({ user, home });

  await openSettingsRow(page, 'Name, currency and time zone');
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Search currencies').fill('chf');
  await page.getByRole('radio', { name: /CHF/ }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('Flat 2 · CHF · UTC')).toBeVisible();
});

test('Home settings opens the Splitwise import', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  const { page } = await openDevice({ user, home });

  await openSettingsRow(page, 'Import from Splitwise');

  await expect(getButton(page, 'Choose a file')).toBeVisible();
});
