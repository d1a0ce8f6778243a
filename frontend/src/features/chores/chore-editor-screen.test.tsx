import { act, fireEvent, screen } from '@testing-library/react-native';

import { Stack } from '@/navigation/stack';

import { createStack, renderOnDevice } from '../../../test/render-on-device';
import { buildChore, NOW } from '../../../test/state/builders';
import { flushTasks } from '../../../test/state/manual-clock';
import {
  createTestDevice,
  type TestDevice,
} from '../../../test/state/test-device';
import { ChoreEditorScreen } from './chore-editor-screen';

const CHORE = buildChore({ title: 'Bins' });

async function renderEditor(choreId: string): Promise<TestDevice> {
  const device = await createTestDevice({ chores: [CHORE] });
  await renderOnDevice(
    device,
    createStack(
      <Stack.Screen
        name="ChoreEditor"
        component={ChoreEditorScreen}
        initialParams={{ choreId }}
      />,
    ),
  );
  return device;
}

async function enterTitle(title: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('What needs doing?'), title);
  await act(flushTasks);
}

it('shows no form for an unknown choreId', async () => {
  await renderEditor('unknown');

  expect(screen.getByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

it('keeps the typed title, and disables Save, when the chore is deleted', async () => {
  const device = await renderEditor(CHORE.id);
  await enterTitle('Recycling');

  await act(async () => {
    device.server.commitRows({ chores: [{ ...CHORE, deletedAt: NOW }] });
    await flushTasks();
  });

  expect(screen.getByDisplayValue('Recycling')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
