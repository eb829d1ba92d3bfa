import { io, type Socket } from 'socket.io-client';

import { MINUTE_MS } from '../../constants/time';
import type { CatalogueUpdates } from './catalogueUpdates';

interface ServerEvents {
  catalogueVersion: (event: { version: number }) => void;
}

/** A WebSocket that is closed during its handshake logs a warning, so that one finishes first. */
function closeSocket(socket: Socket<ServerEvents>): void {
  socket.off('catalogueVersion');
  socket.io.reconnection(false);
  if (socket.io.engine.readyState === 'opening') {
    socket.io.once('open', () => socket.disconnect());
  } else {
    socket.disconnect();
  }
}

export function createSocketCatalogueUpdates(
  serverUrl: string,
): CatalogueUpdates {
  return {
    subscribeToVersion(listener) {
      const socket: Socket<ServerEvents> = io(serverUrl, {
        // HTTP polling would need sticky sessions on the server.
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelayMax: MINUTE_MS,
      });
      socket.on('catalogueVersion', event => listener(event.version));
      return () => closeSocket(socket);
    },
  };
}
