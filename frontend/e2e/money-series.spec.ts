import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { expectAbove } from './support/expect-above';
import { test } from './support/fixtures';
import { getExactButton, getField } from './support/locators';
import { selectOption, startExpense } from './support/money-steps';

test('a back-dated bill adds its past copies', async ({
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

  const rentRows = getExactButton(page, /Rent.*You paid/);
  await expect(rentRows).toHaveCount(2);
  await expectAbove(
    rentRows.filter({ hasText: '28 Feb' }),
    rentRows.filter({ hasText: '31 Jan' }),
  );
});

test('a change to future expenses applies only to the series', async ({
  api,
  openDevice,
  setClock,
}) => {
  await setClock('2027-03-10T12:00:00Z');
  const { home, maya, addExpense } = await createHousehold(api);
  await addExpense(maya, {
    title: 'Rent',
    amountMinor: 90000,
    date: '2027-01-31',
    repeatRule: 'monthly',
  });
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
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
