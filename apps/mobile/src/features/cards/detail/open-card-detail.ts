import type { Card } from '@dayleaf/types';
import { router } from 'expo-router';
import { create } from 'zustand';

import { openPhotoViewer } from '../photo/viewer/open-photo-viewer';

/** A friend's card is in no table, and a route parameter would let a link supply any content. */
export const useCardDetailStore = create<{ card: Card | null }>(() => ({ card: null }));

/** Shows the full content of a card that the user cannot edit. */
export function openCardDetail(card: Card): void {
  if (card.type === 'photo') {
    openPhotoViewer({ mediaIds: card.payload.mediaIds, ownerId: card.authorId });
    return;
  }
  useCardDetailStore.setState({ card });
  router.navigate('/card-detail');
}
