import type { Page } from '@playwright/test';

import { getExactButton, getField } from './locators';

/** Opens the editor from the Money tab and fills in its two required fields. */
export async function startExpense(
  page: Page,
  amount: string,
  title: string,
): Promise<void> {
  await getExactButton(page, 'Add an expense').click();
  await getField(page, 'Amount').fill(amount);
  await getField(page, 'What was it for?').fill(title);
}

/** Opens the picker field or filter chip named `label` and chooses `option`. */
export async function selectOption(
  page: Page,
  label: string,
  option: string,
): Promise<void> {
  await getExactButton(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function chooseMenuAction(
  page: Page,
  name: string,
): Promise<void> {
  await getExactButton(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Returns a Splitwise export of Maya, "J. Berg" and Sam with `rows` below its header. */
export function createSplitwiseFile(rows: readonly string[]): {
  name: string;
  mimeType: string;
  buffer: Buffer;
} {
  const header = 'Date,Description,Category,Cost,Currency,Maya,J. Berg,Sam';
  return {
    name: 'flat-2_export.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([header, ...rows].join('\n')),
  };
}
