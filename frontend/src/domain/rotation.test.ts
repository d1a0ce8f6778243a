import vectors from '../../../testdata/rotation.json';
import {
  findAvailableIndex,
  getNextTurn,
  projectTurns,
  type ChoreSchedule,
} from './rotation';

const SCHEDULE: ChoreSchedule = {
  recurrence: { rule: 'weekly', interval: 1, anchorDay: 4 },
  rotation: ['A', 'B', 'C'],
};
const FIRST_TURN = { dueAt: '2027-01-04', rotationIndex: 0, assigneeId: 'A' };

describe('findAvailableIndex', () => {
  it.each(vectors.firstAvailable)('$name', (vector) => {
    const { rotation, startIndex, date } = vector;
    const absences = vector.absences.map(({ userId, startOn, endOn }) => ({
      userId,
      startDate: startOn,
      endDate: endOn,
    }));

    expect(findAvailableIndex(rotation, startIndex, date, absences)).toBe(
      vector.expectedIndex,
    );
  });
});

describe('getNextTurn', () => {
  it('wraps from the last member to the first', () => {
    const turn = { dueAt: '2027-01-04', rotationIndex: 2, assigneeId: 'C' };

    expect(getNextTurn(turn, SCHEDULE, [])).toEqual({
      dueAt: '2027-01-11',
      rotationIndex: 0,
      assigneeId: 'A',
    });
  });

  it('passes over a member who is absent on the next due date', () => {
    const absence = {
      userId: 'B',
      startDate: '2027-01-11',
      endDate: '2027-01-11',
    };

    expect(getNextTurn(FIRST_TURN, SCHEDULE, [absence]).assigneeId).toBe('C');
  });

  it('keeps the assignee of a chore without a rotation', () => {
    const schedule = { ...SCHEDULE, rotation: [] };

    expect(getNextTurn(FIRST_TURN, schedule, []).assigneeId).toBe('A');
  });
});

describe('projectTurns', () => {
  it('stops at the turn count', () => {
    const turns = projectTurns(FIRST_TURN, SCHEDULE, [], { turnCount: 4 });

    expect(turns.map((turn) => turn.assigneeId)).toEqual(['A', 'B', 'C', 'A']);
  });

  it('stops at the last date', () => {
    const turns = projectTurns(FIRST_TURN, SCHEDULE, [], {
      lastDate: '2027-01-11',
    });

    expect(turns.map((turn) => turn.dueAt)).toEqual([
      '2027-01-04',
      '2027-01-11',
    ]);
  });
});
