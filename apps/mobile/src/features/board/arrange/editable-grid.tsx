import type { Board, Card } from '@dayleaf/types';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { openCardEditor } from '../../cards/editor/editor-target';
import { findItemAtPoint } from '../../cards/grid/drag-geometry';
import { countRows } from '../../cards/grid/grid-layout';
import { getSpanLength } from '../../cards/grid/grid-metrics';
import { BoardGrid } from '../../cards/renderer/board-grid';
import { useAddedCard } from '../use-added-card';
import type { BoardScroll } from '../use-board-scroll';
import { GridGuides } from './grid-guides';
import { MovableCard } from './movable-card';
import { SelectionOverlay } from './selection-overlay';
import { useArrangement } from './use-arrangement';

const LONG_PRESS_MS = 350;
/** In arrange mode, the press only has to be distinguishable from the start of a scroll. */
const ARRANGE_LONG_PRESS_MS = 150;
const SPARE_ROW_COUNT = 2;

interface EditableGridProps {
  board: Board;
  cards: readonly Card[];
  width: number;
  scroll: BoardScroll;
  /** Null outside arrange mode. */
  selectedCardId: string | null;
  onSelectCard: (cardId: string) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** The user's own grid: a tap opens a card, and a long press starts arrange mode and drags it. */
export function EditableGrid({
  board,
  cards,
  width,
  scroll,
  selectedCardId,
  onSelectCard,
  onDraggingChange,
}: EditableGridProps) {
  const { date, cardStyle } = board;
  const addedCard = useAddedCard(cards, scroll, width);
  const arrangement = useArrangement({
    date,
    cards,
    gridWidth: width,
    scroll,
    onSelectCard,
    onDraggingChange,
  });
  const { state, startDrag, moveDrag, endDrag } = arrangement;
  const selectedCard = cards.find((card) => card.id === selectedCardId);
  const isArranging = selectedCardId !== null;
  const rowCount = countRows(cards) + (isArranging ? SPARE_ROW_COUNT : 0);

  // The gesture belongs to the grid: a card is reinserted natively when its `zIndex` changes,
  // which would detach a gesture of its own.
  const longPressGesture = usePanGesture({
    activateAfterLongPress: isArranging ? ARRANGE_LONG_PRESS_MS : LONG_PRESS_MS,
    onActivate: ({ x, y }) => {
      'worklet';
      const item = findItemAtPoint(state.visibleLayout.get(), { left: x, top: y }, width);
      if (item) startDrag(item, y);
    },
    onUpdate: moveDrag,
    onDeactivate: endDrag,
  });

  function handlePress(card: Card): void {
    if (isArranging) onSelectCard(card.id);
    else openCardEditor(card);
  }

  return (
    <View>
      <GestureDetector gesture={longPressGesture}>
        <View
          testID="editable-grid"
          collapsable={false}
          style={{ height: getSpanLength(rowCount, width) }}
        >
          {isArranging && (
            <GridGuides
              state={state}
              rowCount={rowCount}
              cardStyle={cardStyle}
              selectedCardId={selectedCardId}
            />
          )}
          <BoardGrid
            cards={cards}
            cardStyle={cardStyle}
            width={width}
            mode="interactive"
            onPressCard={handlePress}
            renderCell={(tileProps) => (
              <MovableCard
                {...tileProps}
                arrangement={arrangement}
                areControlsDisabled={isArranging}
                isNew={tileProps.card.id === addedCard?.id}
                isSelected={tileProps.card.id === selectedCardId}
              />
            )}
          />
        </View>
      </GestureDetector>
      {selectedCard && (
        <SelectionOverlay key={selectedCard.id} card={selectedCard} arrangement={arrangement} />
      )}
    </View>
  );
}
