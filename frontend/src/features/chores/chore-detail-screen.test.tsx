import { act, screen } from '@testing-library/react-native';

import { Stack } from '@/navigation/stack';

import {
  createStack,
  pressAndFlush,
  renderOnDevice,
} from '../../../test/render-on-device';
import {
  ANA,
  BEN,
  buildChore,
  buildCompletion,
  buildMembers,
  NOW,
} from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import type { ChangedRows } from '../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { ChoreDetailScreen } from './chore-detail-screen';

const CHORE = buildChore({ repeatRule: 'weekly', rotation: [ANA, BEN] });

async function renderDetail(rows: ChangedRows = {}): Promise<TestDevice> {
  const device = await createTestDevice({ chores: [CHORE], ...rows });
  await renderOnDevice(
    device,
    createStack(
      <Stack.Screen
        name="ChoreDetail"
        component={ChoreDetailScreen}
        initialParams={{ choreId: CHORE.id }}
      />,
    ),
  );
  return device;
}

it('offers a member no edit, skip, delete or undo on the chore of another', async () => {
  await renderDetail({
    members: buildMembers().map((member) => ({ ...member, role: 'member' })),
    chores: [{ ...CHORE, createdBy: BEN, assigneeId: BEN, rotationIndex: 1 }],
    choreCompletions: [buildCompletion({ choreId: CHORE.id, doneBy: BEN })],
  });

  expect(screen.getByRole('button', { name: 'Mark done' })).toBeEnabled();
  expect(
    screen.queryAllByRole('button', { name: /Edit|More actions|Undo/ }),
  ).toEqual([]);
});

it('does not offer to complete the next occurrence right after Mark done', async () => {
  await renderDetail();

  await pressAndFlush('button', 'Mark done');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('undoes only the latest completion from the history', async () => {
  const earlier = buildCompletion({
    choreId: CHORE.id,
    dueAt: '2026-12-28',
    doneAt: '2026-12-28T12:00:00Z',
  });
  const latest = buildCompletion({ choreId: CHORE.id, dueAt: '2027-01-04' });
  const device = await renderDetail({ choreCompletions: [earlier, latest] });

  await pressAndFlush('button', 'Undo this completion');
  await pressAndFlush('button', 'Undo');

  expect(device.getQueuedWrites()).toEqual([
    { type: 'undoChoreCompletion', choreId: CHORE.id, id: latest.id },
  ]);
});

it('offers Restore instead of Mark done when the open chore is deleted', async () => {
  const device = await renderDetail();

  await act(async () => {
    device.server.commitRows({ chores: [{ ...CHORE, deletedAt: NOW }] });
    await flushTasks();
  });

  expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

it('queues no completion while the home is read-only', async () => {
  const device = await renderDetail();
  const expiresAt = '2027-01-01T00:00:00Z';
  device.server.access = { ...device.server.access, expiresAt };
  await act(() => device.store.refreshHome());

  await pressAndFlush('button', 'Mark done');

  expect(screen.getByText('This home is read-only')).toBeOnTheScreen();
  expect(device.getQueuedWrites()).toEqual([]);
});
