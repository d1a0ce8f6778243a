import {
  ANA,
  BEN,
  buildExpense,
  buildSettlement,
  NOW,
} from '../../../../test/state/builders';

import { createFeedEntries } from './feed-entries';
import {
  createSearchIndex,
  EMPTY_FILTER,
  filterFeed,
  type FeedFilter,
} from './feed-filter';

const entries = createFeedEntries(
  [
    buildExpense({
      id: 'cafe',
      title: 'Café visit 12.40',
      category: 'other',
      date: '2027-01-03',
    }),
    buildExpense({ id: 'deleted', date: '2027-01-02', deletedAt: NOW }),
    buildExpense({
      id: 'rent',
      title: 'Rent',
      category: 'rent',
      payerId: BEN,
      date: '2026-12-01',
    }),
  ],
  [buildSettlement({ id: 'payment', fromUserId: BEN, toUserId: ANA })],
);
const searchIndex = createSearchIndex(entries, ({ kind, row }) =>
  kind === 'expense' ? row.title : '',
);

describe('filterFeed', () => {
  it.each<[Partial<FeedFilter>, string[]]>([
    [{}, ['payment', 'cafe', 'deleted', 'rent']],
    [{ query: ' VISIT  cafe ' }, ['cafe']],
    [{ query: '€12,40' }, ['cafe']],
    [{ query: 'cafe rent' }, []],
    [{ kind: 'expense' }, ['cafe', 'rent']],
    [{ kind: 'settlement' }, ['payment']],
    [{ kind: 'deleted' }, ['deleted']],
    [{ category: 'rent' }, ['rent']],
    [{ payerId: BEN }, ['payment', 'rent']],
    [{ payerId: BEN, month: '2026-12' }, ['rent']],
  ])('selects by %j', (filter, expectedIds) => {
    const matches = filterFeed(searchIndex, { ...EMPTY_FILTER, ...filter });

    expect(matches.map(({ row }) => row.id)).toEqual(expectedIds);
  });
});
