import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { OfflineIndicator } from '@/components/offline-indicator';
import { useAccess, useHome } from '@/state/hooks/use-home';
import { useIsOffline } from '@/state/hooks/use-sync-status';
import { useRejectedWrites } from '@/state/hooks/use-writes';

type HomeStatusProps = {
  /** For the screen that lists the rejected writes itself. */
  hidesRejectedWrites?: boolean;
};

/** The read-only, rejected-write and offline notices. The parent supplies the gap between them. */
export function HomeStatus({
  hidesRejectedWrites = false,
}: HomeStatusProps): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const home = useHome();
  const { isReadOnly, source } = useAccess();
  const { rejectedWrites } = useRejectedWrites();
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline && <OfflineIndicator />}
      {isReadOnly && (
        <Banner
          tone="warning"
          icon="lock-outline"
          title={t(`readOnly.ended.${source ?? 'trial'}`)}
          message={t('readOnly.message', { homeName: home.name })}
          action={{
            label: t('readOnly.seePlans'),
            onPress: () => navigation.navigate('Membership'),
          }}
        />
      )}
      {rejectedWrites.length > 0 && !hidesRejectedWrites && (
        <Banner
          tone="error"
          title={t('rejected.banner', { count: rejectedWrites.length })}
          action={{
            label: t('rejected.review'),
            onPress: () => navigation.navigate('RejectedWrites'),
          }}
        />
      )}
    </>
  );
}
