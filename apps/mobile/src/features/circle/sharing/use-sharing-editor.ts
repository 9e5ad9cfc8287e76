import type { Board } from '@dayleaf/types';
import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';

import { useIsOnline } from '../../../infrastructure/network/use-is-online';
import { showToast } from '../../../shared/feedback/feedback';
import { playHaptic } from '../../../shared/feedback/haptics';
import { navigateBack } from '../../../shared/navigation/navigate-back';
import {
  useSheetController,
  type SheetController,
} from '../../../shared/sheet/use-sheet-controller';
import { askToSaveOrDiscard } from '../../cards/editor/editor-dialogs';
import type { Friend } from '../circle-types';
import {
  buildSharingDraft,
  getRecipientIds,
  haveSameIds,
  resolveRecipientIds,
  type SharingDraft,
} from './sharing-draft';
import { useSaveRecipients } from './sharing-queries';

interface SharingEditor {
  sheet: SheetController;
  draft: SharingDraft;
  hasUnsavedChanges: boolean;
  updateDraft: (edits: Partial<SharingDraft>) => void;
  saveAndClose: () => void;
  /** Asks about unsaved changes, closes the sheet, and then calls `navigate`. */
  requestClose: (navigate?: () => void) => Promise<void>;
}

/** Edits are saved together: saving the toggle at once would share the day with every friend. */
export function useSharingEditor(board: Board, friends: readonly Friend[]): SharingEditor {
  const navigateRef = useRef(navigateBack);
  const sheet = useSheetController(() => navigateRef.current());
  const isOnline = useIsOnline();
  const [editedDraft, setEditedDraft] = useState<SharingDraft>();
  const [isClosing, setIsClosing] = useState(false);
  const { mutate: storeRecipients } = useSaveRecipients(board.date);

  const friendIds = friends.map(({ id }) => id);
  const savedIds = getRecipientIds(board);
  const draft = editedDraft ?? buildSharingDraft(savedIds, friendIds);
  const recipientIds = editedDraft ? resolveRecipientIds(editedDraft, friendIds) : savedIds;
  const hasUnsavedChanges = !isClosing && !haveSameIds(recipientIds, savedIds);

  function closeSheet(navigate: () => void): void {
    navigateRef.current = navigate;
    setIsClosing(true);
    sheet.close();
  }

  function saveAndClose(navigate: () => void): void {
    if (!hasUnsavedChanges) return closeSheet(navigate);
    storeRecipients(recipientIds, {
      onSuccess: () => {
        playHaptic('success');
        if (!isOnline) showToast({ message: 'Saved. It takes effect when you’re back online.' });
        closeSheet(navigate);
      },
    });
  }

  async function requestClose(navigate = navigateBack): Promise<void> {
    const selection = hasUnsavedChanges ? await askToSaveOrDiscard() : 'discard';
    if (selection === 'save') saveAndClose(navigate);
    if (selection === 'discard') closeSheet(navigate);
  }

  usePreventRemove(hasUnsavedChanges, () => void requestClose());

  return {
    sheet,
    draft,
    hasUnsavedChanges,
    updateDraft: (edits) => setEditedDraft({ ...draft, ...edits }),
    saveAndClose: () => saveAndClose(navigateBack),
    requestClose,
  };
}
