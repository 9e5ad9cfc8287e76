import type { ApiSchemas } from '@dayleaf/types';

type PushMessage = ApiSchemas['ActivityResponse'];

/** Delivers the signed-in user's circle activity as it happens. */
export interface PushGateway {
  /** Starts delivery. Returns the function that stops it. */
  register: () => () => void;
  /** Returns the unsubscribe function. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

interface PushDispatcher extends PushGateway {
  /** Calls every listener. A message is dropped while the gateway is not registered. */
  dispatchMessage: (message: PushMessage) => void;
}

/** The part of a gateway that does not depend on its transport. */
export function createPushDispatcher(): PushDispatcher {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;
  return {
    register() {
      isRegistered = true;
      return () => {
        isRegistered = false;
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatchMessage(message) {
      if (isRegistered) listeners.forEach((listener) => listener(message));
    },
  };
}
