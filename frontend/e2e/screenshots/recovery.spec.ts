import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('recovery screen', async ({ openDevice, captureScreen }) => {
  // The dev panel throws while rendering a state without a purchase list.
  const device = await openDevice({ hasDevTools: true });
  await device.updateState({ purchases: undefined });

  await device.page.getByRole('button', { name: 'Dev panel' }).click();

  await expect(
    device.page.getByRole('button', { name: 'Try again' }),
  ).toBeVisible();
  await captureScreen(device.page, 'recovery');
});
