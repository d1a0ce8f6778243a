import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useAccess } from '@/state/hooks/use-home';

const WARNING_DAY_COUNT = 3;

/** Warns during the last days of access that no subscription will renew. */
export function AccessWarning(): ReactElement | null {
  const { t } = useTranslation(['dashboard', 'sync']);
  const navigation = useNavigation();
  const { isReadOnly, source, daysLeft, willRenew } = useAccess();

  if (source === null || willRenew) return null;
  if (isReadOnly || !daysLeft || daysLeft > WARNING_DAY_COUNT) return null;

  return (
    <Banner
      tone="warning"
      icon="clock-outline"
      title={t(`accessWarning.title.${source}`, { count: daysLeft })}
      message={t(`accessWarning.message.${source}`)}
      action={{
        label: t(
          source === 'student'
            ? 'accessWarning.verify'
            : 'sync:readOnly.seePlans',
        ),
        onPress: () => navigation.navigate('Membership'),
      }}
    />
  );
}
