import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { useCommandRunner } from '@/household/use-command-runner';
import { useServices } from '@/services/services-context';
import { useHome } from '@/state/hooks/use-home';
import { createStylesHook } from '@/theme/create-styles-hook';

export function InviteCodeText(): ReactElement {
  const styles = useStyles();
  const { inviteCode } = useHome();

  return (
    <AppText
      variant="amount"
      align="center"
      maxFontSizeMultiplier={1.2}
      style={styles.code}
    >
      {inviteCode}
    </AppText>
  );
}

/** The open home's invite code, which a tap copies. */
export function InviteCode(): ReactElement {
  const { t } = useTranslation('homes');
  const { clipboard } = useServices();
  const { inviteCode } = useHome();
  const { runCommand } = useCommandRunner();

  return (
    <Touchable
      // The spaces make a screen reader spell the code.
      aria-label={t('invite.copy', { code: [...inviteCode].join(' ') })}
      onPress={() =>
        runCommand({
          execute: () => clipboard.copyText(inviteCode),
          successMessage: t('invite.copied'),
        })
      }
    >
      <InviteCodeText />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The padding offsets the spacing after the last character.
  code: { letterSpacing: spacing.sm, paddingLeft: spacing.sm },
}));
