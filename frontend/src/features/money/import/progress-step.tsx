import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Illustration } from '@/components/illustrations/illustration';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { ImportStep } from './import-step';

type ProgressStepProps = { message: string; caption?: string };

export function ProgressStep({
  message,
  caption,
}: ProgressStepProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <ImportStep>
      <View style={styles.body}>
        <Illustration name="import" size={156} />
        <View accessible role="status" aria-live="polite">
          <AppText variant="title" align="center">
            {message}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {caption}
          </AppText>
        </View>
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={message}
        />
      </View>
    </ImportStep>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  body: {
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    paddingTop: 2 * spacing.xxl,
  },
}));
