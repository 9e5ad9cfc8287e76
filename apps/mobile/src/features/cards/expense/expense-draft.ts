import {
  payloadSchemas,
  sanitizeText,
  TEXT_LIMITS,
  countCodePoints,
  type CardPayload,
} from '@dayleaf/types';
import { z } from 'zod/v3';

import { getLengthError } from '../../../shared/text/length-error';
import type { ParsedDraft } from '../editor/use-card-editor';
import type { CardSize } from '../grid/card-size';
import { parseAmount } from './amount-input';

/** The number of characters of the note that a wide card shows. */
const WIDE_CARD_CAPACITY = 14;

export const expenseDraftSchema = payloadSchemas.expense.extend({
  amount: z.string(),
  note: z.string(),
});
export type ExpenseDraft = z.infer<typeof expenseDraftSchema>;

export function parseExpenseDraft(draft: ExpenseDraft): ParsedDraft<'expense', ExpenseDraft> {
  const { amount, error } = parseAmount(draft);
  const note = sanitizeText(draft.note);
  const errors = { amount: error, note: getLengthError(note, TEXT_LIMITS.expenseNote) };
  return errors.amount || errors.note ? { errors } : { payload: { ...draft, amount, note } };
}

export function getExpenseSize({ note }: CardPayload<'expense'>): CardSize {
  return countCodePoints(note) <= WIDE_CARD_CAPACITY ? 'wide' : 'square';
}
