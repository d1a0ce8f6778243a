import { screen } from '@testing-library/react-native';

import type { Access } from '@/api/types';
import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../../test/render-with-providers';
import { NOW } from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';
import { AccessWarning } from './access-warning';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

async function renderTwoDaysBeforeExpiry(
  access: Partial<Access>,
): Promise<void> {
  const device = await createTestDevice();
  const expiresAt = new Date(Date.parse(NOW) + TWO_DAYS_MS).toISOString();
  device.server.access = { ...device.server.access, expiresAt, ...access };
  await device.restartApp();
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <AccessWarning />
    </StateProvider>,
  );
}

it.each([
  ['trial', 'Your trial ends in 2 days.'],
  ['housemate', 'Your Housemate membership ends in 2 days.'],
  ['wholeHome', 'Whole Home coverage ends in 2 days.'],
] as const)(
  'warns before %s access ends without a renewal',
  async (source, expectedTitle) => {
    await renderTwoDaysBeforeExpiry({ source, willRenew: false });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('does not warn before a renewal', async () => {
  await renderTwoDaysBeforeExpiry({ source: 'housemate', willRenew: true });

  expect(screen.queryByText(/ends in/)).toBeNull();
});
