import { buildItem } from '../../../test/state/builders';
import { createDuplicatePatch } from './duplicate-patch';
import { parseQuickAdd } from './parse-quick-add';

describe('createDuplicatePatch', () => {
  it('takes a new quantity and urgent flag', () => {
    expect(
      createDuplicatePatch(buildItem(), parseQuickAdd('Milk x3 urgent')),
    ).toEqual({ quantity: '3', urgent: true });
  });

  it('keeps the fields that the added text omits', () => {
    const pendingItem = buildItem({ quantity: '2', urgent: true });

    expect(createDuplicatePatch(pendingItem, parseQuickAdd('Milk'))).toBeNull();
  });
});
