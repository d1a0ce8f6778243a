import { openAsBlob } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { TestApi, TestHome, TestUser } from '../../test/test-api';
import { createCompletion } from '../support/chore-rows';
import { test } from '../support/fixtures';

const PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');
const NOW = '2027-01-12T09:00:00Z';

async function uploadPhoto(
  api: TestApi,
  user: TestUser,
  home: TestHome,
): Promise<string> {
  const body = new FormData();
  body.append('homeId', home.id);
  body.append('file', await openAsBlob(PHOTO_PATH), 'photo.png');
  const response = await fetch(`${api.url}/media`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${user.token}` },
    body,
  });
  return ((await response.json()) as { ref: string }).ref;
}

async function createHomeWithChores(
  api: TestApi,
): Promise<{ user: TestUser; home: TestHome }> {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const theo = await api.createUser('Theo');
  const home = await api.createHome([maya, jonas, priya, theo]);
  const rotation = [maya.id, jonas.id, priya.id, theo.id];

  const choreId = await api.createRow(maya, home, 'chores', {
    title: 'Clean the bathroom',
    notes: 'Shower, sink and floor. Spray is under the sink.',
    difficulty: 3,
    dueAt: '2026-12-22',
    repeatRule: 'weekly',
    rotation,
    rotationIndex: 1,
    photoRequired: true,
  });
  for (const [user, dueAt, doneAt] of [
    [jonas, '2026-12-22', '2026-12-22T18:00:00Z'],
    [priya, '2026-12-29', '2026-12-30T18:00:00Z'],
    [theo, '2027-01-05', '2027-01-05T18:00:00Z'],
  ] as const) {
    const photoRef = await uploadPhoto(api, user, home);
    await createCompletion(api, user, home, {
      choreId,
      dueAt,
      doneAt,
      photoRef,
    });
  }
  for (const [title, difficulty, dueAt, rotationIndex] of [
    ['Take out the bins', 1, '2027-01-03', 1],
    ['Vacuum the living room', 2, '2027-01-14', 2],
    ['Water the plants', 1, '2027-01-15T18:30', 3],
  ] as const) {
    await api.createRow(maya, home, 'chores', {
      title,
      difficulty,
      dueAt,
      repeatRule: 'weekly',
      rotation,
      rotationIndex,
    });
  }
  await api.createRow(maya, home, 'chores', {
    title: 'Defrost the freezer',
    difficulty: 2,
    dueAt: '2027-01-30',
    repeatRule: 'monthly',
    repeatInterval: 3,
  });
  await api.createRow(theo, home, 'absences', {
    userId: theo.id,
    startDate: '2027-02-08',
    endDate: '2027-02-14',
  });
  return { user: maya, home };
}

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

test.beforeEach(({ setClock }) => setClock(NOW));

test('chore lists', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice(await createHomeWithChores(api));
  const { page } = device;
  await device.openTab('Chores');
  await expect(page.getByText('This week')).toBeVisible();
  await captureScreen(page, 'chores-pending');

  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(page.getByText('December 2026')).toBeVisible();
  await captureScreen(page, 'chores-completed');

  await pressButton(page, 'Who did what');
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'chores-workload');

  await pressButton(page, 'Back');
  await pressButton(page, 'Away');
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureScreen(page, 'chores-away');

  await pressButton(page, 'Add time away');
  await captureScreen(page, 'chores-away-editor');
});

test('chore detail', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice(await createHomeWithChores(api));
  const { page } = device;
  await device.openTab('Chores');
  await pressButton(page, /^Clean the bathroom/);
  await expect(page.getByText('Whose turn')).toBeVisible();
  await captureScreen(page, 'chores-detail');

  await pressButton(page, 'Add a photo');
  await device.pickFile(() => pressButton(page, 'Choose from library'));
  await expect(page.getByText('Photo added')).toBeVisible();
  await captureScreen(page, 'chores-detail-photo');

  await page.route('**/media', (route) =>
    route.fulfill({
      status: 422,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { code: 'invalid_photo', message: 'file is not an image' },
    }),
  );
  await pressButton(page, 'Mark done');
  await expect(page.getByRole('button', { name: 'Retry photo' })).toBeVisible();
  await captureScreen(page, 'chores-detail-retry');

  await pressButton(page, 'Back');
  await pressButton(page, /^Take out the bins/);
  await expect(page.getByText(/^Done\./)).toBeHidden();
  await captureScreen(page, 'chores-detail-overdue');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'chores-detail-menu');
});

test('chore editor', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice(await createHomeWithChores(api));
  const { page } = device;
  await device.openTab('Chores');
  await pressButton(page, /^Water the plants/);
  await pressButton(page, 'Edit');
  await expect(page.getByText('Goes first')).toBeVisible();
  await captureScreen(page, 'chores-editor-rotation');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add a chore');
  await pressButton(page, 'Save');
  await expect(page.getByText('Give the chore a name.')).toBeVisible();
  await captureScreen(page, 'chores-editor-error');
});

test('chore empty states', async ({ api, openDevice, captureScreen }) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });
  const { page } = device;
  await device.openTab('Chores');
  await expect(page.getByText('Or start with one of these')).toBeVisible();
  await captureScreen(page, 'chores-empty');

  await pressButton(page, 'Who did what');
  await captureScreen(page, 'chores-workload-empty');

  await pressButton(page, 'Back');
  await pressButton(page, 'Away');
  await captureScreen(page, 'chores-away-empty');
});

test('chores offline and read-only', async ({
  api,
  openDevice,
  setClock,
  captureScreen,
}) => {
  const { user, home } = await createHomeWithChores(api);
  await api.joinHome(
    await api.createUser('Maximiliane Featherstonehaugh-Cholmondel'),
    home,
  );
  const device = await openDevice({ user, home });
  const { page } = device;
  await device.openTab('Chores');
  await pressButton(page, /^Defrost the freezer/);
  await device.setAirplaneMode(true);
  await pressButton(page, 'Edit');
  await pressButton(page, /^Assigned to/);
  await page.getByRole('radio', { name: /Maximiliane/ }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Mark done' })).toBeVisible();
  await captureScreen(page, 'chores-detail-offline');

  await device.setAirplaneMode(false);
  await expect(page.getByText('Pending sync')).toHaveCount(0);
  await setClock('2027-01-30T09:00:00Z');
  await device.launch();
  await device.openTab('Chores');
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'chores-read-only');
});
