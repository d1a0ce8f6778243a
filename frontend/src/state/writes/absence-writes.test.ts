import { randomUUID } from 'node:crypto';

import {
  ANA,
  BEN,
  buildAbsence,
  buildChore,
  CARA,
  NOW,
  TODAY,
} from '../../../test/state/builders';
import { createTestDevice } from '../../../test/state/test-device';

const CHORE = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN, CARA] });

it('passes on a turn that falls in a new absence', async () => {
  const device = await createTestDevice({ chores: [CHORE] });

  await device.enqueueWrites({
    type: 'createAbsence',
    body: { id: randomUUID(), userId: ANA, startDate: TODAY, endDate: TODAY },
  });

  expect(device.getRows('chores')).toMatchObject([{ assigneeId: BEN }]);
});

it('passes on a turn that falls in a restored absence', async () => {
  const absence = buildAbsence({ deletedAt: NOW });
  const device = await createTestDevice({
    chores: [CHORE],
    absences: [absence],
  });

  await device.enqueueWrites({
    type: 'restoreRow',
    collection: 'absences',
    id: absence.id,
  });

  expect(device.getRows('chores')).toMatchObject([{ assigneeId: BEN }]);
});
