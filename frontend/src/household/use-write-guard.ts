import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { useAccess } from '@/state/hooks/use-home';

type WriteGuard = (action: () => unknown) => void;

/** Returns a function that runs `action` with full access, and otherwise offers Membership. */
export function useWriteGuard(): WriteGuard {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { isReadOnly } = useAccess();
  const confirm = useConfirm();

  return useCallback(
    (action) => {
      async function offerMembership(): Promise<void> {
        const isAccepted = await confirm({
          title: t('readOnly.dialogTitle'),
          message: t('readOnly.dialogMessage'),
          confirmLabel: t('readOnly.seePlans'),
          cancelLabel: t('readOnly.notNow'),
        });
        if (isAccepted) navigation.navigate('Membership');
      }

      void (isReadOnly ? offerMembership() : action());
    },
    [confirm, isReadOnly, navigation, t],
  );
}
