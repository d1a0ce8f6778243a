import type { HomeDraft } from '../rows/home-draft';
import { passTurnsDuring } from './absence-writes';
import type { RestorableCollection, WriteOf } from './write';
import {
  createParams,
  type WriteContext,
  type WriteDefinition,
} from './write-definition';

const ROW_PATHS = {
  chores: '/homes/{homeId}/chores/{id}',
  absences: '/homes/{homeId}/absences/{id}',
  expenses: '/homes/{homeId}/expenses/{id}',
  expenseSeries: '/homes/{homeId}/expense-series/{id}',
  settlements: '/homes/{homeId}/settlements/{id}',
  shoppingItems: '/homes/{homeId}/shopping-items/{id}',
  events: '/homes/{homeId}/events/{id}',
  announcements: '/homes/{homeId}/announcements/{id}',
} as const satisfies Record<RestorableCollection, string>;

export const deleteRow: WriteDefinition<'deleteRow'> = {
  getRows: ({ collection, id }) => [{ collection, id }],
  sendRequest: ({ collection, id }, request) =>
    request.client.DELETE(ROW_PATHS[collection], {
      params: createParams(request, { id }),
    }),
  applyToDraft: setDeletion,
};

export const restoreRow: WriteDefinition<'restoreRow'> = {
  getRows: ({ collection, id }) => [{ collection, id }],
  sendRequest: ({ collection, id }, request) =>
    request.client.POST(`${ROW_PATHS[collection]}/restore`, {
      params: createParams(request, { id }),
    }),
  applyToDraft(draft, write, context) {
    const absence =
      write.collection === 'absences' && draft.findRow('absences', write.id);
    setDeletion(draft, write, context);
    if (absence && absence.deletedAt !== null) passTurnsDuring(draft, absence);
  },
};

function setDeletion(
  draft: HomeDraft,
  { type, collection, id }: WriteOf<'deleteRow' | 'restoreRow'>,
  { userId, createdAt }: WriteContext,
): void {
  const isDeleted = type === 'deleteRow';
  const row = draft.findRow(collection, id);
  if (!row || (row.deletedAt !== null) === isDeleted) return;
  draft.setRow(collection, {
    ...row,
    deletedAt: isDeleted ? createdAt : null,
    ...('deletedBy' in row && { deletedBy: isDeleted ? userId : null }),
  });
}
