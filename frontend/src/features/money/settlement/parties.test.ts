import { proposeParties, selectParty, suggestAmount } from './parties';

describe('selectParty', () => {
  const parties = { fromUserId: 'a', toUserId: 'b' };

  it('replaces only the chosen side', () => {
    expect(selectParty(parties, 'fromUserId', 'c')).toEqual({
      fromUserId: 'c',
      toUserId: 'b',
    });
  });

  it('swaps the sides when the other party is chosen', () => {
    expect(selectParty(parties, 'toUserId', 'a')).toEqual({
      fromUserId: 'b',
      toUserId: 'a',
    });
  });

  it('moves a required user to the other side', () => {
    expect(selectParty(parties, 'fromUserId', 'c', 'a')).toEqual({
      fromUserId: 'c',
      toUserId: 'a',
    });
  });
});

describe('proposeParties', () => {
  it('picks the largest debt that involves the user', () => {
    const debts = [
      { fromUserId: 'b', toUserId: 'c', amountMinor: 900 },
      { fromUserId: 'b', toUserId: 'a', amountMinor: 100 },
      { fromUserId: 'd', toUserId: 'a', amountMinor: 200 },
    ];

    expect(proposeParties(debts, 'a', ['a', 'b', 'c', 'd'])).toEqual({
      fromUserId: 'd',
      toUserId: 'a',
    });
  });

  it('proposes nobody to the only member', () => {
    expect(proposeParties([], 'a', ['a'])).toBeUndefined();
  });
});

describe('suggestAmount', () => {
  function getNetBalance(userId: string): number {
    return userId === 'debtor' ? -700 : 500;
  }

  it('stops at the smaller balance for a pair without a simplified debt', () => {
    const parties = { fromUserId: 'debtor', toUserId: 'creditor' };

    expect(suggestAmount(parties, [], getNetBalance)).toBe(500);
  });

  it('is zero when a creditor pays', () => {
    const parties = { fromUserId: 'creditor', toUserId: 'debtor' };

    expect(suggestAmount(parties, [], getNetBalance)).toBe(0);
  });
});
