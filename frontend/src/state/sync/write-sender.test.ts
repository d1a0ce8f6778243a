import { randomUUID } from 'node:crypto';

import { REQUEST_TIMEOUT_MS } from '@/api/api';

import { ANA, buildItem, NOW } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import type { RejectedWrite } from '../writes/queue-summary';
import type { Write } from '../writes/write';

const MILK = buildItem();
const RICE = buildItem({ name: 'Rice' });
const ADD_RICE: Write = {
  type: 'createShoppingItem',
  body: { id: RICE.id, name: 'Rice' },
};
const purchaseId = randomUUID();

function createPurchase(id: string): Write {
  return {
    type: 'setShoppingItemStatus',
    id,
    body: { status: 'purchased', purchaseId },
  };
}

function createRename(id: string, name: string): Write {
  return { type: 'updateShoppingItem', id, body: { name } };
}

function getRejectedWrites(device: TestDevice): readonly RejectedWrite[] {
  return device.store.snapshot.get().queue.rejectedWrites;
}

function acceptWrites(device: TestDevice): void {
  device.server.requests.length = 0;
  device.server.onWrite((request) => device.server.acceptWrite(request));
}

it('keeps an offline purchase on screen while a sync finishes before the replay', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  await device.setOnline(false);
  await device.enqueueWrites(createPurchase(MILK.id));
  const statuses = new Set<string | undefined>();
  device.store.snapshot.subscribe(() =>
    statuses.add(device.getRows('shoppingItems')[0]?.status),
  );
  const urgentMilk = { ...MILK, urgent: true };
  device.server.commitRows({ shoppingItems: [urgentMilk] });
  device.server.onWrite(async (request) => {
    await device.store.replica.syncRows();
    return device.server.acceptWrite(request, {
      shoppingItems: [
        {
          ...urgentMilk,
          status: 'purchased',
          purchaseId,
          purchasedBy: ANA,
          purchasedAt: NOW,
        },
      ],
    });
  });

  await device.setOnline(true);

  expect([...statuses]).toEqual(['purchased']);
  expect(device.getQueuedWrites()).toEqual([]);
});

it('creates an item once when the response to its request times out', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  device.server.onWrite((request) => {
    const response = device.server.acceptWrite(request, {
      shoppingItems: [RICE],
    });
    return device.server.getWrites().length === 1
      ? new Promise(() => undefined)
      : response;
  });

  await device.enqueueWrites(ADD_RICE);
  await device.clock.advanceTime(REQUEST_TIMEOUT_MS + 1000);

  expect(device.server.getWrites()).toHaveLength(2);
  expect(device.server.versions).toHaveLength(2);
  expect(device.getRows('shoppingItems')).toEqual([MILK, RICE]);
});

it('sends the next write only after the previous one is answered', async () => {
  const device = await createTestDevice();
  device.server.onWrite(() => new Promise(() => undefined));

  await device.enqueueWrites(ADD_RICE, createPurchase(RICE.id));

  expect(device.server.getWrites()).toMatchObject([{ method: 'POST' }]);
});

it.each([
  [429, 'rate_limited'],
  [500, 'internal'],
  [503, 'unavailable'],
] as const)('retries after status %d', async (status, code) => {
  const device = await createTestDevice();
  device.server.onWrite(() => createErrorResponse(status, code));
  await device.enqueueWrites(ADD_RICE);
  acceptWrites(device);

  await device.clock.advanceTime(1000);

  expect(device.server.getWrites()).toHaveLength(1);
  expect(device.getQueuedWrites()).toEqual([]);
});

it('waits for Retry-After before it retries', async () => {
  const device = await createTestDevice();
  device.server.onWrite(() => {
    const response = createErrorResponse(429, 'rate_limited');
    response.headers.set('Retry-After', '10');
    return response;
  });
  await device.enqueueWrites(ADD_RICE);
  acceptWrites(device);

  await device.clock.advanceTime(9000);

  expect(device.server.getWrites()).toEqual([]);
});

