import fc from 'fast-check';

import vectors from '../../../testdata/equal-split.json';
import { LIMITS } from './limits';
import {
  splitByWeights,
  splitEqually,
  splitRestEqually,
  sumShares,
  type Share,
  type ShareWeight,
} from './split';

const amountArbitrary = fc.integer({ min: 1, max: LIMITS.amountMinor });

function createUserIds(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `user-${index}`);
}

function createWeights(weights: number[]): ShareWeight[] {
  return weights.map((weight, index) => ({ userId: `user-${index}`, weight }));
}

function getAmounts(shares: Share[]): number[] {
  return shares.map((share) => share.shareMinor);
}

describe('splitEqually', () => {
  it.each(vectors)('$name', (vector) => {
    const userIds = createUserIds(vector.participantCount);

    expect(getAmounts(splitEqually(vector.amountMinor, userIds))).toEqual(
      vector.expectedShares,
    );
  });

  it('returns shares that sum to the amount', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.integer({ min: 1, max: LIMITS.membersPerHome }),
        (amount, count) =>
          sumShares(splitEqually(amount, createUserIds(count))) === amount,
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('splitByWeights', () => {
  it.each([
    ['splits in proportion', 1000, [60, 40], [600, 400]],
    ['rounds the largest remainder up', 100, [1, 2], [33, 67]],
    ['breaks ties by join order', 200, [1, 1, 1], [67, 67, 66]],
    ['gives nothing for a zero weight', 101, [0, 1, 1], [0, 51, 50]],
    ['gives nothing when every weight is zero', 100, [0, 0], [0, 0]],
  ])('%s', (_name, amount, weights, expected) => {
    expect(getAmounts(splitByWeights(amount, createWeights(weights)))).toEqual(
      expected,
    );
  });

  it('returns shares that sum to the amount', () => {
    fc.assert(
      fc.property(
        amountArbitrary,
        fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1 }),
        (amount, weights) =>
          sumShares(splitByWeights(amount, createWeights(weights))) === amount,
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('splitRestEqually', () => {
  const entries = [
    { userId: 'A', shareMinor: null },
    { userId: 'B', shareMinor: 2000 },
    { userId: 'C', shareMinor: null },
  ];

  it('fills only the empty shares', () => {
    expect(getAmounts(splitRestEqually(5001, entries))).toEqual([
      1501, 2000, 1500,
    ]);
  });

  it('fills in zero when the entered shares exceed the amount', () => {
    expect(getAmounts(splitRestEqually(1000, entries))).toEqual([0, 2000, 0]);
  });
});
