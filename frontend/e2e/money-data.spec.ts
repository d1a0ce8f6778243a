import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createHousehold } from '../test/household';
import { test } from './support/fixtures';
import { getExactButton, getStaticRow } from './support/locators';
import { chooseMenuAction, createSplitwiseFile } from './support/money-steps';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a Splitwise file imports to the balances that its preview shows', async ({
  api,
  openDevice,
}) => {
  const { home, maya } = await createHousehold(api);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await getExactButton(page, 'Import from Splitwise').click();
  await device.pickFile(
    () => getExactButton(page, 'Choose a file').click(),
    createSplitwiseFile([
      '02/03/2026,Rent,Rent,90.00,EUR,60.00,-30.00,-30.00',
      '04/03/2026,Taxi,General,20.00,USD,10.00,-10.00,0.00',
      '05/03/2026,Sam paid Maya,Payment,10.00,EUR,-10.00,0.00,10.00',
    ]),
  );
  await expect(page.getByText('Line 2 has “02/03/2026”')).toBeVisible();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await getExactButton(page, 'Continue').click();
  await getExactButton(page, /J\. Berg/).click();
  await page.getByRole('radio', { name: 'Jonas' }).click();
  await expect(getExactButton(page, /Matched to Jonas.*-€30.00/)).toBeVisible();
  await expect(getStaticRow(page, /TaxiLine 3 · In USD/)).toBeVisible();

  await getExactButton(page, 'Import').click();

  await expect(page.getByText('Added 1 expense and 1 payment.')).toBeVisible();
  await getExactButton(page, 'See balances').click();
  await expect(getStaticRow(page, /€/)).toHaveText([
    /You\+€50.00/,
    /Jonas-€30.00/,
    /Sam-€20.00/,
  ]);
});

test('a read-only member can export the expenses', async ({
  api,
  openDevice,
  setClock,
}) => {
  const { home, maya, addExpense } = await createHousehold(api);
  await addExpense(maya, { title: 'Dinner', amountMinor: 3000 });
  await setClock(new Date(Date.now() + 15 * DAY_MS));
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await device.openTab('Money');
  await expect(getExactButton(page, 'See plans')).toBeVisible();
  const download = page.waitForEvent('download');

  await chooseMenuAction(page, 'Export as a spreadsheet');

  const contents = await readFile(await (await download).path(), 'utf8');
  expect(contents).toMatch(/^\uFEFFDate,.*\r\n.*,Dinner,.*,30\.00,EUR,Maya,/);
});
