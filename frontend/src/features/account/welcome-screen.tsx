import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Illustration } from '@/components/illustrations/illustration';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { ConnectionNotice } from '@/household/connection-notice';
import { EmailField, useEmailForm } from '@/household/email-form';
import type { ScreenProps } from '@/navigation/params';
import { WelcomeAccessoryContext } from '@/navigation/welcome-accessory';
import {
  useApi,
  useHasSessionExpired,
  usePendingInviteCode,
} from '@/state/hooks/use-session';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { AppleSignInButton } from './apple-sign-in-button';
import { sendSignInCode } from './send-sign-in-code';

const MIN_TALL_WINDOW_HEIGHT = 760;

/** While the keyboard is open, only the name remains, which keeps the form in view. */
function WelcomeHeader(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLargeText = useIsLargeText();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;

  return (
    <View style={styles.header}>
      {!isKeyboardVisible && !isLargeText && (
        <Illustration name="house" size={isTall ? 220 : 128} />
      )}
      <AppText role="heading" variant="display">
        {t('common:appName')}
      </AppText>
      {!isKeyboardVisible && (
        <AppText color="onSurfaceVariant" align="center" style={styles.tagline}>
          {t('welcome.tagline')}
        </AppText>
      )}
    </View>
  );
}

function SignInReason(): ReactElement | null {
  const { t } = useTranslation('account');
  const hasSessionExpired = useHasSessionExpired();
  const [inviteCode] = usePendingInviteCode();

  if (hasSessionExpired) {
    return (
      <Banner
        tone="warning"
        icon="clock-outline"
        title={t('welcome.expiredTitle')}
        message={t('welcome.expiredMessage')}
      />
    );
  }
  return inviteCode === null ? null : (
    <Banner
      icon="home-heart"
      title={t('welcome.invitedTitle')}
      message={t('welcome.invitedMessage')}
    />
  );
}

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('account');
  const api = useApi();
  const form = useEmailForm(async (email) => {
    await sendSignInCode(api, email);
    navigation.navigate('SignInCode', { email });
  });

  return (
    <Screen>
      <ScrollBody>
        <WelcomeHeader />
        <SignInReason />
        <ConnectionNotice message={t('welcome.needsConnection')} />
        <EmailField form={form} label={t('email.label')} />
        <Button
          label={t('email.send')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
        <AppleSignInButton />
        <AppText variant="caption" align="center">
          {t('welcome.trial')}
        </AppText>
        {use(WelcomeAccessoryContext)}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  tagline: { maxWidth: 280 },
}));
