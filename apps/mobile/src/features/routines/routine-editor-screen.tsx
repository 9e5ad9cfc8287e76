import { TEXT_LIMITS, type Routine } from '@dayleaf/types';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { describeWriteError } from '../../infrastructure/journal/write-error';
import { IconButton } from '../../shared/components/icon-button';
import { confirmDestructiveAction } from '../../shared/feedback/feedback';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { NameSheet } from '../name-sheet/name-sheet';
import { useDeleteRoutine, useRoutines, useSaveRoutine } from './routine-queries';

function RoutineEditor({ initialRoutine }: { initialRoutine: Routine | undefined }) {
  const sheet = useSheetController();
  // Fixed at mount, so that the sheet does not change while it closes after a deletion.
  const [routine] = useState(initialRoutine);
  const { mutate: saveRoutine, isPending, isSuccess, error } = useSaveRoutine(routine?.id);
  const { mutate: deleteRoutine, isSuccess: isDeleted } = useDeleteRoutine();

  async function requestDeletion(id: string): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this routine?',
      message: 'Days that already have it will keep it.',
    });
    if (isConfirmed) deleteRoutine(id, { onSuccess: sheet.close });
  }

  return (
    <NameSheet
      sheet={sheet}
      title={routine ? 'Routine' : 'New routine'}
      headerActions={
        routine && (
          <IconButton
            icon="delete"
            label="Delete"
            color="danger"
            onPress={() => void requestDeletion(routine.id)}
          />
        )
      }
      field={{
        label: 'Routine name',
        placeholder: 'What do you do every day?',
        icon: 'repeat',
        autoCapitalize: 'sentences',
      }}
      savedName={routine?.text ?? ''}
      maxLength={TEXT_LIMITS.checklistItem}
      request={{ isPending, isSuccess: isSuccess || isDeleted, error }}
      describeError={describeWriteError}
      onSubmit={(text) => saveRoutine(text, { onSuccess: sheet.close })}
    />
  );
}

export default function RoutineEditorScreen() {
  const { routineId } = useLocalSearchParams();
  const { data: routines } = useRoutines();
  if (!routines) return null;
  return <RoutineEditor initialRoutine={routines.find(({ id }) => id === routineId)} />;
}
