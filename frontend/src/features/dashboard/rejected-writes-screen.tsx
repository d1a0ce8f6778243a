import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useConfirm } from '@/components/confirm-provider';
import { EmptyState } from '@/components/empty-state';
import { GroupedList } from '@/components/grouped-list';
import { Screen } from '@/components/screen';
import { useToast } from '@/components/use-toast';
import { HomeStatus } from '@/household/home-status';
import type { ScreenProps } from '@/navigation/params';
import { useRejectedWrites } from '@/state/hooks/use-writes';
import type { RejectedWrite } from '@/state/writes/queue-summary';

import { RejectedWriteRow } from './rejected-write-row';

function getWriteKey({ id }: RejectedWrite): string {
  return String(id);
}

export function RejectedWritesScreen({
  navigation,
}: ScreenProps<'RejectedWrites'>): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  const toast = useToast();
  const { rejectedWrites, retryWrite, discardWrite } = useRejectedWrites();

  async function confirmDiscard(id: number): Promise<void> {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardWrite(id);
  }

  function handleRetry(id: number): void {
    retryWrite(id);
    // A write that is refused again reappears within a moment, which alone looks like no response.
    toast.showMessage(t('rejected.retrying'));
  }

  return (
    <Screen title={t('rejected.title')} leading="back">
      <GroupedList
        sections={[{ key: 'rejected', items: rejectedWrites }]}
        getItemKey={getWriteKey}
        renderItem={(rejectedWrite) => (
          <RejectedWriteRow
            rejectedWrite={rejectedWrite}
            onRetry={() => handleRetry(rejectedWrite.id)}
            onDiscard={() =>
              void confirmDiscard(rejectedWrite.id).catch(toast.showError)
            }
          />
        )}
        header={
          <>
            <HomeStatus hidesRejectedWrites />
            {rejectedWrites.length > 0 && (
              <Banner tone="neutral" message={t('rejected.intro')} />
            )}
          </>
        }
        emptyState={
          <EmptyState
            illustration="house"
            title={t('rejected.emptyTitle')}
            message={t('rejected.emptyMessage')}
            action={{
              label: t('common:done'),
              onPress: () => navigation.goBack(),
            }}
          />
        }
      />
    </Screen>
  );
}
