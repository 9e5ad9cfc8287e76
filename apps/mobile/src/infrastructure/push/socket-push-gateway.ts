import type { OpenSocket } from '../realtime/realtime-socket';
import { createPushDispatcher, type PushGateway } from './push-gateway';

/** Returns a gateway that receives from every socket that the returned `openSocket` opens. */
export function attachPushGateway(openSocket: OpenSocket): {
  openSocket: OpenSocket;
  pushGateway: PushGateway;
} {
  const { dispatchMessage, ...pushGateway } = createPushDispatcher();
  return {
    pushGateway,
    openSocket(options) {
      const socket = openSocket(options);
      socket.subscribe('push:message', dispatchMessage);
      return socket;
    },
  };
}
