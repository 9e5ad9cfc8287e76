import { countCodePoints, sanitizeText, TEXT_LIMITS, type CardPayload } from '@dayleaf/types';
import { z } from 'zod/v3';

import { getLengthError } from '../../../shared/text/length-error';
import type { ParsedDraft } from '../editor/use-card-editor';
import type { CardSize } from '../grid/card-size';

const WIDE_CARD_CAPACITY = 45;
const SQUARE_CARD_CAPACITY = 85;
/** A line break uses about as much room as this many characters. */
const LINE_BREAK_LENGTH = 12;

export const noteDraftSchema = z.object({ text: z.string() });
type NoteDraft = z.infer<typeof noteDraftSchema>;

export function parseNoteDraft(draft: NoteDraft): ParsedDraft<'note', NoteDraft> {
  const text = sanitizeText(draft.text);
  const error = text === '' ? 'Write a few words first.' : getLengthError(text, TEXT_LIMITS.note);
  return error === undefined ? { payload: { text } } : { errors: { text: error } };
}

export function getNoteSize({ text }: CardPayload<'note'>): CardSize {
  const length = countCodePoints(text) + (text.split('\n').length - 1) * LINE_BREAK_LENGTH;
  if (length <= WIDE_CARD_CAPACITY) return 'wide';
  return length <= SQUARE_CARD_CAPACITY ? 'square' : 'full';
}
