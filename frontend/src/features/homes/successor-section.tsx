import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/option-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberName } from '@/household/use-member-name';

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
