import { io } from 'socket.io-client';

import type { OpenSocket } from './realtime-socket';

const MAX_RECONNECT_DELAY_MS = 30_000;
const JOIN_TIMEOUT_MS = 5000;

export const openSocketIoSocket: OpenSocket = ({ url, token }) => {
  // socket.io-client would read the path of `url` as a namespace.
  const { origin, pathname } = new URL(url);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  /** The library retries a failed transport, but not a refusal or a disconnect by the server. */
  function scheduleReconnect(): void {
    if (socket.active) return;
    clearTimeout(reconnectTimeout);
    reconnectTimeout = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
  }
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);

  return {
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => socket.off<string>(name, listener);
    },
    async joinBox(boxId) {
      if (!socket.connected) return false;
      return socket
        .timeout(JOIN_TIMEOUT_MS)
        .emitWithAck('box:join', { boxId })
        .then(({ ok }: { ok: boolean }) => ok)
        .catch(() => false);
    },
    close() {
      socket.off();
      socket.disconnect();
      clearTimeout(reconnectTimeout);
    },
  };
};
