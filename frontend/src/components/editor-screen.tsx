import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { Button } from './button';
import { useConfirm } from './confirm-provider';
import { Screen } from './screen';
import { ScreenFooter } from './screen-footer';
import type { ScreenHeaderProps } from './screen-header';
import { useBottomInset } from './use-bottom-inset';
import { useToast } from './use-toast';

/** A returned promise is awaited. */
type EditorCommand = () => unknown;

type EditorScreenProps = Omit<ScreenHeaderProps, 'titleAction'> & {
  children: ReactNode;
  /** While true, leaving the screen requires a confirmation. */
  hasChanges: boolean;
  /** Navigation that it performs needs no confirmation. A rejection shows as a toast. */
  onSubmit: EditorCommand;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Shown below the fields. Its `onPress` is treated like `onSubmit`. */
  destructiveAction?: { label: string; onPress: EditorCommand };
  /** Shown above the submit button. */
  footer?: ReactNode;
};

export function EditorScreen({
  children,
  hasChanges,
  onSubmit,
  submitLabel,
  isSubmitDisabled = false,
  destructiveAction,
  footer,
  leading = 'close',
  ...headerProps
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A command can navigate, or be pressed again, before a state update has rendered.
  const isCommandRunning = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('discard'),
      cancelLabel: t('discardChanges.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCommandRunning.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });

  async function runCommand(command: EditorCommand): Promise<void> {
    if (isCommandRunning.current) {
      return;
    }
    isCommandRunning.current = true;
    setIsSubmitting(command === onSubmit);
    try {
      await command();
    } catch (error) {
      toast.showError(error);
    }
    isCommandRunning.current = false;
    setIsSubmitting(false);
  }

  return (
    <Screen {...headerProps} leading={leading} avoidsKeyboard={false}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottomInset + spacing.xxl}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {destructiveAction && (
          <Button
            variant="dangerText"
            label={destructiveAction.label}
            onPress={() => void runCommand(destructiveAction.onPress)}
          />
        )}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
          <Button
            label={submitLabel ?? t('save')}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={() => void runCommand(onSubmit)}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
