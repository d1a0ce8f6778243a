import { useMutation } from '@tanstack/react-query';

import type { ConfirmOptions } from '@/components/confirm-dialog';
import { useConfirm } from '@/components/confirm-provider';
import { useToast } from '@/components/use-toast';

export interface Command {
  execute: () => Promise<void>;
  /** Asked before `execute` runs. */
  confirmation?: ConfirmOptions;
  successMessage?: string;
}

interface CommandRunner {
  isRunning: boolean;
  runCommand: (command: Command) => void;
}

/** Confirms a command, tracks its progress and reports its outcome in a toast. */
export function useCommandRunner(): CommandRunner {
  const confirm = useConfirm();
  const toast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (command: Command) => command.execute(),
    onError: toast.showError,
    onSuccess(_, { successMessage }) {
      if (successMessage) toast.showMessage(successMessage);
    },
  });

  async function confirmAndRun(command: Command): Promise<void> {
    if (!command.confirmation || (await confirm(command.confirmation))) {
      mutate(command);
    }
  }

  return {
    isRunning: isPending,
    runCommand: (command) => void confirmAndRun(command),
  };
}
