import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn } from '@/api/types';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { MemberAvatar } from '@/household/member-avatar';
import { useMemberOptions } from '@/household/use-member-options';
import { useMembers } from '@/state/hooks/use-home';

import { NetValue } from '../balances/net-value';
import { useNetBalance } from '../balances/use-net-balance';
import { useMemberPhrases } from '../use-member-phrases';

const UNMAPPED = 'unmapped';

type ColumnRowProps = {
  column: ImportColumn;
  userId: string | null;
  onChange: (userId: string | null) => void;
};

/** A name from the file, the member that it maps to, and that member's balance after the import. */
export function ColumnRow({
  column: { name, netMinor },
  userId,
  onChange,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation('money');
  const { getInlineName } = useMemberPhrases();
  const getNetBalance = useNetBalance();
  const memberOptions = useMemberOptions(
    useMembers().all.map((member) => member.userId),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unmappedAvatar = <Avatar name={name} />;

  return (
    <>
      <ListRow
        title={name}
        titleAccessory={<Icon name="chevron-down" size={18} />}
        subtitle={
          userId === null
            ? t('import.unmatchedCaption')
            : t('import.matchedTo', { name: getInlineName(userId) })
        }
        leading={
          userId === null ? unmappedAvatar : <MemberAvatar userId={userId} />
        }
        trailing={
          <NetValue
            userId={userId}
            netMinor={getNetBalance(userId) + netMinor}
          />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        label={t('import.whoIs', { name })}
        options={[
          ...memberOptions,
          {
            value: UNMAPPED,
            label: t('import.unmatched'),
            leading: unmappedAvatar,
          },
        ]}
        value={userId ?? UNMAPPED}
        onChange={(value) => onChange(value === UNMAPPED ? null : value)}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
