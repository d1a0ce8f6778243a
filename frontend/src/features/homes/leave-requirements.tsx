import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { ListRow } from '@/components/list-row';
import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { RowValue } from '@/components/row-value';
import { Section } from '@/components/section';
import type { Debt } from '@/domain/debts';
import { MemberAvatar } from '@/household/member-avatar';
import { useCommandRunner } from '@/household/use-command-runner';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { useWrites } from '@/state/hooks/use-writes';

import { Footnote } from './footnote';

export function UnsentWritesBanner({ count }: { count: number }): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const { discardUnsent } = useWrites();
  const { runCommand } = useCommandRunner();

  function discardWrites(): void {
    runCommand({
      confirmation: {
        title: t('leave.discardTitle'),
        message: t('leave.discardMessage'),
        confirmLabel: t('common:discard'),
        isDestructive: true,
      },
      execute: discardUnsent,
    });
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('leave.unsentTitle', { count })}
      message={t('leave.unsentMessage')}
      action={{ label: t('common:discard'), onPress: discardWrites }}
    />
  );
}

interface SuccessorSectionProps {
  userIds: readonly string[];
  selectedUserId: string | undefined;
  onSelect: (userId: string) => void;
}

export function SuccessorSection({
  userIds,
  selectedUserId,
  onSelect,
}: SuccessorSectionProps): ReactElement {
  const { t } = useTranslation('homes');
  const getMemberName = useMemberName();

  return (
    <Section title={t('leave.successorTitle')}>
      <View role="radiogroup" aria-label={t('leave.successorTitle')}>
        <RowGroup>
          {userIds.map((userId) => (
            <OptionRow
              key={userId}
              option={{
                value: userId,
                label: getMemberName(userId),
                leading: <MemberAvatar userId={userId} />,
              }}
              isSelected={userId === selectedUserId}
              onSelect={() => onSelect(userId)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}

function ClosingDebtRow({ debt }: { debt: Debt }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatMoney } = useFormatters();
  const { currency } = useHome();
  const getMemberName = useMemberName();
  const isPaying = debt.fromUserId === useMembers().myId;
  const counterpartyId = isPaying ? debt.toUserId : debt.fromUserId;

  return (
    <ListRow
      title={t(isPaying ? 'leave.youPay' : 'leave.paysYou', {
        name: getMemberName(counterpartyId),
      })}
      leading={<MemberAvatar userId={counterpartyId} />}
      trailing={
        <RowValue
          value={formatMoney(debt.amountMinor, currency)}
          color={isPaying ? 'error' : 'success'}
        />
      }
    />
  );
}

export function ClosingDebtSection({
  debts,
}: {
  debts: readonly Debt[];
}): ReactElement {
  const { t } = useTranslation('homes');

  return (
    <Section title={t('leave.balanceTitle')}>
      <RowGroup>
        {debts.map((debt) => (
          <ClosingDebtRow key={debt.fromUserId + debt.toUserId} debt={debt} />
        ))}
      </RowGroup>
      <Footnote>{t('leave.balanceHint')}</Footnote>
    </Section>
  );
}
