import type { ApiResult } from '@/api/api';
import type { ChangeSet } from '@/api/types';

import type { HomeDraft } from '../rows/home-draft';
import { createAbsence } from './absence-writes';
import { createAnnouncement, updateAnnouncement } from './announcement-writes';
import { createChore, skipChore, updateChore } from './chore-writes';
import {
  attachCompletionPhoto,
  completeChore,
  undoChoreCompletion,
} from './completion-writes';
import { deleteRow, restoreRow } from './deletion-writes';
import { createEvent, updateEvent } from './event-writes';
import { updateExpenseSeries } from './expense-series-writes';
import { createExpense, updateExpense } from './expense-writes';
import { updateHome } from './home-writes';
import { createSettlement } from './settlement-writes';
import {
  createShoppingItem,
  setShoppingItemStatus,
  updateShoppingItem,
} from './shopping-writes';
import type { Write, WriteType } from './write';
import type {
  RequestContext,
  RowReference,
  WriteContext,
  WriteDefinition,
} from './write-definition';

const DEFINITIONS: { [Type in WriteType]: WriteDefinition<Type> } = {
  updateHome,
  createChore,
  updateChore,
  skipChore,
  completeChore,
  undoChoreCompletion,
  attachCompletionPhoto,
  createAbsence,
  createExpense,
  updateExpense,
  updateExpenseSeries,
  createSettlement,
  createShoppingItem,
  updateShoppingItem,
  setShoppingItemStatus,
  createEvent,
  updateEvent,
  createAnnouncement,
  updateAnnouncement,
  deleteRow,
  restoreRow,
};

export function getWriteRows(write: Write): RowReference[] {
  return getDefinition(write).getRows(write);
}

export function sendWrite(
  write: Write,
  request: RequestContext,
): Promise<ApiResult<ChangeSet>> {
  return getDefinition(write).sendRequest(write, request);
}

export function applyWrite(
  draft: HomeDraft,
  write: Write,
  context: WriteContext,
): void {
  getDefinition(write).applyToDraft(draft, write, context);
}

// TypeScript cannot correlate `write` with the definition that its `type` selects.
function getDefinition(write: Write): WriteDefinition<WriteType> {
  return DEFINITIONS[write.type] as WriteDefinition<WriteType>;
}
