import { expect, type Page } from '@playwright/test';

import { approvePendingPurchases } from '../dev/dev-state';
import type { TestUser } from '../test/test-api';
import { openSettingsRow, verifyEmail } from './support/account-steps';
import type { Device } from './support/device';
import { test as baseTest } from './support/fixtures';
import { getButton, getDialogButton } from './support/locators';

const TRIAL_START = '2027-01-04T09:00:00Z';
const DAY_15 = '2027-01-18T10:00:00Z';

/** Goes from the Dashboard to Membership and buys the preselected annual Whole Home plan. */
async function buyWholeHome(page: Page): Promise<void> {
  await openSettingsRow(page, /^Membership/);
  await getButton(page, 'Get Whole Home').click();
  await expect(page.getByText('Whole Home is active')).toBeVisible();
}

/** `payer` has two homes, and has just bought Whole Home for the open one, Flat 2. */
const test = baseTest.extend<{ payer: { user: TestUser; device: Device } }>({
  payer: async ({ api, openDevice, setClock }, provide) => {
    await setClock(TRIAL_START);
    const user = await api.createUser('Maya');
    const home = await api.createHome([user]);
    await api.createHome([user], { name: 'Cabin' });
    const device = await openDevice({ user, home });
    await buyWholeHome(device.page);
    await provide({ user, device });
  },
});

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
  for (const [tabName, buttonName] of [
    ['Chores', 'Add a chore'],
    ['Money', 'Add an expense'],
    ['Shopping', 'Add Milk'],
    ['Calendar', 'Add an event'],
  ] as const) {
    await device.openTab(tabName);
    await getButton(page, buttonName).first().click();
    await getDialogButton(page, 'Not now').click();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
  await getButton(page, 'See plans').click();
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
  await buyWholeHome(mayaPage);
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

test('the Dashboard leads to re-verification before Student access ends', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock(TRIAL_START);
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  const email = `${user.id}@student.ethz.ch`;
  await api.sendRequest(user, 'POST', '/student/start', { email });
  await api.sendRequest(user, 'POST', '/student/verify', {
    code: await api.fetchMailedCode(email),
  });
  await setClock('2028-01-02T10:00:00Z');
  const { page } = await openDevice({ user, home });
  await expect(page.getByText('Student access ends in 2 days')).toBeVisible();

  await getButton(page, 'Verify').click();
  await getButton(page, /^Student access/).click();
  await verifyEmail(page, api, email);

  await expect(getButton(page, /^Student access.*2 Jan 2029/)).toBeVisible();
});

test('a subscriber gets no warning before the renewal date', async ({
  payer: { device },
  setClock,
}) => {
  await setClock('2028-01-02T10:00:00Z');
  await device.launch();

  await expect(device.page.getByText('To do today')).toBeVisible();
  await expect(getButton(device.page, /^(See plans|Verify)$/)).toHaveCount(0);
});

test('Manage subscription opens the store', async ({ payer: { device } }) => {
  await getButton(device.page, 'Manage subscription').click();

  await expect
    .poll(async () => (await device.getState()).openedUrls)
    .toEqual(['store:subscriptions']);
});

test('switching from Whole Home to Housemate warns, then replaces the plan', async ({
  payer,
}) => {
  const { page } = payer.device;

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('radio', { name: /^Housemate/ }).click();
  await getButton(page, 'Switch to Housemate').click();
  await expect(page.getByText('Stop covering Flat 2?')).toBeVisible();
  await getDialogButton(page, 'Switch plan').click();

  await expect(getButton(page, 'Your current plan')).toBeDisabled();
  await expect(page.getByText('Covered home')).toBeHidden();
});

test('a housemate replaces lapsed coverage without a warning', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock(TRIAL_START);
  const maya = await api.createUser('Maya');
  const home = await api.createHome([maya]);
  await buyWholeHome((await openDevice({ user: maya, home })).page);
  await setClock('2028-01-05T10:00:00Z');
  const jonas = await api.createUser('Jonas');
  await api.joinHome(jonas, home);
  const { page } = await openDevice({ user: jonas, home });

  await buyWholeHome(page);

  expect(await api.listHomes(jonas)).toMatchObject([
    { coveredByUserId: jonas.id },
  ]);
});

test('an admin ends coverage by changing the plan type, after a warning', async ({
  api,
  payer: { user, device },
}) => {
  const { page } = device;
  await getButton(page, 'Back').click();

  await getButton(page, /^Whole Home.*You cover everyone/).click();
  await page.getByRole('radio', { name: /^Housemate/ }).click();
  await getDialogButton(page, 'End coverage').click();

  await expect
    .poll(() => api.listHomes(user))
    .toContainEqual(
      expect.objectContaining({
        name: 'Flat 2',
        planType: 'housemate',
        coveredByUserId: null,
      }),
    );
});

test('a payer moves the coverage to another home', async ({
  api,
  payer: { user, device },
}) => {
  const { page } = device;

  await getButton(page, /^Covered home/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Cabin' }).click();
  await getDialogButton(page, 'Move coverage').click();

  await expect
    .poll(() => api.listHomes(user))
    .toMatchObject([
      { name: 'Flat 2', coveredByUserId: null },
      { name: 'Cabin', coveredByUserId: user.id },
    ]);
});
