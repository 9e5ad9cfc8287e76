import type { CardType } from '@dayleaf/types';

export const JOURNAL_CARD_TYPES: readonly CardType[] = [
  'note',
  'photo',
  'mood',
  'checklist',
  'expense',
  'link',
  'weather',
];

/** A box holds at most one card of each of these types per member and date. */
export const PERSONAL_CARD_TYPES: readonly CardType[] = [
  'mood',
  'weather',
  'spending',
  'wakeup',
  'bedtime',
];

export const SHARED_CARD_TYPES: readonly CardType[] = ['note', 'photo', 'checklist', 'link'];

export function isPersonalCardType(type: CardType): boolean {
  return PERSONAL_CARD_TYPES.includes(type);
}
