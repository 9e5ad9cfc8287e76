import { useEffect } from 'react';

import { useJournalStore } from '../../../infrastructure/journal/journal-hooks';
import { deleteDraft, saveDraft } from './draft-repository';
import type { EditorSession } from './editor-session';

/**
 * Mirrors unsaved input to SQLite on every change; `value` is null when there is none. It is not
 * debounced, because the process can be killed without notice.
 */
export function usePersistedDraft({ target, card }: EditorSession, value: object | null): void {
  const store = useJournalStore();
  useEffect(() => {
    store
      .write(({ connection }) =>
        value === null
          ? deleteDraft(connection, target.cardId)
          : saveDraft(connection, { ...target, card, value }),
      )
      // The input is still on screen, and Save reports the same storage failure.
      .catch(() => undefined);
  }, [store, target, card, value]);
}
