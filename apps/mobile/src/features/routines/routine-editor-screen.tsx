import { sanitizeText, TEXT_LIMITS, type Routine } from '@dayleaf/types';
import { useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { Button } from '../../shared/components/button';
import { IconButton } from '../../shared/components/icon-button';
import { TextField } from '../../shared/components/text-field';
import { confirmDestructiveAction } from '../../shared/feedback/feedback';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { getLengthError } from '../../shared/text/length-error';
import { askToSaveOrDiscard } from '../cards/editor/editor-dialogs';
import { useDeleteRoutine, useRoutines, useSaveRoutine } from './routine-queries';

function getTextError(text: string): string | undefined {
  return text === '' ? 'Give it a name first.' : getLengthError(text, TEXT_LIMITS.checklistItem);
}

function RoutineEditor({ initialRoutine }: { initialRoutine: Routine | undefined }) {
  const sheet = useSheetController();
  const [routine] = useState(initialRoutine);
  const [input, setInput] = useState(routine?.text ?? '');
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const saveMutation = useSaveRoutine(routine?.id);
  const deleteMutation = useDeleteRoutine();
  const text = sanitizeText(input);
  const error = getTextError(text);
  const hasUnsavedInput = !isClosing && text !== (routine?.text ?? '');

  function closeEditor(): void {
    setIsClosing(true);
    sheet.close();
  }

  function saveRoutine(): void {
    if (isClosing || saveMutation.isPending) return;
    setHasAttemptedSave(true);
    if (error === undefined) saveMutation.mutate(text, { onSuccess: closeEditor });
  }

  async function requestClose(): Promise<void> {
    const selection = await askToSaveOrDiscard();
    if (selection === 'save') saveRoutine();
    if (selection === 'discard') closeEditor();
  }

  async function requestDeletion(id: string): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this routine?',
      message: 'Days that already have it will keep it.',
    });
    if (isConfirmed) deleteMutation.mutate(id, { onSuccess: closeEditor });
  }

  usePreventRemove(hasUnsavedInput, () => void requestClose());

  return (
    <Sheet
      controller={sheet}
      title={routine ? 'Routine' : 'New routine'}
      onDismissBlocked={hasUnsavedInput ? () => void requestClose() : undefined}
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
      footer={<Button label="Save" onPress={saveRoutine} />}
    >
      <TextField
        label="Routine name"
        placeholder="What do you do every day?"
        icon="repeat"
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={input}
        error={hasAttemptedSave ? error : undefined}
        onChangeText={setInput}
        onSubmitEditing={saveRoutine}
      />
    </Sheet>
  );
}

export default function RoutineEditorScreen() {
  const { routineId } = useLocalSearchParams();
  const { data: routines } = useRoutines();
  if (!routines) return null;
  return <RoutineEditor initialRoutine={routines.find(({ id }) => id === routineId)} />;
}
