import { connect, createServer, type Socket } from 'node:net';

import { listenOnFreePort } from '../../test/listen-on-free-port';

/** `refusing` fails each request at once. `stalled` accepts requests and never answers. */
export type ProxyMode = 'forwarding' | 'refusing' | 'stalled';

export interface NetworkProxy {
  url: string;
  /** Also cuts every open connection, sockets included. */
  setMode(mode: ProxyMode): void;
  stopProxy(): void;
}

/**
 * Stands between one device and the server. The browser's offline emulation
 * cannot do this job, because it also blocks reloading the app.
 */
export async function startNetworkProxy(
  serverUrl: string,
): Promise<NetworkProxy> {
  const { hostname, port } = new URL(serverUrl);
  const clients = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  const server = createServer((client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('error', () => client.destroy());
    if (mode === 'refusing') {
      client.destroy();
    } else if (mode === 'forwarding') {
      const upstream = connect(Number(port), hostname);
      upstream.on('error', () => client.destroy());
      client.on('close', () => upstream.destroy());
      client.pipe(upstream).pipe(client);
    }
  });

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    clients.forEach((client) => client.destroy());
  }

  return {
    url: `http://127.0.0.1:${await listenOnFreePort(server)}`,
    setMode,
    stopProxy() {
      setMode('refusing');
      server.close();
    },
  };
}
