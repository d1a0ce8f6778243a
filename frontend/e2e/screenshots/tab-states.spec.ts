import { expect } from '@playwright/test';

import { createHousehold } from '../../test/household';
import { test } from '../support/fixtures';
import { getExactButton, getField } from '../support/locators';
import { startExpense } from '../support/money-steps';

const NOW = '2027-01-12T09:00:00Z';

test.beforeEach(({ setClock }) => setClock(NOW));

for (const tab of ['Chores', 'Money', 'Shopping', 'Calendar'] as const) {
  test(`${tab} before its first sync`, async ({
    api,
    openDevice,
    captureScreen,
  }) => {
    const { maya, home } = await createHousehold(api);
    const device = await openDevice({ user: maya });
    const { page } = device;
    const homeRow = page.getByRole('button', { name: home.name });
    await expect(homeRow).toBeVisible();

    device.network.setMode('stalled');
    await homeRow.click();
    await device.openTab(tab);
    await captureScreen(page, `${tab.toLowerCase()}-loading`);

    device.network.setMode('refusing');
    await expect(getExactButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${tab.toLowerCase()}-error`);
  });
}

test('tabs with changes that wait for a connection', async ({
  api,
  openDevice,
  captureScreen,
}) => {
  const { maya, home } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  const pendingRow = getExactButton(page, /Pending sync/);
  await device.openTab('Chores');
  await expect(
    page.getByRole('heading', { name: 'No chores yet' }),
  ).toBeVisible();
  await device.setAirplaneMode(true);

  await getExactButton(page, 'Add a chore').click();
  await getField(page, 'What needs doing?').fill('Take out the bins');
  await getExactButton(page, 'Save').click();
  await expect(pendingRow).toBeVisible();
  await captureScreen(page, 'chores-offline');

  await device.openTab('Money');
  await startExpense(page, '36', 'Pizza night');
  await getExactButton(page, 'Save').click();
  await expect(pendingRow).toBeVisible();
  await captureScreen(page, 'money-pending');

  await device.openTab('Calendar');
  await getExactButton(page, 'Add an event').click();
  await getField(page, 'What’s happening?').fill('Film night');
  await getExactButton(page, 'Save').click();
  await expect(getExactButton(page, /Film night.*Pending sync/)).toBeVisible();
  await captureScreen(page, 'calendar-offline');

  await device.openTab('Home');
  await captureScreen(page, 'dashboard-offline');
});

test('read-only calendar', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  const { maya, home } = await createHousehold(api);
  await setClock('2027-01-27T09:00:00Z');
  const device = await openDevice({ user: maya, home });
  await device.openTab('Calendar');
  await expect(getExactButton(device.page, 'See plans')).toBeVisible();
  await captureScreen(device.page, 'calendar-read-only');
});
