import type { Expense, ExpenseRepeatRule, ExpenseSeries } from '@/api/types';
import { addCalendarDays, getDayOfMonth, toPlainDate } from '@/domain/dates';
import { getFirstOccurrenceFrom, getNextOccurrence } from '@/domain/recurrence';

import type { HomeDraft } from '../rows/home-draft';
import {
  createParams,
  type WriteContext,
  type WriteDefinition,
} from './write-definition';

export const updateExpenseSeries: WriteDefinition<'updateExpenseSeries'> = {
  getRows: ({ id }) => [{ collection: 'expenseSeries', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/expense-series/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }, context) {
    draft.updateRow('expenseSeries', id, (series) => {
      const updated = { ...series, ...body };
      if (
        updated.nextRunOn !== series.nextRunOn ||
        updated.repeatRule !== series.repeatRule
      ) {
        updated.anchorDay = getDayOfMonth(updated.nextRunOn);
      }
      return scheduleSeries(draft, updated, context);
    });
  },
};

/** Makes the expense with `expenseId` the first of a series, unless it belongs to one. */
export function startSeries(
  draft: HomeDraft,
  expenseId: string,
  repeatRule: ExpenseRepeatRule | undefined,
  context: WriteContext,
): void {
  if (repeatRule === undefined || repeatRule === 'none') return;
  draft.updateRow('expenses', expenseId, (expense) => {
    if (expense.seriesId !== null) return {};
    const series = createSeries(expense, repeatRule, context);
    draft.insertRow('expenseSeries', scheduleSeries(draft, series, context));
    return { seriesId: series.id };
  });
}

function createSeries(
  {
    id,
    title,
    amountMinor,
    payerId,
    category,
    splitMode,
    shares,
    date,
  }: Expense,
  repeatRule: ExpenseSeries['repeatRule'],
  { userId, createdAt }: WriteContext,
): ExpenseSeries {
  const anchorDay = getDayOfMonth(date);
  return {
    id,
    title,
    amountMinor,
    payerId,
    category,
    splitMode,
    shares,
    repeatRule,
    anchorDay,
    nextRunOn: getNextOccurrence(date, {
      rule: repeatRule,
      interval: 1,
      anchorDay,
    }),
    status: 'active',
    createdBy: userId,
    createdAt,
    deletedAt: null,
  };
}

/**
 * Sets the status and moves `nextRunOn` past the copies that are due. The copies themselves
 * appear once the server has created them.
 */
function scheduleSeries(
  draft: HomeDraft,
  series: ExpenseSeries,
  { createdAt }: WriteContext,
): ExpenseSeries {
  const userIds = [
    series.payerId,
    ...series.shares.map((share) => share.userId),
  ];
  if (!userIds.every((userId) => draft.isCurrentMember(userId))) {
    return { ...series, status: 'paused' };
  }
  const nextRunOn = getFirstOccurrenceFrom(
    series.nextRunOn,
    { rule: series.repeatRule, interval: 1, anchorDay: series.anchorDay },
    addCalendarDays(toPlainDate(new Date(createdAt)), 1),
  );
  return { ...series, status: 'active', nextRunOn };
}
