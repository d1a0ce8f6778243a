import { createContext, useContext, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './confirm-dialog';
import type { ConfirmOptions } from './confirm-dialog';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
};

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function openDialog(options: ConfirmOptions): Promise<boolean> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((previousRequest) => {
        // A replaced request counts as canceled, so a double tap cannot confirm a command twice.
        previousRequest?.resolve(false);
        return { options, resolve };
      });
    });
  }

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={openDialog}>
      {children}
      {request && (
        <ConfirmDialog {...request.options} onResult={resolveRequest} />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed it. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (confirm === null) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}
