import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';

import { countDaysLeft, findLatestEntitlement } from './entitlements';
import { useFormatExpiry } from './use-format-expiry';

export function StudentRow({
  membership,
}: {
  membership: Membership;
}): ReactElement {
  const { t } = useTranslation('membership');
  const navigation = useNavigation();
  const formatExpiry = useFormatExpiry();
  const entitlement = findLatestEntitlement(membership, ['student']);

  function getRowText(): { title: string; subtitle: string } {
    if (!entitlement) {
      return {
        title: t('student.unverified.title'),
        subtitle: t('student.unverified.hint'),
      };
    }
    const status =
      countDaysLeft(membership, entitlement) > 0 ? 'active' : 'expired';
    const date = formatExpiry(entitlement.expiresAt);
    return {
      title: t(`student.${status}.title`),
      subtitle: t(`student.${status}.hint`, { date }),
    };
  }

  return (
    <RowGroup>
      <ListRow
        {...getRowText()}
        leading={<IconTile icon="school-outline" tone="success" />}
        hasChevron
        onPress={() => navigation.navigate('StudentEmail')}
      />
    </RowGroup>
  );
}
