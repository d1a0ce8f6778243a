import type { ChoreCompletion } from '@/api/types';

import {
  ANA,
  BEN,
  buildCompletion,
  CARA,
  TODAY,
} from '../../../test/state/builders';
import {
  suggestAssignee,
  summarizeWorkload,
  sumPointsByMember,
} from './workload';

function sumPoints(completions: ChoreCompletion[]): Record<string, number> {
  const summary = summarizeWorkload(completions, TODAY);
  return Object.fromEntries(sumPointsByMember(summary));
}

describe('summarizeWorkload', () => {
  it('covers this month and the three before it', () => {
    const months = summarizeWorkload([], '2027-03-31').map(
      ({ month }) => month,
    );

    expect(months).toEqual(['2027-03', '2027-02', '2027-01', '2026-12']);
  });

  it('drops a completion from before the first month', () => {
    const doneAt = new Date('2026-09-30T23:59').toISOString();

    expect(sumPoints([buildCompletion({ doneAt })])).toEqual({});
  });

  it('credits the difficulty to the member who did the chore', () => {
    const completions = [
      buildCompletion({ doneBy: BEN, assigneeId: ANA, difficulty: 3 }),
      buildCompletion({ doneBy: BEN, difficulty: 2 }),
    ];

    expect(sumPoints(completions)).toEqual({ [BEN]: 5 });
  });

  it('counts an occurrence once for each member who completed it', () => {
    const first = buildCompletion({ doneBy: ANA, difficulty: 2 });
    const completions = [
      first,
      { ...first, id: 'repeated' },
      { ...first, id: 'other', doneBy: BEN },
    ];

    expect(sumPoints(completions)).toEqual({ [ANA]: 2, [BEN]: 2 });
  });
});

describe('suggestAssignee', () => {
  it('returns the first candidate with the fewest points', () => {
    expect(suggestAssignee([ANA, BEN, CARA], new Map([[ANA, 3]]))).toBe(BEN);
  });

  it('returns null when all candidates have the same points', () => {
    expect(suggestAssignee([ANA, BEN], new Map([[CARA, 3]]))).toBeNull();
  });
});
