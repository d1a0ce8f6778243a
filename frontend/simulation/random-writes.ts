import { randomUUID } from 'node:crypto';

import type { ChorePatch, EventInput, ExpenseInput } from '@/api/types';
import { addCalendarDays, toPlainDate } from '@/domain/dates';
import { splitByWeights, splitEqually } from '@/domain/split';
import type { HomeView } from '@/state/rows/home-view';
import { COLLECTIONS, type Collection, type Rows } from '@/state/rows/table';
import type {
  RestorableCollection,
  Write,
  WriteOf,
  WriteType,
} from '@/state/writes/write';

import type { Random } from './random';

/** The photo queue creates `attachCompletionPhoto`; a user creates every other type. */
type UserWriteType = Exclude<WriteType, 'attachCompletionPhoto'>;

/** Each generator returns undefined when the view has no row for its write. */
type Generators = {
  [Type in UserWriteType]: () => Omit<WriteOf<Type>, 'type'> | undefined;
};

const RESTORABLE_COLLECTIONS = COLLECTIONS.filter(
  (collection): collection is RestorableCollection =>
    collection !== 'choreCompletions',
);
/** Rows are picked among the first few, so that devices often change the same row. */
const CONTESTED_ROW_COUNT = 4;

/** Creates well-formed writes for the rows that a device shows. The user may lack the permission. */
export class WriteGenerator {
  private readonly userIds: string[];
  private readonly today = toPlainDate(new Date());

  constructor(
    private readonly random: Random,
    private readonly view: HomeView,
  ) {
    this.userIds = view.members.current.map((member) => member.userId);
  }

  createWrite(): Write {
    const generators = Object.entries(this.createGenerators());
    for (;;) {
      const [type, generateFields] = this.random.pickItem(generators) ?? [];
      const fields = generateFields?.();
      if (fields) return { type, ...fields } as Write;
    }
  }

  private createGenerators(): Generators {
    const { random, today } = this;
    const title = `Text ${random.getInteger(0, 1e6)}`;
    const id = randomUUID();
    const difficulty = random.getInteger(1, 3);
    const date = addCalendarDays(today, random.getInteger(-20, 20));
    const repeatRule = random.pickItem(['none', 'none', 'weekly', 'monthly']);
    const urgent = random.getBoolean();
    const userId = this.pickUserId();
    return {
      updateHome: () => ({
        body: random.pickFields([
          { name: title },
          { defaultSplit: [{ userId, weight: difficulty }] },
        ]),
      }),
      createChore: () => ({
        body: {
          id,
          title,
          difficulty,
          dueAt: date,
          repeatRule,
          photoRequired: random.getBoolean(0.2),
          ...this.createAssignment(),
        },
      }),
      updateChore: () =>
        this.mapRandomRow('chores', ({ id }) => ({
          id,
          body: random.pickFields([
            { title },
            { dueAt: `${date}T09:00` },
            { repeatRule },
            this.createAssignment(),
          ]),
        })),
      skipChore: () =>
        this.mapRandomRow('chores', ({ id, dueAt }) => ({
          id,
          body: { dueAt, today },
        })),
      completeChore: () =>
        this.mapRandomRow('chores', (chore) => ({
          choreId: chore.id,
          body: { id, dueAt: chore.dueAt },
        })),
      undoChoreCompletion: () =>
        this.mapRandomRow('choreCompletions', ({ id, choreId }) => ({
          id,
          choreId,
        })),
      createAbsence: () => ({
        body: {
          id,
          userId,
          startDate: date,
          endDate: addCalendarDays(date, 14),
        },
      }),
      createExpense: () => ({
        body: {
          id,
          title,
          date,
          repeatRule,
          payerId: userId,
          category: 'other',
          ...this.createSplit(),
        },
      }),
      updateExpense: () =>
        this.mapRandomRow('expenses', ({ id }) => ({
          id,
          body: random.pickFields([
            { title, date },
            { payerId: userId, repeatRule },
            this.createSplit(),
          ]),
        })),
      updateExpenseSeries: () =>
        this.mapRandomRow('expenseSeries', ({ id }) => ({
          id,
          body: random.pickFields([
            { title },
            { nextRunOn: addCalendarDays(date, 20) },
            this.createSplit(),
          ]),
        })),
      createSettlement: () => {
        const [fromUserId, toUserId] = random.pickSubset(this.userIds);
        if (!fromUserId || !toUserId) return undefined;
        return {
          body: {
            id,
            fromUserId,
            toUserId,
            amountMinor: random.getInteger(1, 10_000),
          },
        };
      },
      createShoppingItem: () => ({ body: { id, name: title, urgent } }),
      updateShoppingItem: () =>
        this.mapRandomRow('shoppingItems', ({ id }) => ({
          id,
          body: random.pickFields([{ name: title }, { urgent }]),
        })),
      setShoppingItemStatus: () =>
        this.mapRandomRow('shoppingItems', (item) => ({
          id: item.id,
          body: {
            status: item.purchaseId ? 'pending' : 'purchased',
            purchaseId: item.purchaseId ?? id,
          },
        })),
      createEvent: () => ({
        body: { id, title, type: 'event', ...this.createPeriod(date) },
      }),
      updateEvent: () =>
        this.mapRandomRow('events', ({ id }) => ({
          id,
          body: random.pickFields([{ title }, this.createPeriod(date)]),
        })),
      createAnnouncement: () => ({ body: { id, body: title } }),
      updateAnnouncement: () =>
        this.mapRandomRow('announcements', ({ id }) => ({
          id,
          body: random.pickFields([{ body: title }, { pinned: urgent }]),
        })),
      deleteRow: () => this.pickRestorableRow(false),
      restoreRow: () => this.pickRestorableRow(true),
    };
  }

