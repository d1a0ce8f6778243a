import type { QueryClient } from '@tanstack/react-query';

import type { Api, ApiOptions } from '@/api/api';
import type { Services } from '@/services/services';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** Every effect of the state layer. Tests and the simulation substitute these and nothing else. */
export interface StateDependencies
  extends
    Pick<ApiOptions, 'fetch' | 'clock'>,
    Pick<
      Services,
      | 'apiUrl'
      | 'sessionStore'
      | 'storage'
      | 'generateId'
      | 'connectivity'
      | 'photoFiles'
      | 'crashReporter'
    > {
  openSocket(url: string, listener: SocketListener): Socket;
  /** Returns a number in [0, 1), for retry jitter. */
  getRandom(): number;
}

/** The dependencies, and what the signed-in user adds to them. */
export interface UserContext extends StateDependencies {
  userId: string;
  token: string;
  api: Api;
  queryClient: QueryClient;
}
