import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { Button } from './button';
import { OverlayLayer } from './overlay-layer';
import { Scrim } from './scrim';

export type ConfirmOptions = {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". `null` removes the button, for a dialog that only informs. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & {
  onResult: (isConfirmed: boolean) => void;
};

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function cancelDialog(): void {
    onResult(false);
  }

  return (
    <OverlayLayer label={title} onClose={cancelDialog}>
      <View style={styles.container}>
        <Scrim onPress={cancelDialog} />
        {/* The buttons scroll with the text, so that large text cannot hide the consequence behind them. */}
        <ScrollView
          bounces={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            <AppText color="onSurfaceVariant">{message}</AppText>
          </View>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onResult(true)}
          />
          {cancelLabel !== null && (
            <Button
              variant="text"
              label={cancelLabel ?? t('cancel')}
              onPress={cancelDialog}
            />
          )}
        </ScrollView>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  container: { flex: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    flexGrow: 0,
    maxHeight: '90%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
}));
