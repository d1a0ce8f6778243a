/** @jest-environment ./test/server-environment.ts */
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app';
import { TestApi } from '../../../test/test-api';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../test/user-actions';

// Unlike a phone, a browser reports no currency, so Playwright cannot cover the default.
jest.mock('expo-localization', () => ({
  useLocales: () => [
    { languageTag: 'de-CH', decimalSeparator: '.', currencyCode: 'CHF' },
  ],
  useCalendars: () => [
    { timeZone: 'Europe/Zurich', uses24hourClock: true, firstWeekday: 2 },
  ],
}));

const api = new TestApi(devServerUrl);

it('creates a home in the currency and time zone of the device', async () => {
  const user = await api.createUser('Maya');
  await renderApp({ user });
  await pressButton('Create home');
  await enterText('Home name', ' Flat 2 ');

  await pressButton('Create home');

  await screen.findAllByRole('tab');
  expect(await api.listHomes(user)).toMatchObject([
    { name: 'Flat 2', currency: 'CHF', timeZone: 'Europe/Zurich' },
  ]);
});

it('replaces the invite code after a confirmation', async () => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  await renderApp({ user, home });
  await pressButton('Home settings');

  await pressButton('New code');
  await pressButton('Make new code');

  await screen.findByText('The new code is ready');
  expect(screen.queryByText(home.inviteCode)).not.toBeOnTheScreen();
});

it('shares the invite link', async () => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);
  const sharing = { shareText: jest.fn(async () => {}), shareFile: jest.fn() };
  await renderApp({ user, home, services: { sharing } });
  await pressButton('Home settings');

  await pressButton('Share');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`${devServerUrl}/join/${home.inviteCode}`),
  );
});

it('opens Membership after an admin chooses Whole Home', async () => {
  const user = await api.createUser('Maya');
  await renderApp({ user, home: await api.createHome([user]) });
  await pressButton('Home settings');
  await pressButton(/Housemate/);

  await pressControl('radio', /Whole Home/);

  expect(
    await screen.findByRole('heading', { name: 'Membership' }),
  ).toBeOnTheScreen();
});

it('deletes the home when its sole member leaves', async () => {
  const user = await api.createUser('Maya');
  await renderApp({ user, home: await api.createHome([user]) });
  await pressButton('Home settings');
  await pressButton('Leave home');

  await pressButton('Leave and delete home');
  await pressButton('Delete home');

  expect(await screen.findByText('No homes yet')).toBeOnTheScreen();
});
