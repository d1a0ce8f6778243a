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
  send: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/expenses', {
      params: createParams(request, {}),
      body,
    }),
  apply(draft, { body: { repeatRule, ...fields } }, context) {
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
  send: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/expenses/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  apply(draft, { id, body: { repeatRule, ...fields } }, context) {
    draft.updateRow('expenses', id, (expense) => {
      const updated = { ...expense, ...fields };
      if ('receiptRef' in fields)
        updated.receiptPending = fields.receiptPending ?? false;
      if (isDeepEqual(expense, updated)) return {};
      return {
        ...updated,
        updatedBy: context.userId,
        updatedAt: context.createdAt,
      };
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
