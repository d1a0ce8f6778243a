import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore, ChoreCompletion } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { GroupedList } from '@/components/grouped-list';
import type { IconButtonProps } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { DeletedNotice } from '@/household/deleted-notice';
import { DetailHeading } from '@/household/detail-heading';
import { HomeStatus } from '@/household/home-status';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { sortNewestFirst } from '@/household/newest-first';
import { RowStatus } from '@/household/row-status';
import { useRowActions } from '@/household/use-row-actions';
import { useRowPermissions } from '@/household/use-row-permissions';
import type { ScreenProps } from '@/navigation/params';
import { useRow, useRows } from '@/state/hooks/use-rows';
import { useRefresh } from '@/state/hooks/use-sync-status';

import { ChoreChips } from './chore-chips';
import { CompletionFooter } from './completion-footer';
import { getDoneAt, listUndoableIds } from './completion-history';
import { HistoryRow } from './history-row';
import { TurnOrder } from './turn-order';
import { type ChoreSkip, useSkipChore } from './use-skip-chore';

function isOpenChore({ status, deletedAt }: Chore): boolean {
  return status === 'pending' && deletedAt === null;
}

function useHistory(choreId: string): readonly ChoreCompletion[] {
  const completions = useRows('choreCompletions');
  return useMemo(
    () =>
      sortNewestFirst(
        completions.filter((row) => row.choreId === choreId),
        getDoneAt,
      ),
    [choreId, completions],
  );
}

function ChoreBody({
  chore,
  skip,
}: {
  chore: Chore;
  skip: ChoreSkip | null;
}): ReactElement {
  const { t } = useTranslation('chores');
  const { refreshHome } = useRefresh();
  const history = useHistory(chore.id);
  const undoableIds = chore.deletedAt === null ? listUndoableIds(history) : [];
  const historySection = {
    key: 'history',
    header: { title: t('detail.history') },
    items: history,
  };

  return (
    <GroupedList
      onRefresh={refreshHome}
      header={
        <>
          <HomeStatus />
          <DeletedNotice collection="chores" row={chore} />
          <DetailHeading title={chore.title} notes={chore.notes} />
          <ChoreChips chore={chore} />
          <RowStatus collection="chores" id={chore.id} />
          {skip?.isBehind && (
            <Banner
              icon="skip-next-outline"
              message={t('skip.behind', { date: skip.date })}
              action={{ label: t('skip.confirm'), onPress: skip.skipChore }}
            />
          )}
          {isOpenChore(chore) && <TurnOrder chore={chore} />}
        </>
      }
      sections={history.length > 0 ? [historySection] : []}
      getItemKey={({ id }) => id}
      renderItem={(completion) => (
        <HistoryRow
          completion={completion}
          isUndoable={undoableIds.includes(completion.id)}
        />
      )}
      footer={
        history.length === 0 && (
          <Section {...historySection.header}>
            <Card>
              <AppText color="onSurfaceVariant">
                {t('detail.noHistory')}
              </AppText>
            </Card>
          </Section>
        )
      }
    />
  );
}

function ChoreDetail({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const navigation = useNavigation();
  const { deleteWithUndo } = useRowActions();
  const { canChange, canDelete } = useRowPermissions(chore.createdBy);
  const skip = useSkipChore(chore);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isLive = chore.deletedAt === null;

  async function deleteChore(): Promise<void> {
    if (await deleteWithUndo('chores', chore.id, t('detail.deleted'))) {
      navigation.goBack();
    }
  }

  const menuActions: SheetAction[] = [];
  if (skip) {
    menuActions.push({
      icon: 'skip-next-outline',
      label: t('skip.action'),
      description: t('skip.description', { date: skip.date }),
      onPress: skip.skipChore,
    });
  }
  if (isLive && canDelete) {
    menuActions.push({
      icon: 'trash-can-outline',
      label: t('detail.delete'),
      isDestructive: true,
      onPress: () => void deleteChore(),
    });
  }

  const headerActions: IconButtonProps[] = [];
  if (isLive && canChange) {
    headerActions.push({
      icon: 'pencil-outline',
      label: t('common:edit'),
      onPress: () => navigation.navigate('ChoreEditor', { choreId: chore.id }),
    });
  }
  if (menuActions.length > 0) {
    headerActions.push({
      icon: 'dots-vertical',
      label: t('detail.more'),
      onPress: () => setIsMenuVisible(true),
    });
  }

  return (
    <Screen
      title={t('detail.title')}
      leading="back"
      actions={headerActions}
      footer={isOpenChore(chore) && <CompletionFooter chore={chore} />}
    >
      <ChoreBody chore={chore} skip={skip} />
      <ActionSheet
        title={chore.title}
        actions={menuActions}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

export function ChoreDetailScreen({
  route,
}: ScreenProps<'ChoreDetail'>): ReactElement {
  const { t } = useTranslation('chores');
  const chore = useRow('chores', route.params.choreId);

  // A tap on a reminder can replace `choreId`, and the picked photo must not carry over.
  return chore ? (
    <ChoreDetail key={chore.id} chore={chore} />
  ) : (
    <MissingRowScreen title={t('detail.title')} />
  );
}
