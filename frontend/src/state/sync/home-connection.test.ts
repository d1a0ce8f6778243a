import { buildItem } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import { createTestDevice } from '../../../test/state/test-device';
import { POLL_INTERVAL_MS, SOCKET_IDLE_TIMEOUT_MS } from './home-connection';

const MILK = buildItem();

it('shows a change made in the background when the app returns', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  device.server.commitRows(
    { shoppingItems: [{ ...MILK, status: 'purchased' }] },
    false,
  );

  device.connectivity.enterForeground();
  await flushTasks();

  expect(device.getRows('shoppingItems')).toMatchObject([
    { status: 'purchased' },
  ]);
});

it('polls while the socket is down', async () => {
  const device = await createTestDevice();
  device.server.acceptsSockets = false;
  device.server.closeSockets();
  await flushTasks();
  device.server.commitRows({ shoppingItems: [MILK] });

  await device.clock.advanceTime(POLL_INTERVAL_MS);

  expect(device.getRows('shoppingItems')).toEqual([MILK]);
});

it('does not poll while the socket is up', async () => {
  const device = await createTestDevice();
  device.server.requests.length = 0;

  await device.clock.advanceTime(3 * POLL_INTERVAL_MS);

  expect(device.server.requests).toEqual([]);
});

it('reconnects after the socket closes', async () => {
  const device = await createTestDevice();
  device.server.closeSockets();

  await device.clock.advanceTime(1000);

  expect(device.server.sockets.size).toBe(1);
});

it('closes a socket that misses its heartbeats', async () => {
  const device = await createTestDevice();

  await device.clock.advanceTime(SOCKET_IDLE_TIMEOUT_MS);

  expect(device.server.sockets.size).toBe(0);
});

it('connects when a refresh follows a failed read of the queue', async () => {
  const device = await createTestDevice();
  const getAllKeys = jest
    .spyOn(device.storage, 'getAllKeys')
    .mockRejectedValue(new Error('database is locked'));
  await device.restartApp();
  getAllKeys.mockRestore();

  await device.store.refreshHome();

  expect(device.server.sockets.size).toBe(1);
});

it('replaces the socket when the app returns', async () => {
  const device = await createTestDevice();
  const [previousSocket] = device.server.sockets;

  device.connectivity.enterForeground();
  await flushTasks();

  expect(device.server.sockets.size).toBe(1);
  expect(device.server.sockets).not.toContain(previousSocket);
});
