import { randomUUID } from 'node:crypto';

import {
  buildCompletion,
  buildExpense,
  buildItem,
} from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';

const MILK = buildItem();
const RICE = buildItem({ name: 'Rice' });

function createRows<Row>(rowCount: number, buildRow: () => Row): Row[] {
  return Array.from({ length: rowCount }, () => buildRow());
}

async function restartOffline(device: TestDevice): Promise<void> {
  await device.setOnline(false);
  await device.restartApp();
}

it('syncs a large home in pages and reopens it offline', async () => {
  const device = await createTestDevice();
  device.storage.capacityBytes = 200 * 1024 * 1024;
  for (let page = 0; page < 20; page++) {
    const rows = {
      expenses: createRows(500, buildExpense),
      shoppingItems: createRows(1000, buildItem),
      choreCompletions: createRows(500, buildCompletion),
    };
    device.server.commitRows(rows, false);
  }
  await device.store.refreshHome();
  await device.store.replica.saveCache();

  await restartOffline(device);

  expect(device.getRows('expenses')).toHaveLength(10_000);
  expect(device.getRows('shoppingItems')).toHaveLength(20_000);
  expect(device.getRows('choreCompletions')).toHaveLength(10_000);
  expect(device.store.snapshot.get().balances.mine.netMinor).toBe(
    10_000 * 2000,
  );
});

it('rewrites only the changed chunk and the manifest', async () => {
  const device = await createTestDevice({
    shoppingItems: [MILK, ...createRows(500, buildItem)],
    expenses: [buildExpense()],
  });
  const multiSet = jest.spyOn(device.storage, 'multiSet');

  device.server.commitRows({ shoppingItems: [{ ...MILK, urgent: true }] });
  await flushTasks();

  expect(
    multiSet.mock.calls.flat(2).map(([key]) => key.split('/cache/')[1]),
  ).toEqual(['shoppingItems/0.2', 'manifest']);
});

it('removes the chunk that a save replaces', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });

  device.server.commitRows({ shoppingItems: [RICE] });
  await flushTasks();

  expect(device.storage.findKeys('/shoppingItems/')).toHaveLength(1);
});

it('stores exactly the rows of a new epoch that has fewer', async () => {
  const device = await createTestDevice({
    shoppingItems: createRows(250, buildItem),
  });
  device.server.epoch = randomUUID();
  device.server.versions = [{ shoppingItems: [RICE] }];
  await device.store.refreshHome();

  await restartOffline(device);

  expect(device.getRows('shoppingItems')).toEqual([RICE]);
});

it('reads the chunks of a small home in one call', async () => {
  const device = await createTestDevice({
    shoppingItems: [MILK],
    expenses: [buildExpense()],
  });
  const multiGet = jest.spyOn(device.storage, 'multiGet');

  await restartOffline(device);

  expect(multiGet).toHaveBeenCalledWith([
    expect.stringContaining('/expenses/'),
    expect.stringContaining('/shoppingItems/'),
  ]);
});

describe('when the app stops between the chunks and the manifest', () => {
  async function createInterruptedDevice(): Promise<TestDevice> {
    const device = await createTestDevice({ shoppingItems: [MILK] });
    const multiSet = device.storage.multiSet.bind(device.storage);
    jest
      .spyOn(device.storage, 'multiSet')
      .mockImplementationOnce(multiSet)
      .mockImplementationOnce(() => new Promise(() => undefined));
    device.server.commitRows({ shoppingItems: [RICE] });
    await flushTasks();
    await restartOffline(device);
    return device;
  }

  it('reopens the previous state', async () => {
    const device = await createInterruptedDevice();

    expect(device.getRows('shoppingItems')).toEqual([MILK]);
  });

  it('removes the unused chunk', async () => {
    const device = await createInterruptedDevice();

    expect(device.storage.findKeys('/shoppingItems/')).toHaveLength(1);
  });
});

it.each([
  ['a corrupt chunk', '/shoppingItems/', '[{"id":'],
  [
    'a chunk past the read limit',
    '/shoppingItems/',
    ' '.repeat(3 * 1024 * 1024),
  ],
  ['another format version', '/manifest', '{"formatVersion":0}'],
])(
  'reloads the home and keeps the queue after %s',
  async (_name, keyPart, value) => {
    const device = await createTestDevice({ shoppingItems: [MILK] });
    await device.enqueueWrites({
      type: 'createShoppingItem',
      body: { id: RICE.id, name: 'Rice' },
    });
    await device.storage.multiSet(
      device.storage.findKeys(keyPart).map((key) => [key, value]),
    );

    await device.restartApp();

    expect(device.getRows('shoppingItems').map((item) => item.name)).toEqual([
      'Milk',
      'Rice',
    ]);
  },
);
