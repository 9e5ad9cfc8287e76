import type { Card } from '@dayleaf/types';
import { sql } from 'drizzle-orm';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { addCard, type NewCard } from '../src/features/cards/storage/card-repository';
import type { MediaDependencies } from '../src/features/media/photo-storage';
import { useMediaDependencies } from '../src/features/media/use-media-dependencies';
import { isLiveJournalCard, selectCards } from '../src/infrastructure/journal/row-selection';
import { useAccountCommands, type AccountCommands } from './account-commands';
import { useDevSettings, type DevSettings } from './dev-settings';
import { deliverPushMessage } from './fake-push-gateway';
import { createSampleCommands } from './sample-journal/sample-commands';
import { createSyncCommands } from './sync-commands';

function createDevCommands(dependencies: MediaDependencies) {
  const { store } = dependencies;
  return {
    ...createSampleCommands(dependencies),
    ...createSyncCommands(store),
    deliverPushMessage,
    openRoute(path: string): void {
      router.push(path);
    },
    updateSettings(settings: Partial<DevSettings>): void {
      useDevSettings.setState(settings);
    },
    addCards(cards: Omit<NewCard, 'id'>[]): Promise<void> {
      return store.write(async (writer) => {
        for (const card of cards) await addCard(writer, { ...card, id: writer.createUuid() });
      });
    },
    /** For causing storage failures, such as `PRAGMA query_only = ON`. */
    async runStatement(statement: string): Promise<void> {
      await store.read((connection) => connection.run(sql.raw(statement)));
    },
    listCards(): Promise<Card[]> {
      return store.read((connection) => selectCards(connection, { where: isLiveJournalCard }));
    },
  };
}

declare global {
  var devCommands: ReturnType<typeof createDevCommands> & AccountCommands;
}

/** Exposes `devCommands` to the JavaScript console and to browser tests. */
export function DevCommandBridge(): null {
  const dependencies = useMediaDependencies();
  const accountCommands = useAccountCommands();
  useEffect(() => {
    globalThis.devCommands = { ...createDevCommands(dependencies), ...accountCommands };
  }, [dependencies, accountCommands]);
  return null;
}
