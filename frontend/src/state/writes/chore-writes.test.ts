import {
  ANA,
  BEN,
  buildChore,
  buildMember,
  buildMembers,
  CARA,
  NOW,
  TODAY,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';

const CHORE = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN, CARA] });

it('skips an overdue chore to its first date from today on, with the same assignee', async () => {
  const device = await createTestDevice({ chores: [CHORE] });

  await device.enqueueWrites({
    type: 'skipChore',
    id: CHORE.id,
    body: { dueAt: TODAY, today: '2027-01-20' },
  });

  expect(device.getRows('chores')).toEqual([{ ...CHORE, dueAt: '2027-01-25' }]);
});

it('gives the turn of a member who has left to the next in a new rotation', async () => {
  const device = await createTestDevice({
    chores: [CHORE],
    members: [...buildMembers(), buildMember({ userId: BEN, leftAt: NOW })],
  });

  await device.enqueueWrites({
    type: 'updateChore',
    id: CHORE.id,
    body: { rotation: [ANA, BEN, CARA], rotationIndex: 1 },
  });

  expect(device.getRows('chores')).toMatchObject([
    { rotation: [ANA, CARA], assigneeId: CARA },
  ]);
});

it('keeps the anchor day when only the time of day changes', async () => {
  const chore = buildChore({
    repeatRule: 'monthly',
    dueAt: '2027-02-28',
    anchorDay: 31,
  });
  const device = await createTestDevice({ chores: [chore] });

  await device.enqueueWrites({
    type: 'updateChore',
    id: chore.id,
    body: { dueAt: '2027-02-28T18:00' },
  });

  expect(device.getRows('chores')).toMatchObject([{ anchorDay: 31 }]);
});
