import { expect, type Route } from '@playwright/test';

import { createHousehold, type Household } from '../../test/household';
import { test } from '../support/fixtures';
import { getExactButton, getField } from '../support/locators';
import {
  chooseMenuAction,
  createSplitwiseFile,
  selectOption,
  startExpense,
} from '../support/money-steps';

const NOW = '2027-01-12T09:00:00Z';

async function addHistory(household: Household): Promise<void> {
  const { maya, jonas, priya, addExpense, addSettlement } = household;
  await addExpense(maya, {
    title: 'Rent',
    amountMinor: 130800,
    category: 'rent',
    date: '2026-10-01',
    repeatRule: 'monthly',
  });
  await addExpense(priya, {
    title: 'Electricity',
    amountMinor: 9600,
    category: 'utilities',
    date: '2026-12-05',
    repeatRule: 'monthly',
  });
  await addExpense(jonas, {
    title: 'Christmas dinner',
    amountMinor: 21450,
    category: 'groceries',
    date: '2026-12-24',
  });
  await addExpense(maya, {
    title: 'Big weekly shop',
    amountMinor: 7220,
    category: 'groceries',
    date: '2027-01-11',
  });
  await addSettlement(jonas, maya, 160000);
}

test('money tab and its lists', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  await setClock(NOW);
  const household = await createHousehold(api);
  const device = await openDevice({
    user: household.maya,
    home: household.home,
  });
  const { page } = device;
  await device.openTab('Money');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await captureScreen(page, 'money-empty');

  await addHistory(household);
  await expect(getExactButton(page, /Jonas paid you/)).toBeVisible();
  await captureScreen(page, 'money-tab');

  await getExactButton(page, 'All balances').click();
  await captureScreen(page, 'money-balances');
  await getExactButton(page, 'Back').click();

  await getExactButton(page, 'Insights').click();
  await captureScreen(page, 'money-insights');
  await getExactButton(page, 'Back').click();

  await getExactButton(page, 'More').click();
  await captureScreen(page, 'money-menu');
  await getExactButton(page, 'Close').click();

  await getExactButton(page, 'Search expenses').click();
  await selectOption(page, 'Paid by', 'You');
  await captureScreen(page, 'money-search');
  await page.getByRole('searchbox').fill('sofa');
  await expect(page.getByText('No matches')).toBeVisible();
  await captureScreen(page, 'money-search-empty');
});

test('expense editor', async ({ api, openDevice, setClock, captureScreen }) => {
  await setClock(NOW);
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await startExpense(page, '', '');
  await getExactButton(page, 'Save').click();
  await expect(page.getByText('Enter an amount.')).toBeVisible();
  await captureScreen(page, 'money-editor-errors');

  await getField(page, 'Amount').fill('50.00');
  await getField(page, 'What was it for?').fill('Pizza night');
  await page.getByRole('radio', { name: 'Custom amounts' }).click();
  await getField(page, 'Amount for you').fill('20.00');
  await getField(page, 'Amount for Jonas').fill('20.00');
  await captureScreen(page, 'money-editor-custom');

  await page.getByRole('checkbox', { name: 'By shares' }).click();
  await getField(page, 'Shares for you').fill('2');
  await captureScreen(page, 'money-editor-shares');

  await page.getByRole('radio', { name: 'Split equally' }).click();
  await getExactButton(page, /^Date, /).click();
  await device.pickDateTime('2026-12-18');
  await selectOption(page, 'Repeat', 'Weekly');
  await getExactButton(page, 'Add a receipt').click();
  await device.pickFile(() =>
    getExactButton(page, 'Choose from library').click(),
  );
  await expect(getExactButton(page, 'Remove receipt')).toBeVisible();
  await captureScreen(page, 'money-editor-repeat');

  await getExactButton(page, 'Save').click();
  // The rows move when the later occurrences arrive from the server.
  await expect(getExactButton(page, /Pizza night.*· 8 Jan/)).toBeVisible();
  await getExactButton(page, /Pizza night.* 18 Dec/).click();
  await captureScreen(page, 'money-expense');
  await getExactButton(page, 'Edit').click();
  await captureScreen(page, 'money-edit-scope');
});

