import type { SyncEngine } from '../sync/sync-engine';
import type { RealtimeSocket } from './realtime-socket';

/**
 * Passes the events of `socket` to `engine`, and keeps the socket in the room of each box that the
 * last pull listed. Returns the function that closes the socket.
 */
export function startRealtimeSync(socket: RealtimeSocket, engine: SyncEngine): () => void {
  const joinedBoxIds = new Set<string>();

  async function joinBox(boxId: string): Promise<void> {
    joinedBoxIds.add(boxId);
    // The sync fetches the cards that were added between the last pull and the join.
    if (await socket.joinBox(boxId)) await engine.requestSync();
    else joinedBoxIds.delete(boxId);
  }

  function joinNewBoxes(): void {
    for (const boxId of engine.status.getState().boxIds) {
      if (!joinedBoxIds.has(boxId)) void joinBox(boxId);
    }
  }

  socket.subscribe('connect', () => {
    joinedBoxIds.clear();
    joinNewBoxes();
    void engine.requestSync();
  });
  socket.subscribe('sync:available', () => void engine.requestSync());
  socket.subscribe('card:upsert', (record) => void engine.applyRecord(record));
  socket.subscribe('card:delete', (record) => void engine.applyRecord(record));
  const unsubscribeFromStatus = engine.status.subscribe(({ boxIds }, previous) => {
    if (boxIds !== previous.boxIds) joinNewBoxes();
  });

  return () => {
    unsubscribeFromStatus();
    socket.close();
  };
}
