import { boardSchema, cardSchema, profileSettingsSchema, routineSchema } from '@dayleaf/types';

import type { Connection, Database } from '../database/database';
import { appendToOutbox } from './outbox';
import { requeueRestoredPhotos } from './photo-requeue';
import type { EntityRow, RowChange } from './row-change';
import { upsertRows } from './row-storage';

/** The handle of one open transaction. */
export interface JournalWriter {
  /** For reads, and for writes to tables that do not sync. */
  connection: Connection;
  /** The ISO 8601 time at which the transaction started. */
  timestamp: string;
  createUuid: () => string;
  /** The only way in which the user's edits reach a table that syncs. */
  applyChanges: (changes: readonly RowChange[]) => Promise<void>;
}

type ChangeListener = (changes: readonly RowChange[]) => void;

export interface JournalStore {
  read: Database['read'];
  /** Runs `operation` in one transaction, which holds both the rows and their outbox entries. */
  write: <Result>(operation: (writer: JournalWriter) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that applied changes. Returns the unsubscribe function. */
  subscribe: (listener: ChangeListener) => () => void;
}

interface JournalStoreOptions {
  database: Database;
  createUuid: () => string;
  getCurrentTime?: () => Date;
}

const ROW_SCHEMAS = {
  board: boardSchema,
  card: cardSchema,
  routine: routineSchema,
  profileSettings: profileSettingsSchema,
};

function parseEntityRow({ entityType, after }: RowChange): EntityRow {
  // TypeScript does not correlate the two members of the union; the schema has just done so.
  return { entityType, row: ROW_SCHEMAS[entityType].parse(after) } as EntityRow;
}

export function createJournalStore({
  database,
  createUuid,
  getCurrentTime = () => new Date(),
}: JournalStoreOptions): JournalStore {
  const listeners = new Set<ChangeListener>();

  async function write<Result>(
    operation: (writer: JournalWriter) => Promise<Result>,
  ): Promise<Result> {
    const appliedBatches: (readonly RowChange[])[] = [];
    const result = await database.write((connection) =>
      operation({
        connection,
        timestamp: getCurrentTime().toISOString(),
        createUuid,
        async applyChanges(changes) {
          if (changes.length === 0) return;
          await upsertRows(connection, changes.map(parseEntityRow));
          await appendToOutbox(connection, changes, createUuid);
          await requeueRestoredPhotos(connection, changes);
          appliedBatches.push(changes);
        },
      }),
    );
    const changes = appliedBatches.flat();
    if (changes.length > 0) listeners.forEach((listener) => listener(changes));
    return result;
  }

  function subscribe(listener: ChangeListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { read: database.read, write, subscribe };
}
