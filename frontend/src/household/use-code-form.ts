import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { CODE_LENGTH } from '@/components/code-field';
import { useErrorMessage } from '@/i18n/use-error-message';

interface CodeFormOptions {
  initialCode?: string;
  /** Shown when a code shorter than `CODE_LENGTH` is submitted. */
  incompleteMessage: string;
  /** Its rejection shows under the field. */
  onSubmit: (code: string) => Promise<void>;
}

interface CodeForm {
  /** The props of the form's `CodeField`, which submits as soon as the code is complete. */
  fieldProps: {
    value: string;
    error: string | undefined;
    onChangeText: (code: string) => void;
    onComplete: (code: string) => void;
    onSubmitEditing: () => void;
  };
  isSubmitting: boolean;
  submitForm: () => void;
  clearCode: () => void;
}

export function useCodeForm({
  initialCode = '',
  incompleteMessage,
  onSubmit,
}: CodeFormOptions): CodeForm {
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState(initialCode);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: onSubmit,
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorMessage(undefined);
  }

  function submitCode(submittedCode: string): void {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(incompleteMessage);
    } else if (!isPending) {
      setErrorMessage(undefined);
      mutate(submittedCode);
    }
  }

  return {
    fieldProps: {
      value: code,
      error: errorMessage,
      onChangeText: changeCode,
      onComplete: submitCode,
      onSubmitEditing: () => submitCode(code),
    },
    isSubmitting: isPending,
    submitForm: () => submitCode(code),
    clearCode: () => changeCode(''),
  };
}
