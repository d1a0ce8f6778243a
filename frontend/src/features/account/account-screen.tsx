import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { ConnectionNotice } from '@/household/connection-notice';
import { MembershipRow } from '@/household/membership-row';
import type { ScreenProps } from '@/navigation/params';
import { useUser } from '@/state/hooks/use-session';

import { AvatarEditor } from './avatar-editor';
import { ReminderSettings } from './reminder-settings';
import { SignOutRow } from './sign-out-row';

export function AccountScreen({
  navigation,
}: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation('account');
  const { displayName, email } = useUser();

  return (
    <Screen title={t('profile.title')} leading="back">
      <ScrollBody>
        <ConnectionNotice message={t('profile.needsConnection')} />
        <AvatarEditor />
        <RowGroup>
          <ListRow
            title={t('name.title')}
            subtitle={displayName}
            leading={<IconTile icon="account-outline" />}
            hasChevron
            onPress={() => navigation.navigate('NameEditor')}
          />
          {email === null ? (
            <ListRow
              title={t('profile.addEmail')}
              subtitle={t('profile.addEmailHint')}
              leading={<IconTile icon="email-plus-outline" />}
              hasChevron
              onPress={() => navigation.navigate('AddEmail')}
            />
          ) : (
            <ListRow
              title={t('profile.email')}
              subtitle={email}
              leading={<IconTile icon="email-outline" />}
            />
          )}
          <MembershipRow />
        </RowGroup>
        <ReminderSettings />
        <RowGroup>
          <SignOutRow />
          <ListRow
            title={t('deletion.title')}
            titleColor="error"
            leading={<IconTile icon="trash-can-outline" tone="error" />}
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
