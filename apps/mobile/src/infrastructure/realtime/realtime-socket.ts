import type { ApiSchemas, SyncRecord } from '@dayleaf/types';

/** The body of each event, by name. `connect` also follows every reconnection. */
export interface SocketEvents {
  connect: undefined;
  'sync:available': undefined;
  'card:upsert': SyncRecord;
  'card:delete': SyncRecord;
  'box:changed': { boxId: string };
  'day:changed': undefined;
  'push:message': ApiSchemas['ActivityResponse'];
}

export type SocketEventName = keyof SocketEvents;

/** An authenticated connection that reconnects by itself until it is closed. */
export interface RealtimeSocket {
  /** Returns the unsubscribe function. */
  subscribe<Name extends SocketEventName>(
    name: Name,
    listener: (body: SocketEvents[Name]) => void,
  ): () => void;
  /** Resolves with false if the socket is disconnected or the server does not confirm. */
  joinBox(boxId: string): Promise<boolean>;
  close(): void;
}

export type OpenSocket = (options: { url: string; token: string }) => RealtimeSocket;
