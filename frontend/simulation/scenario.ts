import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

import type { HomeStore } from '@/state/sync/home-store';
import type { QueueEntry } from '@/state/writes/queue-entry';

import type { TestApi, TestUser } from '../test/test-api';
import { FaultInjector, type EventCounts } from './faults';
import {
  assertAppliedInOrder,
  assertCreatedRowsExist,
  assertEqualsServer,
  assertNetsSumToZero,
  assertNoWriteAppliedTwice,
  assertNoWriteLost,
  assertPhotosAttached,
} from './invariants';
import { assertIdempotentReducer, assertPredictedResult } from './prediction';
import { Random } from './random';
import { WriteGenerator } from './random-writes';
import { SimulatedDevice, type Environment } from './simulated-device';
import { WriteLedger } from './write-ledger';

const FAULT_FREE_WRITE_COUNT = 30;
const RECOVERY_TIMEOUT_MS = 60_000;
const RECOVERY_POLL_INTERVAL_MS = 10;
const PAST_TRIAL_MS = 15 * 24 * 60 * 60 * 1000;
const PHOTO_WRITE_TYPES = ['completeChore', 'createExpense', 'updateExpense'];

/** One seed: a new home with three members on four devices. It moves the server's clock. */
export class Scenario {
  private readonly devices: [SimulatedDevice, ...SimulatedDevice[]];
  private isTrialOver = false;

  private constructor(
    private readonly random: Random,
    private readonly environment: Environment,
    private readonly users: [TestUser, ...TestUser[]],
  ) {
    this.devices = [
      new SimulatedDevice(
        `${users[0].displayName}'s tablet`,
        users[0],
        environment,
      ),
      ...users.map(
        (user) =>
          new SimulatedDevice(`${user.displayName}'s phone`, user, environment),
      ),
    ];
  }

  static async createForSeed(
    api: TestApi,
    seed: number,
    counts: EventCounts,
  ): Promise<Scenario> {
    await api.setClock(new Date());
    const users = await Promise.all([
      api.createUser('Ana'),
      api.createUser('Ben'),
      api.createUser('Cara'),
    ]);
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const home = await api.createHome(users, { timeZone });
    const faults = new FaultInjector(new Random(`faults ${seed}`), counts);
    return new Scenario(
      new Random(`operations ${seed}`),
      { api, home, faults, ledger: new WriteLedger() },
      users,
    );
  }

  /** Rejects with the first violated invariant. */
  async runPhases(operationCount: number): Promise<void> {
    try {
      for (const device of this.devices)
        await (await device.openHome()).refreshHome();
      for (let index = 0; index < FAULT_FREE_WRITE_COUNT; index++)
        await this.checkPrediction();

      this.environment.faults.isEnabled = true;
      for (let index = 0; index < operationCount; index++)
        await this.runOperation();
      this.environment.faults.isEnabled = false;

      await this.recoverDevices();
      await this.checkInvariants();
    } finally {
      this.devices.forEach((device) => device.process.simulateCrash());
    }
  }

  private async checkPrediction(): Promise<void> {
    const device = this.random.pickItem(this.devices);
    const store = await device.openHome();
    await store.refreshHome();
    const entry = await this.saveRandomWrite(device, store, false);
    const predicted = store.snapshot.get();
    await this.waitUntil(() => store.snapshot.get().queue.pendingCount === 0);
    if (
      !entry ||
      !this.environment.ledger.outcomes.get(entry.idempotencyKey)?.isAccepted
    )
      return;
    assertPredictedResult(entry, predicted, store.snapshot.get());
    assertIdempotentReducer(entry, store.snapshot.get());
  }

  private async runOperation(): Promise<void> {
    const { random } = this;
    const device = random.pickItem(this.devices);
    await this.injectDeviceFault(device, await device.openHome());
    const store = await device.openHome();
    await this.saveRandomWrite(device, store, random.getBoolean(0.3));
    // Waiting for some of the sends paces the users by the server, on a slow machine too.
    if (random.getBoolean(0.4))
      await device.process.waitFor(
        store.sender.task.runAttempt().catch(() => undefined),
      );
  }

