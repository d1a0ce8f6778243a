import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('shopping list', async ({ api, openDevice, captureScreen, setClock }) => {
  await setClock('2027-01-12T09:00:00Z');
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const home = await api.createHome([maya, jonas, priya]);
  const purchasedNames = ['Eggs', 'Bread', 'Bin bags'];
  for (const name of [...purchasedNames, ...purchasedNames, 'Coffee beans']) {
    const id = await api.createRow(maya, home, 'shopping-items', { name });
    await api.sendRequest(
      maya,
      'PATCH',
      `/homes/${home.id}/shopping-items/${id}`,
      { status: 'purchased', purchaseId: randomUUID() },
    );
  }
  for (const [user, item] of [
    [priya, { name: 'Washing-up liquid', category: 'cleaning' }],
    [maya, { name: 'Tomatoes', quantity: '6' }],
    [maya, { name: 'Penne', quantity: '500 g' }],
    [priya, { name: 'Toilet paper', urgent: true }],
    [jonas, { name: 'Milk', quantity: '2', urgent: true }],
  ] as const) {
    await api.createRow(user, home, 'shopping-items', item);
  }
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Shopping');
  await expect(page.getByRole('button', { name: 'Add Eggs' })).toBeVisible();
  await captureScreen(page, 'shopping-list');

  const field = page.getByRole('textbox', { name: 'Add an item' });
  await device.setAirplaneMode(true);
  await field.fill(
    '2 x 500g organic wholemeal spelt flour from the market, urgent',
  );
  await field.press('Enter');
  await field.fill('2 b');
  await captureScreen(page, 'shopping-offline');
  await field.clear();
  await device.setAirplaneMode(false);

  await page.getByRole('button', { name: 'Options for Milk' }).click();
  await captureScreen(page, 'shopping-menu');

  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'shopping-editor');
  await page.getByRole('button', { name: 'Close' }).click();

  await setClock('2027-01-27T09:00:00Z');
  await device.returnToForeground();
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'shopping-read-only');
});

test('shopping empty states', async ({ api, openDevice, captureScreen }) => {
  const maya = await api.createUser('Maya');
  const device = await openDevice({
    user: maya,
    home: await api.createHome([maya]),
  });
  const { page } = device;
  await device.openTab('Shopping');
  await expect(page.getByText('Nothing on the list')).toBeVisible();
  await captureScreen(page, 'shopping-empty');

  await page.getByRole('button', { name: 'Add Milk' }).click();
  await page.getByRole('checkbox', { name: 'Milk' }).click();
  await expect(page.getByText('All bought')).toBeVisible();
  await captureScreen(page, 'shopping-all-purchased');
});
