import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { systemClock } from '@/api/clock';
import type { StateDependencies } from '@/state/dependencies';
import { SessionManager } from '@/state/session/session-manager';
import type { KeyValueStorage } from '@/services/key-value-storage';

import type { FaultInjector } from './faults';
import type { FaultyNetwork } from './faulty-network';

/** How much faster than real time the app's timers run. Recovery is slower, to spare a busy server. */
const TIMER_SPEED = { withFaults: 50, withoutFaults: 5 };

/** What outlives a process. */
type DeviceResources = Pick<
  StateDependencies,
  | 'apiUrl'
  | 'storage'
  | 'sessionStore'
  | 'photoFiles'
  | 'connectivity'
  | 'crashReporter'
> & { network: FaultyNetwork; faults: FaultInjector };

/** One run of the app. After a crash, none of its pending operations continues. */
export class AppProcess {
  readonly manager: SessionManager;
  hasCrashed = false;
  private readonly crashed: Promise<undefined>;
  private resolveCrashed: (value: undefined) => void = () => undefined;
  private writesUntilCrash = Infinity;

  constructor(private readonly resources: DeviceResources) {
    const { network, faults } = resources;
    this.crashed = new Promise((resolve) => (this.resolveCrashed = resolve));
    this.manager = new SessionManager({
      ...resources,
      storage: this.createStorage(),
      fetch: (request) => this.runUnlessCrashed(() => network.fetch(request)),
      openSocket: (url, listener) => network.openSocket(url, listener),
      generateId: randomUUID,
      getRandom: () => faults.random.getFraction(),
      clock: {
        getTime: systemClock.getTime,
        setTimer: (callback, delayMs) =>
          systemClock.setTimer(
            () => this.hasCrashed || callback(),
            delayMs /
              TIMER_SPEED[faults.isEnabled ? 'withFaults' : 'withoutFaults'],
          ),
      },
    });
  }

  /** Crashes inside the storage write that is `writeCount` writes from now. */
  scheduleCrash(writeCount: number): void {
    this.writesUntilCrash = writeCount;
  }

  simulateCrash(): void {
    this.hasCrashed = true;
    this.manager.suspendSession();
    this.resolveCrashed(undefined);
  }

  /** Settles with `task`, or resolves to undefined if the process crashes first. */
  waitFor<Result>(task: Promise<Result>): Promise<Result | undefined> {
    return Promise.race([this.crashed, task]);
  }

  private createStorage(): KeyValueStorage {
    const { storage } = this.resources;
    return {
      getAllKeys: () => this.runUnlessCrashed(() => storage.getAllKeys()),
      multiGet: (keys) => this.runUnlessCrashed(() => storage.multiGet(keys)),
      multiSet: (pairs) =>
        this.runUnlessCrashed(() =>
          storage.multiSet(this.truncateAtCrash(pairs)),
        ),
      multiRemove: (keys) =>
        this.runUnlessCrashed(() =>
          storage.multiRemove(this.truncateAtCrash(keys)),
        ),
    };
  }

  /** Returns the items that a storage write completes: none, some or all if it is the one to crash. */
  private truncateAtCrash<Item>(items: readonly Item[]): Item[] {
    const { faults } = this.resources;
    if (!faults.isEnabled || --this.writesUntilCrash > 0) return [...items];
    faults.counts.incrementCount('fault crashInStorageWrite');
    this.simulateCrash();
    return items.slice(0, faults.random.getInteger(0, items.length));
  }

  private async runUnlessCrashed<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    // As with a native call, other work runs between the call and its effect.
    await setImmediate();
    const result = this.hasCrashed ? null : operation();
    await result?.catch(() => undefined);
    return this.hasCrashed || !result ? new Promise(() => undefined) : result;
  }
}
