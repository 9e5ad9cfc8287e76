import type { Card } from '@dayleaf/types';

import { CARD_SPANS, type CardSize } from '../../src/features/cards/grid/card-size';
import { packItems } from '../../src/features/cards/grid/grid-layout';
import { deriveBoardId, deriveRoutineCardId } from '../../src/infrastructure/journal/derived-ids';
import { generateContent, type SampleCardType, type SampleDay } from './sample-content';

type Slot = readonly [SampleCardType, CardSize];

export const DEFAULT_LAYOUT: Slot[] = [
  ['photo', 'square'],
  ['mood', 'small'],
  ['weather', 'small'],
  ['expense', 'wide'],
  ['checklist', 'square'],
  ['note', 'square'],
];

export const LAYOUTS: Slot[][] = [
  DEFAULT_LAYOUT,
  [
    ['photo', 'full'],
    ['checklist', 'square'],
    ['mood', 'small'],
    ['expense', 'small'],
    ['note', 'wide'],
  ],
  [
    ['mood', 'square'],
    ['note', 'square'],
    ['expense', 'wide'],
    ['checklist', 'square'],
    ['weather', 'wide'],
  ],
  [
    ['mood', 'wide'],
    ['expense', 'wide'],
    ['photo', 'full'],
    ['checklist', 'square'],
    ['note', 'square'],
  ],
  [
    ['checklist', 'square'],
    ['photo', 'square'],
    ['mood', 'small'],
    ['note', 'wide'],
    ['weather', 'small'],
  ],
  [
    ['note', 'square'],
    ['mood', 'wide'],
    ['checklist', 'square'],
    ['expense', 'wide'],
  ],
];

/** Repeated after a layout's own slots, for as many cards as the day has. */
const EXTRA_SLOTS: Slot[] = [
  ['link', 'wide'],
  ['photo', 'small'],
  ['expense', 'small'],
  ['note', 'wide'],
  ['photo', 'wide'],
];

export function generateBoardCards(day: SampleDay, layout: Slot[], cardCount: number): Card[] {
  const { date, random } = day;
  const boardId = deriveBoardId(date);
  const slots = [...layout];
  while (slots.length < cardCount) slots.push(...EXTRA_SLOTS);

  return packItems(
    slots.slice(0, cardCount).map(([type, size], index) => {
      const timestamp = `${date}T06:${10 + index}:00.000Z`;
      return {
        id: type === 'checklist' ? deriveRoutineCardId(date) : random.createUuid(),
        boardId,
        boxId: null,
        authorId: null,
        date,
        ...generateContent(type, size, day),
        ...CARD_SPANS[size],
        conflictTexts: [],
        createdAt: timestamp,
        updatedAt: timestamp,
        deletedAt: null,
      };
    }),
  );
}
