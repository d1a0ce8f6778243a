import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getExactButton, getField, getStaticRow } from './support/locators';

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

  await getExactButton(debtor.page, 'Settle up: You owe Maya').click();
  await expect(getField(debtor.page, 'Amount')).toHaveValue('33.33');
  await getExactButton(debtor.page, 'Record payment').click();

  await expect(getExactButton(debtor.page, /You paid Maya/)).toBeVisible();
  await expect(getStaticRow(debtor.page, /Maya.*Settled/)).toBeVisible();
  await expect(getStaticRow(creditor.page, /Jonas.*Settled/)).toBeVisible();
});

test('one payment settles a chain of debts among three members', async ({
  api,
  openDevice,
}) => {
  const { home, maya, jonas, priya, addExpense } = await createHousehold(api);
  await addExpense(maya, { title: 'Lunch', amountMinor: 1000 }, [jonas]);
  await addExpense(jonas, { title: 'Cinema', amountMinor: 1000 }, [priya]);
  const device = await openDevice({ user: priya, home });
  const { page } = device;

  await getExactButton(page, 'Settle up').click();
  await getExactButton(page, 'Record payment').click();

  await expect(getExactButton(page, /You’re all settled/)).toBeVisible();
  await device.openTab('Money');
  await expect(getStaticRow(page, /Settled/)).toHaveCount(2);
  await getExactButton(page, 'All balances').click();
  await expect(getStaticRow(page, /Settled/)).toHaveCount(3);
});

test('a balance that a delete gives to a former member can be settled', async ({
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
  await getExactButton(page, /Dinner/).click();
  await getExactButton(page, 'Delete expense').click();
  await getExactButton(page, 'Delete').click();

  await getExactButton(page, 'Settle up: You owe Priya').click();
  await expect(getField(page, 'Amount')).toHaveValue('10.00');
  await getExactButton(page, 'Record payment').click();
  await getExactButton(page, 'Record anyway').click();

  await expect(getExactButton(page, /You paid Priya/)).toBeVisible();
  await expect(getExactButton(page, /^Settle up/)).toHaveCount(0);
});
