import type { Board } from '@dayleaf/types';
import { eq } from 'drizzle-orm';

import type { Connection } from '../../../infrastructure/database/database';
import { boards } from '../../../infrastructure/database/schema/journal';
import { deriveBoardId } from '../../../infrastructure/journal/derived-ids';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import { DEFAULT_ROW_TIMESTAMP } from '../../../infrastructure/journal/row-change';
import { boardColumns } from '../../../infrastructure/journal/row-selection';
import type { LocalDate } from '../../../shared/dates/local-date';

export function buildDefaultBoard(date: LocalDate): Board {
  return {
    id: deriveBoardId(date),
    date,
    background: 'paper',
    cardStyle: 'leaf',
    sharedWithCircle: false,
    sharedWith: [],
    sharingChangeId: null,
    updatedAt: DEFAULT_ROW_TIMESTAMP,
    deletedAt: null,
  };
}

export async function findBoard(connection: Connection, date: LocalDate): Promise<Board | null> {
  const [board] = await connection.select(boardColumns).from(boards).where(eq(boards.date, date));
  return board ?? null;
}

/** Returns the default board for a date that has none, without storing it. */
export async function getBoard(connection: Connection, date: LocalDate): Promise<Board> {
  return (await findBoard(connection, date)) ?? buildDefaultBoard(date);
}

export async function createBoardIfMissing(writer: JournalWriter, date: LocalDate): Promise<void> {
  if (await findBoard(writer.connection, date)) return;
  // With `before` equal to `after`, the change overwrites nothing that another device has set.
  const board = buildDefaultBoard(date);
  await writer.applyChanges([{ entityType: 'board', before: board, after: board }]);
}

export async function updateBoard(
  writer: JournalWriter,
  before: Board,
  edits: Partial<Omit<Board, 'id' | 'date' | 'updatedAt'>>,
): Promise<void> {
  const after = { ...before, ...edits, updatedAt: writer.timestamp };
  await writer.applyChanges([{ entityType: 'board', before, after }]);
}
