import { TEXT_LIMITS, type Card, type CardContent } from '@dayleaf/types';

import { deriveImportedId } from '../../../infrastructure/journal/derived-ids';
import { addCalendarDays, type LocalDate } from '../../../shared/dates/local-date';
import { CARD_SPANS, getCardSize, type CardSize } from '../../cards/grid/card-size';
import { getNoteSize } from '../../cards/note/note-draft';
import type {
  ImportContent,
  ImportPhoto,
  ParsedEntries,
  SkippedItem,
  SourceApp,
} from '../import-content';
import { splitText } from './split-text';

/** One entry of another app, which becomes one or more cards. */
export interface SourceEntry {
  sourceApp: SourceApp;
  /** The same in every export that contains the entry. */
  identity: string;
  date: LocalDate;
  createdAt: string;
}

export function derivePartId({ sourceApp, identity }: SourceEntry, partKey: string): string {
  return deriveImportedId(sourceApp, identity, partKey);
}

/** The card gets its board and position when it is stored. */
export function buildEntryCard(
  entry: SourceEntry,
  content: CardContent,
  size: CardSize,
  partIndex = 0,
): Card {
  return {
    id: derivePartId(entry, `${content.type}-${partIndex}`),
    boardId: null,
    boxId: null,
    authorId: null,
    date: entry.date,
    x: 0,
    y: 0,
    ...CARD_SPANS[size],
    ...content,
    conflictTexts: [],
    createdAt: entry.createdAt,
    // An edit to the same card on another device is later, so it wins the merge.
    updatedAt: entry.createdAt,
    deletedAt: null,
  };
}

export function buildNoteCards(entry: SourceEntry, paragraphs: readonly string[]): Card[] {
  const fullText = paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
  return splitText(fullText, TEXT_LIMITS.note).map((text, index) =>
    buildEntryCard(entry, { type: 'note', payload: { text } }, getNoteSize({ text }), index),
  );
}

/** The size at which one more card fills the rows beside the last of `cards`. */
export function getAdjacentSize(cards: readonly Card[]): CardSize {
  const lastCard = cards.at(-1);
  return lastCard && getCardSize(lastCard) === 'square' ? 'square' : 'wide';
}

/** Tomorrow is allowed, because an entry can come from a time zone that is ahead. */
export function isFutureDate(date: LocalDate, today: LocalDate): boolean {
  return date > today && date > addCalendarDays(today, 1);
}

export function skipEntry(item: SkippedItem): ParsedEntries {
  return { cards: [], skipped: [item] };
}

export function combineEntries(
  sourceApp: SourceApp,
  entries: readonly ParsedEntries[],
  photosById = new Map<string, ImportPhoto>(),
): ImportContent {
  return {
    sourceApp,
    cards: entries.flatMap((entry) => entry.cards),
    skipped: entries.flatMap((entry) => entry.skipped),
    photosById,
    boards: [],
    routines: [],
    settings: null,
  };
}
