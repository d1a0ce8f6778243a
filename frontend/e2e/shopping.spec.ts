import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { createHousehold } from '../test/household';
import type { TestApi, TestHome, TestUser } from '../test/test-api';
import { expectAbove } from './support/expect-above';
import { test } from './support/fixtures';

const SYNC_TIMEOUT_MS = 5000;

function getItem(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name: new RegExp(`^${name}`) });
}

async function addItem(page: Page, text: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Add an item' });
  await field.fill(text);
  await field.press('Enter');
}

async function purchaseItem(
  api: TestApi,
  user: TestUser,
  home: TestHome,
  itemId: string,
): Promise<void> {
  await api.sendRequest(
    user,
    'PATCH',
    `/homes/${home.id}/shopping-items/${itemId}`,
    { status: 'purchased', purchaseId: randomUUID() },
  );
}

test('acceptance check 8: an urgent item and its purchase reach the other device', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  await api.createRow(jonas, home, 'shopping-items', {
    name: 'Bread',
    urgent: true,
  });
  const first = await openDevice({ user: maya, home });
  const second = await openDevice({ user: jonas, home });
  await first.openTab('Shopping');
  await second.openTab('Shopping');

  await addItem(first.page, 'Milk ×2, urgent');

  const milk = getItem(second.page, 'Milk ×2');
  await expect(milk).toContainText('Urgent', { timeout: SYNC_TIMEOUT_MS });
  await expectAbove(milk, getItem(second.page, 'Bread'));

  await milk.click();

  for (const { page } of [first, second]) {
    await expect(getItem(page, 'Milk')).toBeChecked();
    await expectAbove(
      page.getByRole('button', { name: 'Purchased · 1' }),
      getItem(page, 'Milk'),
    );
  }
});

for (const restartsOffline of [false, true]) {
  const variant = restartsOffline ? ', also after a restart while offline' : '';

  test(`acceptance check 9: an item added offline syncs on reconnection${variant}`, async ({
    api,
    openDevice,
  }) => {
    const { home, maya, jonas } = await createHousehold(api);
    const first = await openDevice({ user: maya, home });
    const second = await openDevice({ user: jonas, home });
    await first.openTab('Shopping');
    await second.openTab('Shopping');
    await expect(first.page.getByText('Nothing on the list')).toBeVisible();
    const marker = first.page.getByRole('img', { name: 'Pending sync' });

    await first.setAirplaneMode(true);
    await addItem(first.page, 'Rice');
    await expect(marker).toBeVisible();
    if (restartsOffline) {
      await first.launch();
      await first.openTab('Shopping');
      await expect(marker).toBeVisible();
    }
    await expect(getItem(second.page, 'Rice')).toBeHidden();

    await first.setAirplaneMode(false);

    await expect(marker).toBeHidden();
    await expect(getItem(first.page, 'Rice')).toHaveCount(1);
    await expect(getItem(second.page, 'Rice')).toHaveCount(1);
  });
}

test('a purchase made while the app is in the background shows on returning', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  const itemId = await api.createRow(maya, home, 'shopping-items', {
    name: 'Milk',
  });
  const device = await openDevice({ user: maya, home });
  await device.page.clock.install();
  await device.launch();
  await device.openTab('Shopping');
  await expect(getItem(device.page, 'Milk')).not.toBeChecked();
  // A suspended app runs no timer and loses its socket, so neither polling nor a message can help.
  await device.page.clock.pauseAt(Date.now() + 10_000);
  device.network.setMode('refusing');
  await expect(device.page.getByText('Live')).toBeHidden();
  await purchaseItem(api, jonas, home, itemId);
  device.network.setMode('forwarding');

  await device.returnToForeground();

  await expect(getItem(device.page, 'Milk')).toBeChecked();
});

test('an edit changes the quantity and category of an item', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  await api.createRow(maya, home, 'shopping-items', { name: 'Vinegar' });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');

  await page.getByRole('button', { name: 'Options for Vinegar' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('1 l');
  await page.getByRole('button', { name: 'Category, Groceries' }).click();
  await page.getByRole('radio', { name: 'Cleaning' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Cleaning' })).toBeVisible();
  await expect(getItem(page, 'Vinegar 1 l')).toBeVisible();
});

test('Undo restores an item that a swipe deleted', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  await api.createRow(maya, home, 'shopping-items', { name: 'Vinegar' });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');

  const row = getItem(page, 'Vinegar');
  await row.hover({ position: { x: 280, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(20, (await row.boundingBox())?.y ?? 0, { steps: 20 });
  await page.mouse.up();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).not.toBeChecked();
});

test('a frequent purchase is suggested with its category', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  for (const name of ['vinegar', 'Vinegar']) {
    const itemId = await api.createRow(jonas, home, 'shopping-items', {
      name,
      category: 'cleaning',
    });
    await purchaseItem(api, jonas, home, itemId);
  }
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');

  await page.getByRole('button', { name: 'Add Vinegar' }).click();

  await expect(page.getByRole('heading', { name: 'Cleaning' })).toBeVisible();
});

test('a purchase becomes the title of a new expense', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  await api.createRow(maya, home, 'shopping-items', { name: 'Vinegar' });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');
  await getItem(page, 'Vinegar').click();

  await page.getByRole('button', { name: 'Add as expense' }).click();

  await expect(
    page.getByRole('textbox', { name: 'What was it for?' }),
  ).toHaveValue('Vinegar');
});
