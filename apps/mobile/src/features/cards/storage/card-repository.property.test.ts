import * as fc from 'fast-check';

import { TEST_DATE } from '../../../../test/factories';
import { addTestCard, createTestStore } from '../../../../test/test-store';
import { isLiveJournalCard, selectCards } from '../../../infrastructure/journal/row-selection';
import { CARD_SPANS } from '../grid/card-size';
import { countRows, placeItem } from '../grid/grid-layout';
import { deleteCard, saveLayout } from './card-repository';

const operationArbitrary = fc.record({
  kind: fc.constantFrom('add', 'add', 'move', 'resize', 'delete'),
  cardIndex: fc.nat(),
  size: fc.constantFrom(...Object.keys(CARD_SPANS)),
  position: fc.record({ x: fc.integer({ min: -1, max: 4 }), y: fc.integer({ min: -1, max: 12 }) }),
});

async function applyOperation(store, cards, expectedIds, { kind, cardIndex, size, position }) {
  const card = cards[cardIndex % cards.length];
  if (kind === 'add' || !card) {
    expectedIds.add((await addTestCard(store, 'note', { size })).id);
  } else if (kind === 'delete') {
    await store.write((writer) => deleteCard(writer, card));
    expectedIds.delete(card.id);
  } else {
    const target = { ...card, ...(kind === 'move' ? position : CARD_SPANS[size]) };
    await store.write((writer) => saveLayout(writer, TEST_DATE, placeItem(cards, target)));
  }
}

function listOccupiedCells(cards) {
  return cards.flatMap(({ x, y, w, h }) =>
    Array.from({ length: w * h }, (_, index) => ({
      x: x + (index % w),
      y: y + Math.floor(index / w),
    })),
  );
}

function expectValidLayout(cards, expectedIds) {
  const cells = listOccupiedCells(cards);
  expect({
    ids: new Set(cards.map((card) => card.id)),
    overlapCount: cells.length - new Set(cells.map(({ x, y }) => `${x},${y}`)).size,
    cellsOutsideColumns: cells.filter(({ x }) => x < 0 || x > 3),
    emptyRowCount: countRows(cards) - new Set(cells.map(({ y }) => y)).size,
  }).toEqual({ ids: expectedIds, overlapCount: 0, cellsOutsideColumns: [], emptyRowCount: 0 });
}

describe('any sequence of adds, moves, resizes and deletes', () => {
  it('stores a valid layout after every operation', () => {
    const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const store = await createTestStore();
      const expectedIds = new Set();
      let cards = [];
      for (const operation of operations) {
        await applyOperation(store, cards, expectedIds, operation);
        // `listBoardCards` would hide an overlap of the stored positions.
        cards = await store.read((connection) =>
          selectCards(connection, { where: isLiveJournalCard }),
        );
        expectValidLayout(cards, expectedIds);
      }
    });

    return fc.assert(property, { seed: 1, numRuns: 30 });
  });
});
