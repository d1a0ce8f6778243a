import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('announcements', async ({ api, openDevice, captureScreen, setClock }) => {
  await setClock('2027-01-09T09:00:00Z');
  const maya = await api.createUser('Maya');
  const priya = await api.createUser('Priya');
  const theo = await api.createUser('Theodora Wilhelmina Featherstonehaugh-Li');
  const home = await api.createHome([maya, priya, theo]);
  const device = await openDevice({ user: maya, home });
  const { page } = device;
  await page.getByRole('button', { name: /^Announcements/ }).click();
  await expect(page.getByRole('button', { name: 'Write one' })).toBeVisible();
  await captureScreen(page, 'announcements-empty');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await api.createRow(priya, home, 'announcements', {
    body: 'The plumber comes on Friday between 9 and 11. Can someone let them in?',
    pinned: true,
  });
  await setClock('2027-01-11T18:00:00Z');
  await api.createRow(theo, home, 'announcements', {
    body: 'My sister is staying over this weekend.\n\nShe’s bringing cake, so be nice.',
  });
  await setClock('2027-01-12T09:00:00Z');
  await page.getByRole('button', { name: 'New announcement' }).click();
  await page
    .getByRole('textbox')
    .fill('The Wi-Fi password has changed. It’s on the fridge.');
  await captureScreen(page, 'announcements-editor');

  await device.setAirplaneMode(true);
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await captureScreen(page, 'announcements-feed');

  await page
    .getByRole('button', { name: /^Options for this/ })
    .first()
    .click();
  await captureScreen(page, 'announcements-menu');
});
