import type { Routine } from '@dayleaf/types';
import { eq, isNull } from 'drizzle-orm';

import type { Connection } from '../../infrastructure/database/database';
import { routines } from '../../infrastructure/database/schema/journal';
import type { JournalWriter } from '../../infrastructure/journal/journal-store';
import { routineColumns } from '../../infrastructure/journal/row-selection';

type NewRoutine = Pick<Routine, 'id' | 'text' | 'startDate'>;
export type RoutineEdits = Pick<Routine, 'id'> &
  Partial<Pick<Routine, 'text' | 'active' | 'deletedAt'>>;

/** Returns the routines that are not deleted, in an order that is the same on every device. */
export async function listRoutines(connection: Connection): Promise<Routine[]> {
  return connection
    .select(routineColumns)
    .from(routines)
    .where(isNull(routines.deletedAt))
    .orderBy(routines.createdAt, routines.id);
}

async function findRoutine(connection: Connection, id: string): Promise<Routine | null> {
  const [routine] = await connection
    .select(routineColumns)
    .from(routines)
    .where(eq(routines.id, id));
  return routine ?? null;
}

/** Creates each of `newRoutines`, or restarts it if it is paused or deleted. */
export async function startRoutines(
  writer: JournalWriter,
  newRoutines: readonly NewRoutine[],
): Promise<void> {
  for (const [index, routine] of newRoutines.entries()) {
    const before = await findRoutine(writer.connection, routine.id);
    // `createdAt` is the sort key, so routines of one transaction are 1 ms apart.
    const createdAt =
      before?.createdAt ?? new Date(Date.parse(writer.timestamp) + index).toISOString();
    const after = {
      ...routine,
      active: true,
      createdAt,
      updatedAt: writer.timestamp,
      deletedAt: null,
    };
    await writer.applyChanges([{ entityType: 'routine', before, after }]);
  }
}

/** Has no effect if no routine has `edits.id`. */
export async function updateRoutine(writer: JournalWriter, edits: RoutineEdits): Promise<void> {
  const before = await findRoutine(writer.connection, edits.id);
  if (!before) return;
  const after = { ...before, ...edits, updatedAt: writer.timestamp };
  await writer.applyChanges([{ entityType: 'routine', before, after }]);
}

export function deleteRoutine(writer: JournalWriter, id: string): Promise<void> {
  return updateRoutine(writer, { id, deletedAt: writer.timestamp });
}