test('payments', async ({ api, openDevice, setClock, captureScreen }) => {
  await setClock(NOW);
  const household = await createHousehold(api);
  await addHistory(household);
  const device = await openDevice({
    user: household.maya,
    home: household.home,
  });
  const { page } = device;
  await device.openTab('Money');

  await getExactButton(page, 'Settle up: Priya owes you').click();
  await captureScreen(page, 'money-settle-up');
  await getExactButton(page, 'Close').click();

  await getExactButton(page, /Jonas paid you/).click();
  await captureScreen(page, 'money-payment');

  await device.setAirplaneMode(true);
  await getExactButton(page, 'Delete payment').click();
  await expect(
    getExactButton(page, /Deleted by you.*Pending sync/),
  ).toBeVisible();
  await captureScreen(page, 'money-offline');

  await getExactButton(page, /Deleted by you/).click();
  await captureScreen(page, 'money-payment-deleted');
});

test('repeating bills', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  await setClock(NOW);
  const household = await createHousehold(api);
  const { home, maya, priya } = household;
  await addHistory(household);
  await api.joinHome(await api.createUser('Theo'), home);
  await api.sendRequest(
    maya,
    'DELETE',
    `/homes/${home.id}/members/${priya.id}`,
  );
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await expect(page.getByText('Add Theo to “Rent”?')).toBeVisible();
  await captureScreen(page, 'money-notices');

  await chooseMenuAction(page, 'Repeating bills');
  await captureScreen(page, 'money-series');

  await getExactButton(page, /Electricity.*Needs review/).click();
  await captureScreen(page, 'money-series-editor');
});

test('import', async ({ api, openDevice, captureScreen }) => {
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await getExactButton(page, 'Import from Splitwise').click();
  await captureScreen(page, 'money-import');

  await device.pickFile(
    () => getExactButton(page, 'Choose a file').click(),
    createSplitwiseFile([
      '2026-03-02,Rent,Rent,ninety,EUR,60.00,-30.00,-30.00',
    ]),
  );
  await expect(page.getByText('“ninety”')).toBeVisible();
  await captureScreen(page, 'money-import-error');

  await device.pickFile(
    () => getExactButton(page, 'Choose another file').click(),
    createSplitwiseFile([
      '02/03/2026,Rent,Rent,900.00,EUR,600.00,-300.00,-300.00',
      '04/03/2026,Airport taxi,General,20.00,USD,10.00,-10.00,0.00',
      '05/03/2026,Sam paid Maya,Payment,300.00,EUR,-300.00,0.00,300.00',
    ]),
  );
  await page.getByRole('radio', { name: 'Day first' }).click();
  await captureScreen(page, 'money-import-dates');

  await getExactButton(page, 'Continue').click();
  await expect(page.getByText('Who is who')).toBeVisible();
  await captureScreen(page, 'money-import-preview');

  const interceptedUpload = new Promise<Route>(
    (resolve) => void page.route('**/imports', resolve),
  );
  await getExactButton(page, 'Import').click();
  await captureScreen(page, 'money-import-progress');
  await (await interceptedUpload).continue();

  await expect(page.getByText('Import complete')).toBeVisible();
  await captureScreen(page, 'money-import-result');
});

test('a large home with long names, and its read-only state', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  await setClock(NOW);
  const { home, maya, addExpense } = await createHousehold(api);
  const payer = await api.createUser(
    'Maximiliane Alexandra von Hohenzollern-S',
  );
  const members = [maya, payer];
  for (const name of [
    'Ines',
    'Kofi',
    'Lena',
    'Omar',
    'Ravi',
    'Sofia',
    'Tom',
    'Yuki',
  ]) {
    members.push(await api.createUser(name));
  }
  for (const member of members.slice(1)) {
    await api.joinHome(member, home);
  }
  await addExpense(
    payer,
    {
      title: 'Deposit and agency fee for the house on Long Lane',
      amountMinor: 2_500_000_000,
    },
    members,
  );
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await expect(getExactButton(page, /^Show \d+ more/)).toBeVisible();
  await captureScreen(page, 'money-large');

  await getExactButton(page, /Deposit and agency fee/).click();
  await captureScreen(page, 'money-large-expense');
  await getExactButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Custom amounts' }).click();
  await getExactButton(page, 'Split the rest equally').click();
  await getField(page, 'Amount for Ines').focus();
  await captureScreen(page, 'money-large-editor');

  await setClock('2027-01-28T09:00:00Z');
  await device.launch();
  await device.openTab('Money');
  await expect(getExactButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'money-read-only');
});
