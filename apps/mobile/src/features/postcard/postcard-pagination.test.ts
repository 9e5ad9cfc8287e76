import * as fc from 'fast-check';

import { buildCard } from '../../../test/factories';
import { CARD_SPANS, getCardSize, type CardSize } from '../cards/grid/card-size';
import { COLUMN_COUNT, countRows, packItems } from '../cards/grid/grid-layout';
import { paginateCards } from './postcard-pagination';

function buildNotes(sizes: CardSize[]) {
  return sizes.map((size) => buildCard('note', CARD_SPANS[size]));
}

function assertForAllBoards(assertion: (cards: ReturnType<typeof buildNotes>) => void) {
  const size = fc.constantFrom<CardSize>('small', 'wide', 'square', 'full');
  const sizes = fc.array(size, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(sizes, (cardSizes) => assertion(buildNotes(cardSizes))),
    { seed: 1, numRuns: 300 },
  );
}

describe('paginateCards', () => {
  it('returns no page for no cards', () => {
    expect(paginateCards([])).toEqual([]);
  });

  it('keeps the layout of a board that fills one page', () => {
    const cards = packItems(buildNotes(['square', 'small', 'small', 'wide', 'full']));

    expect(paginateCards(cards)).toEqual([cards]);
  });

  it('keeps a board of five rows on one page', () => {
    const pages = paginateCards(buildNotes(['full', 'full', 'wide', 'small']));

    expect(pages.map(countRows)).toEqual([5]);
  });

  it('splits a board of six rows into two pages', () => {
    const pages = paginateCards(buildNotes(['full', 'full', 'full']));

    expect(pages.map((page) => page.length)).toEqual([2, 1]);
  });

  it('enlarges a photo before other cards of its size', () => {
    const cards = [...buildNotes(['square', 'square']), buildCard('photo', CARD_SPANS.square)];

    expect(paginateCards(cards).flat().map(getCardSize)).toEqual(['square', 'square', 'full']);
  });

  it('includes every card exactly once', () => {
    assertForAllBoards((cards) => {
      const paginatedIds = paginateCards(cards).flatMap((page) => page.map(({ id }) => id));

      expect(paginatedIds.sort()).toEqual(cards.map(({ id }) => id).sort());
    });
  });

  it('leaves no empty cell on a page of at most five rows', () => {
    assertForAllBoards((cards) => {
      for (const page of paginateCards(cards)) {
        const cellCount = page.reduce((sum, { w, h }) => sum + w * h, 0);

        expect(cellCount).toBe(countRows(page) * COLUMN_COUNT);
        expect(countRows(page)).toBeLessThanOrEqual(5);
      }
    });
  });
});
