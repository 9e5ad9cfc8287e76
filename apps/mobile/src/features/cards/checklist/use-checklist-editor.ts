import type { Card, ChecklistItem } from '@dayleaf/types';
import { useState } from 'react';

import { useServices } from '../../../infrastructure/services';
import { addCalendarDays } from '../../../shared/dates/local-date';
import { useToday } from '../../../shared/dates/today-store';
import { showDialog } from '../../../shared/feedback/feedback';
import { isRoutineCard } from '../../routines/routine-card';
import { useRoutines } from '../../routines/routine-queries';
import type { EditorSession } from '../editor/editor-session';
import { useCardEditor, type CardEditor } from '../editor/use-card-editor';
import {
  buildItem,
  checklistDraftSchema,
  getChecklistSize,
  isRepeating,
  parseChecklistDraft,
  splitItemText,
  type ChecklistDraft,
} from './checklist-draft';
import { deleteChecklistIfEmpty, saveRepeatChanges } from './checklist-repository';

export interface ItemActions {
  changeText: (item: ChecklistItem, input: string) => void;
  toggleDone: (item: ChecklistItem) => void;
  toggleRepeat: (item: ChecklistItem) => void;
  removeItem: (item: ChecklistItem) => Promise<void>;
}

interface ChecklistEditorState {
  editor: CardEditor<ChecklistDraft>;
  /** The item that was added last, whose input takes the focus. */
  newItemId: string;
  isItemRepeating: (item: ChecklistItem) => boolean;
  appendItem: () => void;
  itemActions: ItemActions;
}

function askForRemovalScope(isToday: boolean): Promise<'item' | 'routine' | null> {
  return showDialog({
    title: 'Remove this daily item?',
    icon: 'repeat',
    actions: [
      { value: 'item', label: isToday ? 'Only today' : 'Only this day', variant: 'secondary' },
      { value: 'routine', label: 'Stop repeating', variant: 'danger' },
    ],
  });
}

/** Such a card is emptied before its deletion, so that a routine added later that day can reuse it. */
function hasOnlyGeneratedItems(card: Card): boolean {
  return isRoutineCard(card) && card.payload.items.every(({ routineId }) => routineId !== null);
}

export function useChecklistEditor(session: EditorSession<'checklist'>): ChecklistEditorState {
  const { card, target } = session;
  const { createUuid } = useServices();
  const { data: routines = [] } = useRoutines();
  const today = useToday();
  // Fixed when the editor opens, so that saving after midnight does not skip a day.
  const [startDate] = useState(() => addCalendarDays(target.date > today ? target.date : today, 1));
  const [newItemId, setNewItemId] = useState(() => createUuid());
  const editor = useCardEditor({
    session,
    draftSchema: checklistDraftSchema,
    initialDraft: { items: card?.payload.items ?? [buildItem(newItemId)], repeatChanges: {} },
    parseDraft: (draft) => parseChecklistDraft(draft, card?.payload),
    getInitialSize: getChecklistSize,
    isDeletion: ({ items }) => items.length === 0 && card !== null && !hasOnlyGeneratedItems(card),
    saveRelatedRows: async (writer, draft) => {
      await saveRepeatChanges(writer, draft, startDate);
      await deleteChecklistIfEmpty(writer, target.cardId);
    },
  });
  const { draft, updateDraft } = editor;

  function isItemRepeating(item: ChecklistItem): boolean {
    return isRepeating(item, draft, routines);
  }

  function replaceItem({ id }: ChecklistItem, replacements: ChecklistItem[]): void {
    updateDraft(({ items }) => ({
      items: items.flatMap((item) => (item.id === id ? replacements : item)),
    }));
  }

  function setRepeatChange(routineId: string, value: boolean): void {
    updateDraft(({ repeatChanges }) => ({
      repeatChanges: { ...repeatChanges, [routineId]: value },
    }));
  }

  function appendItem(): void {
    const item = buildItem(createUuid());
    updateDraft(({ items }) => ({ items: [...items, item] }));
    setNewItemId(item.id);
  }

  function changeText(item: ChecklistItem, input: string): void {
    const [text = '', ...otherLines] = splitItemText(input, draft.items.length);
    const newItems = otherLines.map((line) => buildItem(createUuid(), line));
    replaceItem(item, [{ ...item, text }, ...newItems]);
    setNewItemId(newItems.at(-1)?.id ?? newItemId);
  }

  function toggleDone(item: ChecklistItem): void {
    replaceItem(item, [{ ...item, done: !item.done }]);
  }

  function toggleRepeat(item: ChecklistItem): void {
    const routineId = item.routineId ?? createUuid();
    replaceItem(item, [{ ...item, routineId }]);
    setRepeatChange(routineId, !isItemRepeating(item));
  }

  async function removeItem(item: ChecklistItem): Promise<void> {
    const routine = routines.find(({ id }) => id === item.routineId);
    if (routine && isItemRepeating(item)) {
      const scope = await askForRemovalScope(target.date === today);
      if (scope === null) return;
      if (scope === 'routine') setRepeatChange(routine.id, false);
    }
    replaceItem(item, []);
  }

  const itemActions = { changeText, toggleDone, toggleRepeat, removeItem };
  return { editor, newItemId, isItemRepeating, appendItem, itemActions };
}
