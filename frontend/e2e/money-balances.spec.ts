import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getButton, getField, getStaticRow } from './support/money-steps';

test('acceptance check 7: recording the owed amount settles both members', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas, addExpense } = await createHousehold(api);
  await addExpense(maya, { title: 'Dinner', amountMinor: 6666 }, [maya, jonas]);
  const creditor = await openDevice({ user: maya, home });
  const debtor = await openDevice({ user: jonas, home });
  await creditor.openTab('Money');
  await debtor.openTab('Money');

  await getButton(debtor.page, 'Settle up: You owe Maya').click();
  await expect(getField(debtor.page, 'Amount')).toHaveValue('33.33');
  await getButton(debtor.page, 'Record payment').click();

  await expect(getButton(debtor.page, /You paid Maya/)).toBeVisible();
  await expect(getStaticRow(debtor.page, /Maya.*Settled/)).toBeVisible();
  await expect(getStaticRow(creditor.page, /Jonas.*Settled/)).toBeVisible();
});

test('a payment past the member in the middle of a chain settles all three', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas, priya, addExpense } = await createHousehold(api);
  await addExpense(maya, { title: 'Lunch', amountMinor: 1000 }, [jonas]);
  await addExpense(jonas, { title: 'Cinema', amountMinor: 1000 }, [priya]);
  const device = await openDevice({ user: priya, home });
  const { page } = device;

  await getButton(page, 'Settle up').click();
  await getButton(page, 'Record payment').click();

  await expect(getButton(page, /You’re all settled/)).toBeVisible();
  await device.openTab('Money');
  await expect(getStaticRow(page, /Settled/)).toHaveCount(2);
  await getButton(page, 'All balances').click();
  await expect(getStaticRow(page, /Settled/)).toHaveCount(3);
});

test('a former member’s balance, moved by a delete, stays listed and can be settled', async ({
  api,
  openDevice,
}) => {
  const { home, maya, priya, addExpense, addSettlement } =
    await createHousehold(api);
  await addExpense(maya, { title: 'Dinner', amountMinor: 3000 });
  await addSettlement(priya, maya, 1000);
  await api.sendRequest(priya, 'POST', `/homes/${home.id}/leave`, {});
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await getButton(page, /Dinner/).click();

  await getButton(page, 'Delete expense').click();
  await expect(
    page.getByText(/Priya has left this home, and will be owed €10.00/),
  ).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, /Dinner.*Deleted by you/)).toBeVisible();
  await getButton(page, 'Settle up: You owe Priya').click();
  await expect(getField(page, 'Amount')).toHaveValue('10.00');
  await getButton(page, 'Record payment').click();
  await getButton(page, 'Record anyway').click();
  await expect(getButton(page, /You paid Priya/)).toBeVisible();
  await expect(getButton(page, /^Settle up/)).toHaveCount(0);
});
