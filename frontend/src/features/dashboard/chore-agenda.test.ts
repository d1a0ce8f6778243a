import { ANA, BEN, buildChore, TODAY } from '../../../test/state/builders';
import { createChoreAgenda } from './chore-agenda';

describe('createChoreAgenda', () => {
  const overdue = buildChore({ dueAt: '2027-01-09', assigneeId: BEN });
  const tonight = buildChore({ dueAt: `${TODAY}T23:30`, assigneeId: ANA });
  const tomorrow = buildChore({ dueAt: '2027-01-12' });

  it("lists overdue chores before today's", () => {
    const agenda = createChoreAgenda([tomorrow, tonight, overdue], TODAY, ANA);

    expect(agenda.listedChores).toEqual([overdue, tonight]);
  });

  it('omits a completed chore', () => {
    const completed = buildChore({ dueAt: TODAY, status: 'completed' });

    expect(createChoreAgenda([completed], TODAY, ANA).listedChores).toEqual([]);
  });

  it("omits other members' chores before the user's own", () => {
    const chores = [...Array.from({ length: 6 }, () => overdue), tonight];

    expect(createChoreAgenda(chores, TODAY, ANA)).toMatchObject({
      listedChores: [overdue, overdue, overdue, overdue, tonight],
      omittedCount: 2,
    });
  });

  it('names the earliest chore after today', () => {
    const chores = [buildChore({ dueAt: '2027-02-01' }), tomorrow, tonight];

    expect(createChoreAgenda(chores, TODAY, ANA).nextChore).toBe(tomorrow);
  });
});
