import type { JournalStore } from '../src/infrastructure/journal/journal-store';
import type { RowChange } from '../src/infrastructure/journal/row-change';
import { isLiveJournalCard, selectCards } from '../src/infrastructure/journal/row-selection';
import { getCardSyncState, type SyncState } from '../src/infrastructure/sync/sync-state';

export function createSyncCommands(store: JournalStore) {
  return {
    /** The `syncState` of every card in the journal. */
    listSyncStates(): Promise<SyncState[]> {
      return store.read(async (connection) => {
        const cards = await selectCards(connection, { where: isLiveJournalCard });
        return Promise.all(cards.map((card) => getCardSyncState(connection, card)));
      });
    },
    applyChanges(changes: RowChange[]): Promise<void> {
      return store.write((writer) => writer.applyChanges(changes));
    },
  };
}
