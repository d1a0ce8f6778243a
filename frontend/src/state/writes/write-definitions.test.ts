import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildAbsence,
  buildChore,
  buildCompletion,
  buildExpense,
  buildItem,
  buildMember,
  buildMembers,
  buildSeries,
  CARA,
  NOW,
  TODAY,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';
import type { Write } from './write';

const CHORE = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN, CARA] });
const COMPLETION_ID = randomUUID();
const COMPLETE: Write = {
  type: 'completeChore',
  choreId: CHORE.id,
  body: { id: COMPLETION_ID, dueAt: TODAY },
};
const UNDO: Write = {
  type: 'undoChoreCompletion',
  choreId: CHORE.id,
  id: COMPLETION_ID,
};
const ADVANCED_CHORE = {
  ...CHORE,
  dueAt: '2027-01-18',
  rotationIndex: 1,
  assigneeId: BEN,
};
const BENS_COMPLETION = buildCompletion({ choreId: CHORE.id, doneBy: BEN });

describe('completeChore', () => {
  it('advances the date and the rotation', async () => {
    const device = await createTestDevice({ chores: [CHORE] });

    await device.enqueue(COMPLETE);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
  });

  it('passes over a member who is absent on the next date', async () => {
    const device = await createTestDevice({
      chores: [CHORE],
      absences: [buildAbsence({ userId: BEN, endDate: '2027-01-18' })],
    });

    await device.enqueue(COMPLETE);

    expect(device.getRows('chores')).toMatchObject([{ assigneeId: CARA }]);
  });

  it('adds only a history row when another member completed the occurrence', async () => {
    const device = await createTestDevice({
      chores: [ADVANCED_CHORE],
      choreCompletions: [BENS_COMPLETION],
    });

    await device.enqueue(COMPLETE);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
    expect(device.getRows('choreCompletions')).toHaveLength(2);
  });

  it('completes a one-time chore', async () => {
    const device = await createTestDevice({
      chores: [{ ...CHORE, repeatRule: 'none' }],
    });

    await device.enqueue(COMPLETE);

    expect(device.getRows('chores')).toMatchObject([
      { status: 'completed', dueAt: TODAY },
    ]);
  });
});

describe('undoChoreCompletion', () => {
  it('restores the date and the turn', async () => {
    const device = await createTestDevice({ chores: [CHORE] });

    await device.enqueue(COMPLETE, UNDO);

    expect(device.getRows('chores')).toEqual([CHORE]);
  });

  it('leaves the chore while another completion of the occurrence remains', async () => {
    const device = await createTestDevice({
      chores: [ADVANCED_CHORE],
      choreCompletions: [BENS_COMPLETION],
    });

    await device.enqueue(COMPLETE, UNDO);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
  });
});

it('skips an overdue chore to its first date from today on, with the same assignee', async () => {
  const device = await createTestDevice({ chores: [CHORE] });

  await device.enqueue({
    type: 'skipChore',
    id: CHORE.id,
    body: { dueAt: TODAY, today: '2027-01-20' },
  });

  expect(device.getRows('chores')).toEqual([{ ...CHORE, dueAt: '2027-01-25' }]);
});

it('gives the turn of a member who has left to the next in a new rotation', async () => {
  const device = await createTestDevice({
    chores: [CHORE],
    members: [...buildMembers(), buildMember({ userId: BEN, leftAt: NOW })],
  });

  await device.enqueue({
    type: 'updateChore',
    id: CHORE.id,
    body: { rotation: [ANA, BEN, CARA], rotationIndex: 1 },
  });

  expect(device.getRows('chores')).toMatchObject([
    { rotation: [ANA, CARA], assigneeId: CARA },
  ]);
});

it('passes on a turn that falls in a new absence', async () => {
  const device = await createTestDevice({ chores: [CHORE] });

  await device.enqueue({
    type: 'createAbsence',
    body: { id: randomUUID(), userId: ANA, startDate: TODAY, endDate: TODAY },
  });

  expect(device.getRows('chores')).toMatchObject([{ assigneeId: BEN }]);
});

it('does not untick a purchase other than the one that the user saw', async () => {
  const item = buildItem({ status: 'purchased', purchaseId: randomUUID() });
  const device = await createTestDevice({ shoppingItems: [item] });

  await device.enqueue({
    type: 'setShoppingItemStatus',
    id: item.id,
    body: { status: 'pending', purchaseId: randomUUID() },
  });

  expect(device.getRows('shoppingItems')).toEqual([item]);
});

it('does not edit a deleted row', async () => {
  const item = buildItem({ deletedAt: NOW });
  const device = await createTestDevice({ shoppingItems: [item] });

  await device.enqueue({
    type: 'updateShoppingItem',
    id: item.id,
    body: { name: 'Rice' },
  });

  expect(device.getRows('shoppingItems')).toEqual([item]);
});

it('keeps the anchor day when only the time of day changes', async () => {
  const chore = buildChore({
    repeatRule: 'monthly',
    dueAt: '2027-02-28',
    anchorDay: 31,
  });
  const device = await createTestDevice({ chores: [chore] });

  await device.enqueue({
    type: 'updateChore',
    id: chore.id,
    body: { dueAt: '2027-02-28T18:00' },
  });

  expect(device.getRows('chores')).toMatchObject([{ anchorDay: 31 }]);
});

describe('updateExpense', () => {
  it('records who edited the expense', async () => {
    const expense = buildExpense();
    const device = await createTestDevice({ expenses: [expense] });

    await device.enqueue({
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

    await device.enqueue({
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

  await device.enqueue({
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

  await device.enqueue({
    type: 'updateExpenseSeries',
    id: series.id,
    body: { payerId: BEN },
  });

  expect(device.getRows('expenseSeries')).toMatchObject([{ status: 'active' }]);
});
