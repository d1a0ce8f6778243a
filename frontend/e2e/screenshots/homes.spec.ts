import { expect } from '@playwright/test';

import type { TestApi, TestHome, TestUser } from '../../test/test-api';
import { openSettingsRow } from '../support/account-steps';
import { test } from '../support/fixtures';
import { getButton, getDialogButton } from '../support/locators';

const NOW = '2027-01-12T09:00:00Z';

/** Maya is the only admin and is owed money. Priya covers the home, and Theo will be away. */
async function createHomeWithFourMembers(
  api: TestApi,
): Promise<{ user: TestUser; home: TestHome }> {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const theo = await api.createUser('Theo');
  const home = await api.createHome([maya, jonas, priya, theo], {
    timeZone: 'Europe/Berlin',
  });
  await api.createRow(theo, home, 'absences', {
    userId: theo.id,
    startDate: '2027-01-18',
    endDate: '2027-01-24',
  });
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
  await api.sendRequest(priya, 'POST', '/billing/purchases', {
    store: 'appStore',
    receipt: JSON.stringify({
      productId: 'hallway.wholehome.annual',
      transactionId: priya.id,
    }),
    homeId: home.id,
  });
  return { user: maya, home };
}

test('picker, create and join', async ({ api, openDevice, captureScreen }) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, timezoneId: 'Europe/London' });
  const { page } = device;
  await expect(page.getByText('No homes yet')).toBeVisible();
  await captureScreen(page, 'home-picker-empty');

  await getButton(page, 'Create home').click();
  await captureScreen(page, 'home-create');
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Search currencies').fill('kro');
  await captureScreen(page, 'home-create-currency');

  await api.createHome([user], { timeZone: 'Europe/Berlin' });
  await api.createHome([user], {
    name: 'The long yellow house on Wellington Road',
    currency: 'USD',
    timeZone: 'America/New_York',
  });
  await device.launch();
  await expect(page.getByText('Flat 2')).toBeVisible();
  await captureScreen(page, 'home-picker');

  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').fill('k7m 4qx');
  await expect(page.getByText('Code not found')).toBeVisible();
  await captureScreen(page, 'home-join-not-found');
});

test('settings', async ({ api, openDevice, setClock, captureScreen }) => {
  await setClock(NOW);
  const { page } = await openDevice(await createHomeWithFourMembers(api));
  await getButton(page, 'Home settings').click();
  await expect(page.getByText('Priya covers everyone')).toBeVisible();
  await captureScreen(page, 'home-settings');

  await getButton(page, 'QR code').click();
  await captureScreen(page, 'home-settings-qr-code');
  await getDialogButton(page, 'Close').click();

  await getButton(page, /^Jonas/).click();
  await captureScreen(page, 'home-settings-member');
  await getButton(page, 'Remove from home').click();
  await expect(page.getByText('Jonas still owes €54.10')).toBeVisible();
  await captureScreen(page, 'home-settings-removal');
  await getDialogButton(page, 'Cancel').click();

  await getButton(page, /^Whole Home/).click();
  await captureScreen(page, 'home-settings-plan');
  await page.getByRole('radio', { name: 'Housemate' }).click();
  await expect(page.getByText('End Whole Home coverage?')).toBeVisible();
  await captureScreen(page, 'home-settings-plan-warning');
});

test('details and leaving', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  await setClock(NOW);
  const device = await openDevice(await createHomeWithFourMembers(api));
  const { page } = device;
  await openSettingsRow(page, 'Leave home');
  await captureScreen(page, 'home-leave');
  await getButton(page, 'Back').click();

  await device.setAirplaneMode(true);
  await getButton(page, 'Name, currency and time zone').click();
  await captureScreen(page, 'home-editor');
  await getButton(page, /^Time zone/).click();
  await page.getByLabel('Search cities and countries').fill('spain');
  await captureScreen(page, 'home-editor-time-zone');
  await page.getByRole('radio', { name: /^Madrid/ }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Madrid.*Pending sync/)).toBeVisible();
  await captureScreen(page, 'home-settings-offline');

  await getButton(page, 'Leave home').click();
  await expect(page.getByText('1 change hasn’t been sent')).toBeVisible();
  await captureScreen(page, 'home-leave-unsent');
});

test('a member without admin rights', async ({
  api,
  openDevice,
  captureScreen,
}) => {
  const admin = await api.createUser(
    'Maya-Alexandrina Featherstonehaugh-Okoro',
  );
  const user = await api.createUser('Jonas');
  const home = await api.createHome([admin, user], {
    name: 'The long yellow house on Wellington Road',
  });
  const { page } = await openDevice({ user, home });
  await getButton(page, 'Home settings').click();
  await expect(page.getByText('2 members')).toBeVisible();
  await captureScreen(page, 'home-settings-non-admin');

  await api.sendRequest(
    admin,
    'DELETE',
    `/homes/${home.id}/members/${user.id}`,
  );
  await expect(page.getByText('You’re no longer in')).toBeVisible();
  await captureScreen(page, 'home-removed');
});
