import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Badge } from '@/components/badge';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { MemberAvatar } from '@/household/member-avatar';
import { RowSpinner } from '@/household/row-spinner';
import { useCommandRunner } from '@/household/use-command-runner';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { useRows } from '@/state/hooks/use-rows';
import { useToday } from '@/state/hooks/use-today';
import type { HomeMember } from '@/state/rows/home-members';

import { findNextAbsence } from './next-absence';
import { useMemberActions } from './use-member-actions';

function MemberRow({ member }: { member: HomeMember }): ReactElement {
  const { t } = useTranslation('homes');
  const { formatDateRange } = useFormatters();
  const { userId, displayName, role, isMe } = member;
  const absence = findNextAbsence(useRows('absences'), userId, useToday());
  const actions = useMemberActions(member);
  const { isRunning, runCommand } = useCommandRunner();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasActions = actions.length > 0 && !isRunning;

  return (
    <>
      <ListRow
        title={isMe ? t('members.me', { name: displayName }) : displayName}
        subtitle={
          absence &&
          t('members.away', {
            dates: formatDateRange(absence.startDate, absence.endDate),
          })
        }
        leading={<MemberAvatar userId={userId} />}
        trailing={
          isRunning ? (
            <RowSpinner />
          ) : (
            role === 'admin' && (
              <Badge label={t('members.admin')} tone="primary" />
            )
          )
        }
        hasChevron={hasActions}
        onPress={hasActions ? () => setIsSheetVisible(true) : undefined}
      />
      <ActionSheet
        title={displayName}
        isVisible={isSheetVisible && hasActions}
        onClose={() => setIsSheetVisible(false)}
        actions={actions.map(({ command, ...action }) => ({
          ...action,
          onPress: () => runCommand(command),
        }))}
      />
    </>
  );
}

export function MemberSection(): ReactElement {
  const { t } = useTranslation('homes');
  const { current } = useMembers();

  return (
    <Section title={t('members.count', { count: current.length })}>
      <RowGroup>
        {current.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
}
