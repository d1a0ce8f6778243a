import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useErrorMessage } from '@/i18n/use-error-message';

import type { Action } from './action';

const MESSAGE_DURATION_MS = 3500;
const EXTENDED_DURATION_MS = 6000;

export type ToastContent = {
  message: string;
  isError?: boolean;
  action?: Action;
};

type ToastApi = {
  showMessage: (message: string, action?: Action) => void;
  /** Takes a translated message, or a caught error, which is translated by its code. */
  showError: (error: unknown) => void;
  /** A rejection of `onUndo` shows as an error toast. */
  showUndo: (message: string, onUndo: () => unknown) => void;
};

function showToast(content: ToastContent): void {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime:
      content.action || content.isError
        ? EXTENDED_DURATION_MS
        : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function useToast(): ToastApi {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  function showError(error: unknown): void {
    showToast({
      message: typeof error === 'string' ? error : getErrorMessage(error),
      isError: true,
    });
  }

  return {
    showError,
    showMessage: (message, action) => showToast({ message, action }),
    showUndo: (message, onUndo) =>
      showToast({
        message,
        action: {
          label: t('undo'),
          onPress: () => void Promise.resolve(onUndo()).catch(showError),
        },
      }),
  };
}
