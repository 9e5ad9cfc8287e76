import { durations, spacing } from '@dayleaf/tokens';
import type { Card } from '@dayleaf/types';
import { useEffect, useState } from 'react';
import { clamp, scrollTo, useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getFrame, type Frame } from '../cards/grid/grid-metrics';
import type { BoardScroll } from './use-board-scroll';

function scrollIntoView(scroll: BoardScroll, frame: Frame, isAnimated: boolean): void {
  'worklet';
  const top = scroll.gridTop.get() + frame.top;
  const minOffset = top + frame.height + spacing.xl - scroll.viewportHeight.get();
  const offset = clamp(scroll.offset.get(), minOffset, top - spacing.xs);
  scrollTo(scroll.viewRef, 0, Math.max(offset, 0), isAnimated);
}

/**
 * Returns the card that was last added to `cards`, and scrolls it into view. Cards that arrive
 * together come from a sync or an import, and leave the scroll position alone.
 */
export function useAddedCard(
  cards: readonly Card[],
  scroll: BoardScroll,
  gridWidth: number,
): Card | undefined {
  const isMotionReduced = useReducedMotion();
  const [previousCards, setPreviousCards] = useState(cards);
  const [addedCard, setAddedCard] = useState<Card>();

  if (cards !== previousCards) {
    const previousIds = new Set(previousCards.map((card) => card.id));
    const addedCards = cards.filter((card) => !previousIds.has(card.id));
    setPreviousCards(cards);
    if (addedCards.length === 1) setAddedCard(addedCards[0]);
  }

  useEffect(() => {
    if (!addedCard) return;
    const frame = getFrame(addedCard, gridWidth);
    // The native scroll view clamps the offset until it has received its new content size.
    const timeout = setTimeout(
      () => scheduleOnUI(scrollIntoView, scroll, frame, !isMotionReduced),
      durations.short,
    );
    return () => clearTimeout(timeout);
  }, [addedCard, gridWidth, isMotionReduced, scroll]);

  return addedCard;
}
