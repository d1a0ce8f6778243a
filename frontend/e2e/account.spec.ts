import { expect } from '@playwright/test';

import { openSettingsRow, verifyEmail } from './support/account-steps';
import { test } from './support/fixtures';
import { getButton, getDialogButton } from './support/locators';

test('a revoked session returns to Welcome with a notice', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });

  await api.sendRequest(user, 'POST', '/auth/sign-out');

  await expect(device.page.getByText('You’ve been signed out.')).toBeVisible();
  await expect(getButton(device.page, 'Send me a code')).toBeVisible();
});

test('an Apple account gains an email address that signs in to it', async ({
  api,
  openDevice,
}) => {
  const email = api.createEmail();
  const { page } = await openDevice({ state: { appleSubject: email } });
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, /^Account/).click();

  await getButton(page, 'Add an email address').click();
  await verifyEmail(page, api, email);

  await expect(page.getByText('Email address added')).toBeVisible();
  expect((await api.signIn(email)).displayName).toBe('Alex');
});

test('deleting an account removes it from its home', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  const { page } = await openDevice({ user: jonas });
  await getButton(page, /^Account/).click();
  await getButton(page, 'Delete account').click();

  await getButton(page, 'Delete my account').click();
  await getDialogButton(page, 'Delete').click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  expect((await api.fetchRows(maya, home)).members).toContainEqual(
    expect.objectContaining({ userId: jonas.id, displayName: '' }),
  );
});

test('a new avatar shows on a housemate’s phone', async ({
  api,
  openDevice,
}) => {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([jonas, maya]);
  const { page: jonasPage } = await openDevice({ user: jonas, home });
  await getButton(jonasPage, 'Home settings').click();
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await openSettingsRow(page, 'Account');

  await getButton(page, 'Add a photo').click();
  await device.pickFile(() => getButton(page, 'Choose from library').click());

  const avatar = getButton(jonasPage, 'Maya').locator('img');
  await expect(avatar).not.toHaveJSProperty('naturalWidth', 0);
});
