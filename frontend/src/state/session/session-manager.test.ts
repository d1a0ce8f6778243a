import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildExpense,
  buildItem,
  buildUser,
  HOME_ID,
} from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import { createTestDevice, TestDevice } from '../../../test/state/test-device';
import type { Write } from '../writes/write';

function createItemWrite(name: string): Write {
  return { type: 'createShoppingItem', body: { id: randomUUID(), name } };
}

describe('restoring', () => {
  it('is signed out on a fresh install', async () => {
    const device = new TestDevice();

    await device.manager.restoreSession();

    expect(device.manager.state.get()).toEqual({
      status: 'signedOut',
      hasExpired: false,
    });
  });

  it('shows the selected home with its queued writes on an offline cold start', async () => {
    const device = await createTestDevice({ shoppingItems: [buildItem()] });
    await device.setOnline(false);
    await device.enqueueWrites(createItemWrite('Rice'));

    await device.restartApp();

    expect(device.getRows('shoppingItems').map((item) => item.name)).toEqual([
      'Milk',
      'Rice',
    ]);
  });

  it('loads the user when the token has outlived the cache', async () => {
    const device = new TestDevice();
    device.sessionStore.token = 'token';

    await device.manager.restoreSession();

    expect(device.session.account.get().user.id).toBe(ANA);
  });

  it('is signed out when the cache has outlived the token', async () => {
    const device = await createTestDevice();
    device.sessionStore.token = null;

    await device.restartApp();

    expect(device.manager.state.get().status).toBe('signedOut');
  });

  it('keeps a pending invite code across a restart and a sign-in', async () => {
    const device = new TestDevice();
    device.manager.setPendingInviteCode('K7M4QX');

    await device.restartApp();
    await device.signIn();

    expect(device.manager.pendingInviteCode.get()).toBe('K7M4QX');
  });
});

describe('after a 401 with two queued writes', () => {
  async function createExpiredDevice(): Promise<TestDevice> {
    const device = await createTestDevice();
    device.server.onWrite(() => createErrorResponse(401, 'unauthenticated'));
    await device.enqueueWrites(createItemWrite('Rice'), createItemWrite('Tea'));
    device.server.requests.length = 0;
    device.server.onWrite((request) => device.server.acceptWrite(request));
    return device;
  }

  it('is signed out with the reason', async () => {
    const device = await createExpiredDevice();

    expect(device.manager.state.get()).toEqual({
      status: 'signedOut',
      hasExpired: true,
    });
  });

  it('sends each write once when the same user signs in', async () => {
    const device = await createExpiredDevice();

    await device.signIn('new-token');

    expect(device.server.getWrites()).toMatchObject([
      { token: 'new-token', body: { name: 'Rice' } },
      { token: 'new-token', body: { name: 'Tea' } },
    ]);
  });

  it('neither sends nor shows them when another user signs in', async () => {
    const device = await createExpiredDevice();
    device.server.user = buildUser({ id: BEN });

    await device.signIn();
    device.session.homes.selectHome(HOME_ID);
    await flushTasks();

    expect(device.server.getWrites()).toEqual([]);
    expect(device.getRows('shoppingItems')).toEqual([]);
  });
});

it('ignores a 401 that answers an earlier session', async () => {
  const device = await createTestDevice();
  const earlierApi = device.session.context.api;
  await device.signIn('new-token');
  device.server.handleRequest = () =>
    createErrorResponse(401, 'unauthenticated');

  await earlierApi
    .sendRequest((client) => client.GET('/me'))
    .catch(() => undefined);

  expect(device.manager.state.get().status).toBe('signedIn');
});

describe('signOut', () => {
  it('erases the token, cache, queue and photos, also offline', async () => {
    const expense = buildExpense();
    const device = await createTestDevice({ expenses: [expense] });
    await device.setOnline(false);
    await device.store.enqueueWithPhoto(
      { type: 'updateExpense', id: expense.id, body: {} },
      'file:///picked.jpg',
    );

    await device.manager.signOut();
    await flushTasks();

    expect(device.sessionStore.token).toBeNull();
    expect(device.storage.findKeys('')).toEqual([]);
    expect(device.photoFiles.savedUris.size).toBe(0);
    expect(device.manager.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('stores nothing from a sync that ends afterwards', async () => {
    const device = await createTestDevice();
    device.server.commitRows({ shoppingItems: [buildItem()] }, false);
    device.server.handleRequest = async ({ method }) => {
      if (method === 'GET') await device.manager.signOut();
      return undefined;
    };

    await device.store.refreshHome();
    await flushTasks();

    expect(device.storage.findKeys('')).toEqual([]);
  });

  it('revokes the token', async () => {
    const device = await createTestDevice();

    await device.manager.signOut();
    await flushTasks();

    expect(device.server.requests.at(-1)).toMatchObject({
      method: 'POST',
      path: '/auth/sign-out',
    });
  });
});

describe('deleteAccount', () => {
  it("erases the device's data once the server has deleted the account", async () => {
    const device = await createTestDevice();
    device.server.handleRequest = () => new Response(null, { status: 204 });

    await device.manager.deleteAccount();

    expect(device.storage.findKeys('')).toEqual([]);
  });

  it("erases the device's data on the 401 that follows a lost response", async () => {
    const device = await createTestDevice();
    await device.manager.deleteAccount().catch(() => undefined);
    device.server.handleRequest = () =>
      createErrorResponse(401, 'unauthenticated');

    device.server.closeSockets();
    await flushTasks();

    expect(device.storage.findKeys('')).toEqual([]);
    expect(device.manager.state.get()).toEqual({
      status: 'signedOut',
      hasExpired: false,
    });
  });

  it('keeps the session when the request fails', async () => {
    const device = await createTestDevice();
    await device.setOnline(false);

    await expect(device.manager.deleteAccount()).rejects.toMatchObject({
      code: 'network',
    });

    expect(device.manager.state.get().status).toBe('signedIn');
  });
});
