import { sanitizeText } from '@dayleaf/types';
import { usePreventRemove } from 'expo-router';
import { useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';

import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { TextField } from '../../shared/components/text-field';
import { Sheet } from '../../shared/sheet/sheet';
import type { SheetController } from '../../shared/sheet/use-sheet-controller';
import { getLengthError } from '../../shared/text/length-error';
import { askToSaveOrDiscard } from '../cards/editor/editor-dialogs';

interface NameSheetProps extends PropsWithChildren {
  sheet: SheetController;
  title: string;
  headerActions?: ReactNode;
  submitLabel?: string;
  field: Pick<
    ComponentProps<typeof TextField>,
    'label' | 'icon' | 'placeholder' | 'autoComplete' | 'autoCapitalize'
  >;
  /** Empty for something that does not exist yet. */
  savedName: string;
  /** In code points. */
  maxLength: number;
  request: { isPending: boolean; isSuccess: boolean; error: Error | null };
  describeError: (error: Error) => string;
  /** Receives a valid name that differs from `savedName`. The caller closes `sheet` on success. */
  onSubmit: (name: string) => void;
}

/** A sheet that edits one name, and asks before it discards the input. */
export function NameSheet({
  sheet,
  title,
  headerActions,
  submitLabel = 'Save',
  field,
  savedName,
  maxLength,
  request,
  describeError,
  onSubmit,
  children,
}: NameSheetProps) {
  const [input, setInput] = useState(savedName);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const name = sanitizeText(input);
  const nameError = name === '' ? 'Type a name first.' : getLengthError(name, maxLength);
  const hasUnsavedInput = name !== savedName && !request.isSuccess;

  function saveName(): void {
    setHasAttemptedSave(true);
    if (nameError !== undefined || request.isPending) return;
    if (hasUnsavedInput) onSubmit(name);
    else sheet.close();
  }

  async function requestClose(): Promise<void> {
    const selection = await askToSaveOrDiscard();
    if (selection === 'save') saveName();
    if (selection !== 'discard') return;
    setInput(savedName);
    sheet.close();
  }

  usePreventRemove(hasUnsavedInput, () => void requestClose());

  return (
    <Sheet
      controller={sheet}
      title={title}
      headerActions={headerActions}
      onDismissBlocked={hasUnsavedInput ? () => void requestClose() : undefined}
      footer={<Button label={submitLabel} isBusy={request.isPending} onPress={saveName} />}
    >
      <TextField
        autoCapitalize="words"
        {...field}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        value={input}
        error={hasAttemptedSave ? nameError : undefined}
        onChangeText={setInput}
        onSubmitEditing={saveName}
      />
      {children}
      {request.error && (
        <Banner severity="danger" icon="alert" message={describeError(request.error)} />
      )}
    </Sheet>
  );
}
