import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildExpense,
  buildItem,
  buildMember,
  buildMembers,
  CARA,
  NOW,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';

const MILK = buildItem();

it('keeps the identity of a table with a queued write when another table changes', async () => {
  const expense = buildExpense();
  const device = await createTestDevice({ expenses: [expense] });
  await device.enqueueWrites({
    type: 'updateExpense',
    id: expense.id,
    body: { payerId: BEN },
  });
  const before = device.store.snapshot.get();

  device.server.commitRows({ shoppingItems: [MILK] });

  const after = device.store.snapshot.get();
  expect(after.tables.expenses).toBe(before.tables.expenses);
  expect(after.balances).toBe(before.balances);
});

it('keeps the identity of a queued row when another row changes', async () => {
  const device = await createTestDevice({ shoppingItems: [MILK] });
  await device.enqueueWrites({
    type: 'createShoppingItem',
    body: { id: randomUUID(), name: 'Rice' },
  });
  const rice = device.getRows('shoppingItems')[1];

  await device.enqueueWrites({
    type: 'updateShoppingItem',
    id: MILK.id,
    body: { urgent: true },
  });

  expect(device.getRows('shoppingItems')[1]).toBe(rice);
});

it('includes a queued settlement in the debts', async () => {
  const device = await createTestDevice({ expenses: [buildExpense()] });

  await device.enqueueWrites({
    type: 'createSettlement',
    body: {
      id: randomUUID(),
      fromUserId: BEN,
      toUserId: ANA,
      amountMinor: 1000,
    },
  });

  expect(device.store.snapshot.get().balances.debts).toEqual([
    { fromUserId: CARA, toUserId: ANA, amountMinor: 1000 },
  ]);
});

it("keeps a member's color when an earlier member leaves", async () => {
  const device = await createTestDevice();

  device.server.commitRows({
    members: [buildMember({ userId: BEN, leftAt: NOW })],
  });

  expect(device.store.snapshot.get().members.current).toMatchObject([
    { userId: ANA, colorIndex: 0 },
    { userId: CARA, colorIndex: 2 },
  ]);
});

it('lets a member who is not an admin edit only their own rows', async () => {
  const device = await createTestDevice({
    members: buildMembers().map((member) => ({ ...member, role: 'member' })),
  });

  expect([ANA, BEN].map(device.store.snapshot.get().members.canEdit)).toEqual([
    true,
    false,
  ]);
});
