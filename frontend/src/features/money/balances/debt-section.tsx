import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { useBalances, useMembers } from '@/state/hooks/use-home';

import { isParty } from '../settlement/parties';
import { DebtRow } from './debt-row';
import { NetRow } from './net-row';
import { useNetBalance } from './use-net-balance';

/** Keeps the first expenses of the feed on screen in a large home. */
const COLLAPSED_ROW_COUNT = 4;

/** The user's debts, then everyone else's, then the members who are settled. */
export function DebtSection(): ReactElement | null {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const { current, myId } = useMembers();
  const { debts } = useBalances();
  const getNetBalance = useNetBalance();
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = [
    ...[
      ...debts.filter((debt) => isParty(debt, myId)),
      ...debts.filter((debt) => !isParty(debt, myId)),
    ].map((debt) => (
      <DebtRow key={debt.fromUserId + debt.toUserId} debt={debt} />
    )),
    ...current
      .filter(({ userId, isMe }) => !isMe && getNetBalance(userId) === 0)
      .map(({ userId }) => (
        <NetRow key={userId} userId={userId} netMinor={0} />
      )),
  ];
  if (rows.length === 0) return null;

  const extraRowCount = rows.length - COLLAPSED_ROW_COUNT;
  // The toggle is as high as one row, so collapsing a single extra row saves nothing.
  const isCollapsible = extraRowCount > 1;
  return (
    <Section
      title={t('debts.title')}
      action={{
        label: t('balances.title'),
        onPress: () => navigation.navigate('Balances'),
      }}
    >
      <RowGroup>
        {isCollapsible && !isExpanded
          ? rows.slice(0, COLLAPSED_ROW_COUNT)
          : rows}
        {isCollapsible && (
          <Button
            variant="text"
            label={
              isExpanded
                ? t('debts.showFewer')
                : t('debts.showMore', { count: extraRowCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
