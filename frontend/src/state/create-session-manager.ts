import { systemClock } from '@/api/clock';
import type { Services } from '@/services/services';

import type { Socket, SocketListener } from './dependencies';
import { SessionManager } from './session/session-manager';

/** Connects the state layer to the platform's network and timers. */
export function createSessionManager(services: Services): SessionManager {
  return new SessionManager({
    ...services,
    fetch: (request) => fetch(request),
    openSocket,
    clock: systemClock,
    getRandom: Math.random,
  });
}

function openSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = (event) => listener.onMessage(String(event.data));
  socket.onerror = () => listener.onClose();
  socket.onclose = () => listener.onClose();
  return socket;
}