it('marks a row as pending until its write is confirmed', async () => {
  const device = await createTestDevice();
  await device.enqueueWrites(ADD_RICE);
  const pendingStatuses = device.store.snapshot.get().queue.rowStatuses;
  acceptWrites(device);

  await device.clock.advanceTime(1000);

  expect([...pendingStatuses]).toEqual([
    [`shoppingItems/${RICE.id}`, 'pending'],
  ]);
  expect(device.store.snapshot.get().queue.rowStatuses.size).toBe(0);
});

it("publishes a write's result and the end of its pending status in one microtask", async () => {
  const device = await createTestDevice();
  await device.enqueueWrites(ADD_RICE);
  const { snapshot } = device.store;
  const pendingCounts = new Set<number>();
  snapshot.subscribe(() =>
    queueMicrotask(() => pendingCounts.add(snapshot.get().queue.pendingCount)),
  );
  acceptWrites(device);

  await device.clock.advanceTime(1000);

  expect([...pendingCounts]).toEqual([0]);
});

describe('when a create is refused', () => {
  async function createDeviceWithRejectedWrite(): Promise<TestDevice> {
    const device = await createTestDevice({ shoppingItems: [MILK] });
    device.server.onWrite((request) =>
      request.method === 'POST'
        ? createErrorResponse(422, 'invalid_input')
        : device.server.acceptWrite(request),
    );
    await device.enqueueWrites(
      ADD_RICE,
      createPurchase(RICE.id),
      createPurchase(MILK.id),
    );
    return device;
  }

  it('lists it with its dependents, also after a restart', async () => {
    const device = await createDeviceWithRejectedWrite();

    await device.restartApp();

    expect(getRejectedWrites(device)).toMatchObject([
      { title: 'Rice', code: 'invalid_input', dependentCount: 1 },
    ]);
  });

  it('continues with the independent writes', async () => {
    const device = await createDeviceWithRejectedWrite();

    expect(device.server.getWrites().slice(1)).toMatchObject([
      { path: expect.stringContaining(MILK.id) },
    ]);
  });

  it('sends it and its dependents in order on retry', async () => {
    const device = await createDeviceWithRejectedWrite();
    acceptWrites(device);

    getRejectedWrites(device).forEach(({ id }) =>
      device.store.retryRejected(id),
    );
    await flushTasks();

    expect(device.server.getWrites()).toMatchObject([
      { method: 'POST' },
      { method: 'PATCH' },
    ]);
  });

  it('removes it and its dependents from storage on discard', async () => {
    const device = await createDeviceWithRejectedWrite();

    await Promise.all(
      getRejectedWrites(device).map(({ id }) =>
        device.store.discardRejected(id),
      ),
    );

    expect(device.storage.findKeys('/queue/')).toEqual([]);
  });
});

it('still sends a purchase after a rename of the same item is forbidden', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  device.server.onWrite((request) =>
    device.server.getWrites().length === 1
      ? createErrorResponse(403, 'forbidden')
      : device.server.acceptWrite(request),
  );

  await device.enqueueWrites(
    createRename(MILK.id, 'Oat milk'),
    createPurchase(MILK.id),
  );

  expect(device.getQueuedWrites()).toEqual([createRename(MILK.id, 'Oat milk')]);
});

it('sends read_only writes again, in order, when access returns', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  const { access } = device.server;
  device.server.access = { ...access, expiresAt: NOW };
  device.server.onWrite(() => createErrorResponse(403, 'read_only'));
  await device.enqueueWrites(
    createRename(MILK.id, 'First'),
    createRename(MILK.id, 'Second'),
  );
  acceptWrites(device);

  device.server.access = access;
  await device.store.refreshHome();
  await flushTasks();

  expect(device.server.getWrites()).toMatchObject([
    { body: { name: 'First' } },
    { body: { name: 'Second' } },
  ]);
});
