import type { Card } from '@dayleaf/types';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PanGestureActiveEvent } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { LocalDate } from '../../../shared/dates/local-date';
import { playHaptic } from '../../../shared/feedback/haptics';
import type { LayoutItem } from '../../cards/grid/grid-layout';
import { findItem } from '../../cards/grid/layout-edits';
import { useSaveLayout } from '../board-queries';
import type { BoardScroll } from '../use-board-scroll';
import { createDrag, updateDrag, scrollAtEdge, type Drag, type DragState } from './drag-state';
import { describePlacement, LAYOUT_ACTIONS } from './layout-actions';

interface ArrangementOptions {
  date: LocalDate;
  cards: readonly Card[];
  gridWidth: number;
  scroll: BoardScroll;
  onSelectCard: (cardId: string) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** `startDrag`, `moveDrag` and `endDrag` are worklets, for the callbacks of a pan gesture. */
export interface Arrangement {
  state: DragState;
  /** `pointerTop` is the pointer's distance from the top of the grid. */
  startDrag: (item: LayoutItem, pointerTop: number) => void;
  moveDrag: (event: PanGestureActiveEvent) => void;
  endDrag: (event: { canceled: boolean }) => void;
  /** Applies the member of `LAYOUT_ACTIONS` with `actionName`, and saves the result. */
  applyAction: (cardId: string, actionName: string) => void;
}

/** Omits the payloads, which would otherwise be copied to the UI thread. */
function toLayout(cards: readonly Card[]): readonly LayoutItem[] {
  return cards.map(({ id, x, y, w, h }) => ({ id, x, y, w, h }));
}

/** Moves and resizes `cards`. A drag calls into React only when it starts and when it ends. */
export function useArrangement(options: ArrangementOptions): Arrangement {
  const { date, cards, gridWidth, scroll, onSelectCard, onDraggingChange } = options;
  const { mutate: saveLayout, error: saveError } = useSaveLayout(date);
  const storedLayout = useSharedValue(toLayout(cards));
  const visibleLayout = useSharedValue(toLayout(cards));
  const activeDrag = useSharedValue<Drag | null>(null);
  const state = { gridWidth, scroll, storedLayout, visibleLayout, activeDrag };

  useEffect(() => {
    storedLayout.set(toLayout(cards));
    if (!activeDrag.get()) visibleLayout.set(toLayout(cards));
  }, [cards, storedLayout, visibleLayout, activeDrag]);

  useEffect(() => {
    if (saveError) visibleLayout.set(storedLayout.get());
  }, [saveError, storedLayout, visibleLayout]);

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    scrollAtEdge(state, timeSincePreviousFrame ?? 0);
  }, false);

  function handleDragStart(cardId: string): void {
    playHaptic('impact');
    edgeScroll.setActive(true);
    onDraggingChange(true);
    onSelectCard(cardId);
  }

  function handleDragEnd(layout: readonly LayoutItem[]): void {
    edgeScroll.setActive(false);
    onDraggingChange(false);
    saveLayout(layout);
  }

  function applyAction(cardId: string, actionName: string): void {
    const action = LAYOUT_ACTIONS.find(({ name }) => name === actionName);
    const item = findItem(visibleLayout.get(), cardId);
    if (!action || !item) return;
    const layout = action.editLayout(visibleLayout.get(), item);
    visibleLayout.set(layout);
    saveLayout(layout);
    playHaptic('selection');
    AccessibilityInfo.announceForAccessibility(describePlacement(findItem(layout, cardId) ?? item));
  }

  function startDrag(item: LayoutItem, pointerTop: number): void {
    'worklet';
    activeDrag.set(createDrag(item, pointerTop, scroll));
    scheduleOnRN(handleDragStart, item.id);
  }

  function moveDrag({ translationX, translationY }: PanGestureActiveEvent): void {
    'worklet';
    updateDrag(state, { translationX, translationY });
  }

  function endDrag({ canceled }: { canceled: boolean }): void {
    'worklet';
    if (!activeDrag.get()) return;
    if (canceled) visibleLayout.set(storedLayout.get());
    activeDrag.set(null);
    scheduleOnRN(handleDragEnd, visibleLayout.get());
  }

  return { state, startDrag, moveDrag, endDrag, applyAction };
}
