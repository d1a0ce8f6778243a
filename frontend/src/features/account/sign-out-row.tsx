import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/confirm-provider';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useToast } from '@/components/use-toast';
import { useSessionActions, useUnsentCount } from '@/state/hooks/use-session';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const toast = useToast();
  const { signOut } = useSessionActions();
  const unsentCount = useUnsentCount();

  async function confirmSignOut(): Promise<void> {
    const hasUnsentWrites = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t(hasUnsentWrites ? 'signOut.unsentTitle' : 'signOut.title'),
      message: hasUnsentWrites
        ? t('signOut.unsentMessage', { count: unsentCount })
        : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: hasUnsentWrites,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <ListRow
      title={t('signOut.action')}
      leading={<IconTile icon="logout" tone="neutral" />}
      onPress={() => void confirmSignOut().catch(toast.showError)}
    />
  );
}
