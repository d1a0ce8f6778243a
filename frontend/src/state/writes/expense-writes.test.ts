import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildExpense,
  buildSeries,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';

describe('updateExpense', () => {
  it('records who edited the expense', async () => {
    const expense = buildExpense();
    const device = await createTestDevice({ expenses: [expense] });

    await device.enqueueWrites({
      type: 'updateExpense',
      id: expense.id,
      body: { title: 'Pizza' },
    });

    expect(device.getRows('expenses')).toMatchObject([{ updatedBy: ANA }]);
  });

  it('attaches a receipt without recording an editor', async () => {
    const expense = buildExpense({ receiptPending: true });
    const device = await createTestDevice({ expenses: [expense] });
    const receiptRef = randomUUID();

    await device.enqueueWrites({
      type: 'updateExpense',
      id: expense.id,
      body: { receiptRef },
    });

    expect(device.getRows('expenses')).toEqual([
      { ...expense, receiptRef, receiptPending: false },
    ]);
  });
});

it('starts a series with the anchor day of the expense', async () => {
  const expense = buildExpense({ date: '2027-01-31' });
  const device = await createTestDevice({ expenses: [expense] });

  await device.enqueueWrites({
    type: 'updateExpense',
    id: expense.id,
    body: { repeatRule: 'monthly' },
  });

  expect(device.getRows('expenseSeries')).toMatchObject([
    { id: expense.id, anchorDay: 31, nextRunOn: '2027-02-28' },
  ]);
});

it('resumes a paused series once its payer is a current member', async () => {
  const series = buildSeries({ status: 'paused', payerId: randomUUID() });
  const device = await createTestDevice({ expenseSeries: [series] });

  await device.enqueueWrites({
    type: 'updateExpenseSeries',
    id: series.id,
    body: { payerId: BEN },
  });

  expect(device.getRows('expenseSeries')).toMatchObject([{ status: 'active' }]);
});
