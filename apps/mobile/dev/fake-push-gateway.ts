import { createPushDispatcher, type PushGateway } from '../src/infrastructure/push/push-gateway';

const dispatcher = createPushDispatcher();

/** Delivers a local message, as if the server had sent it. */
export const deliverPushMessage = dispatcher.dispatchMessage;

/** Delivers local messages, and forwards those of `serverGateway`. */
export function createFakePushGateway(serverGateway: PushGateway): PushGateway {
  serverGateway.onMessage(deliverPushMessage);
  serverGateway.register();
  return dispatcher;
}
