import type {
  AbsenceInput,
  AnnouncementInput,
  AnnouncementPatch,
  ChoreInput,
  ChorePatch,
  ChoreSkipInput,
  EventInput,
  EventPatch,
  ExpenseInput,
  ExpensePatch,
  ExpenseSeriesPatch,
  HomePatch,
  SettlementInput,
  ShoppingItemInput,
  ShoppingItemPatch,
} from '@/api/types';

import type { Collection } from '../rows/table';

/** A completion is undone, not deleted, and cannot be restored. */
export type RestorableCollection = Exclude<Collection, 'choreCompletions'>;

/**
 * A change to a home that works offline. `id` is the id of an existing row. Writes are stored as
 * JSON, so a change to an existing variant needs a new `QUEUE_FORMAT_VERSION`.
 */
export type Write =
  | { type: 'updateHome'; body: HomePatch }
  | { type: 'createChore'; body: ChoreInput }
  | { type: 'updateChore'; id: string; body: ChorePatch }
  | { type: 'skipChore'; id: string; body: ChoreSkipInput }
  | {
      type: 'completeChore';
      choreId: string;
      body: { id: string; dueAt: string; photoPending?: boolean };
    }
  | { type: 'undoChoreCompletion'; choreId: string; id: string }
  | {
      type: 'attachCompletionPhoto';
      choreId: string;
      id: string;
      photoRef: string;
    }
  | { type: 'createAbsence'; body: AbsenceInput }
  | { type: 'createExpense'; body: ExpenseInput }
  | { type: 'updateExpense'; id: string; body: ExpensePatch }
  | { type: 'updateExpenseSeries'; id: string; body: ExpenseSeriesPatch }
  | { type: 'createSettlement'; body: Omit<SettlementInput, 'at'> }
  | { type: 'createShoppingItem'; body: ShoppingItemInput }
  | {
      type: 'updateShoppingItem';
      id: string;
      body: Omit<ShoppingItemPatch, 'status' | 'purchaseId'>;
    }
  | {
      type: 'setShoppingItemStatus';
      id: string;
      /** `purchaseId` is new for purchased, and is the row's current one for pending. */
      body: Required<Pick<ShoppingItemPatch, 'status' | 'purchaseId'>>;
    }
  | { type: 'createEvent'; body: EventInput }
  | { type: 'updateEvent'; id: string; body: EventPatch }
  | { type: 'createAnnouncement'; body: AnnouncementInput }
  | { type: 'updateAnnouncement'; id: string; body: AnnouncementPatch }
  | { type: 'deleteRow'; collection: RestorableCollection; id: string }
  | { type: 'restoreRow'; collection: RestorableCollection; id: string };

export type WriteType = Write['type'];
export type WriteOf<Type extends WriteType> = Extract<Write, { type: Type }>;
