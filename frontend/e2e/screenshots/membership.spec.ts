import { expect } from '@playwright/test';

import { openSettingsRow } from '../support/account-steps';
import { test } from '../support/fixtures';
import { getButton, getDialogButton } from '../support/locators';

const TRIAL_START = '2027-01-07T09:00:00Z';

test('purchase', async ({ api, openDevice, setClock, captureScreen }) => {
  await setClock(TRIAL_START);
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  await setClock('2027-01-12T10:00:00Z');
  const device = await openDevice({ user, home });
  const { page } = device;
  await openSettingsRow(page, /^Membership/);
  await expect(page.getByText('9 days left')).toBeVisible();
  await expect(getButton(page, 'Get Whole Home')).toBeVisible();
  await captureScreen(page, 'membership');

  await device.updateState({ purchaseOutcome: 'refused' });
  await getButton(page, 'Get Whole Home').click();
  await expect(page.getByText('The store declined')).toBeVisible();
  await captureScreen(page, 'membership-refused');

  await device.updateState({ purchaseOutcome: 'pending' });
  await getButton(page, 'Get Whole Home').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await captureScreen(page, 'membership-pending');

  await api.createHome([user], { name: 'Cabin' });
  await device.updateState({ purchaseOutcome: 'purchased' });
  await getButton(page, 'Get Whole Home').click();
  await expect(getButton(page, 'Covered home')).toBeVisible();
  await captureScreen(page, 'membership-active');

  await getButton(page, 'Covered home').click();
  await page.getByRole('radio', { name: 'Cabin' }).click();
  await captureScreen(page, 'membership-move-coverage');
  await getDialogButton(page, 'Move coverage').click();
  await expect(page.getByText('You now cover Cabin')).toBeVisible();
});

test('cancelled subscription', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  await setClock(TRIAL_START);
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  await api.sendRequest(user, 'POST', '/billing/purchases', {
    store: 'appStore',
    receipt: JSON.stringify({
      productId: 'hallway.wholehome.monthly',
      transactionId: user.id,
      isCancelled: true,
    }),
    homeId: home.id,
  });
  await setClock('2027-02-05T10:00:00Z');
  const { page } = await openDevice({ user, home });
  await openSettingsRow(page, /^Membership/);
  await expect(page.getByText('Whole Home ends 7 Feb')).toBeVisible();
  await captureScreen(page, 'membership-ending');
});

test('store states', async ({ api, openDevice, setClock, captureScreen }) => {
  await setClock(TRIAL_START);
  const user = await api.createUser('Maya');
  await setClock('2027-01-25T10:00:00Z');
  const device = await openDevice({ user, state: { storeStatus: 'failing' } });
  const { page } = device;
  await getButton(page, /^Membership/).click();
  await expect(page.getByText('The store didn’t answer')).toBeVisible();
  await captureScreen(page, 'membership-store-error');

  await device.updateState({ storeStatus: 'unavailable' });
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Purchases aren’t available')).toBeVisible();
  await captureScreen(page, 'membership-unavailable');

  await device.updateState({ storeDelayMs: 600_000 });
  await device.launch();
  await getButton(page, /^Membership/).click();
  await expect(getButton(page, 'Student?')).toBeVisible();
  await captureScreen(page, 'membership-loading');

  await device.setAirplaneMode(true);
  await device.launch();
  await getButton(page, /^Membership/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'membership-offline');
});

test('student', async ({ api, openDevice, captureScreen }) => {
  const { page } = await openDevice({ user: await api.createUser('Maya') });
  await getButton(page, /^Membership/).click();
  await getButton(page, 'Student?').click();
  await page.getByRole('textbox').fill('maya@alumni.stanford.edu');
  await getButton(page, 'Send me a code').click();
  await expect(
    page.getByText('We don’t recognize that university'),
  ).toBeVisible();
  await captureScreen(page, 'student-unlisted');
});
