import type { Routine } from '@dayleaf/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { useJournalMutation, useJournalQuery } from '../../infrastructure/journal/journal-hooks';
import { useToday } from '../../shared/dates/today-store';
import { showToast } from '../../shared/feedback/feedback';
import {
  deleteRoutine,
  listRoutines,
  startRoutines,
  updateRoutine,
  type RoutineEdits,
} from './routine-repository';

export function useRoutines(): UseQueryResult<Routine[]> {
  return useJournalQuery({ queryKey: ['routines'], read: listRoutines });
}

export function useUpdateRoutine(): UseMutationResult<void, Error, RoutineEdits> {
  return useJournalMutation(updateRoutine);
}

export function useDeleteRoutine(): UseMutationResult<void, Error, string> {
  const restoreMutation = useUpdateRoutine();
  return useJournalMutation(deleteRoutine, {
    onSuccess: (_result, id) =>
      showToast({
        message: 'Routine deleted',
        action: { label: 'Undo', onPress: () => restoreMutation.mutate({ id, deletedAt: null }) },
      }),
  });
}

/** Renames the routine `id`, or adds one that starts today if `id` is undefined. */
export function useSaveRoutine(id: string | undefined): UseMutationResult<void, Error, string> {
  const today = useToday();
  return useJournalMutation(
    (writer, text: string) =>
      id === undefined
        ? startRoutines(writer, [{ id: writer.createUuid(), text, startDate: today }])
        : updateRoutine(writer, { id, text }),
    // The editor shows `error` itself.
    { onError: undefined },
  );
}
