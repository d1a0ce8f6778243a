import { millisecondsInDay } from 'date-fns/constants';
import { randomUUID } from 'node:crypto';

import {
  buildExpense,
  buildItem,
  buildMembers,
  NOW,
} from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { POLL_INTERVAL_MS } from './home-connection';

const MILK = buildItem();
const RICE = buildItem({ name: 'Rice' });

function addToNow(durationMs: number): string {
  return new Date(Date.parse(NOW) + durationMs).toISOString();
}

describe('change sets', () => {
  it('applies one that starts at the cursor without a request', async () => {
    const device = await createTestDevice();
    device.server.requests.length = 0;

    device.server.commitRows({ shoppingItems: [MILK] });
    await flushTasks();

    expect(device.getRows('shoppingItems')).toEqual([MILK]);
    expect(device.server.requests).toEqual([]);
  });

  it('ignores one that it already has', async () => {
    const device = await createTestDevice();
    const stale = device.server.commitRows({ shoppingItems: [MILK] });
    device.server.commitRows({ shoppingItems: [{ ...MILK, urgent: true }] });

    await device.store.replica.receiveChangeSet(stale);

    expect(device.getRows('shoppingItems')).toMatchObject([{ urgent: true }]);
  });

  it('syncs when one is missing', async () => {
    const device = await createTestDevice();
    device.server.commitRows({ shoppingItems: [MILK] }, false);

    device.server.commitRows({ shoppingItems: [RICE] });
    await flushTasks();

    expect(device.getRows('shoppingItems')).toEqual([MILK, RICE]);
  });
});

describe('a paged sync', () => {
  async function createDeviceWithFailedPage(): Promise<TestDevice> {
    const device = await createTestDevice();
    device.server.commitRows({ expenses: [buildExpense()] }, false);
    device.server.commitRows({ expenses: [buildExpense()] }, false);
    device.server.handleRequest = ({ query }) =>
      query.get('since') === '2'
        ? createErrorResponse(503, 'unavailable')
        : undefined;
    await device.store.refreshHome().catch(() => undefined);
    return device;
  }

  it('shows nothing before its last page', async () => {
    const device = await createDeviceWithFailedPage();

    expect(device.getRows('expenses')).toEqual([]);
  });

  it('continues at the failed page on the next poll', async () => {
    const device = await createDeviceWithFailedPage();
    device.server.handleRequest = () => undefined;
    device.server.requests.length = 0;

    await device.clock.advanceTime(POLL_INTERVAL_MS);

    expect(
      device.server.requests.map(({ query }) => query.get('since')),
    ).toEqual(['2']);
    expect(device.getRows('expenses')).toHaveLength(2);
  });
});

it('reloads the home and keeps the queue when the epoch changes', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  await device.enqueueWrites({
    type: 'createShoppingItem',
    body: { id: randomUUID(), name: 'Tea' },
  });
  device.server.epoch = randomUUID();
  device.server.versions = [{ members: buildMembers(), shoppingItems: [RICE] }];

  await device.store.refreshHome();

  expect(device.getRows('shoppingItems').map((item) => item.name)).toEqual([
    'Rice',
    'Tea',
  ]);
});

it('stores nothing after a sync that finds nothing new', async () => {
  const device = await createTestDevice();
  const multiSet = jest.spyOn(device.storage, 'multiSet');
  device.server.access.checkedAt = addToNow(300);

  await device.store.refreshHome();
  await flushTasks();

  expect(multiSet).not.toHaveBeenCalled();
});

describe('access', () => {
  async function createDeviceExpiringIn(
    durationMs: number,
  ): Promise<TestDevice> {
    const device = await createTestDevice();
    device.server.access.expiresAt = addToNow(durationMs);
    await device.store.refreshHome();
    return device;
  }

  it('becomes read-only at the expiry while offline', async () => {
    const device = await createDeviceExpiringIn(POLL_INTERVAL_MS);
    await device.setOnline(false);

    await device.clock.advanceTime(POLL_INTERVAL_MS);

    expect(device.store.replica.access.get().isReadOnly).toBe(true);
  });

  it('never becomes read-only when the sync at the expiry finds a renewal', async () => {
    const device = await createDeviceExpiringIn(POLL_INTERVAL_MS);
    const { access } = device.store.replica;
    const values: boolean[] = [];
    access.subscribe(() => values.push(access.get().isReadOnly));
    device.server.access.expiresAt = addToNow(30 * millisecondsInDay);

    await device.clock.advanceTime(POLL_INTERVAL_MS);

    expect(values).not.toContain(true);
    expect(access.get().daysLeft).toBe(30);
  });

  it("uses the server's time when the device's clock is wrong", async () => {
    const device = await createTestDevice();
    device.clock.time += 100 * millisecondsInDay;
    await device.store.refreshHome();
    await device.setOnline(false);

    await device.restartApp();

    expect(device.store.replica.access.get()).toMatchObject({
      isReadOnly: false,
      source: 'trial',
    });
  });

  it('is read-only on an offline cold start after the expiry', async () => {
    const device = await createDeviceExpiringIn(millisecondsInDay);
    await device.setOnline(false);
    device.clock.time += millisecondsInDay;

    await device.restartApp();

    expect(device.store.replica.access.get()).toMatchObject({
      isReadOnly: true,
      daysLeft: 0,
    });
  });
});
