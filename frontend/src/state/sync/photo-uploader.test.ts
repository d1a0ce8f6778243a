import { randomUUID } from 'node:crypto';

import { buildChore, buildExpense } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createErrorResponse,
  createJsonResponse,
  type RequestHandler,
} from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';

const CHORE = buildChore();
const EXPENSE = buildExpense();
const PICKED_URI = 'file:///picked.jpg';

/** Accepts every write, and numbers the refs of uploads, unless `override` answers first. */
function acceptRequests(
  { server }: TestDevice,
  override?: RequestHandler,
): void {
  let uploadCount = 0;
  server.handleRequest = (request) => {
    const response = override?.(request);
    if (response) return response;
    if (request.path === '/media')
      return createJsonResponse({ ref: `ref-${++uploadCount}` });
    return request.idempotencyKey ? server.acceptWrite(request) : undefined;
  };
}

function failUploads(device: TestDevice, createResponse: () => Response): void {
  acceptRequests(device, ({ path }) =>
    path === '/media' ? createResponse() : undefined,
  );
}

async function addReceipt(device: TestDevice): Promise<void> {
  await device.store.enqueueWithPhoto(
    { type: 'updateExpense', id: EXPENSE.id, body: {} },
    PICKED_URI,
  );
  await flushTasks();
}

function getWriteBodies(device: TestDevice): unknown[] {
  return device.server.getWrites().map((request) => request.body);
}

it('sends the completion, then uploads and attaches its photo', async () => {
  const device = await createTestDevice({ chores: [CHORE] });
  acceptRequests(device);

  await device.store.enqueueWithPhoto(
    {
      type: 'completeChore',
      choreId: CHORE.id,
      body: { id: randomUUID(), dueAt: CHORE.dueAt },
    },
    PICKED_URI,
  );
  await flushTasks();

  expect(getWriteBodies(device)).toMatchObject([
    { photoPending: true },
    { photoRef: 'ref-1' },
  ]);
});

it('deletes the file once the ref is confirmed', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  acceptRequests(device);

  await addReceipt(device);

  expect(device.photoFiles.savedUris.size).toBe(0);
});

it('keeps the file while the ref is not confirmed', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  acceptRequests(device, ({ idempotencyKey }) =>
    idempotencyKey === 'ref-1'
      ? createErrorResponse(503, 'unavailable')
      : undefined,
  );

  await addReceipt(device);

  expect(device.photoFiles.savedUris.size).toBe(1);
});

it('sends later writes while an upload fails', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  failUploads(device, () => createErrorResponse(503, 'unavailable'));
  await addReceipt(device);

  await device.enqueueWrites({
    type: 'updateExpense',
    id: EXPENSE.id,
    body: { title: 'Market' },
  });

  expect(getWriteBodies(device)).toEqual([
    { receiptPending: true },
    { title: 'Market' },
  ]);
});

it('uploads a waiting photo after a restart', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  failUploads(device, () => createErrorResponse(503, 'unavailable'));
  await addReceipt(device);
  acceptRequests(device);

  await device.restartApp();

  expect(getWriteBodies(device)).toEqual([
    { receiptPending: true },
    { receiptRef: 'ref-1' },
  ]);
});

describe('a refused upload', () => {
  async function createDeviceWithRefusedUpload(): Promise<TestDevice> {
    const device = await createTestDevice({ expenses: [EXPENSE] });
    failUploads(device, () => createErrorResponse(422, 'invalid_photo'));
    await addReceipt(device);
    acceptRequests(device);
    return device;
  }

  it('is not repeated automatically', async () => {
    const device = await createDeviceWithRefusedUpload();

    await device.clock.advanceTime(30_000);

    expect(getWriteBodies(device)).toEqual([{ receiptPending: true }]);
  });

  it('is repeated on retry', async () => {
    const device = await createDeviceWithRefusedUpload();

    device.store.uploader.retryUploads(() => true);
    await flushTasks();

    expect(getWriteBodies(device).at(-1)).toEqual({ receiptRef: 'ref-1' });
  });
});

it('uploads again when the server no longer has the ref', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  acceptRequests(device, ({ idempotencyKey }) =>
    idempotencyKey === 'ref-1'
      ? createErrorResponse(422, 'photo_not_found')
      : undefined,
  );

  await addReceipt(device);

  expect(getWriteBodies(device).at(-1)).toEqual({ receiptRef: 'ref-2' });
});

it('drops a waiting photo when the receipt is removed', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  failUploads(device, () => createErrorResponse(503, 'unavailable'));
  await addReceipt(device);

  await device.enqueueWrites({
    type: 'updateExpense',
    id: EXPENSE.id,
    body: { receiptRef: null },
  });

  expect(device.getQueuedWrites()).toEqual([]);
  expect(device.photoFiles.savedUris.size).toBe(0);
});

it('deletes the copied file when the write cannot be stored', async () => {
  const device = await createTestDevice({ expenses: [EXPENSE] });
  device.storage.capacityBytes = 0;

  await expect(addReceipt(device)).rejects.toMatchObject({
    code: 'storage_full',
  });

  expect(device.photoFiles.savedUris.size).toBe(0);
});
