import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useAccess, useHome, useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';
import { useRowsWithDeleted } from '@/state/hooks/use-rows';

const STEPS = [
  { key: 'invite', icon: 'account-plus-outline' },
  { key: 'chore', icon: 'broom' },
  { key: 'bill', icon: 'wallet-outline' },
] as const;

/** The first steps in a new home. It disappears once all are done or the user hides it. */
export function GettingStarted(): ReactElement | null {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { isReadOnly } = useAccess();
  const [isHidden, setIsHidden] = usePreference<boolean>(
    `gettingStarted.isHidden.${useHome().id}`,
    false,
  );
  // Former members and deleted rows count, so that a finished step stays finished.
  const isDone = {
    invite: useMembers().all.length > 1,
    chore: useRowsWithDeleted('chores').length > 0,
    bill: useRowsWithDeleted('expenses').length > 0,
  };
  const openStep = {
    invite: () => navigation.navigate('HomeSettings'),
    chore: () =>
      navigation.navigate('ChoreEditor', { prefill: { repeatRule: 'weekly' } }),
    bill: () => navigation.navigate('ExpenseEditor'),
  };
  const doneCount = STEPS.filter(({ key }) => isDone[key]).length;

  if (isHidden || isReadOnly || doneCount === STEPS.length) {
    return null;
  }
  return (
    <Section
      title={t('gettingStarted.title', { doneCount, stepCount: STEPS.length })}
      action={{
        label: t('gettingStarted.hide'),
        onPress: () => setIsHidden(true),
      }}
    >
      <RowGroup>
        {STEPS.map(({ key, icon }) => {
          const title = t(`gettingStarted.${key}.title`);
          return isDone[key] ? (
            <ListRow
              key={key}
              leading={<IconTile icon="check" tone="success" />}
              title={title}
              isStruckThrough
              accessibilityLabel={t('gettingStarted.done', { title })}
            />
          ) : (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={t(`gettingStarted.${key}.hint`)}
              hasChevron
              onPress={openStep[key]}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
