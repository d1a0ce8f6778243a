import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { useHomeActions, useHomes } from '@/state/hooks/use-homes';
import { usePendingInviteCode } from '@/state/hooks/use-session';

import { parseInviteCode } from './parse-invite-code';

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
  const [code, setCode] = usePendingInviteCode();
  const { homes } = useHomes();
  const { selectHome } = useHomeActions();

  useEffect(() => {
    if (code === null) {
      return;
    }
    setCode(null);
    const joinedHome = homes.find(({ inviteCode }) => inviteCode === code);
    if (joinedHome) {
      selectHome(joinedHome.id);
    } else {
      navigation.navigate('JoinHome', { code });
    }
  }, [code, homes, navigation, selectHome, setCode]);

  return null;
}
