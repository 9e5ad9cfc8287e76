import type { Card, CardType } from '@dayleaf/types';

import { CARD_SPANS, getCardSize, type CardSize, type CellSpan } from '../cards/grid/card-size';
import { COLUMN_COUNT, countRows, packItems } from '../cards/grid/grid-layout';

const PAGE_ROW_COUNT = 4;
/** A day that needs only one more row stays on a single page, with shorter rows. */
const DENSE_PAGE_ROW_COUNT = 5;
const PAGE_CELL_COUNT = PAGE_ROW_COUNT * COLUMN_COUNT;

/** Each step doubles the area, so enlarging the smallest card never overfills a page. */
const NEXT_SIZES: Partial<Record<CardSize, CardSize>> = {
  small: 'wide',
  wide: 'square',
  square: 'full',
};

/** Among cards of one size, a higher priority is enlarged first. The default is 0. */
const ENLARGEMENT_PRIORITIES: Partial<Record<CardType, number>> = { photo: 3, note: 2, link: 1 };

export function isExpenseCard(card: Card): boolean {
  return card.type === 'expense';
}

function countCells(spans: readonly CellSpan[]): number {
  return spans.reduce((cellCount, { w, h }) => cellCount + w * h, 0);
}

function compareForEnlargement(first: Card, second: Card): number {
  return (
    countCells([first]) - countCells([second]) ||
    (ENLARGEMENT_PRIORITIES[second.type] ?? 0) - (ENLARGEMENT_PRIORITIES[first.type] ?? 0)
  );
}

function enlargeCards(cards: readonly Card[], cellCount: number): readonly Card[] {
  const [smallestCard] = [...cards].sort(compareForEnlargement);
  const nextSize = smallestCard && NEXT_SIZES[getCardSize(smallestCard)];
  if (!nextSize || countCells(cards) >= cellCount) return cards;
  return enlargeCards(
    cards.map((card) => (card === smallestCard ? { ...card, ...CARD_SPANS[nextSize] } : card)),
    cellCount,
  );
}

/** Keeps the order of `cards`, unless only packing the largest first leaves no empty cell. */
function fillPage(cards: readonly Card[], rowCount: number): Card[] {
  const enlargedCards = enlargeCards(cards, rowCount * COLUMN_COUNT);
  const orderedPage = packItems(enlargedCards);
  if (countRows(orderedPage) <= rowCount) return orderedPage;
  return packItems(
    [...enlargedCards].sort((first, second) => countCells([second]) - countCells([first])),
  );
}

function partitionCards(cards: readonly Card[]): Card[][] {
  const pages: Card[][] = [];
  for (const card of cards) {
    const page = pages.find((pageCards) => countCells([...pageCards, card]) <= PAGE_CELL_COUNT);
    if (page) page.push(card);
    else pages.push([card]);
  }
  return pages;
}

/** Distributes `cards`, given in reading order, over pages that have no empty cell. */
export function paginateCards(cards: readonly Card[]): Card[][] {
  if (countCells(cards) > PAGE_CELL_COUNT) {
    const densePage = fillPage(cards, DENSE_PAGE_ROW_COUNT);
    if (countRows(densePage) === DENSE_PAGE_ROW_COUNT) return [densePage];
  }
  return partitionCards(cards).map((pageCards) => fillPage(pageCards, PAGE_ROW_COUNT));
}
