import type { Locator, Page } from '@playwright/test';

/** A string matches any part of the accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getDialogButton(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

/** A string must equal the whole accessible name. */
export function getExactButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the list row, other than a button, whose text matches `text`. */
export function getStaticRow(page: Page, text: RegExp): Locator {
  return page.getByRole('group').filter({ hasText: text });
}
