import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Dialog } from 'react-native-paper';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { Button } from './button';
import { OverlayLayer } from './overlay-layer';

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
      <Dialog
        visible
        dismissableBackButton={false}
        onDismiss={cancelDialog}
        style={styles.dialog}
      >
        <ScrollView
          bounces={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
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
      </Dialog>
    </OverlayLayer>
  );
}

const useStyles = createStylesHook(({ spacing, radius }) => ({
  dialog: { maxHeight: '90%', borderRadius: radius.sheet },
  scroll: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
}));
