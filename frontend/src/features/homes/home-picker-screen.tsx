import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { ConnectionNotice } from '@/household/connection-notice';
import type { ScreenProps } from '@/navigation/params';
import { useHomeActions, useHomes } from '@/state/hooks/use-homes';
import { createStylesHook } from '@/theme/create-styles-hook';

import { AccountSection } from './account-section';
import { HomeList } from './home-list';

export function HomePickerScreen({
  navigation,
}: ScreenProps<'HomePicker'>): ReactElement {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const { homes } = useHomes();
  const { refreshHomes } = useHomeActions();

  useEffect(() => void refreshHomes(), [refreshHomes]);

  return (
    <Screen title={t('picker.title')}>
      <ScrollBody onRefresh={refreshHomes}>
        <ConnectionNotice message={t('picker.needsConnection')} />
        <HomeList />
        <Button
          variant={homes.length === 0 ? 'primary' : 'tonal'}
          icon="plus"
          label={t('create.title')}
          onPress={() => navigation.navigate('CreateHome')}
        />
        <Button
          variant="tonal"
          icon="key-outline"
          label={t('join.title')}
          onPress={() => navigation.navigate('JoinHome')}
        />
        <View style={styles.account}>
          <AccountSection />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  account: { marginTop: 'auto', paddingTop: spacing.sm },
}));
