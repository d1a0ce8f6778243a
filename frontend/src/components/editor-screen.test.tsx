import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { AppText } from './app-text';
import { Button } from './button';
import { EditorScreen } from './editor-screen';

const Stack = createNativeStackNavigator<{
  List: undefined;
  Editor: undefined;
}>();

async function pressButton(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openEditor({
  hasChanges = true,
  saveChanges = (): Promise<void> => Promise.resolve(),
} = {}): Promise<void> {
  renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="List">
        {({ navigation }) => (
          <Button label="Open" onPress={() => navigation.navigate('Editor')} />
        )}
      </Stack.Screen>
      <Stack.Screen name="Editor">
        {({ navigation }) => (
          <EditorScreen
            title="New chore"
            hasChanges={hasChanges}
            onSubmit={() => saveChanges().then(() => navigation.goBack())}
          >
            <AppText>Fields</AppText>
          </EditorScreen>
        )}
      </Stack.Screen>
    </Stack.Navigator>,
  );
  await pressButton('Open');
}

it('closes without a dialog when nothing changed', async () => {
  await openEditor({ hasChanges: false });

  await pressButton('Close');

  expect(screen.queryByText('Fields')).not.toBeOnTheScreen();
});

it('stays open when the user keeps editing', async () => {
  await openEditor();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('Fields')).toBeOnTheScreen();
});

it('closes when the user discards the changes', async () => {
  await openEditor();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText('Fields')).not.toBeOnTheScreen();
});

it('closes without a dialog after saving', async () => {
  await openEditor();

  await pressButton('Save');

  expect(screen.queryByText('Fields')).not.toBeOnTheScreen();
});

it('shows the translated cause of a failed save', async () => {
  const error = Object.assign(new Error('SQLITE_FULL'), {
    code: 'storage_full',
  });
  await openEditor({ saveChanges: () => Promise.reject(error) });

  await pressButton('Save');

  expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
});
