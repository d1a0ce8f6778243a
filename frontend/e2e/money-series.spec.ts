import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getExactButton, getField } from './support/locators';
import { selectOption, startExpense } from './support/money-steps';

test('a back-dated bill catches up, and a change to future expenses keeps the past ones', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock('2027-03-10T12:00:00Z');
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await startExpense(page, '900', 'Rent');
  await getExactButton(page, /^Date, /).click();
  await device.pickDateTime('2027-01-31');
  await selectOption(page, 'Repeat', 'Monthly');
  await expect(page.getByText('Saving also adds 1 past expense')).toBeVisible();
  await getExactButton(page, 'Save').click();

  await getExactButton(page, /Rent.* 28 Feb/).click();
  await getExactButton(page, 'Edit').click();
  await getExactButton(page, /Future expenses/).click();
  await getField(page, 'Amount').fill('960');
  await getExactButton(page, 'Save').click();
  await getExactButton(page, 'Back').click();

  await expect(getExactButton(page, /Rent.*You paid €900.00/)).toHaveCount(2);
  await getExactButton(page, /Repeating bills/).click();
  await expect(
    getExactButton(page, /Rent.*Next on 31 Mar.*€960.00/),
  ).toBeVisible();
});

test('repeating bills follow the members who move out and in', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas, priya, addExpense } = await createHousehold(api);
  await addExpense(maya, {
    title: 'Water',
    amountMinor: 3000,
    repeatRule: 'monthly',
  });
  await addExpense(priya, {
    title: 'Internet',
    amountMinor: 3000,
    repeatRule: 'monthly',
  });
  await api.sendRequest(
    maya,
    'DELETE',
    `/homes/${home.id}/members/${priya.id}`,
  );
  const [updatedHome = home] = await api.listHomes(maya);
  const theo = await api.createUser('Theo');
  await api.joinHome(theo, updatedHome);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await expect(page.getByText('Add Theo to “Water”?')).toBeVisible();

  await getExactButton(page, 'Add').click();
  await getExactButton(page, 'Review').click();
  await getExactButton(page, /Internet.*Needs review/).click();
  await selectOption(page, 'Paid by', 'Jonas');
  await page.getByRole('checkbox', { name: 'Theo' }).click();
  await getExactButton(page, 'Save').click();

  const expectedSeries = {
    status: 'active',
    shares: [maya, jonas, theo].map(({ id }) => ({
      userId: id,
      shareMinor: 1000,
    })),
  };
  await expect
    .poll(async () => (await api.fetchRows(maya, home)).expenseSeries)
    .toMatchObject([expectedSeries, expectedSeries]);
});
