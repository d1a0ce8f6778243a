import { expect } from '@playwright/test';

import type { TestApi, TestHome, TestUser } from '../../test/test-api';
import { createCompletion } from '../support/chore-rows';
import { test } from '../support/fixtures';

async function createHomeWithCalendarEntries(
  api: TestApi,
): Promise<{ user: TestUser; home: TestHome }> {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const home = await api.createHome([maya, jonas, priya]);

  const choreId = await api.createRow(maya, home, 'chores', {
    title: 'Vacuum the living room',
    difficulty: 2,
    dueAt: '2027-01-07',
    repeatRule: 'weekly',
    rotation: [jonas.id, priya.id, maya.id],
  });
  await createCompletion(api, jonas, home, { choreId, dueAt: '2027-01-07' });
  await api.createRow(priya, home, 'events', {
    title: 'House meeting',
    type: 'meeting',
    allDay: false,
    startAt: '2027-01-14T19:30',
    endAt: '2027-01-14T20:15',
    location: 'Kitchen',
    notes: 'The heating bill, and who gets the big shelf.',
  });
  await api.createRow(maya, home, 'events', {
    title: 'Maya’s parents visit',
    type: 'event',
    allDay: true,
    startAt: '2027-01-15',
    endAt: '2027-01-16',
  });
  await api.createRow(jonas, home, 'absences', {
    userId: jonas.id,
    startDate: '2027-01-18',
    endDate: '2027-01-24',
  });
  return { user: maya, home };
}

test.beforeEach(({ setClock }) => setClock('2027-01-12T09:00:00Z'));

test('calendar views', async ({ api, openDevice, captureScreen }) => {
  const device = await openDevice(await createHomeWithCalendarEntries(api));
  const { page } = device;
  await device.openTab('Calendar');
  await page.getByRole('radio', { name: /14 January/ }).click();
  await captureScreen(page, 'calendar-month');

  await page.getByRole('radio', { name: 'Agenda' }).click();
  await expect(page.getByText('Jonas is away')).toBeVisible();
  await captureScreen(page, 'calendar-agenda');

  await page.getByRole('button', { name: /^House meeting/ }).click();
  await expect(page.getByText('Added by Priya')).toBeVisible();
  await captureScreen(page, 'calendar-event');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: /^End time/ }).click();
  await device.pickDateTime('18:00');
  await expect(page.getByText('This ends before it starts')).toBeVisible();
  await captureScreen(page, 'calendar-editor');
});

test('calendar empty states and feed', async ({
  api,
  openDevice,
  captureScreen,
}) => {
  const user = await api.createUser('Maya');
  const device = await openDevice({ user, home: await api.createHome([user]) });
  const { page } = device;
  await device.openTab('Calendar');
  await expect(page.getByRole('button', { name: 'Next month' })).toBeVisible();
  await captureScreen(page, 'calendar-month-empty');

  await page.getByRole('radio', { name: 'Agenda' }).click();
  await captureScreen(page, 'calendar-agenda-empty');

  await page.getByRole('button', { name: 'Calendar link' }).click();
  await expect(page.getByText('Hallway in your calendar')).toBeVisible();
  await captureScreen(page, 'calendar-feed-off');

  await page.getByRole('button', { name: 'Create my link' }).click();
  await expect(page.getByText('Your private link')).toBeVisible();
  await captureScreen(page, 'calendar-feed');
});
