import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { createStylesHook } from '@/theme/create-styles-hook';

/** The address of the feed, with the ways to pass it to a calendar. */
export function FeedAddress({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('calendar');
  const { clipboard, openUrl, sharing } = useServices();
  const toast = useToast();
  const styles = useStyles();

  function openSubscription(): void {
    // Calendar apps subscribe to a webcal address, but import an https one only once.
    openUrl(url.replace(/^https?:/, 'webcal:')).catch(() =>
      toast.showError(t('feed.subscribeFailed')),
    );
  }

  function copyAddress(): void {
    clipboard
      .copyText(url)
      .then(() => toast.showMessage(t('feed.copied')), toast.showError);
  }

  return (
    <>
      <Card style={styles.card}>
        <AppText role="heading" aria-level={2} variant="section">
          {t('feed.address')}
        </AppText>
        <AppText selectable variant="label" style={styles.address}>
          {url}
        </AppText>
        <AppText variant="caption">{t('feed.privacy')}</AppText>
        <Button
          icon="calendar-plus"
          label={t('feed.subscribe')}
          onPress={openSubscription}
        />
      </Card>
      <RowGroup>
        <ListRow
          title={t('feed.copy')}
          leading={<IconTile icon="content-copy" />}
          onPress={copyAddress}
        />
        <ListRow
          title={t('feed.share')}
          leading={<IconTile icon="share-variant-outline" />}
          onPress={() => void sharing.shareText(url).catch(toast.showError)}
        />
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  card: { gap: spacing.md },
  address: {
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: colors.surfaceVariant,
  },
}));
