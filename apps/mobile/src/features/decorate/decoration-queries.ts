import type { UseMutationResult } from '@tanstack/react-query';

import { useJournalMutation } from '../../infrastructure/journal/journal-hooks';
import type { LocalDate } from '../../shared/dates/local-date';
import { createBoardIfMissing, getBoard, updateBoard } from '../cards/storage/board-repository';
import type { Decoration } from './decoration';

export function useSaveDecoration(
  date: LocalDate,
): UseMutationResult<void, Error, Partial<Decoration>> {
  return useJournalMutation(async (writer, edits: Partial<Decoration>) => {
    await createBoardIfMissing(writer, date);
    await updateBoard(writer, await getBoard(writer.connection, date), edits);
  });
}
