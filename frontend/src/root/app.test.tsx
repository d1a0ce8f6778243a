/** @jest-environment ./test/server-environment.ts */
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render-app';
import { TestApi } from '../../test/test-api';

const api = new TestApi(devServerUrl);

it('opens on Welcome without a session', async () => {
  await renderApp();

  expect(
    await screen.findByRole('heading', { name: 'Hallway' }),
  ).toBeOnTheScreen();
});

it('shows the five tabs once a home is open', async () => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);

  await renderApp({ user, home });

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});
