import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { useHome } from '@/state/hooks/use-home';
import { LIGHT_COLORS } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';

import { InviteCodeText } from './invite-code';

const QR_CODE_SIZE = 200;

interface InviteQrSheetProps {
  inviteUrl: string;
  isVisible: boolean;
  onClose: () => void;
}

export function InviteQrSheet({
  inviteUrl,
  ...sheetProps
}: InviteQrSheetProps): ReactElement {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const { name } = useHome();

  return (
    <Sheet {...sheetProps} title={t('invite.qrTitle')}>
      <View
        accessible
        role="img"
        aria-label={t('invite.qrLabel')}
        style={styles.frame}
      >
        <QRCode
          value={inviteUrl}
          size={QR_CODE_SIZE}
          color={LIGHT_COLORS.onSurface}
          backgroundColor={LIGHT_COLORS.surface}
        />
      </View>
      <InviteCodeText />
      <AppText color="onSurfaceVariant" align="center">
        {t('invite.qrHint', { homeName: name })}
      </AppText>
    </Sheet>
  );
}

const useStyles = createStylesHook(({ spacing, radius }) => ({
  // Scanners need dark modules inside a light margin, in dark mode too.
  frame: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.summary,
    backgroundColor: LIGHT_COLORS.surface,
  },
}));
