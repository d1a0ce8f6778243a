import {
  ANA,
  BEN,
  buildAbsence,
  buildChore,
  buildEvent,
  HOME_ID,
  TODAY,
} from '../../../test/state/builders';
import {
  type PlannedReminder,
  planReminders,
  selectReminders,
} from './reminder-plan';

function createPlan(
  rows: Partial<Parameters<typeof planReminders>[0]>,
): PlannedReminder[] {
  return planReminders({
    homeId: HOME_ID,
    myId: ANA,
    today: TODAY,
    chores: [],
    absences: [],
    events: [],
    choreBody: 'Your turn',
    getMeetingBody: () => 'Starts soon',
    ...rows,
  });
}

function listTimes(plan: PlannedReminder[]): string[] {
  return plan.map(({ fireAt }) => fireAt);
}

describe('planReminders', () => {
  const rotatingChore = buildChore({
    repeatRule: 'weekly',
    repeatInterval: 2,
    rotation: [BEN, ANA],
    assigneeId: BEN,
  });

  it.each([
    ['2027-01-12', '2027-01-12T09:00'],
    ['2027-01-12T18:30', '2027-01-12T18:30'],
    ['2027-12-24', '2027-12-24T09:00'],
  ])('plans a chore due %s for %s', (dueAt, expectedTime) => {
    const plan = createPlan({ chores: [buildChore({ dueAt })] });

    expect(listTimes(plan)).toEqual([expectedTime]);
  });

  it('omits a completed chore', () => {
    const chores = [buildChore({ status: 'completed' })];

    expect(createPlan({ chores })).toEqual([]);
  });

  it("omits another member's chore", () => {
    const chores = [buildChore({ assigneeId: BEN })];

    expect(createPlan({ chores })).toEqual([]);
  });

  it('plans the projected turns of the user', () => {
    expect(listTimes(createPlan({ chores: [rotatingChore] }))).toEqual([
      '2027-01-25T09:00',
      '2027-02-22T09:00',
    ]);
  });

  it('omits a turn that passes on during an absence', () => {
    const absences = [buildAbsence({ endDate: '2027-01-31' })];

    const plan = createPlan({ chores: [rotatingChore], absences });

    expect(listTimes(plan)).toEqual(['2027-02-08T09:00']);
  });

  it('plans a meeting 30 minutes ahead', () => {
    const events = [buildEvent()];

    expect(listTimes(createPlan({ events }))).toEqual([`${TODAY}T18:30`]);
  });

  it('omits an event that is not a meeting', () => {
    expect(createPlan({ events: [buildEvent({ type: 'event' })] })).toEqual([]);
  });
});

describe('selectReminders', () => {
  const filter = {
    homeIds: [HOME_ID],
    hasChoreReminders: true,
    hasMeetingReminders: true,
    now: new Date(`${TODAY}T08:00`),
  };
  const plan = createPlan({ chores: [buildChore()], events: [buildEvent()] });

  it.each([
    ['chore reminders are off', { hasChoreReminders: false }, ['Starts soon']],
    [
      'meeting reminders are off',
      { hasMeetingReminders: false },
      ['Your turn'],
    ],
    ['the user has left the home', { homeIds: [] }, []],
    ['one has fired', { now: new Date(`${TODAY}T10:00`) }, ['Starts soon']],
  ])('drops reminders when %s', (_, overrides, expectedBodies) => {
    const reminders = selectReminders(plan, { ...filter, ...overrides });

    expect(reminders.map(({ body }) => body)).toEqual(expectedBodies);
  });

  it('keeps the 64 earliest of all homes', () => {
    const chores = [buildChore({ repeatRule: 'daily' })];
    const homeIds = [HOME_ID, 'other-home'];
    const plans = homeIds.flatMap((homeId) => createPlan({ homeId, chores }));

    const reminders = selectReminders(plans, { ...filter, homeIds });

    expect(reminders).toHaveLength(64);
    expect(reminders.at(-1)?.fireAt).toEqual(new Date('2027-02-11T09:00'));
  });
});
