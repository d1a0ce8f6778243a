import {
  BEN,
  buildExpense,
  buildMembers,
  buildSettlement,
} from '../../../../test/state/builders';

import { createSearchIndex } from './search-index';

const { createMatcher } = createSearchIndex(buildMembers(), 'EUR');
const expense = buildExpense({
  title: 'Café visit',
  amountMinor: 130840,
  payerId: BEN,
});

describe('createMatcher', () => {
  it.each([
    ['an empty query', ' '],
    ['words in any order, case and accents', ' VISIT  cafe '],
    ['the payer’s name', 'ben'],
    ['an amount with a symbol and a decimal comma', '€1308,40'],
    ['an amount with a grouping comma', '€1,308.40'],
    ['an amount with a grouping point', '1.308,40'],
  ])('matches an expense by %s', (_description, query) => {
    expect(createMatcher(query)(expense)).toBe(true);
  });

  it.each([
    ['one word that it lacks', 'cafe rent'],
    ['its digits with another decimal position', '13.08'],
  ])('rejects an expense for %s', (_description, query) => {
    expect(createMatcher(query)(expense)).toBe(false);
  });

  it('matches an amount with three decimals', () => {
    const dinarIndex = createSearchIndex(buildMembers(), 'KWD');

    expect(dinarIndex.createMatcher('130.840')(expense)).toBe(true);
  });

  it('matches a settlement by the names of both parties', () => {
    expect(createMatcher('ben ana')(buildSettlement())).toBe(true);
  });

  it('matches an edited row by its new title', () => {
    const isMatch = createMatcher('picnic');
    isMatch(expense);

    expect(isMatch({ ...expense, title: 'Picnic' })).toBe(true);
  });
});
