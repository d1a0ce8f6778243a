import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { getButton, getDialogButton } from '../support/locators';

test('sign-in', async ({ api, openDevice, captureScreen }) => {
  const email = api.createEmail();
  const { page } = await openDevice();
  await expect(getButton(page, 'Sign in with Apple')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('textbox').fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Send me a code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  const code = await api.fetchMailedCode(email);
  await codeField.fill(code === '123456' ? '654 321' : '123 456');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await codeField.fill(code);
  await expect(page.getByText('What should we call you?')).toBeVisible();
  await captureScreen(page, 'name-step');
});

test('welcome notices', async ({ api, openDevice, captureScreen }) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });
  await api.sendRequest(user, 'POST', '/auth/sign-out');
  await expect(device.page.getByText('You’ve been signed out.')).toBeVisible();
  await captureScreen(device.page, 'welcome-expired');

  await device.launch('/join/K7M4QX');
  await device.setAirplaneMode(true);
  await device.page.getByRole('textbox').fill('maya@example');
  await getButton(device.page, 'Send me a code').click();
  await expect(device.page.getByText('doesn’t look like')).toBeVisible();
  await captureScreen(device.page, 'welcome-invited-offline');
});

test('account', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice({
    user: await api.createUser('Maya'),
    state: { notificationPromptAnswer: 'denied' },
  });
  const { page } = device;
  await getButton(page, /^Account/).click();
  await captureScreen(page, 'account');

  await page.getByRole('switch', { name: 'My chores' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreen(page, 'account-notifications-denied');
  await getDialogButton(page, 'Not now').click();

  await getButton(page, /^Name/).click();
  await page
    .getByRole('textbox')
    .fill('Maya-Alexandrina Featherstonehaugh-Okoro');
  await captureScreen(page, 'account-name-editor');
  await getButton(page, 'Save').click();

  await getButton(page, 'Add a photo').click();
  await device.pickFile(() => getButton(page, 'Choose from library').click());
  await expect(getButton(page, 'Change photo')).toBeEnabled();
  await device.setAirplaneMode(true);
  await captureScreen(page, 'account-offline');

  await device.setAirplaneMode(false);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'account-deletion');
});

test('Apple account', async ({ api, openDevice, captureScreen }) => {
  const { page } = await openDevice({
    state: { appleSubject: api.createEmail() },
  });
  await getButton(page, 'Sign in with Apple').click();
  await getButton(page, /^Account/).click();
  await getButton(page, 'Add an email address').click();
  await captureScreen(page, 'account-add-email');
});
