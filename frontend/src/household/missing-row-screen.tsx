import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { ScrollBody } from '@/components/scroll-body';

import { HomeContent } from './home-content';

/** Replaces a screen whose row is deleted or unknown. Before the first sync it shows the load state. */
export function MissingRowScreen({
  title,
  leading = 'back',
}: Pick<ScreenHeaderProps, 'title' | 'leading'>): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();

  return (
    <Screen title={title} leading={leading}>
      <HomeContent>
        <ScrollBody>
          <EmptyState
            illustration="search"
            title={t('missingRow.title')}
            message={t('missingRow.message')}
            action={{
              label: t('missingRow.action'),
              onPress: () => navigation.goBack(),
            }}
          />
        </ScrollBody>
      </HomeContent>
    </Screen>
  );
}
