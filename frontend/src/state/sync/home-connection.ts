import type { CancelTimer } from '@/api/clock';
import type { ChangeSet } from '@/api/types';

import type { Socket, UserContext } from '../dependencies';
import { runInBackground } from '../state-error';
import { getBackoffDelay } from './backoff';
import type { HomeReplica } from './home-replica';

export const POLL_INTERVAL_MS = 5000;
/** The server sends a heartbeat every 25 s. */
export const SOCKET_IDLE_TIMEOUT_MS = 60_000;

/**
 * Feeds the replica of the home on screen from its socket, and polls while the socket is down.
 * Close codes need no handling: the next poll gets the same refusal as an HTTP error.
 */
export class HomeConnection {
  private socket: Socket | null = null;
  private isOpen = false;
  /** Whether the current socket has delivered a message. */
  private isLive = false;
  private failureCount = 0;
  /** The idle timeout while there is a socket, and the reconnect delay otherwise. */
  private cancelSocketTimer: CancelTimer | null = null;
  private cancelPoll: CancelTimer | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly homeId: string,
    private readonly replica: HomeReplica,
  ) {}

  /** Does nothing if the connection is open. */
  openConnection(): void {
    if (this.isOpen) return;
    this.isOpen = true;
    this.failureCount = 0;
    this.openSocket();
    this.schedulePoll();
  }

  closeConnection(): void {
    this.isOpen = false;
    this.cancelPoll?.();
    this.closeSocket();
  }

  private schedulePoll(): void {
    this.cancelPoll = this.context.clock.setTimer(() => {
      this.schedulePoll();
      runInBackground(
        this.replica.syncIfDue(!this.isLive),
        this.context.crashReporter,
      );
    }, POLL_INTERVAL_MS);
  }

  private openSocket(): void {
    const { apiUrl, token, crashReporter } = this.context;
    const url = `${apiUrl.replace(/^http/, 'ws')}/homes/${this.homeId}/socket`;
    const socket = this.context.openSocket(url, {
      onOpen: () => {
        if (this.socket === socket) socket.send(JSON.stringify({ token }));
      },
      onMessage: (text) => {
        if (this.socket === socket)
          runInBackground(this.handleMessage(text), crashReporter);
      },
      onClose: () => {
        if (this.socket === socket) this.scheduleReconnect();
      },
    });
    this.socket = socket;
    this.restartIdleTimeout();
  }

  private async handleMessage(text: string): Promise<void> {
    this.isLive = true;
    this.failureCount = 0;
    this.restartIdleTimeout();
    await this.replica.receiveChangeSet(JSON.parse(text) as ChangeSet);
  }

  private restartIdleTimeout(): void {
    this.cancelSocketTimer?.();
    this.cancelSocketTimer = this.context.clock.setTimer(
      () => this.scheduleReconnect(),
      SOCKET_IDLE_TIMEOUT_MS,
    );
  }

  private scheduleReconnect(): void {
    const { clock, getRandom, crashReporter } = this.context;
    if (this.isLive)
      runInBackground(this.replica.syncIfDue(true), crashReporter);
    this.closeSocket();
    const delayMs = getBackoffDelay(this.failureCount, getRandom());
    this.failureCount += 1;
    this.cancelSocketTimer = clock.setTimer(() => this.openSocket(), delayMs);
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    this.isLive = false;
    this.cancelSocketTimer?.();
    socket?.close();
  }
}
