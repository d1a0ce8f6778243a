import { randomUUID } from 'node:crypto';

import { buildItem, NOW } from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';

it('does not untick a purchase other than the one that the user saw', async () => {
  const item = buildItem({ status: 'purchased', purchaseId: randomUUID() });
  const device = await createTestDevice({ shoppingItems: [item] });

  await device.enqueueWrites({
    type: 'setShoppingItemStatus',
    id: item.id,
    body: { status: 'pending', purchaseId: randomUUID() },
  });

  expect(device.getRows('shoppingItems')).toEqual([item]);
});

it('does not edit a deleted row', async () => {
  const item = buildItem({ deletedAt: NOW });
  const device = await createTestDevice({ shoppingItems: [item] });

  await device.enqueueWrites({
    type: 'updateShoppingItem',
    id: item.id,
    body: { name: 'Rice' },
  });

  expect(device.getRows('shoppingItems')).toEqual([item]);
});
