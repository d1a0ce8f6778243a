import {
  ANA,
  BEN,
  buildExpense,
  buildMembers,
  buildSettlement,
  NOW,
} from '../../../../test/state/builders';

import { EMPTY_FILTER, filterFeed, type FeedFilter } from './feed-filter';
import { groupByMonth } from './feed-months';
import { createSearchIndex } from './search-index';

const months = groupByMonth([
  buildSettlement({ id: 'payment', fromUserId: BEN, toUserId: ANA }),
  buildExpense({ id: 'cafe', title: 'Café visit', category: 'other' }),
  buildExpense({ id: 'deleted', deletedAt: NOW }),
  buildExpense({
    id: 'rent',
    title: 'Rent',
    category: 'rent',
    payerId: BEN,
    date: '2026-12-01',
  }),
]);
const searchIndex = createSearchIndex(buildMembers(), 'EUR');

describe('filterFeed', () => {
  it.each<[Partial<FeedFilter>, string[]]>([
    [{}, ['payment', 'cafe', 'deleted', 'rent']],
    [{ query: 'cafe' }, ['cafe']],
    [{ kind: 'expense' }, ['cafe', 'rent']],
    [{ kind: 'settlement' }, ['payment']],
    [{ kind: 'deleted' }, ['deleted']],
    [{ category: 'rent' }, ['rent']],
    [{ payerId: BEN }, ['payment', 'rent']],
    [{ payerId: BEN, month: '2026-12' }, ['rent']],
  ])('selects by %j', (fields, expectedIds) => {
    const filter = { ...EMPTY_FILTER, ...fields };

    const matches = filterFeed(months, filter, searchIndex);

    expect(matches.flatMap(({ rows }) => rows.map(({ id }) => id))).toEqual(
      expectedIds,
    );
  });

  it('omits a month without matches', () => {
    const filter = { ...EMPTY_FILTER, query: 'rent' };

    expect(filterFeed(months, filter, searchIndex)).toMatchObject([
      { month: '2026-12' },
    ]);
  });
});
