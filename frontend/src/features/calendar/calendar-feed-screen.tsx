import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { useConfirm } from '@/components/confirm-provider';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonList } from '@/components/skeleton-list';
import { useToast } from '@/components/use-toast';
import { ConnectionNotice } from '@/household/connection-notice';
import { useHome } from '@/state/hooks/use-home';

import { FeedAddress } from './feed-address';
import {
  type CalendarFeedRequests,
  useCalendarFeed,
} from './use-calendar-feed';

function FeedControls({
  createFeed,
  revokeFeed,
}: CalendarFeedRequests): ReactElement {
  const { t } = useTranslation('calendar');
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.replaceTitle'),
      message: t('feed.replaceMessage'),
      confirmLabel: t('feed.replace'),
    });
    if (!isConfirmed) return;
    createFeed.mutate(undefined, {
      onSuccess: () => toast.showMessage(t('feed.replaced')),
    });
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('feed.revokeTitle'),
      message: t('feed.revokeMessage'),
      confirmLabel: t('feed.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revokeFeed.mutate();
  }

  return (
    <>
      <Button
        variant="tonal"
        icon="refresh"
        label={t('feed.replace')}
        isLoading={createFeed.isPending}
        onPress={() => void confirmReplacement()}
      />
      <Button
        variant="dangerText"
        label={t('feed.revoke')}
        isLoading={revokeFeed.isPending}
        onPress={() => void confirmRevocation()}
      />
    </>
  );
}

function FeedContent(): ReactElement {
  const { t } = useTranslation('calendar');
  const homeName = useHome().name;
  const requests = useCalendarFeed();
  const { feed, createFeed } = requests;

  if (!feed.data) {
    return feed.isError && !feed.isFetching ? (
      <ErrorState error={feed.error} onRetry={() => void feed.refetch()} />
    ) : (
      <SkeletonList rowCount={3} />
    );
  }
  if (feed.data.url === null) {
    return (
      <EmptyState
        illustration="calendar"
        title={t('feed.introTitle')}
        message={t('feed.introMessage', { homeName })}
      >
        <Button
          label={t('feed.create')}
          isLoading={createFeed.isPending}
          onPress={() => createFeed.mutate()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <FeedAddress url={feed.data.url} />
      <FeedControls {...requests} />
    </>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation('calendar');

  return (
    <Screen title={t('feed.title')} leading="back">
      <ScrollBody>
        <ConnectionNotice message={t('feed.offline')} />
        <FeedContent />
      </ScrollBody>
    </Screen>
  );
}
