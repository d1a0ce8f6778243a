import type { ReactElement } from 'react';

import type { BackgroundKind } from '@/navigation/feature-routes';
import { useHomes } from '@/state/hooks/use-homes';
import { useSessionStatus, useUser } from '@/state/hooks/use-session';

import { FEATURES } from './features';
import { PendingInviteOpener, useInviteLinks } from './invite-links';
import { NotificationOpener, useNotificationTap } from './notification-taps';
import { StackNavigator } from './stack-navigator';

function Backgrounds({ kind }: { kind: BackgroundKind }): ReactElement {
  return (
    <>
      {FEATURES.map(
        ({ [kind]: Background }, index) =>
          Background && <Background key={index} />,
      )}
    </>
  );
}

/** Each home has its own navigation history, so no screen outlives the home whose row it shows. */
function HomeGate(): ReactElement {
  const { selectedHomeId } = useHomes();
  const [tap, setTap] = useNotificationTap();
  const hasHome = selectedHomeId !== null;

  return (
    <>
      <StackNavigator
        key={selectedHomeId}
        initialRouteName={hasHome ? 'Tabs' : 'HomePicker'}
        screenGroups={
          hasHome ? ['userScreens', 'homeScreens'] : ['userScreens']
        }
      >
        {hasHome && <Backgrounds kind="HomeBackground" />}
        {tap && <NotificationOpener tap={tap} onTapChange={setTap} />}
        <PendingInviteOpener />
      </StackNavigator>
      <Backgrounds kind="UserBackground" />
    </>
  );
}

function NameGate(): ReactElement {
  const { id, displayName } = useUser();
  return displayName === '' ? (
    <StackNavigator
      initialRouteName="NameStep"
      screenGroups={['onboardingScreens']}
    />
  ) : (
    <HomeGate key={id} />
  );
}

/** Shows Welcome, the name step, the Home picker or the tabs, whichever comes first. */
export function SessionGate(): ReactElement | null {
  const status = useSessionStatus();
  useInviteLinks();

  switch (status) {
    case 'restoring':
      return null;
    case 'signedOut':
      return (
        <StackNavigator
          initialRouteName="Welcome"
          screenGroups={['signedOutScreens']}
        >
          <Backgrounds kind="SignedOutBackground" />
        </StackNavigator>
      );
    case 'signedIn':
      return <NameGate />;
  }
}
