import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { useHomeActions, useHomes } from '@/state/hooks/use-homes';
import { usePendingInviteCode } from '@/state/hooks/use-session';

import { parseInviteCode } from './parse-invite-code';
import { useCloseScreens } from './use-close-screens';

/** Stores the code of each invite link, where it waits until the user has signed in. */
export function useInviteLinks(): void {
  const [, setCode] = usePendingInviteCode();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const code = url && parseInviteCode(url);
      if (code) {
        setCode(code);
      }
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) =>
      handleUrl(url),
    );
    return () => subscription.remove();
  }, [setCode]);
}

/**
 * Opens the join screen with the stored invite code, or the home itself for a member of it.
 * Android delivers the launching link again each time that it restores the app.
 */
export function PendingInviteOpener(): null {
  const navigation = useNavigation();
  const [pendingCode, setPendingCode] = usePendingInviteCode();
  const { homes, selectedHomeId } = useHomes();
  const { selectHome } = useHomeActions();
  const closeScreens = useCloseScreens();

  const openInvite = useEffectEvent((code: string) => {
    const joinedHome = homes.find(({ inviteCode }) => inviteCode === code);
    if (!joinedHome) {
      // Joining switches homes, which would discard an editor below the join screen.
      closeScreens(() => navigation.navigate('JoinHome', { code }));
    } else if (joinedHome.id !== selectedHomeId) {
      closeScreens(() => selectHome(joinedHome.id));
    }
  });

  useEffect(() => {
    if (pendingCode !== null) {
      setPendingCode(null);
      openInvite(pendingCode);
    }
  }, [pendingCode, setPendingCode]);

  return null;
}
