import type { Card } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { getFrame } from '../../cards/grid/grid-metrics';
import { findItem } from '../../cards/grid/layout-edits';
import { DRAG_ACTIVATION_DISTANCE } from './drag-state';
import { ResizeHandle } from './resize-handle';
import type { Arrangement } from './use-arrangement';
import { useCardMotion } from './use-card-motion';

/** Covers the selected card, which can be dragged without a long press and has a resize handle. */
export function SelectionOverlay({ card, arrangement }: { card: Card; arrangement: Arrangement }) {
  const { id } = card;
  const { state, startDrag, moveDrag, endDrag, applyAction } = arrangement;
  const { gridWidth, visibleLayout } = state;
  const { width, height } = getFrame(card, gridWidth);
  const motionStyle = useCardMotion(card, state);

  const dragGesture = usePanGesture({
    minDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: ({ y }) => {
      'worklet';
      const item = findItem(visibleLayout.get(), id);
      if (item) startDrag(item, getFrame(item, gridWidth).top + y);
    },
    onUpdate: moveDrag,
    onDeactivate: endDrag,
  });

  return (
    // As an only child, the overlay is not reinserted natively when its `zIndex` changes.
    <View aria-hidden collapsable={false} style={styles.layer}>
      <Animated.View style={[{ width, height }, motionStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea} />
        </GestureDetector>
        <ResizeHandle
          width={width}
          height={height}
          gridWidth={gridWidth}
          onResize={(size) => applyAction(id, size)}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  dragArea: { flex: 1 },
});
