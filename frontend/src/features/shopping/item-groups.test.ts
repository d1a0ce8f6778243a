import { buildItem } from '../../../test/state/builders';
import { groupPendingItems } from './item-groups';

describe('groupPendingItems', () => {
  it('puts urgent items of every category in the first group', () => {
    const penne = buildItem();
    const bleach = buildItem({ category: 'cleaning', urgent: true });
    const milk = buildItem({ urgent: true });

    expect(groupPendingItems([penne, bleach, milk])).toEqual([
      { key: 'urgent', items: [bleach, milk] },
      { key: 'groceries', items: [penne] },
    ]);
  });

  it('orders the categories independently of the items', () => {
    const groups = groupPendingItems([
      buildItem({ category: 'other' }),
      buildItem({ category: 'cleaning' }),
    ]);

    expect(groups.map(({ key }) => key)).toEqual(['cleaning', 'other']);
  });
});
