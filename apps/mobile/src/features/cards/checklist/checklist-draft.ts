import {
  countCodePoints,
  payloadSchemas,
  sanitizeText,
  TEXT_LIMITS,
  type CardPayload,
  type ChecklistItem,
  type Routine,
} from '@dayleaf/types';
import { z } from 'zod/v3';

import { getLengthError } from '../../../shared/text/length-error';
import type { ParsedDraft } from '../editor/use-card-editor';
import type { CardSize } from '../grid/card-size';

/** Limits additions only: a merged checklist can be longer, and stays editable. */
export const MAX_ITEM_COUNT = 50;
/** The number of characters that one row of a square card shows. */
const SQUARE_ROW_CAPACITY = 18;

export const checklistDraftSchema = z.object({
  items: z.array(payloadSchemas.checklist.shape.items.element.extend({ text: z.string() })),
  /** By routine id: true starts the routine on Save, and false stops it. */
  repeatChanges: z.record(z.string(), z.boolean()),
});
export type ChecklistDraft = z.infer<typeof checklistDraftSchema>;

export function buildItem(id: string, text = ''): ChecklistItem {
  return { id, text, done: false, routineId: null };
}

export function getItemError({ text }: ChecklistItem): string | undefined {
  return getLengthError(sanitizeText(text), TEXT_LIMITS.checklistItem);
}

export function isRepeating(
  { routineId }: ChecklistItem,
  { repeatChanges }: ChecklistDraft,
  routines: readonly Routine[],
): boolean {
  if (routineId === null) return false;
  return repeatChanges[routineId] ?? routines.some(({ id, active }) => active && id === routineId);
}

/**
 * Splits the text of one item at its line breaks, so that a pasted list becomes items. Lines for
 * which a list of `itemCount` items has no room stay together in the last one.
 */
export function splitItemText(text: string, itemCount: number): string[] {
  const lines = text.split(/[\r\n]+/);
  const lastIndex = Math.min(lines.length - 1, Math.max(MAX_ITEM_COUNT - itemCount, 0));
  return [...lines.slice(0, lastIndex), lines.slice(lastIndex).join(' ')];
}

/** The items to store: without blank rows, and without links to routines that were stopped. */
export function listSavedItems({ items, repeatChanges }: ChecklistDraft): ChecklistItem[] {
  return items
    .map(({ routineId, ...item }) => ({
      ...item,
      text: sanitizeText(item.text),
      routineId: routineId !== null && repeatChanges[routineId] === false ? null : routineId,
    }))
    .filter((item) => item.text !== '');
}

/** `savedPayload` is undefined for a new card, which needs at least one item. */
export function parseChecklistDraft(
  draft: ChecklistDraft,
  savedPayload: CardPayload<'checklist'> | undefined,
): ParsedDraft<'checklist', ChecklistDraft> {
  const items = listSavedItems(draft);
  if (items.length === 0 && !savedPayload) return { errors: { items: 'Add an item first.' } };
  if (items.some(getItemError)) return { errors: { items: 'Shorten the marked item to save.' } };
  return { payload: { items, appliedRoutineIds: savedPayload?.appliedRoutineIds ?? [] } };
}

export function getChecklistSize({ items }: CardPayload<'checklist'>): CardSize {
  return items.some(({ text }) => countCodePoints(text) > SQUARE_ROW_CAPACITY) ? 'full' : 'square';
}
