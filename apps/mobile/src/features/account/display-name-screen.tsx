import { sanitizeText, TEXT_LIMITS } from '@dayleaf/types';
import { Redirect, usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { describeApiError } from '../../infrastructure/api/api-error';
import { useAccount } from '../../infrastructure/session/session-hooks';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { TextField } from '../../shared/components/text-field';
import { Sheet } from '../../shared/sheet/sheet';
import { useSheetController } from '../../shared/sheet/use-sheet-controller';
import { getLengthError } from '../../shared/text/length-error';
import { askToSaveOrDiscard } from '../cards/editor/editor-dialogs';
import { useUpdateDisplayName } from './profile-queries';

function getNameError(name: string): string | undefined {
  return name === '' ? 'Type a name first.' : getLengthError(name, TEXT_LIMITS.displayName);
}

function DisplayNameEditor({ savedName }: { savedName: string }) {
  const sheet = useSheetController();
  const [input, setInput] = useState(savedName);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { mutate: updateName, isPending, isSuccess, error } = useUpdateDisplayName();
  const name = sanitizeText(input);
  const nameError = getNameError(name);
  const hasUnsavedInput = name !== savedName && !isSuccess;

  function saveName(): void {
    setHasAttemptedSave(true);
    if (!hasUnsavedInput) sheet.close();
    else if (nameError === undefined) updateName(name, { onSuccess: sheet.close });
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
      title="Your name"
      onDismissBlocked={hasUnsavedInput ? () => void requestClose() : undefined}
      footer={<Button label="Save" isBusy={isPending} onPress={saveName} />}
    >
      <TextField
        label="Display name"
        icon="person"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        submitBehavior="submit"
        value={input}
        error={hasAttemptedSave ? nameError : undefined}
        onChangeText={setInput}
        onSubmitEditing={saveName}
      />
      {error && <Banner severity="danger" icon="alert" message={describeApiError(error)} />}
    </Sheet>
  );
}

export default function DisplayNameScreen() {
  const account = useAccount();
  return account ? <DisplayNameEditor savedName={account.displayName} /> : <Redirect href="/" />;
}
