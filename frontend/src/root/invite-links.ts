import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';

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

/** Opens the join screen with the stored invite code. */
export function PendingInviteOpener(): null {
  const navigation = useNavigation();
  const [code, setCode] = usePendingInviteCode();

  useEffect(() => {
    if (code !== null) {
      setCode(null);
      navigation.navigate('JoinHome', { code });
    }
  }, [code, navigation, setCode]);

  return null;
}
