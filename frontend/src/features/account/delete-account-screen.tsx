import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-provider';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useToast } from '@/components/use-toast';
import { ConnectionNotice } from '@/household/connection-notice';
import { useSessionActions } from '@/state/hooks/use-session';

const CONSEQUENCES = [
  { key: 'erased', icon: 'account-remove-outline' },
  { key: 'homes', icon: 'home-export-outline' },
  { key: 'amounts', icon: 'scale-balance' },
  { key: 'subscription', icon: 'credit-card-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const confirm = useConfirm();
  const toast = useToast();
  const { deleteAccount } = useSessionActions();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => toast.showMessage(t('deletion.done')),
    onError: toast.showError,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      title={t('deletion.title')}
      leading="back"
      footer={
        <Button
          variant="danger"
          label={t('deletion.action')}
          isLoading={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <ScrollBody>
        <ConnectionNotice message={t('deletion.needsConnection')} />
        <Banner tone="error" title={t('deletion.intro')} />
        <RowGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              title={t(`deletion.${key}.title`)}
              subtitle={t(`deletion.${key}.message`)}
              leading={<IconTile icon={icon} tone="neutral" />}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
