import { randomUUID } from 'node:crypto';

import { buildHome, HOME_ID } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import type { Write } from '../writes/write';

const ADD_RICE: Write = {
  type: 'createShoppingItem',
  body: { id: randomUUID(), name: 'Rice' },
};

async function removeFromHome(device: TestDevice): Promise<void> {
  device.server.handleRequest = () => createErrorResponse(403, 'not_member');
  device.server.closeSockets();
  await flushTasks();
}

it('sends the queue of a home that is not on screen after a restart', async () => {
  const device = await createTestDevice();
  await device.enqueueWrites(ADD_RICE);
  device.session.homes.selectHome(null);
  device.server.onWrite((request) => device.server.acceptWrite(request));

  await device.restartApp();

  expect(device.server.versions).toHaveLength(2);
  expect(device.session.homes.unsentCount.get()).toBe(0);
});

it('closes the socket of a home that leaves the screen', async () => {
  const device = await createTestDevice();

  device.session.homes.selectHome(null);

  expect(device.server.sockets.size).toBe(0);
});

it('shows a new name in the list of homes', async () => {
  const device = await createTestDevice();

  device.server.commitRows({ home: buildHome({ name: 'Maple House' }) });

  expect(device.session.account.get().homes).toMatchObject([
    { name: 'Maple House' },
  ]);
});

it('keeps a joined home that an earlier list response lacks', async () => {
  const device = await createTestDevice();
  const joinedHome = buildHome({ id: randomUUID() });
  device.server.handleRequest = () => {
    const staleResponse = createJsonResponse(device.server.homes);
    device.server.handleRequest = () => undefined;
    device.server.homes.push(joinedHome);
    device.session.homes.addHome(joinedHome);
    return staleResponse;
  };

  await device.session.homes.refreshList();

  expect(device.store.homeId).toBe(joinedHome.id);
});

describe('removal from a home', () => {
  it('drops the home and its data', async () => {
    const device = await createTestDevice();

    await removeFromHome(device);

    expect(device.session.account.get()).toMatchObject({
      homes: [],
      selectedHomeId: null,
    });
    expect(device.storage.findKeys(HOME_ID)).toEqual([]);
  });

  it('leaves one notice that counts the unsent writes', async () => {
    const device = await createTestDevice();
    await device.enqueueWrites(ADD_RICE);

    await removeFromHome(device);

    expect(device.session.account.get().removedHomeNotices).toEqual([
      { homeName: 'Flat 2', unsentCount: 1 },
    ]);
  });

  it('is detected from the list for a home that is not open', async () => {
    const device = await createTestDevice();
    await device.enqueueWrites(ADD_RICE);
    device.session.homes.selectHome(null);
    device.server.homes = [];

    await device.restartApp();

    expect(device.storage.findKeys(HOME_ID)).toEqual([]);
    expect(device.session.account.get().removedHomeNotices).toEqual([
      { homeName: 'Flat 2', unsentCount: 1 },
    ]);
  });

  it('counts the unsent writes when the list arrives before the queue is read', async () => {
    const device = await createTestDevice();
    await device.enqueueWrites(ADD_RICE);
    device.session.homes.selectHome(null);
    device.server.homes = [];
    const getAllKeys = device.storage.getAllKeys.bind(device.storage);
    jest
      .spyOn(device.storage, 'getAllKeys')
      .mockImplementationOnce(() => flushTasks().then(getAllKeys));

    await device.restartApp();
    await flushTasks();

    expect(device.session.account.get().removedHomeNotices).toEqual([
      { homeName: 'Flat 2', unsentCount: 1 },
    ]);
  });
});

describe('leaveHome', () => {
  it('refuses while a rejected write remains', async () => {
    const device = await createTestDevice();
    device.server.onWrite(() => createErrorResponse(403, 'forbidden'));
    await device.enqueueWrites(ADD_RICE);

    await expect(
      device.session.homes.leaveHome(device.store, []),
    ).rejects.toMatchObject({ code: 'pending_writes' });
  });

  it('leaves no notice when the socket closes before the response', async () => {
    const device = await createTestDevice();
    device.server.handleRequest = async () => {
      await removeFromHome(device);
      return new Response(null, { status: 204 });
    };

    await device.session.homes.leaveHome(device.store, []);

    expect(device.session.account.get()).toMatchObject({
      homes: [],
      removedHomeNotices: [],
    });
  });

  it('keeps the home when the server refuses', async () => {
    const device = await createTestDevice();
    device.server.handleRequest = () => createErrorResponse(409, 'last_admin');

    await expect(
      device.session.homes.leaveHome(device.store, []),
    ).rejects.toMatchObject({ code: 'last_admin' });

    expect(device.store.homeId).toBe(HOME_ID);
  });
});
