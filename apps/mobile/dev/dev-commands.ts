import type { Card } from '@dayleaf/types';
import { useEffect } from 'react';

import { addCard, type NewCard } from '../src/features/cards/storage/card-repository';
import { useJournalStore } from '../src/infrastructure/journal/journal-hooks';
import type { JournalStore } from '../src/infrastructure/journal/journal-store';
import { isLiveJournalCard, selectCards } from '../src/infrastructure/journal/row-selection';
import { useDevSettings, type DevSettings } from './dev-settings';

function createDevCommands(store: JournalStore) {
  return {
    updateSettings(settings: Partial<DevSettings>): void {
      useDevSettings.setState(settings);
    },
    addCards(cards: Omit<NewCard, 'id'>[]): Promise<void> {
      return store.write(async (writer) => {
        for (const card of cards) await addCard(writer, { ...card, id: writer.createUuid() });
      });
    },
    listCards(): Promise<Card[]> {
      return store.read((connection) => selectCards(connection, { where: isLiveJournalCard }));
    },
  };
}

declare global {
  var devCommands: ReturnType<typeof createDevCommands>;
}

/** Exposes `devCommands` to the JavaScript console and to browser tests. */
export function DevCommandBridge(): null {
  const store = useJournalStore();
  useEffect(() => {
    globalThis.devCommands = createDevCommands(store);
  }, [store]);
  return null;
}
