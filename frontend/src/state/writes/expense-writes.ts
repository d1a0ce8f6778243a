import type { ExpensePatch } from '@/api/types';
import { isDeepEqual } from '@/domain/equality';

import { startSeries } from './expense-series-writes';
import {
  createParams,
  type RowReference,
  type WriteDefinition,
} from './write-definition';

export const createExpense: WriteDefinition<'createExpense'> = {
  getRows: ({ body }) => [
    { collection: 'expenses', id: body.id, isCreated: true },
    ...getCreatedSeries(body.id, body),
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/expenses', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body: { repeatRule, ...fields } }, context) {
    draft.insertRow('expenses', {
      receiptRef: null,
      receiptPending: false,
      ...fields,
      seriesId: null,
      createdBy: context.userId,
      createdAt: context.createdAt,
      updatedBy: null,
      updatedAt: null,
      deletedBy: null,
      deletedAt: null,
    });
    startSeries(draft, fields.id, repeatRule, context);
  },
};

export const updateExpense: WriteDefinition<'updateExpense'> = {
  getRows: ({ id, body }) => [
    { collection: 'expenses', id },
    ...getCreatedSeries(id, body),
  ],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/expenses/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }, context) {
    const { repeatRule, receiptRef, receiptPending, ...fields } = body;
    draft.updateRow('expenses', id, (expense) => {
      const updated = { ...expense, ...fields };
      // A receipt is no edit, because it is attached in a write of its own after the upload.
      if (!isDeepEqual(expense, updated)) {
        updated.updatedBy = context.userId;
        updated.updatedAt = context.createdAt;
      }
      if (receiptRef !== undefined) {
        updated.receiptRef = receiptRef;
        updated.receiptPending = false;
      }
      updated.receiptPending = receiptPending ?? updated.receiptPending;
      return updated;
    });
    startSeries(draft, id, repeatRule, context);
  },
};

function getCreatedSeries(
  expenseId: string,
  { repeatRule = 'none' }: ExpensePatch,
): RowReference[] {
  return repeatRule === 'none'
    ? []
    : [{ collection: 'expenseSeries', id: expenseId, isCreated: true }];
}
