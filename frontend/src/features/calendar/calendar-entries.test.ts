import {
  ANA,
  BEN,
  buildAbsence,
  buildChore,
  buildCompletion,
  buildEvent,
  TODAY,
} from '../../../test/state/builders';
import { listAgendaDays } from './agenda-days';
import {
  type CalendarRows,
  type EntriesByDate,
  groupEntriesByDate,
} from './calendar-entries';
import { getMonthRange } from './months';

function groupJanuary(rows: Partial<CalendarRows>): EntriesByDate {
  return groupEntriesByDate(
    { absences: [], events: [], chores: [], completions: [], ...rows },
    getMonthRange(TODAY),
    TODAY,
  );
}

function listDays(rows: Partial<CalendarRows>): number[] {
  return [...groupJanuary(rows).keys()].map((date) => Number(date.slice(8)));
}

describe('groupEntriesByDate', () => {
  it.each([
    ['2027-01-15', '2027-01-17', [15, 16, 17]],
    ['2027-01-15T22:00', '2027-01-16T02:00', [15, 16]],
    ['2027-01-15T22:00', '2027-01-16T00:00', [15]],
    ['2027-01-15T00:00', '2027-01-15T00:00', [15]],
    ['2026-12-30', '2027-01-02', [1, 2]],
    ['2027-01-31T10:00', '2100-12-31T10:00', [31]],
  ])('shows an event from %s to %s on %j', (startAt, endAt, expectedDays) => {
    expect(listDays({ events: [buildEvent({ startAt, endAt })] })).toEqual(
      expectedDays,
    );
  });

  it('lists an all-day event before a timed one', () => {
    const timed = buildEvent();
    const allDay = buildEvent({ allDay: true, startAt: TODAY, endAt: TODAY });

    expect(groupJanuary({ events: [timed, allDay] }).get(TODAY)).toMatchObject([
      { event: allDay },
      { event: timed },
    ]);
  });

  it('projects turns past an absent member', () => {
    const chore = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN] });
    const absence = buildAbsence({ userId: BEN, endDate: '2027-01-20' });

    const entries = groupJanuary({ chores: [chore], absences: [absence] });

    expect(entries.get('2027-01-18')?.at(-1)).toMatchObject({
      turn: { assigneeId: ANA },
    });
    expect(entries.get('2027-01-25')).toMatchObject([
      { turn: { assigneeId: BEN } },
    ]);
  });

  it('projects no past dates for an overdue chore', () => {
    const chore = buildChore({ dueAt: '2027-01-01', repeatRule: 'weekly' });

    expect(listDays({ chores: [chore] })).toEqual([1, 15, 22, 29]);
  });

  it('shows a completed chore only as its completion', () => {
    const chore = buildChore({ status: 'completed' });
    const completions = [buildCompletion({ choreId: chore.id })];

    expect(
      groupJanuary({ chores: [chore], completions }).get(TODAY),
    ).toMatchObject([{ kind: 'completion' }]);
  });
});

describe('listAgendaDays', () => {
  it('lists an absence only on its first day', () => {
    const absences = [
      buildAbsence({ startDate: '2027-01-18', endDate: '2027-01-24' }),
    ];

    expect(listAgendaDays(groupJanuary({ absences }), TODAY)).toMatchObject([
      { date: '2027-01-18' },
    ]);
  });
});
