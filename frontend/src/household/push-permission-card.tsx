import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';
import { createStylesHook } from '@/theme/create-styles-hook';

import { useNotificationPermission } from './use-notification-permission';

type PushPermissionCardProps = {
  /** Each placement is dismissed separately. Only the feed mentions a denied permission. */
  placement: 'dashboard' | 'feed';
};

/** Offers notifications once the home has another member who could post. */
export function PushPermissionCard({
  placement,
}: PushPermissionCardProps): ReactElement | null {
  const { t } = useTranslation('announcements');
  const styles = useStyles();
  const toast = useToast();
  const { openSettings } = useServices();
  const { status, requestPermission } = useNotificationPermission('push');
  const hasHousemates = useMembers().current.length > 1;
  const [isDismissed, setIsDismissed] = usePreference<boolean>(
    `pushPermission.isDismissed.${placement}`,
    false,
  );
  const isDenied = status === 'denied';
  const isRelevant =
    status === 'undetermined' || (isDenied && placement === 'feed');

  if (!isRelevant || !hasHousemates || isDismissed) {
    return null;
  }
  const enableNotifications = isDenied ? openSettings : requestPermission;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
          tone={isDenied ? 'neutral' : 'warning'}
        />
        <View style={styles.text}>
          <AppText variant="row">{t(`permission.${status}.title`)}</AppText>
          <AppText variant="caption">
            {t(`permission.${status}.message`)}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="text"
          label={t('permission.dismiss')}
          onPress={() => setIsDismissed(true)}
        />
        <Button
          isCompact
          variant="tonal"
          label={t(`permission.${status}.action`)}
          onPress={() => void enableNotifications().catch(toast.showError)}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { gap: spacing.xs, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
}));
