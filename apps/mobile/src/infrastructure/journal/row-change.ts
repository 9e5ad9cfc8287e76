import type { Board, Card, ProfileSettings, Routine } from '@dayleaf/types';

interface RowsByEntityType {
  board: Board;
  card: Card;
  routine: Routine;
  profileSettings: ProfileSettings;
}

export type EntityType = keyof RowsByEntityType;

export type EntityRow = {
  [Type in EntityType]: { entityType: Type; row: RowsByEntityType[Type] };
}[EntityType];

/**
 * `before` is the row as the user saw it, or null for a new row. The server merges by comparing
 * it with `after`, so a field that is equal in both never overwrites another device's edit.
 */
export type RowChange = {
  [Type in EntityType]: {
    entityType: Type;
    before: RowsByEntityType[Type] | null;
    after: RowsByEntityType[Type];
  };
}[EntityType];

/** The timestamp of a default row, which loses against any real edit. */
export const DEFAULT_ROW_TIMESTAMP = new Date(0).toISOString();
