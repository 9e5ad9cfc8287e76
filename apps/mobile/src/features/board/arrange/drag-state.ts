import { clamp, scrollTo, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playHaptic } from '../../../shared/feedback/haptics';
import { getEdgeScrollVelocity } from '../../../shared/reorder/edge-scroll';
import { snapToGrid, type GridPoint } from '../../cards/grid/drag-geometry';
import type { LayoutItem } from '../../cards/grid/grid-layout';
import { getFrame } from '../../cards/grid/grid-metrics';
import { moveItem } from '../../cards/grid/layout-edits';
import type { BoardScroll } from '../use-board-scroll';

/** Less than a scroll view's threshold, so that a drag on the selected card does not scroll. */
export const DRAG_ACTIVATION_DISTANCE = 3;

/** Distances are in points. */
export interface Drag {
  /** The dragged card at its position before the drag. */
  origin: LayoutItem;
  /** The dragged card at the cells that are nearest to it now. */
  target: LayoutItem;
  startScrollOffset: number;
  /** The pointer's distance from the top of the viewport when the drag began. */
  startPointerY: number;
  translationX: number;
  translationY: number;
  scrollDistance: number;
}

/** What a drag reads and writes on the UI thread. */
export interface DragState {
  gridWidth: number;
  scroll: BoardScroll;
  storedLayout: SharedValue<readonly LayoutItem[]>;
  /** Differs from `storedLayout` during a drag, and until its result has been saved. */
  visibleLayout: SharedValue<readonly LayoutItem[]>;
  activeDrag: SharedValue<Drag | null>;
}

function hasSamePosition(first: LayoutItem, second: LayoutItem): boolean {
  'worklet';
  return first.x === second.x && first.y === second.y;
}

export function getDragPosition(drag: Drag, gridWidth: number): GridPoint {
  'worklet';
  const { left, top } = getFrame(drag.origin, gridWidth);
  return { left: left + drag.translationX, top: top + drag.translationY + drag.scrollDistance };
}

/** `pointerTop` is the pointer's distance from the top of the grid. */
export function createDrag(item: LayoutItem, pointerTop: number, scroll: BoardScroll): Drag {
  'worklet';
  return {
    origin: item,
    target: item,
    startScrollOffset: scroll.offset.get(),
    startPointerY: scroll.gridTop.get() + pointerTop - scroll.offset.get(),
    translationX: 0,
    translationY: 0,
    scrollDistance: 0,
  };
}

/** Applies `edits` to the active drag, and moves the other cards when it reaches new cells. */
export function updateDrag(state: DragState, edits: Partial<Drag>): void {
  'worklet';
  const previousDrag = state.activeDrag.get();
  if (!previousDrag) return;
  const drag = { ...previousDrag, ...edits };
  const target = snapToGrid(drag.origin, getDragPosition(drag, state.gridWidth), state.gridWidth);
  state.activeDrag.set({ ...drag, target });
  if (hasSamePosition(target, previousDrag.target)) return;

  const layout = state.storedLayout.get();
  state.visibleLayout.set(hasSamePosition(target, drag.origin) ? layout : moveItem(layout, target));
  scheduleOnRN(playHaptic, 'selection');
}

/** Scrolls by one frame's distance if the pointer of the active drag is near an edge. */
export function scrollAtEdge(state: DragState, elapsedMs: number): void {
  'worklet';
  const drag = state.activeDrag.get();
  if (!drag) return;
  const { viewRef, viewportHeight, gridTop, gridHeight } = state.scroll;
  const velocity = getEdgeScrollVelocity(
    drag.startPointerY,
    drag.translationY,
    viewportHeight.get(),
  );
  if (velocity === 0) return;

  const offset = drag.startScrollOffset + drag.scrollDistance;
  const maxOffset = Math.max(gridTop.get() + gridHeight.get() - viewportHeight.get(), offset);
  const nextOffset = clamp(offset + velocity * elapsedMs, 0, maxOffset);
  scrollTo(viewRef, 0, nextOffset, false);
  updateDrag(state, { scrollDistance: nextOffset - drag.startScrollOffset });
}
