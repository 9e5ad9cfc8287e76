import type { Card, CardContent, CardPayload, CardType } from '@dayleaf/types';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import type { z } from 'zod/v3';

import { useJournalMutation } from '../../../infrastructure/journal/journal-hooks';
import type { JournalWriter } from '../../../infrastructure/journal/journal-store';
import { describeWriteError } from '../../../infrastructure/journal/write-error';
import { showToast } from '../../../shared/feedback/feedback';
import { playHaptic } from '../../../shared/feedback/haptics';
import {
  useSheetController,
  type SheetController,
} from '../../../shared/sheet/use-sheet-controller';
import type { CardSize } from '../grid/card-size';
import { saveBoxCard } from '../storage/box-card-repository';
import { useRestoreCard } from '../storage/card-queries';
import { addCard, deleteCard, updateCard } from '../storage/card-repository';
import { deleteDraft } from './draft-repository';
import { askToSaveOrDiscard, confirmCardDeletion } from './editor-dialogs';
import type { EditorSession } from './editor-session';
import { usePersistedDraft } from './use-persisted-draft';

type DraftErrors<Draft> = Partial<Record<keyof Draft, string>>;

export type ParsedDraft<Type extends CardType, Draft> =
  { payload: CardPayload<Type> } | { errors: DraftErrors<Draft> };

interface CardEditorOptions<Type extends CardType, Draft> {
  session: EditorSession<Type>;
  /** A draft is the editor's raw input, which may be invalid as a payload. */
  draftSchema: z.ZodType<Draft>;
  initialDraft: Draft;
  parseDraft: (draft: Draft) => ParsedDraft<Type, Draft>;
  getInitialSize: (payload: CardPayload<Type>) => CardSize;
  /** Input is on its way into the draft, so closing must ask first. */
  hasPendingInput?: boolean;
  /** Whether saving `payload` deletes the card instead, which keeps its content restorable. */
  isDeletion?: (payload: CardPayload<Type>) => boolean;
  /** Writes related rows in the transaction that saves the card. */
  saveRelatedRows?: (writer: JournalWriter, draft: Draft) => Promise<void>;
}

export interface CardEditor<Draft> {
  draft: Draft;
  updateDraft: (edits: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  /** Empty until the first attempt to save. */
  errors: DraftErrors<Draft>;
  writeErrorMessage: string | undefined;
  sheet: SheetController;
  hasUnsavedInput: boolean;
  saveCard: () => void;
  /** Undefined for a card that has not been saved yet. */
  requestDeletion: (() => void) | undefined;
  requestClose: () => void;
}

/** The behavior that all editors share: drafts, validation, saving, deleting and closing. */
export function useCardEditor<Type extends CardType, Draft extends object>(
  options: CardEditorOptions<Type, Draft>,
): CardEditor<Draft> {
  const { session, draftSchema, parseDraft, getInitialSize, isDeletion, saveRelatedRows } = options;
  const { target, card } = session;
  const sheet = useSheetController();
  const restoreMutation = useRestoreCard();
  const [initialDraft] = useState(options.initialDraft);
  const [draft, setDraft] = useState(
    () => draftSchema.safeParse(session.storedDraft).data ?? initialDraft,
  );
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const [writeErrorMessage, setWriteErrorMessage] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);
  const parsedDraft = parseDraft(draft);
  const isDraftEdited = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const hasUnsavedInput = !isClosing && (isDraftEdited || options.hasPendingInput === true);

  function closeEditor(): void {
    setIsClosing(true);
    sheet.close();
  }

  async function writeCard(writer: JournalWriter, payload: CardPayload<Type>): Promise<void> {
    // TypeScript cannot narrow the generic `Type` to one member of the union.
    const content = { type: target.type, payload } as CardContent;
    const { cardId: id, date, boxId } = target;
    const input = { id, date, content, size: getInitialSize(payload) };
    if (card && isDeletion?.(payload)) await deleteCard(writer, card);
    else if (boxId !== null) await saveBoxCard(writer, { ...input, boxId, before: card });
    else if (card) await updateCard<Type>(writer, card, { payload });
    else await addCard(writer, input);
    await saveRelatedRows?.(writer, draft);
    await deleteDraft(writer.connection, target.cardId);
  }

  function finishSave(): void {
    playHaptic('success');
    closeEditor();
  }

  function finishDeletion(): void {
    closeEditor();
    showToast({
      message: 'Card deleted',
      action: { label: 'Undo', onPress: () => restoreMutation.mutate(target.cardId) },
    });
  }

  const saveMutation = useJournalMutation(writeCard, {
    onError: (error) => setWriteErrorMessage(describeWriteError(error)),
    onSuccess: (_result, payload) => (isDeletion?.(payload) ? finishDeletion() : finishSave()),
  });
  const deleteMutation = useJournalMutation(deleteCard, { onSuccess: finishDeletion });

  function saveCard(): void {
    if (isClosing || saveMutation.isPending) return;
    setHasAttemptedSave(true);
    if (card && !hasUnsavedInput) closeEditor();
    else if ('payload' in parsedDraft) saveMutation.mutate(parsedDraft.payload);
  }

  async function requestDeletion(savedCard: Card): Promise<void> {
    if (await confirmCardDeletion(savedCard)) deleteMutation.mutate(savedCard);
  }

  async function requestClose(): Promise<void> {
    const selection = await askToSaveOrDiscard();
    if (selection === 'save') saveCard();
    if (selection === 'discard') closeEditor();
  }

  usePersistedDraft(session, hasUnsavedInput ? draft : null);
  usePreventRemove(hasUnsavedInput, () => void requestClose());

  return {
    draft,
    updateDraft: (edits) =>
      setDraft((current) => ({
        ...current,
        ...(typeof edits === 'function' ? edits(current) : edits),
      })),
    errors: hasAttemptedSave && 'errors' in parsedDraft ? parsedDraft.errors : {},
    writeErrorMessage,
    sheet,
    hasUnsavedInput,
    saveCard,
    requestDeletion: card ? () => void requestDeletion(card) : undefined,
    requestClose: () => void requestClose(),
  };
}
