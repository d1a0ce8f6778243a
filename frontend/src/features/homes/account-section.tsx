import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { MembershipRow } from '@/household/membership-row';
import { UserAvatar } from '@/household/user-avatar';
import { useUser } from '@/state/hooks/use-session';
import { createStylesHook } from '@/theme/create-styles-hook';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const navigation = useNavigation();
  const { displayName } = useUser();

  return (
    <Section title={t('picker.you')}>
      <RowGroup>
        <ListRow
          title={t('picker.account')}
          subtitle={displayName}
          leading={
            <View style={styles.avatar}>
              <UserAvatar />
            </View>
          }
          hasChevron
          onPress={() => navigation.navigate('Account')}
        />
        <MembershipRow />
      </RowGroup>
    </Section>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // Matches the width of the icon tile in the next row.
  avatar: { paddingHorizontal: spacing.xxs },
}));
