import { fetchFile } from './fetch-file';

const FILE_URL = 'https://api.invalid/export.csv';

class FakeXhr {
  status = 0;
  response: ArrayBuffer | null = null;
  onload = (): void => {};
  onerror = (): void => {};
  onabort = (): void => {};
  open = jest.fn();
  send = jest.fn();
  setRequestHeader = jest.fn();

  abort(): void {
    this.onabort();
  }

  completeResponse(status: number, bytes: number[]): void {
    this.status = status;
    this.response = new Uint8Array(bytes).buffer;
    this.onload();
  }
}

function startDownload(init?: RequestInit): {
  xhr: FakeXhr;
  download: Promise<Response>;
} {
  const xhr = new FakeXhr();
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  return { xhr, download: fetchFile(new Request(FILE_URL, init)) };
}

it("sends the request's headers", () => {
  const { xhr } = startDownload({ headers: { Authorization: 'Bearer token' } });

  expect(xhr.setRequestHeader).toHaveBeenCalledWith(
    'authorization',
    'Bearer token',
  );
});

it('preserves a byte order mark', async () => {
  const bytes = [0xef, 0xbb, 0xbf, 0x41];
  const { xhr, download } = startDownload();

  xhr.completeResponse(200, bytes);

  const body = await (await download).arrayBuffer();
  expect([...new Uint8Array(body)]).toEqual(bytes);
});

it('resolves with the status of an error response', async () => {
  const { xhr, download } = startDownload();

  xhr.completeResponse(401, []);

  expect((await download).status).toBe(401);
});

it('rejects when the connection drops after a status of 200', async () => {
  const { xhr, download } = startDownload();
  xhr.status = 200;

  xhr.onerror();

  await expect(download).rejects.toThrow('failed');
});

it("rejects when the request's signal aborts", async () => {
  const controller = new AbortController();
  const { download } = startDownload({ signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toThrow('aborted');
});
