import type { Card, CardContent } from '@dayleaf/types';

import { DEFAULT_ROW_TIMESTAMP } from '../../../infrastructure/journal/row-change';
import { packItems } from '../../cards/grid/grid-layout';
import type { SharedDay } from '../circle-types';

type SharedCard = SharedDay['cards'][number];

function buildCardContent(card: SharedCard): CardContent {
  if (card.type === 'checklist') {
    const items = card.payload.items.map((item) => ({ ...item, routineId: null }));
    return { type: 'checklist', payload: { items, appliedRoutineIds: [] } };
  }
  if (card.type === 'weather') {
    return { type: 'weather', payload: { ...card.payload, lat: null, lon: null, fetchedAt: null } };
  }
  return card;
}

/** Positions a friend's cards, and gives neutral values to the fields that the server withholds. */
export function buildSharedCards({
  owner,
  date,
  cards,
}: Pick<SharedDay, 'owner' | 'date' | 'cards'>): Card[] {
  return packItems(cards).map(({ x, y, ...card }) => ({
    ...buildCardContent(card),
    id: card.id,
    boardId: null,
    boxId: null,
    authorId: owner.id,
    date,
    x,
    y,
    w: card.w,
    h: card.h,
    conflictTexts: [],
    createdAt: DEFAULT_ROW_TIMESTAMP,
    updatedAt: DEFAULT_ROW_TIMESTAMP,
    deletedAt: null,
  }));
}
