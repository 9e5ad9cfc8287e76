import { z } from 'zod/v3';

/** Maximum lengths in Unicode code points. The server applies the same limits. */
export const TEXT_LIMITS = {
  note: 500,
  checklistItem: 200,
  moodTag: 16,
  expenseNote: 200,
  linkTitle: 300,
  url: 2048,
  place: 100,
  comment: 300,
  boxName: 40,
  displayName: 40,
} as const;

// With the `u` flag, the surrogate range matches only surrogates that are not part of a pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const STORABLE_TEXT = /^[^\0\uD800-\uDFFF]*$/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and removes NUL and lone surrogates, which PostgreSQL cannot store. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .regex(new RegExp(`^.{0,${maxLength}}$`, 'su'), `text exceeds ${maxLength} code points`)
    .regex(STORABLE_TEXT, 'text contains NUL or a lone surrogate');
}
