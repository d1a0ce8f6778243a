/** @jest-environment ./test/server-environment.ts */
import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Linking, Text } from 'react-native';

import { Button } from '@/components/button';
import { EditorScreen } from '@/components/editor-screen';
import type { FeatureRoutes } from '@/navigation/feature-routes';
import type { StackParams } from '@/navigation/params';
import { Stack } from '@/navigation/stack';
import { useHome } from '@/state/hooks/use-home';
import { useSessionActions } from '@/state/hooks/use-session';

import type { DevStore } from '../../dev/dev-store';
import { renderApp } from '../../test/render-app';
import { TestApi, type TestHome } from '../../test/test-api';
import { pressButton } from '../../test/user-actions';

// Each screen is replaced by a line of text that identifies its route.
jest.mock('./features', () => ({
  get FEATURES() {
    return [mockRoutes];
  },
}));
jest.mock('./tab-navigator', () => ({
  get TabNavigator() {
    return mockTabsScreen;
  },
}));

type RouteProps = { route: { name: string; params?: object } };

const api = new TestApi(devServerUrl);

function RouteScreen({ route }: RouteProps): ReactElement {
  return (
    <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>
  );
}

function HomeScreen({ route }: RouteProps): ReactElement {
  return (
    <RouteScreen
      route={{ ...route, name: `${useHome().name}: ${route.name}` }}
    />
  );
}

function TabsScreen({ route }: RouteProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <HomeScreen route={{ name: route.name }} />
      <Button label="Edit" onPress={() => navigation.navigate('HomeEditor')} />
    </>
  );
}

function ChangedEditorScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <EditorScreen
      title="Editor"
      hasChanges
      onSubmit={() => navigation.goBack()}
    >
      <Text>Unsaved input</Text>
    </EditorScreen>
  );
}

function WelcomeScreen(): ReactElement {
  const { signIn } = useSessionActions();

  async function signInNewUser(): Promise<void> {
    const { token, ...user } = await api.createUser('Maya');
    await signIn({ token, user });
  }

  return <Text onPress={() => void signInNewUser()}>Welcome</Text>;
}

function createScreens(
  component: typeof RouteScreen,
  names: (keyof StackParams)[],
): ReactElement {
  return (
    <>
      {names.map((name) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </>
  );
}

function openLink(url: string): void {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
}

const mockTabsScreen = TabsScreen;
const mockRoutes: FeatureRoutes = {
  signedOutScreens: createScreens(WelcomeScreen, ['Welcome']),
  onboardingScreens: createScreens(RouteScreen, ['NameStep']),
  userScreens: createScreens(RouteScreen, ['HomePicker', 'JoinHome']),
  homeScreens: (
    <>
      {createScreens(HomeScreen, ['Announcements', 'ChoreDetail'])}
      {createScreens(ChangedEditorScreen, ['HomeEditor'])}
    </>
  ),
};

afterEach(() => jest.mocked(Linking.addEventListener).mockClear());

it('asks a user without a display name for one', async () => {
  await renderApp({ user: await api.signIn(api.createEmail()) });

  expect(await screen.findByText('NameStep')).toBeOnTheScreen();
});

it('shows the Home picker while no home is open', async () => {
  await renderApp({ user: await api.createUser('Maya') });

  expect(await screen.findByText('HomePicker')).toBeOnTheScreen();
});

it("keeps an invite link's code through sign-in", async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('hallway://join/K7M4QX');
  await renderApp();

  fireEvent.press(await screen.findByText('Welcome'));

  expect(await screen.findByText('JoinHome K7M4QX')).toBeOnTheScreen();
});

it('opens the home of an invite link for one of its members', async () => {
  const user = await api.createUser('Maya');
  const otherHome = await api.createHome([user], { name: 'Cabin' });
  await renderApp({ user, home: await api.createHome([user]) });
  await screen.findByText('Flat 2: Tabs');

  openLink(`hallway://join/${otherHome.inviteCode}`);

  expect(await screen.findByText('Cabin: Tabs')).toBeOnTheScreen();
});

it('opens the post of the push that launched the app', async () => {
  const user = await api.createUser('Maya');
  const home = await api.createHome([user]);

  await renderApp({
    user,
    state: { unhandledTap: { homeId: home.id, announcementId: 'post-1' } },
  });

  expect(
    await screen.findByText('Flat 2: Announcements post-1'),
  ).toBeOnTheScreen();
});

it("switches to a tapped reminder's home", async () => {
  const user = await api.createUser('Maya');
  const otherHome = await api.createHome([user], { name: 'Cabin' });
  const store = await renderApp({ user, home: await api.createHome([user]) });
  await screen.findByText('Flat 2: Tabs');

  act(() =>
    store.updateState({
      unhandledTap: { homeId: otherHome.id, choreId: 'chore-1' },
    }),
  );

  expect(
    await screen.findByText('Cabin: ChoreDetail chore-1'),
  ).toBeOnTheScreen();
});

it('stays in the open home after a tap for a home that the user has left', async () => {
  const user = await api.createUser('Maya');
  const store = await renderApp({ user, home: await api.createHome([user]) });
  await screen.findByText('Flat 2: Tabs');

  act(() =>
    store.updateState({
      unhandledTap: { homeId: 'former-home', choreId: 'chore-1' },
    }),
  );

  expect(screen.getByText('Flat 2: Tabs')).toBeOnTheScreen();
});

describe('with unsaved input in an editor', () => {
  let openHome: TestHome;
  let otherHome: TestHome;
  let store: DevStore;

  function tapReminder(home: TestHome): void {
    act(() =>
      store.updateState({
        unhandledTap: { homeId: home.id, choreId: 'chore-1' },
      }),
    );
  }

  beforeEach(async () => {
    const user = await api.createUser('Maya');
    openHome = await api.createHome([user]);
    otherHome = await api.createHome([user], { name: 'Cabin' });
    store = await renderApp({ user, home: openHome });
    await pressButton('Edit');
    await screen.findByText('Unsaved input');
  });

  it("opens another home's reminder after Discard", async () => {
    tapReminder(otherHome);

    await pressButton('Discard');

    expect(
      await screen.findByText('Cabin: ChoreDetail chore-1'),
    ).toBeOnTheScreen();
  });

  it("keeps the input when the user declines another home's reminder", async () => {
    tapReminder(otherHome);

    await pressButton('Keep editing');

    expect(screen.getByText('Unsaved input')).toBeOnTheScreen();
  });

  it('does not open a declined reminder after Save', async () => {
    tapReminder(otherHome);
    await pressButton('Keep editing');

    await pressButton('Save');

    expect(await screen.findByText('Flat 2: Tabs')).toBeOnTheScreen();
  });

  it("opens the same home's reminder without a dialog", async () => {
    tapReminder(openHome);

    expect(
      await screen.findByText('Flat 2: ChoreDetail chore-1'),
    ).toBeOnTheScreen();
  });

  it("opens another home's invite link after Discard", async () => {
    openLink(`hallway://join/${otherHome.inviteCode}`);

    await pressButton('Discard');

    expect(await screen.findByText('Cabin: Tabs')).toBeOnTheScreen();
  });

  it("opens a new home's invite link after Discard", async () => {
    openLink('hallway://join/K7M4QX');

    await pressButton('Discard');

    expect(await screen.findByText('JoinHome K7M4QX')).toBeOnTheScreen();
  });
});
