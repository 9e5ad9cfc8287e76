import type { CardContent } from '@dayleaf/types';

import { listSearchableTexts } from '../../infrastructure/journal/search-text';
import { normalizeForSearch } from '../../shared/text/normalize-for-search';

/** A match that starts within this many characters is visible without trimming the start. */
const VISIBLE_CHARACTER_COUNT = 22;
const CONTEXT_CHARACTER_COUNT = 18;

// A character with the combining marks, or half-width Japanese voicing marks, that follow it.
const CHARACTER_PATTERN = /.[\p{M}\uFF9E\uFF9F]*/gu;

interface ExcerptPart {
  text: string;
  isMatch: boolean;
}

function findMatchedIndexes(characters: readonly string[], terms: readonly string[]): Set<number> {
  const normalizedCharacters = characters.map(normalizeForSearch);
  const normalizedText = normalizedCharacters.join('');
  // Normalizing changes lengths, as with ß and ss, so each offset is mapped back to its character.
  const indexesByOffset = normalizedCharacters.flatMap(({ length }, index) =>
    Array<number>(length).fill(index),
  );
  const matchedIndexes: number[] = [];
  for (const term of terms) {
    let offset = normalizedText.indexOf(term);
    while (offset !== -1) {
      matchedIndexes.push(...indexesByOffset.slice(offset, offset + term.length));
      offset = normalizedText.indexOf(term, offset + term.length);
    }
  }
  return new Set(matchedIndexes);
}

function findStartIndex(characters: readonly string[], matchIndex: number): number {
  if (matchIndex < VISIBLE_CHARACTER_COUNT) return 0;
  const contextIndex = matchIndex - CONTEXT_CHARACTER_COUNT;
  const spaceOffset = characters.slice(contextIndex, matchIndex).indexOf(' ');
  return contextIndex + spaceOffset + 1;
}

/** Splits `text` at the matches of `terms`, and omits its start if the first match is far in. */
export function buildExcerpt(text: string, terms: readonly string[]): ExcerptPart[] {
  const characters = text.normalize('NFC').replace(/\s+/g, ' ').match(CHARACTER_PATTERN) ?? [];
  const matchedIndexes = findMatchedIndexes(characters, terms);
  const startIndex = findStartIndex(
    characters,
    characters.findIndex((_, index) => matchedIndexes.has(index)),
  );
  const parts: ExcerptPart[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  for (const [offset, character] of characters.slice(startIndex).entries()) {
    const isMatch = matchedIndexes.has(startIndex + offset);
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += character;
    else parts.push({ text: character, isMatch });
  }
  return parts;
}

/** Returns the first text of `content` that contains each term, such as one task of a checklist. */
export function getMatchedText(content: CardContent, terms: readonly string[]): string {
  const texts = listSearchableTexts(content);
  const matchedTexts = terms.flatMap(
    (term) => texts.find((text) => normalizeForSearch(text).includes(term)) ?? [],
  );
  return [...new Set(matchedTexts)].join(' · ');
}
