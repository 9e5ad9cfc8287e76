import type { Card } from '@dayleaf/types';

import {
  COLUMN_COUNT,
  findFreeRect,
  hasOverlap,
  sortInReadingOrder,
} from '../cards/grid/grid-layout';
import type { SourceApp } from './import-content';

function packCards(newCards: readonly Card[], fixedCards: readonly Card[]): Card[] {
  const packedCards: Card[] = [];
  for (const card of newCards) {
    // A note never fills a gap above the previous one, so that a split text reads in order.
    const previousNote = packedCards.findLast(({ type }) => type === 'note');
    const blockedRowCount = card.type === 'note' ? (previousNote?.y ?? 0) : 0;
    const blockedRows = { x: 0, y: 0, w: COLUMN_COUNT, h: blockedRowCount };
    const rect = findFreeRect([blockedRows, ...fixedCards, ...packedCards], card);
    packedCards.push({ ...card, ...rect });
  }
  return packedCards;
}

/**
 * Positions the `newCards` of one day around its `boardCards`, which do not move. A card from a
 * Dayleaf file keeps its position if that is free.
 */
export function positionCards(
  sourceApp: SourceApp,
  newCards: readonly Card[],
  boardCards: readonly Card[],
): Card[] {
  if (sourceApp !== 'dayleaf') {
    const sortedCards = [...newCards].sort(
      (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
    return packCards(sortedCards, boardCards);
  }
  const isDisplaced = (card: Card) => boardCards.some((boardCard) => hasOverlap(boardCard, card));
  const unmovedCards = newCards.filter((card) => !isDisplaced(card));
  const displacedCards = sortInReadingOrder(newCards.filter(isDisplaced));
  return [...unmovedCards, ...packCards(displacedCards, [...boardCards, ...unmovedCards])];
}
