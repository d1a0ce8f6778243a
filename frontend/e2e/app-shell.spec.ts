import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a tab opens its screen', async ({ api, openDevice }) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });

  await device.openTab('Money');

  await expect(
    device.page.getByRole('heading', { name: 'Money' }),
  ).toBeVisible();
});

test('a restart in airplane mode reopens the home', async ({
  api,
  openDevice,
}) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });
  await device.setAirplaneMode(true);

  await device.launch();

  await expect(device.page.getByRole('tab')).toHaveCount(5);
});

test('a test login signs in with one tap', async ({ openDevice }) => {
  const device = await openDevice({ hasDevTools: true });

  await device.page.getByRole('button', { name: 'Test login as Maya' }).click();

  await expect
    .poll(async () => (await device.getState()).sessionToken)
    .not.toBeNull();
});
