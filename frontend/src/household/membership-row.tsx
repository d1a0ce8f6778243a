import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';

export function MembershipRow(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  return (
    <ListRow
      title={t('profile.membership')}
      subtitle={t('profile.membershipHint')}
      leading={<IconTile icon="star-outline" tone="warning" />}
      hasChevron
      onPress={() => navigation.navigate('Membership')}
    />
  );
}
