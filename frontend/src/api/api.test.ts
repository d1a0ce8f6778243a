import { ManualClock } from '../../test/state/manual-clock';
import {
  createErrorResponse,
  createJsonResponse,
} from '../../test/state/stub-server';
import { Api, REQUEST_TIMEOUT_MS, type ApiOptions } from './api';
import { uploadPhoto } from './uploads';

function createApi(
  fetch: ApiOptions['fetch'],
  options: Partial<ApiOptions> = {},
): Api {
  return new Api({
    apiUrl: 'http://api.invalid',
    clock: new ManualClock(0),
    fetch,
    ...options,
  });
}

function getProfile(api: Api): Promise<unknown> {
  return api.sendRequest((client) => client.GET('/me'));
}

it('sends the token as a Bearer header', async () => {
  const api = createApi(
    async (request) => createJsonResponse(request.headers.get('Authorization')),
    {
      session: { token: 'secret', onUnauthenticated: jest.fn() },
    },
  );

  await expect(getProfile(api)).resolves.toBe('Bearer secret');
});

it("rejects with the error's code, field and parameters", async () => {
  const body = {
    code: 'import_invalid_row',
    message: 'bad row',
    field: 'file',
    params: { line: '3' },
  };
  const api = createApi(async () => createJsonResponse(body, 422));

  await expect(getProfile(api)).rejects.toMatchObject({
    ...body,
    status: 422,
    isRetryable: false,
  });
});

it('reports a failed connection as a retryable network error', async () => {
  const api = createApi(() => Promise.reject(new TypeError('fetch failed')));

  await expect(getProfile(api)).rejects.toMatchObject({
    code: 'network',
    isRetryable: true,
  });
});

it('reports an empty body with status 200 as a network error', async () => {
  const api = createApi(async () => new Response(''));

  await expect(getProfile(api)).rejects.toMatchObject({ code: 'network' });
});

it('times out when fetch ignores the abort signal', async () => {
  const clock = new ManualClock(0);
  const api = createApi(() => new Promise(() => {}), { clock });

  const result = getProfile(api).catch((error: unknown) => error);
  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('times out while the response body is stalled', async () => {
  const clock = new ManualClock(0);
  const fetch = jest.fn(async ({ signal }: Request) => {
    const body = new ReadableStream({
      start: (stream) =>
        signal.addEventListener('abort', () =>
          stream.error(new Error('aborted')),
        ),
    });
    return new Response(body);
  });
  const api = createApi(fetch, { clock });

  const result = getProfile(api).catch((error: unknown) => error);
  await clock.advanceTime(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('reports a 401 from the API to the session', async () => {
  const session = { token: 'secret', onUnauthenticated: jest.fn() };
  const api = createApi(
    async () => createErrorResponse(401, 'unauthenticated'),
    { session },
  );

  await getProfile(api).catch(() => undefined);

  expect(session.onUnauthenticated).toHaveBeenCalled();
});

it.each([200, 401, 403])(
  "treats a captive portal's page with status %d as a network error",
  async (status) => {
    const api = createApi(
      async () => new Response('<html>Log in</html>', { status }),
    );

    await expect(getProfile(api)).rejects.toMatchObject({
      code: 'network',
      isRetryable: true,
    });
  },
);

it('uploads a photo as multipart form data', async () => {
  const api = createApi(async (request) =>
    createJsonResponse({ ref: await request.text() }),
  );

  const body = await uploadPhoto(api, new Blob(['pixels']), 'home-id');

  expect(body).toMatch(/name="homeId"\s+home-id[^]*name="file"[^]*pixels/);
});