  private async injectDeviceFault(
    device: SimulatedDevice,
    store: HomeStore,
  ): Promise<void> {
    const { random } = this;
    const writeCount = random.getInteger(1, 8);
    const rejected = store.snapshot.get().queue.rejectedWrites[0];
    const actions: [
      name: string,
      probability: number,
      runAction: () => unknown,
    ][] = [
      [
        'user retry',
        rejected ? 0.1 : 0,
        () => rejected && store.retryRejected(rejected.id),
      ],
      [
        'user discard',
        rejected ? 0.1 : 0,
        () => rejected && device.discardRejected(store, rejected.id),
      ],
      ['user foreground', 0.03, () => device.enterForeground()],
      [
        'fault offline',
        device.network.isOnline ? 0.06 : 0,
        () => device.setOnline(false),
      ],
      [
        'fault offline ends',
        device.network.isOnline ? 0 : 0.2,
        () => device.setOnline(true),
      ],
      ['fault expiredSession', 0.02, () => device.revokeSession()],
      [
        'fault trialOver',
        this.isTrialOver ? 0 : 0.01,
        () => this.setTrialOver(true),
      ],
      [
        'fault trialOver ends',
        this.isTrialOver ? 0.15 : 0,
        () => this.setTrialOver(false),
      ],
      [
        'fault crash scheduled',
        0.08,
        () => device.process.scheduleCrash(writeCount),
      ],
      ['fault crash', 0.02, () => device.process.simulateCrash()],
    ];
    for (const [name, probability, runAction] of actions) {
      if (!random.getBoolean(probability)) continue;
      this.environment.faults.counts.incrementCount(name);
      await runAction();
    }
  }

  private saveRandomWrite(
    device: SimulatedDevice,
    store: HomeStore,
    allowsPhoto: boolean,
  ): Promise<QueueEntry | undefined> {
    const write = new WriteGenerator(
      this.random,
      store.snapshot.get(),
    ).createWrite();
    const hasPhoto = allowsPhoto && PHOTO_WRITE_TYPES.includes(write.type);
    this.environment.faults.counts.incrementCount(
      `write ${write.type}${hasPhoto ? ' with photo' : ''}`,
    );
    return device.saveWrite(store, write, hasPhoto);
  }

  private async setTrialOver(isTrialOver: boolean): Promise<void> {
    this.isTrialOver = isTrialOver;
    await this.environment.api.setClock(
      new Date(Date.now() + (isTrialOver ? PAST_TRIAL_MS : 0)),
    );
  }

  /** Ends every fault, and waits until each device has sent its queue and reached the server's version. */
  private async recoverDevices(): Promise<void> {
    await this.setTrialOver(false);
    for (const device of this.devices) {
      await device.network.waitForDeliveries();
      device.setOnline(true);
      device.enterForeground();
    }
    await this.waitUntil(async () => {
      for (const device of this.devices) {
        const store = await device.openHome();
        const hasSynced = await store.replica.syncRows().then(
          () => true,
          () => false,
        );
        if (!hasSynced || store.snapshot.get().queue.pendingCount > 0)
          return false;
      }
      return true;
    });
    await Promise.all(
      this.devices.map((device) => device.network.waitForDeliveries()),
    );
  }

  private async checkInvariants(): Promise<void> {
    const { api, home, ledger } = this.environment;
    const serverState = await api.fetchRows(this.users[0], home);
    assert.ok(
      !serverState.hasMore,
      'the home exceeds one sync page: lower --operations',
    );
    assertNoWriteAppliedTwice(ledger);

    const rejectedEntries: QueueEntry[] = [];
    for (const device of this.devices) {
      const store = await device.openHome();
      await this.waitUntil(
        () => store.replica.confirmed.version >= serverState.toVersion,
      );
      assertEqualsServer(device.name, store.snapshot.get(), serverState);

      await Promise.all([store.replica.saveCache(), store.queue.saveEntries()]);
      device.setOnline(false);
      device.process.simulateCrash();
      const reopened = await device.openHome();
      assertEqualsServer(
        `${device.name} after an offline restart`,
        reopened.snapshot.get(),
        serverState,
      );
      assertNetsSumToZero(device.name, reopened.snapshot.get());
      assert.deepEqual(device.reportedErrors, []);
      rejectedEntries.push(
        ...reopened.queue.entries
          .get()
          .filter((entry) => entry.stage === 'rejected'),
      );
    }
    assertNoWriteLost(ledger, rejectedEntries);
    assertCreatedRowsExist(ledger, serverState);
    assertAppliedInOrder(ledger);
    assertPhotosAttached(ledger, serverState);
  }

  private async waitUntil(
    isDone: () => boolean | Promise<boolean>,
  ): Promise<void> {
    const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
    while (!(await isDone())) {
      assert.ok(
        Date.now() < deadline,
        `the devices did not settle in ${RECOVERY_TIMEOUT_MS} ms`,
      );
      await setTimeout(RECOVERY_POLL_INTERVAL_MS);
    }
  }
}
