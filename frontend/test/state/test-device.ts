import { randomUUID } from 'node:crypto';

import type { Collection, Rows } from '@/state/rows/table';
import { SessionManager } from '@/state/session/session-manager';
import type { UserSession } from '@/state/session/user-session';
import type { HomeStore } from '@/state/sync/home-store';
import type { Write } from '@/state/writes/write';

import { buildHome, buildMembers, HOME_ID, NOW } from './builders';
import { flushTasks, ManualClock } from './manual-clock';
import {
  MemoryConnectivity,
  MemoryPhotoFiles,
  MemorySessionStore,
} from './memory-services';
import { MemoryStorage } from './memory-storage';
import { StubServer, type ChangedRows } from './stub-server';

/** The real state layer on in-memory fakes. It starts no real timer and needs no cleanup. */
export class TestDevice {
  readonly server = new StubServer();
  readonly clock = new ManualClock(Date.parse(NOW));
  readonly storage = new MemoryStorage();
  readonly sessionStore = new MemorySessionStore();
  readonly connectivity = new MemoryConnectivity();
  readonly photoFiles = new MemoryPhotoFiles();
  readonly reportedErrors: unknown[] = [];
  manager = this.createManager();

  get session(): UserSession {
    const session = this.manager.getSession();
    if (!session) throw new Error('no user is signed in');
    return session;
  }

  get store(): HomeStore {
    const store = this.session.homes.selectedStore.get();
    if (!store) throw new Error('no home is selected');
    return store;
  }

  /** Returns the rows that screens see, deleted ones included. */
  getRows<C extends Collection>(collection: C): readonly Rows[C][] {
    return this.store.snapshot.get().tables[collection].rows;
  }

  getQueuedWrites(): Write[] {
    return this.store.queue.entries.get().map((entry) => entry.write);
  }

  /** Enqueues `writes` and lets the sender run until it waits for a timer or a response. */
  async enqueueWrites(...writes: Write[]): Promise<void> {
    await this.store.enqueueWrites(writes);
    await flushTasks();
  }

  async signIn(token: string = randomUUID()): Promise<void> {
    await this.manager.signIn({ token, user: this.server.user });
    await flushTasks();
  }

  /** Changes the network as airplane mode does. */
  async setOnline(isOnline: boolean): Promise<void> {
    this.server.isReachable = isOnline;
    if (!isOnline) this.server.closeSockets();
    this.connectivity.isOnline.set(isOnline);
    await flushTasks();
  }

  /** Discards everything but storage, and starts the app again. */
  async restartApp(): Promise<void> {
    this.manager.suspendSession();
    this.manager = this.createManager();
    await this.manager.restoreSession();
    await flushTasks();
  }

  private createManager(): SessionManager {
    const { server, clock, storage, sessionStore, connectivity, photoFiles } =
      this;
    const manager = new SessionManager({
      apiUrl: 'http://api.invalid',
      fetch: server.fetch,
      openSocket: server.openSocket,
      generateId: randomUUID,
      getRandom: () => 0,
      crashReporter: {
        reportError: (error) => this.reportedErrors.push(error),
      },
      clock,
      storage,
      sessionStore,
      connectivity,
      photoFiles,
    });
    // Garbage collection timers would keep the test process alive.
    manager.queryClient.setQueryDefaults([], { gcTime: Infinity });
    manager.queryClient.setMutationDefaults([], { gcTime: Infinity });
    return manager;
  }
}

/**
 * Returns a device on which Ana is signed in and has synced a home with `rows`. Writes stay queued
 * until `device.server.onWrite` answers them, so a test can assert on `getQueuedWrites`.
 */
export async function createTestDevice(
  rows: ChangedRows = {},
): Promise<TestDevice> {
  const device = new TestDevice();
  const home = rows.home ?? buildHome();
  device.server.homes = [home];
  device.server.commitRows({ home, members: buildMembers(), ...rows });
  await device.manager.restoreSession();
  await device.signIn();
  device.session.homes.selectHome(HOME_ID);
  await flushTasks();
  return device;
}