  private mapRandomRow<C extends Collection, const Fields>(
    collection: C,
    createFields: (row: Rows[C]) => Fields,
    isDeleted = false,
  ): Fields | undefined {
    const rows = this.view.tables[collection].rows.filter(
      (row) => (row.deletedAt !== null) === isDeleted,
    );
    const row = this.random.pickItem(rows.slice(0, CONTESTED_ROW_COUNT));
    return row && createFields(row);
  }

  private pickRestorableRow(
    isDeleted: boolean,
  ): Omit<WriteOf<'deleteRow'>, 'type'> | undefined {
    const collection = this.random.pickItem(RESTORABLE_COLLECTIONS);
    return (
      collection &&
      this.mapRandomRow(collection, ({ id }) => ({ collection, id }), isDeleted)
    );
  }

  private pickUserId(): string {
    return this.random.pickItem(this.userIds) ?? this.view.members.myId;
  }

  private createAssignment(): ChorePatch {
    if (this.random.getBoolean(0.3)) return { assigneeId: this.pickUserId() };
    const rotation = this.random.pickSubset(this.userIds);
    return {
      rotation,
      rotationIndex: this.random.getInteger(0, rotation.length - 1),
    };
  }

  private createSplit(): Pick<
    ExpenseInput,
    'amountMinor' | 'splitMode' | 'shares'
  > {
    const amountMinor = this.random.getInteger(1, 100_000);
    const userIds = this.random.pickSubset(this.userIds);
    if (this.random.getBoolean()) {
      return {
        amountMinor,
        splitMode: 'equal',
        shares: splitEqually(amountMinor, userIds),
      };
    }
    const weights = userIds.map((userId) => ({
      userId,
      weight: this.random.getInteger(1, 9),
    }));
    return {
      amountMinor,
      splitMode: 'custom',
      shares: splitByWeights(amountMinor, weights),
    };
  }

  private createPeriod(
    date: string,
  ): Pick<EventInput, 'startAt' | 'endAt' | 'allDay'> {
    return {
      startAt: `${date}T18:00`,
      endAt: `${date}T20:00`,
      allDay: this.random.getBoolean(),
    };
  }
}
