import { flushTasks } from '../../../test/state/manual-clock';
import { createErrorResponse } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';

const TOKEN = 'retired-token';

function answerSignOut(
  device: TestDevice,
  createResponse: () => Response,
): void {
  device.server.handleRequest = ({ path }) =>
    path === '/auth/sign-out' ? createResponse() : undefined;
}

function getRevokedTokens(device: TestDevice): (string | undefined)[] {
  return device.server.requests
    .filter(({ path }) => path === '/auth/sign-out')
    .map(({ token }) => token);
}

async function signOutOffline(): Promise<TestDevice> {
  const device = await createTestDevice();
  await device.signIn(TOKEN);
  await device.setOnline(false);
  await device.manager.signOut();
  await flushTasks();
  answerSignOut(device, () => new Response(null, { status: 204 }));
  return device;
}

it.each<[string, (device: TestDevice) => unknown]>([
  ['reconnect', (device) => device.setOnline(true)],
  ['foreground', (device) => device.connectivity.enterForeground()],
  ['the retry delay', (device) => device.clock.advanceTime(1000)],
  [
    'the next start',
    (device) => {
      device.manager.suspendSession();
      device.connectivity.isOnline.set(true);
      return device.restartApp();
    },
  ],
])('revokes the token of an offline sign-out on %s', async (_name, trigger) => {
  const device = await signOutOffline();
  device.server.isReachable = true;

  await trigger(device);
  await flushTasks();

  expect(getRevokedTokens(device)).toEqual([TOKEN]);
  expect(device.sessionStore.retiredTokens).toEqual([]);
});

it('keeps the token after a server error', async () => {
  const device = await signOutOffline();
  answerSignOut(device, () => createErrorResponse(503, 'unavailable'));

  await device.setOnline(true);

  expect(device.sessionStore.retiredTokens).toEqual([TOKEN]);
});

it('forgets a token that the server no longer knows, and keeps the current session', async () => {
  const device = await signOutOffline();
  await device.signIn('new-token');
  answerSignOut(device, () => createErrorResponse(401, 'unauthenticated'));

  await device.setOnline(true);

  expect(device.sessionStore.retiredTokens).toEqual([]);
  expect(device.manager.state.get().status).toBe('signedIn');
});
