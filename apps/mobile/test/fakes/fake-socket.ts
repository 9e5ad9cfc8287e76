import type {
  OpenSocket,
  SocketEventName,
  SocketEvents,
} from '../../src/infrastructure/realtime/realtime-socket';

type Listeners = { [Name in SocketEventName]: Set<(body: SocketEvents[Name]) => void> };

interface FakeSocket {
  openSocket: OpenSocket;
  /** The token of the open socket, or null while it is closed. */
  token: string | null;
  joinedBoxIds: Set<string>;
  /** Delivers an event from the server. As on the server, `connect` starts with no rooms. */
  emitEvent: <Name extends SocketEventName>(name: Name, body: SocketEvents[Name]) => void;
}

export function createFakeSocket(): FakeSocket {
  const listeners: Listeners = {
    connect: new Set(),
    'sync:available': new Set(),
    'card:upsert': new Set(),
    'card:delete': new Set(),
    'box:changed': new Set(),
    'day:changed': new Set(),
    'push:message': new Set(),
  };
  const socket: FakeSocket = {
    token: null,
    joinedBoxIds: new Set(),
    emitEvent(name, body) {
      if (name === 'connect') socket.joinedBoxIds.clear();
      listeners[name].forEach((listener) => listener(body));
    },
    openSocket({ token }) {
      socket.token = token;
      return {
        subscribe(name, listener) {
          listeners[name].add(listener);
          return () => listeners[name].delete(listener);
        },
        async joinBox(boxId) {
          socket.joinedBoxIds.add(boxId);
          return true;
        },
        close() {
          socket.token = null;
          Object.values(listeners).forEach((listenerSet) => listenerSet.clear());
        },
      };
    },
  };
  return socket;
}
