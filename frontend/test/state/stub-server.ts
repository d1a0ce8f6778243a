import { randomUUID } from 'node:crypto';

import type { Access, ChangeSet, ErrorCode, Home, User } from '@/api/types';
import type { Socket, SocketListener } from '@/state/dependencies';

import { buildHome, buildUser, HOME_ID, NOW } from './builders';

export type ChangedRows = Omit<
  ChangeSet,
  'epoch' | 'fromVersion' | 'toVersion' | 'hasMore' | 'access'
>;

interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  token: string | undefined;
  idempotencyKey: string | null;
  body: unknown;
  /** Node stops passing an abort on to a request's signal once the request is garbage collected. */
  original: Request;
}

/** Returns the response, or undefined to leave the request to the default behavior. */
export type RequestHandler = (
  request: RecordedRequest,
) => Response | undefined | Promise<Response | undefined>;

export function createJsonResponse(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return createJsonResponse({ code, message: code }, status);
}

/**
 * Serves a scripted change log of one home, with one version per sync page. It has none of the
 * real server's rules: a write fails as if offline unless `handleRequest` answers it.
 */
export class StubServer {
  readonly requests: RecordedRequest[] = [];
  user: User = buildUser();
  homes: Home[] = [buildHome()];
  epoch: string = randomUUID();
  versions: ChangedRows[] = [];
  access: Access = {
    source: 'trial',
    expiresAt: '2027-01-18T09:00:00Z',
    checkedAt: NOW,
    coverageExpiresAt: null,
    willRenew: false,
  };
  /** While false, requests fail and new sockets close. */
  isReachable = true;
  acceptsSockets = true;
  handleRequest: RequestHandler = () => undefined;

  readonly sockets = new Set<SocketListener>();
  private readonly versionsByKey = new Map<string | null, number>();

  /** Adds a version and sends it to the open sockets, unless `isPublished` is false. */
  commitRows(rows: ChangedRows, isPublished = true): ChangeSet {
    const toVersion = this.versions.push(rows);
    const changeSet = {
      ...this.createNotice(toVersion),
      ...rows,
      fromVersion: toVersion - 1,
    };
    if (isPublished)
      this.sockets.forEach((socket) =>
        socket.onMessage(JSON.stringify(changeSet)),
      );
    return changeSet;
  }

  /** Answers a write with `rows`, or with an empty change set if its key is recorded. */
  acceptWrite(
    { idempotencyKey }: RecordedRequest,
    rows: ChangedRows = {},
  ): Response {
    const recordedVersion = this.versionsByKey.get(idempotencyKey);
    if (recordedVersion)
      return createJsonResponse(this.createNotice(recordedVersion));
    const changeSet = this.commitRows(rows, false);
    if (idempotencyKey)
      this.versionsByKey.set(idempotencyKey, changeSet.toVersion);
    return createJsonResponse(changeSet);
  }

  /** Answers every request that has an idempotency key with `handler`. */
  onWrite(handler: RequestHandler): void {
    this.handleRequest = (request) =>
      request.idempotencyKey ? handler(request) : undefined;
  }

  getWrites(): RecordedRequest[] {
    return this.requests.filter((request) => request.idempotencyKey !== null);
  }

  closeSockets(): void {
    [...this.sockets].forEach((socket) => socket.onClose());
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    if (!this.isReachable) throw new TypeError('server is unreachable');
    const recorded = await recordRequest(request);
    this.requests.push(recorded);
    const abortRejection = new Promise<never>((_, reject) =>
      request.signal.addEventListener('abort', () =>
        reject(new Error('request was aborted')),
      ),
    );
    const response = await Promise.race([
      this.handleRequest(recorded),
      abortRejection,
    ]);
    return response ?? this.handleRead(recorded);
  };

  readonly openSocket = (_url: string, listener: SocketListener): Socket => {
    queueMicrotask(() =>
      this.isReachable && this.acceptsSockets
        ? listener.onOpen()
        : listener.onClose(),
    );
    return {
      send: () => {
        this.sockets.add(listener);
        listener.onMessage(
          JSON.stringify(this.createNotice(this.versions.length)),
        );
      },
      close: () => this.sockets.delete(listener),
    };
  };

  private handleRead({ method, path, query }: RecordedRequest): Response {
    const route = `${method} ${path}`;
    if (route === 'GET /me') return createJsonResponse(this.user);
    if (route === 'GET /homes') return createJsonResponse(this.homes);
    if (route !== `GET /homes/${HOME_ID}/sync`)
      throw new TypeError(`no handler for ${route}`);

    const fromVersion = Math.min(
      Number(query.get('since')),
      this.versions.length,
    );
    const toVersion = Math.min(fromVersion + 1, this.versions.length);
    return createJsonResponse({
      ...this.createNotice(toVersion),
      ...this.versions[fromVersion],
      fromVersion,
      hasMore: toVersion < this.versions.length,
      access: this.access,
    });
  }

  private createNotice(version: number): ChangeSet {
    return {
      epoch: this.epoch,
      fromVersion: version,
      toVersion: version,
      hasMore: false,
    };
  }
}

async function recordRequest(request: Request): Promise<RecordedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return {
    method: request.method,
    path: pathname,
    query: searchParams,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
    idempotencyKey: request.headers.get('Idempotency-Key'),
    body: isJson ? await request.json() : undefined,
    original: request,
  };
}
