import type { Card } from '@dayleaf/types';
import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { openCardDetail } from './open-card-detail';

/** Returns a function that opens a card's detail, which closes once `visibleCards` lacks the card. */
export function useOpenCardDetail(visibleCards: readonly Card[]): (card: Card) => void {
  const isFocused = useIsFocused();
  const openCardIdRef = useRef<string>(null);

  useEffect(() => {
    if (isFocused) openCardIdRef.current = null;
  }, [isFocused]);

  useEffect(() => {
    const openCardId = openCardIdRef.current;
    if (openCardId === null || visibleCards.some(({ id }) => id === openCardId)) return;
    openCardIdRef.current = null;
    router.back();
  }, [visibleCards]);

  return (card) => {
    openCardIdRef.current = card.id;
    openCardDetail(card);
  };
}
