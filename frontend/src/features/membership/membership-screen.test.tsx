import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Membership } from '@/api/types';
import type { Billing, Purchase } from '@/services/billing';
import { StateProvider } from '@/state/state-provider';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithProviders } from '../../../test/render-with-providers';
import { NOW } from '../../../test/state/builders';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { MembershipScreen } from './membership-screen';

const MEMBERSHIP: Membership = {
  checkedAt: NOW,
  coveredHomeId: null,
  entitlements: [],
};
const PURCHASE: Purchase = {
  productId: 'hallway.wholehome.annual',
  transactionId: '1',
  store: 'appStore',
  receipt: 'receipt',
};

async function renderMembership(
  billing: Partial<Billing>,
  purchaseResponse = createJsonResponse(MEMBERSHIP),
): Promise<TestDevice> {
  const device = await createTestDevice();
  device.server.handleRequest = ({ path }) => {
    if (path === '/billing/purchases') return purchaseResponse;
    return path === '/me/membership'
      ? createJsonResponse(MEMBERSHIP)
      : undefined;
  };
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <MembershipScreen />
    </StateProvider>,
    { billing: { ...createTestServices().billing, ...billing } },
  );
  return device;
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole(
    'button',
    { name },
    { timeout: 30_000 },
  );
  await act(async () => fireEvent.press(button));
}

// With real timers, a toast's animation would update outside act().
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

it('says that a cancelled purchase cost nothing', async () => {
  await renderMembership({ purchase: async () => ({ status: 'cancelled' }) });

  await pressButton('Get Whole Home');

  expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
});

it('restores a purchase without moving its coverage', async () => {
  const { server } = await renderMembership({
    restore: async () => [PURCHASE],
  });

  await pressButton('Restore purchases');

  await screen.findByText('Your purchases are restored');
  const request = server.requests.find(
    ({ path }) => path === '/billing/purchases',
  );
  expect(request?.body).toEqual({ store: 'appStore', receipt: 'receipt' });
});

it('leaves a purchase of another account unfinished', async () => {
  const finish = jest.fn();
  await renderMembership(
    { restore: async () => [PURCHASE], finish },
    createErrorResponse(409, 'purchase_in_use'),
  );

  await pressButton('Restore purchases');

  await screen.findByText(/belongs to another Hallway account/);
  expect(finish).not.toHaveBeenCalled();
});
