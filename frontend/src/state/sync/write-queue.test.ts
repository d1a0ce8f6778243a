import { buildExpense, buildItem } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import type { Write } from '../writes/write';

const RICE = buildItem({ name: 'Rice' });
const ADD_RICE: Write = {
  type: 'createShoppingItem',
  body: { id: RICE.id, name: 'Rice' },
};

function fillDisk({ storage }: TestDevice): void {
  storage.capacityBytes = storage.usedBytes;
}

it('shows a write before it is stored', async () => {
  const device = await createTestDevice();

  void device.store.enqueueWrites([ADD_RICE]);

  expect(device.getRows('shoppingItems')).toMatchObject([{ name: 'Rice' }]);
});

it('ignores an undefined field of an edit', async () => {
  const device = await createTestDevice({ shoppingItems: [RICE] });

  await device.enqueueWrites({
    type: 'updateShoppingItem',
    id: RICE.id,
    body: { name: undefined, urgent: true },
  });

  expect(device.getRows('shoppingItems')).toEqual([{ ...RICE, urgent: true }]);
});

it('sends a write that follows one whose reducer throws', async () => {
  const expense = buildExpense({ date: 'invalid' });
  const device = await createTestDevice({ expenses: [expense] });
  await expect(
    device.enqueueWrites({
      type: 'updateExpense',
      id: expense.id,
      body: { repeatRule: 'monthly' },
    }),
  ).rejects.toThrow('Invalid time value');

  await device.enqueueWrites(ADD_RICE);

  expect(device.server.getWrites()[0]?.body).toMatchObject({ name: 'Rice' });
});

it('keeps the cache when a rejected write is retried while the cache loads', async () => {
  const device = await createTestDevice({ shoppingItems: [RICE] });
  device.server.onWrite(() => createErrorResponse(403, 'forbidden'));
  await device.enqueueWrites({
    type: 'updateHome',
    body: { name: 'Maple House' },
  });
  await device.setOnline(false);
  const multiGet = device.storage.multiGet.bind(device.storage);
  const spy = jest
    .spyOn(device.storage, 'multiGet')
    .mockImplementation((keys) =>
      keys.some((key) => key.includes('/cache/'))
        ? new Promise(() => undefined)
        : multiGet(keys),
    );
  await device.restartApp();

  device.store.retryRejected(1);
  await flushTasks();
  spy.mockRestore();
  await device.restartApp();

  expect(device.getRows('shoppingItems')).toEqual([RICE]);
});

describe('an unreadable entry', () => {
  const UNREADABLE_ENTRY = '{"formatVersion":99}';

  async function createDeviceWithUnreadableEntry(): Promise<TestDevice> {
    const device = await createTestDevice();
    await device.enqueueWrites(ADD_RICE);
    const [key = ''] = device.storage.findKeys('/queue/');
    await device.storage.multiSet([[key, UNREADABLE_ENTRY]]);
    await device.restartApp();
    return device;
  }

  it('is reported', async () => {
    const device = await createDeviceWithUnreadableEntry();

    expect(device.reportedErrors).toHaveLength(1);
  });

  it('is not overwritten by a new write', async () => {
    const device = await createDeviceWithUnreadableEntry();

    await device.enqueueWrites(ADD_RICE);

    expect([...device.storage.values.values()]).toContain(UNREADABLE_ENTRY);
  });
});

describe('on a full disk', () => {
  it('rejects a write with storage_full', async () => {
    const device = await createTestDevice();
    fillDisk(device);

    await expect(device.enqueueWrites(ADD_RICE)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('withdraws the rejected write', async () => {
    const device = await createTestDevice();
    fillDisk(device);

    await device.enqueueWrites(ADD_RICE).catch(flushTasks);

    expect(device.getRows('shoppingItems')).toEqual([]);
    expect(device.server.getWrites()).toEqual([]);
  });

  it("still shows other members' changes", async () => {
    const device = await createTestDevice();
    fillDisk(device);

    device.server.commitRows({ shoppingItems: [RICE] });
    await flushTasks();

    expect(device.getRows('shoppingItems')).toEqual([RICE]);
  });

  describe('when the result of a write cannot be stored', () => {
    async function createDeviceWithUnstoredResult(): Promise<TestDevice> {
      const device = await createTestDevice();
      await device.enqueueWrites(ADD_RICE);
      fillDisk(device);
      device.server.onWrite((request) =>
        device.server.acceptWrite(request, { shoppingItems: [RICE] }),
      );
      await device.clock.advanceTime(1000);
      return device;
    }

    it('keeps the write for an offline restart', async () => {
      const device = await createDeviceWithUnstoredResult();
      await device.setOnline(false);

      await device.restartApp();

      expect(device.getQueuedWrites()).toEqual([ADD_RICE]);
    });

    it('removes the write once there is space', async () => {
      const device = await createDeviceWithUnstoredResult();
      device.storage.capacityBytes = Infinity;

      await device.store.refreshHome();
      await flushTasks();

      expect(device.storage.findKeys('/queue/')).toEqual([]);
    });
  });
});
