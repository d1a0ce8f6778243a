import { Api } from '@/api/api';
import { hasErrorCode } from '@/api/api-error';
import type { Unsubscribe } from '@/services/subscription';

import type { StateDependencies } from '../dependencies';
import { RetryingTask } from '../sync/retrying-task';

/**
 * Revokes the tokens of signed-out sessions. Until the server has done so, it keeps sending the
 * session's pushes to this device, so a token stays in the keychain until then.
 */
export class TokenRevoker {
  private task: RetryingTask | null = null;
  private subscriptions: Unsubscribe[] = [];
  /** Serializes the updates of the stored list. */
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(private readonly dependencies: StateDependencies) {}

  startRevocation(): void {
    this.stopRevocation();
    const { connectivity } = this.dependencies;
    const task = new RetryingTask(this.dependencies, () => this.revokeNext());
    this.task = task;
    this.subscriptions = [
      connectivity.onForeground(() => task.startAttempt()),
      connectivity.onChange((isOnline) => {
        if (isOnline) task.startAttempt();
      }),
    ];
  }

  stopRevocation(): void {
    this.task?.stopAttempts();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.subscriptions = [];
  }

  /** Resolves once `token` is stored, and revokes it in the background. */
  async retireToken(token: string): Promise<void> {
    await this.updateTokens((tokens) => [...new Set([...tokens, token])]);
    this.task?.startAttempt();
  }

  private async revokeNext(): Promise<boolean> {
    const [token] = await this.dependencies.sessionStore.getRetiredTokens();
    if (token === undefined) return false;

    const api = new Api({ ...this.dependencies, session: { token } });
    try {
      await api.sendRequest((client) => client.POST('/auth/sign-out'));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
    }
    await this.updateTokens((tokens) =>
      tokens.filter((retired) => retired !== token),
    );
    return true;
  }

  private updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    const { sessionStore } = this.dependencies;
    const updating = this.lastUpdate.then(async () =>
      sessionStore.setRetiredTokens(
        update(await sessionStore.getRetiredTokens()),
      ),
    );
    this.lastUpdate = updating.catch(() => undefined);
    return updating;
  }
}
