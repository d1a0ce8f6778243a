import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useToast } from '@/components/use-toast';
import { useCommandRunner } from '@/household/use-command-runner';
import { useServices } from '@/services/services-context';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { createStylesHook } from '@/theme/create-styles-hook';

import { InviteCode } from './invite-code';
import { InviteQrSheet } from './invite-qr-sheet';
import { useAdminRequests } from './use-admin-requests';

export function InviteCard(): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const styles = useStyles();
  const toast = useToast();
  const { apiUrl, sharing } = useServices();
  const { name: homeName, inviteCode: code } = useHome();
  const { isAdmin } = useMembers();
  const { regenerateInviteCode } = useAdminRequests();
  const { isRunning, runCommand } = useCommandRunner();
  const [isQrCodeVisible, setIsQrCodeVisible] = useState(false);
  const url = `${apiUrl}/join/${code}`;

  function shareInvite(): void {
    sharing
      .shareText(t('invite.shareText', { homeName, url, code }))
      .catch(toast.showError);
  }

  function regenerateCode(): void {
    runCommand({
      confirmation: {
        title: t('invite.regenerateTitle'),
        message: t('invite.regenerateMessage'),
        confirmLabel: t('invite.regenerateConfirm'),
      },
      execute: regenerateInviteCode,
      successMessage: t('invite.regenerated'),
    });
  }

  return (
    <Card style={styles.card}>
      <AppText variant="caption" align="center">
        {t('invite.label', { homeName })}
      </AppText>
      <InviteCode />
      <View style={styles.actions}>
        <Button
          isCompact
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={shareInvite}
          style={styles.action}
        />
        <Button
          variant="tonal"
          isCompact
          icon="qrcode"
          label={t('invite.qrCode')}
          onPress={() => setIsQrCodeVisible(true)}
          style={styles.action}
        />
        {isAdmin && (
          <Button
            variant="tonal"
            isCompact
            icon="refresh"
            label={t('invite.regenerate')}
            isLoading={isRunning}
            onPress={regenerateCode}
            style={styles.action}
          />
        )}
      </View>
      <InviteQrSheet
        inviteUrl={url}
        isVisible={isQrCodeVisible}
        onClose={() => setIsQrCodeVisible(false)}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  card: { paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
  action: { flexGrow: 1 },
}));
