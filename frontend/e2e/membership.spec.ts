import { expect } from '@playwright/test';

import { approvePendingPurchases } from '../dev/dev-state';
import {
  getButton,
  getDialogButton,
  openSettingsRow,
  verifyEmail,
} from './support/account-steps';
import { test } from './support/fixtures';

const TRIAL_START = '2027-01-04T09:00:00Z';
const DAY_15 = '2027-01-18T10:00:00Z';

test('acceptance check 10: the home is read-only after the trial', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock(TRIAL_START);
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  await setClock(DAY_15);

  const device = await openDevice({ user, home });
  const { page } = device;

  await expect(page.getByText('Flat 2 is read-only for you.')).toBeVisible();
  await device.openTab('Chores');
  await getButton(page, 'Add a chore').first().click();
  await getDialogButton(page, 'See plans').click();
  await expect(page.getByRole('heading', { name: 'Membership' })).toBeVisible();
});

test('acceptance check 11: Whole Home covers a housemate after the trial', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock(TRIAL_START);
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  const { page: mayaPage } = await openDevice({ user: maya, home });
  await openSettingsRow(mayaPage, /^Membership/);
  await getButton(mayaPage, 'Get Whole Home').click();
  await expect(mayaPage.getByText('Whole Home is active')).toBeVisible();
  await setClock(DAY_15);

  const device = await openDevice({ user: jonas, home });
  await device.openTab('Shopping');
  await device.page.getByRole('textbox').fill('Milk');
  await device.page.keyboard.press('Enter');

  await expect
    .poll(async () => (await api.fetchRows(maya, home)).shoppingItems)
    .toMatchObject([{ name: 'Milk', addedBy: jonas.id }]);
  await expect(device.page.getByText('read-only')).toHaveCount(0);
});

test('a purchase approved after a restart covers the home chosen for it', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  await api.createHome([user]);
  await api.createHome([user], { name: 'Cabin' });
  const device = await openDevice({
    user,
    state: { purchaseOutcome: 'pending' },
  });
  const { page } = device;
  await getButton(page, /^Membership/).click();
  await getButton(page, 'Home to cover').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Cabin' }).click();
  await getButton(page, 'Get Whole Home').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await device.launch();

  await device.updateState(approvePendingPurchases(await device.getState()));

  await expect
    .poll(() => api.listHomes(user))
    .toMatchObject([
      { name: 'Flat 2', coveredByUserId: null },
      { name: 'Cabin', coveredByUserId: user.id },
    ]);
});

test('a purchase is finished only once the server has stored it', async ({
  api,
  openDevice,
}) => {
  const device = await openDevice({ user: await api.createUser('Maya') });
  const { page } = device;
  await getButton(page, /^Membership/).click();
  await expect(getButton(page, 'Get Housemate')).toBeVisible();
  device.network.setMode('refusing');

  await getButton(page, 'Get Housemate').click();
  await expect(page.getByText('Paid, but not active yet')).toBeVisible();
  expect((await device.getState()).purchases).toMatchObject([
    { status: 'approved' },
  ]);
  device.network.setMode('forwarding');
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Housemate is active')).toBeVisible();
  expect((await device.getState()).purchases).toMatchObject([
    { status: 'finished' },
  ]);
});

test('a verified university address gives Student access', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const { page } = await openDevice({ user });
  await getButton(page, /^Membership/).click();
  await getButton(page, 'Student?').click();

  await verifyEmail(page, api, `${user.id}@student.ethz.ch`);

  await expect(getButton(page, /^Student access.*Until/)).toBeVisible();
  await expect(page.getByText('Full access', { exact: true })).toBeVisible();
});
