import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { ScrollBody } from '@/components/scroll-body';

import { HomeContent } from './home-content';

/** The body of a `Screen` whose row is deleted or unknown. Before the first sync it shows the load state. */
export function MissingRow(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();

  return (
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
  );
}
