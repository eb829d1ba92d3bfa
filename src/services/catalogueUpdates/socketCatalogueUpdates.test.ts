import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { createSocketCatalogueUpdates } from './socketCatalogueUpdates';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const SERVER_URL = 'https://nightreel.example';

function openSubscription(readyState: 'opening' | 'open') {
  const events = new EventEmitter();
  const manager = Object.assign(new EventEmitter(), {
    engine: { readyState },
    reconnection: jest.fn(),
  });
  const socket = {
    io: manager,
    on: events.on.bind(events),
    off: events.removeAllListeners.bind(events),
    disconnect: jest.fn(),
  };
  (io as jest.Mock).mockReturnValue(socket);
  const listener = jest.fn();
  const unsubscribe =
    createSocketCatalogueUpdates(SERVER_URL).subscribeToVersion(listener);
  return { events, manager, socket, listener, unsubscribe };
}

test('connects over WebSocket only', () => {
  openSubscription('open');

  expect(io).toHaveBeenLastCalledWith(
    SERVER_URL,
    expect.objectContaining({ transports: ['websocket'] }),
  );
});

test('reports versions until it is unsubscribed', () => {
  const { events, socket, listener, unsubscribe } = openSubscription('open');

  events.emit('catalogueVersion', { version: 7 });
  unsubscribe();
  events.emit('catalogueVersion', { version: 8 });

  expect(listener.mock.calls).toEqual([[7]]);
  expect(socket.disconnect).toHaveBeenCalled();
});

test('lets a handshake finish before it disconnects, and does not retry', () => {
  const { manager, socket, unsubscribe } = openSubscription('opening');

  unsubscribe();
  expect(socket.disconnect).not.toHaveBeenCalled();
  manager.emit('open');

  expect(socket.disconnect).toHaveBeenCalled();
  expect(manager.reconnection).toHaveBeenCalledWith(false);
});
