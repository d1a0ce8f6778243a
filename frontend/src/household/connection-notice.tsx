import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useServices } from '@/services/services-context';

/** Shows `message` while the device is offline, for actions that cannot be queued. It needs no session. */
export function ConnectionNotice({
  message,
}: {
  message: string;
}): ReactElement | null {
  const { t } = useTranslation('account');
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => connectivity.onChange(setIsOnline), [connectivity]);

  return isOnline ? null : (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={t('offline')}
      message={message}
    />
  );
}
