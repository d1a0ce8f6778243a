import { buildChore } from '../../../test/state/builders';
import { groupChoresByDueDate } from './chore-groups';

const TUESDAY = '2027-01-12';
const MONDAY_FIRST = 1;
const SUNDAY_FIRST = 0;

describe('groupChoresByDueDate', () => {
  it.each([
    ['2027-01-11T23:59', 'overdue'],
    ['2027-01-12T00:00', 'today'],
    ['2027-01-17', 'thisWeek'],
    ['2027-01-18', 'nextWeek'],
    ['2027-01-24', 'nextWeek'],
    ['2027-01-25', 'later'],
  ])('puts a chore due %s in %s', (dueAt, expectedKey) => {
    const chores = [buildChore({ dueAt })];

    expect(groupChoresByDueDate(chores, TUESDAY, MONDAY_FIRST)).toEqual([
      { key: expectedKey, chores },
    ]);
  });

  it('starts the next week on the first weekday of the locale', () => {
    const chores = [buildChore({ dueAt: '2027-01-17' })];

    const [group] = groupChoresByDueDate(chores, TUESDAY, SUNDAY_FIRST);

    expect(group?.key).toBe('nextWeek');
  });

  it('sorts a group by due date', () => {
    const friday = buildChore({ dueAt: '2027-01-15' });
    const thursday = buildChore({ dueAt: '2027-01-14T18:00' });

    const [group] = groupChoresByDueDate(
      [friday, thursday],
      TUESDAY,
      MONDAY_FIRST,
    );

    expect(group?.chores).toEqual([thursday, friday]);
  });
});
