import { radii, sizes } from '@dayleaf/tokens';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../shared/components/icon';
import { useTheme } from '../../../shared/theme/theme';
import { CARD_SPANS, type CardSize } from '../../cards/grid/card-size';
import { getNearestSize } from '../../cards/grid/drag-geometry';
import { getSpanLength } from '../../cards/grid/grid-metrics';
import { DRAG_ACTIVATION_DISTANCE } from './drag-state';

const KNOB_SIZE = 30;
/** The touch area extends past the card by the screen's margin. */
const CORNER_OFFSET = sizes.screenMargin - sizes.touchTarget;

interface Dimensions {
  width: number;
  height: number;
}

interface ResizeHandleProps extends Dimensions {
  gridWidth: number;
  /** Called during the gesture, each time that another size becomes the nearest. */
  onResize: (size: CardSize) => void;
}

/** The handle at a card's corner. A dashed outline follows it while the card snaps between sizes. */
export function ResizeHandle({ width, height, gridWidth, onResize }: ResizeHandleProps) {
  const { colors } = useTheme();
  const startDimensions = useSharedValue({ width, height });
  const outline = useSharedValue<Dimensions | null>(null);
  const minLength = getSpanLength(1, gridWidth);
  const maxHeight = getSpanLength(CARD_SPANS.full.h, gridWidth);

  const resizeGesture = usePanGesture({
    minDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: () => {
      'worklet';
      startDimensions.set({ width, height });
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const start = startDimensions.get();
      const previous = outline.get() ?? start;
      const next = {
        width: clamp(start.width + translationX, minLength, gridWidth),
        height: clamp(start.height + translationY, minLength, maxHeight),
      };
      outline.set(next);
      const size = getNearestSize(next, gridWidth);
      if (size !== getNearestSize(previous, gridWidth)) scheduleOnRN(onResize, size);
    },
    onDeactivate: () => {
      'worklet';
      outline.set(null);
    },
  });

  const outlineStyle = useAnimatedStyle(() => ({
    opacity: outline.get() ? 1 : 0,
    ...outline.get(),
  }));
  const cornerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: outline.get()?.width ?? width },
      { translateY: outline.get()?.height ?? height },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.outline, { borderColor: colors.accent }, outlineStyle]} />
      <Animated.View style={[styles.corner, cornerStyle]}>
        <GestureDetector gesture={resizeGesture}>
          <View collapsable={false} style={styles.touchArea}>
            <View style={[styles.knob, { backgroundColor: colors.accent }]}>
              <Icon name="resize" size={16} color="onAccent" />
            </View>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
  corner: { position: 'absolute', left: CORNER_OFFSET, top: CORNER_OFFSET },
  touchArea: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    // The Material symbol lies on the other diagonal.
    transform: [{ rotate: Platform.OS === 'ios' ? '0deg' : '90deg' }],
  },
});
