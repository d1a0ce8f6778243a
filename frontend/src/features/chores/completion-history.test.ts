import { buildCompletion } from '../../../test/state/builders';
import {
  countDaysLate,
  groupByMonth,
  listUndoableIds,
} from './completion-history';

function toInstant(deviceTime: string): string {
  return new Date(deviceTime).toISOString();
}

describe('countDaysLate', () => {
  it.each([
    ['2027-01-09T12:00', 0],
    ['2027-01-11T23:59', 0],
    ['2027-01-13T00:01', 2],
  ])('counts a completion at %s as %i days late', (time, expectedCount) => {
    const completion = buildCompletion({
      dueAt: '2027-01-11T09:00',
      doneAt: toInstant(time),
    });

    expect(countDaysLate(completion)).toBe(expectedCount);
  });
});

describe('groupByMonth', () => {
  it('starts a month at midnight on the device', () => {
    const january = buildCompletion({ doneAt: toInstant('2027-01-01T00:00') });
    const december = buildCompletion({ doneAt: toInstant('2026-12-31T23:59') });

    expect(groupByMonth([january, december])).toEqual([
      { month: '2027-01', completions: [january] },
      { month: '2026-12', completions: [december] },
    ]);
  });
});

describe('listUndoableIds', () => {
  const latest = buildCompletion({ dueAt: '2027-01-11' });
  const earlier = buildCompletion({ dueAt: '2027-01-04' });

  it('omits the completion of an earlier occurrence', () => {
    expect(listUndoableIds([latest, earlier])).toEqual([latest.id]);
  });

  it('includes both completions of the latest occurrence', () => {
    const duplicate = buildCompletion({ dueAt: latest.dueAt });

    expect(listUndoableIds([duplicate, latest, earlier])).toEqual([
      duplicate.id,
      latest.id,
    ]);
  });

  it('looks past a completion that did not advance the chore', () => {
    const stale = buildCompletion({ dueAt: '2026-12-28', advanced: false });

    expect(listUndoableIds([stale, latest, earlier])).toEqual([
      stale.id,
      latest.id,
    ]);
  });
});
