import { expect, type Page } from '@playwright/test';

import { createHousehold, type Household } from '../test/household';
import { openSettingsRow, signUp } from './support/account-steps';
import { test } from './support/fixtures';
import { getButton, getDialogButton } from './support/locators';

test('acceptance check 1: a new home has empty states and an invite code', async ({
  api,
  openDevice,
}) => {
  const { page } = await openDevice();
  await signUp(page, api, 'Maya');

  await getButton(page, 'Create home').click();
  await page.getByRole('textbox', { name: 'Home name' }).fill('Flat 2');
  await getButton(page, /^Currency/).click();
  await page.getByLabel('Search currencies').fill('eur');
  await page.getByRole('radio', { name: /^Euro/ }).click();
  await getButton(page, 'Create home').click();

  for (const emptyText of [
    'You’re all settled',
    'No chores yet',
    'Shopping list is empty',
    'Nothing planned',
    'No announcements yet',
  ]) {
    await expect(page.getByText(emptyText)).toBeVisible();
  }
  await getButton(page, 'Home settings').click();
  await expect(getButton(page, 'Copy invite code')).toHaveText(/^[A-Z2-9]{6}$/);
  await expect(page.getByText('Flat 2 · EUR · UTC')).toBeVisible();
});

test('acceptance check 2: both users see two members after a join', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const home = await api.createHome([maya]);
  const { page: mayaPage } = await openDevice({ user: maya, home });
  await getButton(mayaPage, 'Home settings').click();
  const { page } = await openDevice({ user: await api.createUser('Jonas') });
  const typedCode = home.inviteCode.toLowerCase().replace(/^.{3}/, '$& ');

  await getButton(page, 'Join with code').click();
  await page.getByLabel('Invite code').pressSequentially(typedCode);

  await getButton(page, 'Home settings').click();
  await expect(page.getByText('2 members')).toBeVisible();
  await expect(mayaPage.getByText('2 members')).toBeVisible();
});

test('an invite link survives sign-in', async ({ api, openDevice }) => {
  const home = await api.createHome([await api.createUser('Maya')]);
  const { page } = await openDevice({ urlPath: `/join/${home.inviteCode}` });

  await signUp(page, api, 'Jonas');
  await getButton(page, 'Join home').click();

  await expect(getButton(page, 'Flat 2, switch home')).toBeVisible();
});

test('a removed member loses the home and is told', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  const { page: jonasPage } = await openDevice({ user: jonas, home });
  const { page } = await openDevice({ user: maya, home });

  await openSettingsRow(page, 'Jonas');
  await getButton(page, 'Remove from home').click();
  await getDialogButton(page, 'Remove').click();

  await expect(jonasPage.getByText('You’re no longer in Flat 2')).toBeVisible();
  await getDialogButton(jonasPage, 'OK').click();
  await expect(jonasPage.getByText('No homes yet')).toBeVisible();
});

test('the last admin settles, names a successor and leaves', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  await api.createRow(jonas, home, 'expenses', {
    title: 'Internet',
    amountMinor: 2000,
    date: '2027-01-05',
    payerId: jonas.id,
    category: 'utilities',
    splitMode: 'custom',
    shares: [{ userId: maya.id, shareMinor: 2000 }],
  });
  const { page } = await openDevice({ user: maya, home });
  await openSettingsRow(page, 'Leave home');

  await page.getByRole('radio', { name: 'Jonas' }).click();
  await getButton(page, 'Settle and leave').click();
  await getDialogButton(page, 'Settle and leave').click();

  await expect(page.getByText('No homes yet')).toBeVisible();
  const { members, settlements } = await api.fetchRows(jonas, home);
  expect(settlements).toMatchObject([
    { fromUserId: maya.id, toUserId: jonas.id, amountMinor: 2000 },
  ]);
  expect(members).toContainEqual(
    expect.objectContaining({ userId: jonas.id, role: 'admin' }),
  );
});

test.describe('with an unsent change', () => {
  let household: Household;
  let page: Page;

  test.beforeEach(async ({ api, openDevice }) => {
    household = await createHousehold(api);
    const { jonas, home } = household;
    const device = await openDevice({ user: jonas, home });
    page = device.page;
    await page.route('**/shopping-items', (route) => route.abort());
    await device.openTab('Shopping');
    await getButton(page, 'Add Milk').click();
    await device.openTab('Home');
    await openSettingsRow(page, 'Leave home');
  });

  test('leaving is disabled', async () => {
    await expect(page.getByText('1 change hasn’t been sent')).toBeVisible();
    await expect(getButton(page, 'Leave home')).toBeDisabled();
  });

  test('a member discards the change and leaves', async ({ api }) => {
    await getButton(page, 'Discard').click();
    await getDialogButton(page, 'Discard').click();
    await getButton(page, 'Leave home').click();
    await getDialogButton(page, 'Leave').click();

    await expect(page.getByText('No homes yet')).toBeVisible();
    const { maya, home } = household;
    expect((await api.fetchRows(maya, home)).shoppingItems).toBeUndefined();
  });
});
