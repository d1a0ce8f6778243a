import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildAbsence,
  buildChore,
  buildCompletion,
  CARA,
  NOW,
  TODAY,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';
import type { Write, WriteOf } from './write';

const CHORE = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN, CARA] });
const COMPLETION_ID = randomUUID();
const COMPLETE: Write = {
  type: 'completeChore',
  choreId: CHORE.id,
  body: { id: COMPLETION_ID, dueAt: TODAY },
};
const UNDO: WriteOf<'undoChoreCompletion'> = {
  type: 'undoChoreCompletion',
  choreId: CHORE.id,
  id: COMPLETION_ID,
};
const ADVANCED_CHORE = {
  ...CHORE,
  dueAt: '2027-01-18',
  rotationIndex: 1,
  assigneeId: BEN,
};
const BENS_COMPLETION = buildCompletion({ choreId: CHORE.id, doneBy: BEN });

describe('completeChore', () => {
  it('advances the date and the rotation', async () => {
    const device = await createTestDevice({ chores: [CHORE] });

    await device.enqueueWrites(COMPLETE);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
  });

  it('passes over a member who is absent on the next date', async () => {
    const device = await createTestDevice({
      chores: [CHORE],
      absences: [buildAbsence({ userId: BEN, endDate: '2027-01-18' })],
    });

    await device.enqueueWrites(COMPLETE);

    expect(device.getRows('chores')).toMatchObject([{ assigneeId: CARA }]);
  });

  it('adds only a history row when another member completed the occurrence', async () => {
    const device = await createTestDevice({
      chores: [ADVANCED_CHORE],
      choreCompletions: [BENS_COMPLETION],
    });

    await device.enqueueWrites(COMPLETE);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
    expect(device.getRows('choreCompletions')).toHaveLength(2);
  });

  it.each([
    ['an earlier', -1000, [true, false]],
    ['a later', 1000, [false, true]],
  ])(
    'marks only the earliest completion as advanced, given %s one',
    async (_name, offsetMs, expectedFlags) => {
      const doneAt = new Date(Date.parse(NOW) + offsetMs).toISOString();
      const device = await createTestDevice({
        chores: [ADVANCED_CHORE],
        choreCompletions: [{ ...BENS_COMPLETION, doneAt }],
      });

      await device.enqueueWrites(COMPLETE);

      expect(
        device.getRows('choreCompletions').map((row) => row.advanced),
      ).toEqual(expectedFlags);
    },
  );

  it('completes a one-time chore', async () => {
    const device = await createTestDevice({
      chores: [{ ...CHORE, repeatRule: 'none' }],
    });

    await device.enqueueWrites(COMPLETE);

    expect(device.getRows('chores')).toMatchObject([
      { status: 'completed', dueAt: TODAY },
    ]);
  });
});

describe('undoChoreCompletion', () => {
  it('restores the date and the turn', async () => {
    const device = await createTestDevice({ chores: [CHORE] });

    await device.enqueueWrites(COMPLETE, UNDO);

    expect(device.getRows('chores')).toEqual([CHORE]);
  });

  it('keeps the edited date of a one-time chore', async () => {
    const chore = {
      ...CHORE,
      repeatRule: 'none' as const,
      dueAt: '2027-01-20',
    };
    const device = await createTestDevice({ chores: [chore] });

    await device.enqueueWrites(COMPLETE, UNDO);

    expect(device.getRows('chores')).toEqual([chore]);
  });

  it('reopens an occurrence once both of its completions are undone', async () => {
    const device = await createTestDevice({
      chores: [ADVANCED_CHORE],
      choreCompletions: [BENS_COMPLETION],
    });

    await device.enqueueWrites(
      COMPLETE,
      { ...UNDO, id: BENS_COMPLETION.id },
      UNDO,
    );

    expect(device.getRows('chores')).toEqual([CHORE]);
  });

  it('leaves the chore while another completion of the occurrence remains', async () => {
    const device = await createTestDevice({
      chores: [ADVANCED_CHORE],
      choreCompletions: [BENS_COMPLETION],
    });

    await device.enqueueWrites(COMPLETE, UNDO);

    expect(device.getRows('chores')).toEqual([ADVANCED_CHORE]);
  });
});
