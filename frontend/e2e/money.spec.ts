import { expect, type Page } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getExactButton, getField, getStaticRow } from './support/locators';
import { startExpense } from './support/money-steps';

test('acceptance check 5: an equal split gives the remainder to the first member', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  const payer = await openDevice({ user: maya, home });
  const housemate = await openDevice({ user: jonas, home });
  await payer.openTab('Money');
  await housemate.openTab('Money');

  await startExpense(payer.page, '100.00', 'Dinner');
  await getExactButton(payer.page, 'Save').click();

  await expect(getStaticRow(payer.page, /Jonas owes you€33.33/)).toBeVisible();
  await expect(getStaticRow(payer.page, /Priya owes you€33.33/)).toBeVisible();
  await expect(
    getStaticRow(housemate.page, /You owe Maya€33.33/),
  ).toBeVisible();
  await getExactButton(housemate.page, /Dinner/).click();
  await expect(getStaticRow(housemate.page, /€/)).toHaveText([
    /Maya€33.34/,
    /You€33.33/,
    /Priya€33.33/,
  ]);
});

test('acceptance check 6: Save stays disabled until a custom split adds up', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  const payer = await openDevice({ user: maya, home });
  const housemate = await openDevice({ user: jonas, home });
  const { page } = payer;
  await payer.openTab('Money');
  await housemate.openTab('Money');
  await startExpense(page, '50.00', 'Pizza night');
  await page.getByRole('radio', { name: 'Custom amounts' }).click();

  await getField(page, 'Amount for you').fill('20');
  await getField(page, 'Amount for Jonas').fill('20');
  await expect(page.getByText('€10.00 remaining')).toBeVisible();
  await expect(getExactButton(page, 'Save')).toBeDisabled();

  await getExactButton(page, 'Split the rest equally').click();
  await getExactButton(page, 'Save').click();
  await expect(
    getStaticRow(housemate.page, /You owe Maya€20.00/),
  ).toBeVisible();
  await expect(
    getStaticRow(housemate.page, /Priya owes Maya€10.00/),
  ).toBeVisible();
});

test('an expense keeps its date on a device west of UTC', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock('2027-02-10T12:00:00Z');
  const { home, maya, addExpense } = await createHousehold(api);
  await addExpense(maya, {
    title: 'Internet',
    amountMinor: 3000,
    date: '2027-02-01',
  });
  const device = await openDevice({
    user: maya,
    home,
    timezoneId: 'America/Chicago',
  });
  const { page } = device;

  await device.openTab('Money');

  await expect(page.getByRole('heading', { name: 'February' })).toBeVisible();
  await getExactButton(page, /Internet.* 1 Feb/).click();
  await getExactButton(page, 'Edit').click();
  await expect(getExactButton(page, /^Date, Mon,? 1 Feb$/)).toBeVisible();
});

test('a new expense has the device’s date when it is already tomorrow in UTC', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock('2027-01-11T19:00:00-08:00');
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({
    user: maya,
    home,
    timezoneId: 'America/Vancouver',
  });
  await device.openTab('Money');

  await startExpense(device.page, '9', 'Milk');
  await getExactButton(device.page, 'Save').click();

  await expect
    .poll(async () => (await api.fetchRows(maya, home)).expenses)
    .toMatchObject([{ date: '2027-01-11' }]);
});

test('a receipt that failed to upload reaches the others after Retry photo', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await page.route('**/media', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid_photo', message: 'refused by the test' },
    }),
  );
  await device.openTab('Money');
  await startExpense(page, '12,40', 'Groceries');
  await getExactButton(page, 'Add a receipt').click();
  await device.pickFile(() =>
    getExactButton(page, 'Choose from library').click(),
  );
  await expect(getExactButton(page, 'Remove receipt')).toBeVisible();
  await getExactButton(page, 'Save').click();
  await getExactButton(page, /Groceries.*€12.40/).click();
  await expect(getExactButton(page, 'Retry photo')).toBeVisible();
  await page.unroute('**/media');

  await getExactButton(page, 'Retry photo').click();

  await expect
    .poll(async () => (await api.fetchRows(maya, home)).expenses?.[0])
    .toMatchObject({ receiptRef: expect.any(String), receiptPending: false });
});

test('a split by shares that an admin saves as the default applies to a housemate’s expense', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas } = await createHousehold(api);
  const admin = await openDevice({ user: maya, home });
  const housemate = await openDevice({ user: jonas, home });
  await admin.openTab('Money');
  await housemate.openTab('Money');
  await startExpense(admin.page, '1000', 'Rent');
  await admin.page.getByRole('radio', { name: 'Custom amounts' }).click();
  await admin.page.getByRole('checkbox', { name: 'By shares' }).click();
  await admin.page.getByRole('checkbox', { name: 'Priya' }).click();
  await getField(admin.page, 'Shares for you').fill('60');
  await getField(admin.page, 'Shares for Jonas').fill('40');
  await getExactButton(admin.page, 'Save as default split').click();
  await getExactButton(admin.page, 'Save').click();
  await expect(getExactButton(housemate.page, /Rent.*€400.00/)).toBeVisible();

  await startExpense(housemate.page, '50', 'Gas');
  await getExactButton(housemate.page, 'Save').click();

  await expect(getExactButton(admin.page, /Gas.*€30.00/)).toBeVisible();
});

test.describe('with expenses in January and February', () => {
  let page: Page;

  test.beforeEach(async ({ api, openDevice, setClock }) => {
    await setClock('2027-02-10T12:00:00Z');
    const { home, maya, addExpense } = await createHousehold(api);
    await addExpense(maya, {
      title: 'Rent',
      amountMinor: 9000,
      category: 'rent',
      date: '2027-01-01',
    });
    await addExpense(maya, {
      title: 'Café visit',
      amountMinor: 3000,
      date: '2027-01-09',
    });
    await addExpense(maya, {
      title: 'Café again',
      amountMinor: 600,
      date: '2027-02-02',
    });
    const device = await openDevice({ user: maya, home });
    await device.openTab('Money');
    page = device.page;
  });

  test('Insights divides the user’s share of a month by category', async () => {
    await getExactButton(page, 'Insights').click();

    await page.getByRole('radio', { name: 'Your share' }).click();
    await page.getByRole('radio', { name: 'Jan, €40.00' }).click();

    await expect(page.getByRole('listitem')).toHaveText([
      /Rent€30.00 · 75%/,
      /Other€10.00 · 25%/,
    ]);
  });

  test('a search that opens from Insights covers only the selected month', async () => {
    await getExactButton(page, 'Insights').click();
    await page.getByRole('radio', { name: 'Jan, €120.00' }).click();
    await getExactButton(page, 'See expenses').click();

    await page.getByRole('searchbox').fill('cafe');

    await expect(getExactButton(page, /You paid/)).toHaveText([/Café visit/]);
  });
});
