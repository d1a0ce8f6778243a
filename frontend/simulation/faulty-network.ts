import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { WebSocket } from 'ws';

import type { Socket, SocketListener } from '@/state/dependencies';

import type { FaultInjector } from './faults';
import type { WriteLedger } from './write-ledger';

const MAX_REPEAT_DELAY_MS = 30;

/** One device's connection to the real server, which drops, repeats and cuts traffic. */
export class FaultyNetwork {
  isOnline = true;
  private readonly sockets = new Set<WebSocket>();
  /** Node stops passing an abort on to a request's signal once the request is garbage collected. */
  private readonly openRequests = new Set<Request>();
  private readonly deliveries = new Set<Promise<unknown>>();

  constructor(
    private readonly faults: FaultInjector,
    private readonly ledger: WriteLedger,
  ) {}

  async fetch(request: Request): Promise<Response> {
    if (!this.isOnline || this.faults.shouldInject('droppedRequest')) {
      throw new TypeError('request was dropped');
    }
    const timeout = once(request.signal, 'abort').then(() => {
      throw new Error('request timed out');
    });
    this.openRequests.add(request);
    return Promise.race([this.sendWithFaults(request), timeout]).finally(() =>
      this.openRequests.delete(request),
    );
  }

  openSocket(url: string, listener: SocketListener): Socket {
    const socket = new WebSocket(url);
    this.sockets.add(socket);
    socket.on('open', () =>
      this.isOnline ? listener.onOpen() : socket.terminate(),
    );
    socket.on('message', (data) => {
      if (this.faults.shouldInject('cutSocket')) return socket.terminate();
      if (this.faults.shouldInject('droppedMessage')) return;
      listener.onMessage(String(data));
      if (this.faults.shouldInject('repeatedMessage'))
        listener.onMessage(String(data));
    });
    socket.on('error', () => listener.onClose());
    socket.on('close', () => {
      this.sockets.delete(socket);
      listener.onClose();
    });
    return {
      send: (text) => socket.send(text),
      close: () => socket.terminate(),
    };
  }

  cutSockets(): void {
    this.sockets.forEach((socket) => socket.terminate());
  }

  /** Resolves once the server has answered every request, abandoned and repeated ones included. */
  async waitForDeliveries(): Promise<void> {
    await Promise.all(this.deliveries);
  }

  private async sendWithFaults(request: Request): Promise<Response> {
    const body = request.body ? await request.arrayBuffer() : undefined;
    if (
      request.headers.has('Idempotency-Key') &&
      this.faults.shouldInject('repeatedRequest')
    ) {
      const delayMs = this.faults.random.getInteger(0, MAX_REPEAT_DELAY_MS);
      void this.trackDelivery(
        setTimeout(delayMs).then(() => this.deliverRequest(request, body)),
      );
    }
    const response = await this.trackDelivery(
      this.deliverRequest(request, body),
    );
    if (this.faults.shouldInject('timedOutResponse'))
      return new Promise(() => undefined);
    if (!this.isOnline || this.faults.shouldInject('droppedResponse')) {
      throw new TypeError('response was dropped');
    }
    return response;
  }

  // The device's abort signal is not passed on: the server finishes a request that timed out.
  private async deliverRequest(
    { url, method, headers }: Request,
    body: ArrayBuffer | undefined,
  ): Promise<Response> {
    const response = await fetch(url, { method, headers, body });
    const { status } = response;
    const text = await response.text();
    const idempotencyKey = headers.get('Idempotency-Key');
    if (idempotencyKey)
      this.ledger.recordResponse(idempotencyKey, status, text);
    return new Response(text || null, { status });
  }

  private trackDelivery(delivery: Promise<Response>): Promise<Response> {
    const settled: Promise<unknown> = Promise.allSettled([delivery]).then(() =>
      this.deliveries.delete(settled),
    );
    this.deliveries.add(settled);
    return delivery;
  }
}
