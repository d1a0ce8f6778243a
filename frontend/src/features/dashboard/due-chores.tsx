import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useHeldValue } from '@/components/use-held-value';
import { ChoreRow } from '@/household/chore-row';
import { useChoreRowActions } from '@/household/use-chore-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';

import { createChoreAgenda } from './chore-agenda';

export function DueChores(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { formatRelativeDate } = useFormatters();
  const navigation = useNavigation();
  const [chores, holdOrder] = useHeldValue(useRows('chores'));
  const rowActions = useChoreRowActions(holdOrder);
  const today = useToday();
  const { myId } = useMembers();
  const { listedChores, omittedCount, nextChore } = useMemo(
    () => createChoreAgenda(chores, today, myId),
    [chores, myId, today],
  );

  function openChores(): void {
    navigation.navigate('Tabs', { screen: 'Chores' });
  }

  return (
    <Section
      title={t('chores.title')}
      action={{ label: t('chores.all'), onPress: openChores }}
    >
      <RowGroup>
        {listedChores.map((chore) => (
          <ChoreRow key={chore.id} chore={chore} actions={rowActions} />
        ))}
        {omittedCount > 0 && (
          <ListRow
            title={t('chores.more', { count: omittedCount })}
            titleColor="primary"
            hasChevron
            onPress={openChores}
          />
        )}
        {chores.length === 0 && (
          <ListRow
            leading={<IconTile icon="broom" tone="neutral" />}
            title={t('chores.none.title')}
            subtitle={t('chores.none.hint')}
            hasChevron
            onPress={openChores}
          />
        )}
        {chores.length > 0 && listedChores.length === 0 && (
          <ListRow
            leading={<IconTile icon="check-all" tone="success" />}
            title={t('chores.clear')}
            subtitle={
              nextChore
                ? t('chores.next', {
                    title: nextChore.title,
                    date: formatRelativeDate(nextChore.dueAt),
                  })
                : t('chores.allDone')
            }
            hasChevron
            onPress={openChores}
          />
        )}
      </RowGroup>
    </Section>
  );
}
