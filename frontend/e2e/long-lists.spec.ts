import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getButton } from './support/locators';

const OLDEST_EXPENSE_TITLE = /^[A-Za-zé ]+ 0$/;

test('the money feed scrolls to the oldest of 1,000 expenses', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  await api.sendRequest(null, 'POST', '/dev/history', {
    homeId: home.id,
    scale: 1,
  });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await getButton(page, / 999/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText(OLDEST_EXPENSE_TITLE)).toBeVisible({
      timeout: 500,
    });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
