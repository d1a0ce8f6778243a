import { expect, type Page } from '@playwright/test';

import type { TestApi } from '../../test/test-api';
import { getButton } from './locators';

/** Submits `email` from an email step, and then the code that was mailed to it. */
export async function verifyEmail(
  page: Page,
  api: TestApi,
  email: string,
): Promise<void> {
  await page.getByRole('textbox', { name: /email/i }).fill(email);
  await getButton(page, 'Send me a code').click();
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await api.fetchMailedCode(email));
}

/** Goes from Welcome through the name step, with a new address. */
export async function signUp(
  page: Page,
  api: TestApi,
  displayName: string,
): Promise<void> {
  await verifyEmail(page, api, api.createEmail());
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getButton(page, 'Continue').click();
}

/** Goes from the Dashboard to a screen that a row of Home settings opens. */
export async function openSettingsRow(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getButton(page, 'Home settings').click();
  await getButton(page, name).click();
}
