import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Entitlement, Membership } from '@/api/types';
import type { Billing, Purchase } from '@/services/billing';
import { StateProvider } from '@/state/state-provider';

import { createTestServices } from '../../../test/create-test-services';
import { renderWithProviders } from '../../../test/render-with-providers';
import { buildHome, NOW } from '../../../test/state/builders';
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

const CABIN = buildHome({
  id: 'cabin',
  name: 'Cabin',
  planType: 'wholeHome',
  coveredByUserId: 'another-payer',
});

interface RenderOptions {
  billing?: Partial<Billing>;
  membership?: Membership;
  purchaseResponse?: Response;
}

async function renderMembership({
  billing,
  membership = MEMBERSHIP,
  purchaseResponse = createJsonResponse(MEMBERSHIP),
}: RenderOptions): Promise<TestDevice> {
  const device = await createTestDevice();
  device.server.homes.push(CABIN);
  await device.restartApp();
  device.server.handleRequest = ({ path }) => {
    if (path === '/billing/purchases') return purchaseResponse;
    return path === '/me/membership'
      ? createJsonResponse(membership)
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

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole(
    'button',
    { name },
    { timeout: 30_000 },
  );
  await act(async () => fireEvent.press(button));
}

async function buyWholeHomeForCabin(): Promise<void> {
  await pressButton(/^Home to cover/);
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: 'Cabin' })),
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('radio', { name: /^Whole Home/ })),
  );
  await pressButton('Get Whole Home');
}

// With real timers, a toast's animation would update outside act().
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

it('says that a cancelled purchase cost nothing', async () => {
  await renderMembership({
    billing: { purchase: async () => ({ status: 'cancelled' }) },
  });

  await pressButton('Get Whole Home');

  expect(await screen.findByText(/You weren’t charged/)).toBeOnTheScreen();
});

it('restores a purchase without moving its coverage', async () => {
  const { server } = await renderMembership({
    billing: { restore: async () => [PURCHASE] },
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
  await renderMembership({
    billing: { restore: async () => [PURCHASE], finish },
    purchaseResponse: createErrorResponse(409, 'purchase_in_use'),
  });

  await pressButton('Restore purchases');

  await screen.findByText(/belongs to another Hallway account/);
  expect(finish).not.toHaveBeenCalled();
});

it('warns before a purchase for a home that another member covers', async () => {
  await renderMembership({});

  await buyWholeHomeForCabin();

  expect(
    await screen.findByText('Cabin already has a payer'),
  ).toBeOnTheScreen();
});

it('buys without a warning for an unopened home whose coverage lapsed', async () => {
  await renderMembership({
    billing: { purchase: async () => ({ status: 'pending' }) },
    membership: { ...MEMBERSHIP, lapsedHomeIds: [CABIN.id] },
  });

  await buyWholeHomeForCabin();

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it.each([
  [true, /^Housemate renews/, 'Renews monthly until you cancel'],
  [false, /^Housemate ends/, /^Won’t renew/],
])(
  'describes a subscription whose willRenew is %s',
  async (willRenew, expectedStatus, expectedCaption) => {
    const subscription: Entitlement = {
      kind: 'housemate',
      source: 'appStore',
      productId: 'hallway.housemate.monthly',
      expiresAt: '2027-02-01T09:00:00Z',
      willRenew,
    };

    await renderMembership({
      membership: { ...MEMBERSHIP, entitlements: [subscription] },
    });

    expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  },
);
