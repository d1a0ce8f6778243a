import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Action } from '@/components/action';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import {
  Illustration,
  type IllustrationName,
} from '@/components/illustrations/illustration';
import { Screen } from '@/components/screen';
import type { ScreenHeaderProps } from '@/components/screen-header';
import { ScrollBody } from '@/components/scroll-body';
import { createStylesHook } from '@/theme/create-styles-hook';

import { ConnectionNotice } from './connection-notice';

/** Below this window height, the illustration would push the field behind the keyboard. */
const MIN_ILLUSTRATED_HEIGHT = 760;

type StepScreenProps = Pick<ScreenHeaderProps, 'leading' | 'actions'> & {
  illustration: IllustrationName;
  title: string;
  message: string;
  offlineMessage: string;
  submitAction: Action & { isLoading: boolean };
  children: ReactNode;
};

/** A screen that asks for one value and sends it to the server. */
export function StepScreen({
  illustration,
  title,
  message,
  offlineMessage,
  submitAction,
  children,
  ...headerProps
}: StepScreenProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();

  return (
    <Screen title="" {...headerProps} footer={<Button {...submitAction} />}>
      <ScrollBody>
        <View style={styles.intro}>
          {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && (
            <Illustration name={illustration} size={128} />
          )}
          <AppText role="heading" variant="headline" align="center">
            {title}
          </AppText>
          <AppText
            color="onSurfaceVariant"
            align="center"
            style={styles.message}
          >
            {message}
          </AppText>
        </View>
        {children}
        <ConnectionNotice message={offlineMessage} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  intro: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  message: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
}));
