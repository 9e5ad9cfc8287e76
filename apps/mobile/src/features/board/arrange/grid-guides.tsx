import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyleHook, useTheme } from '../../../shared/theme/theme';
import { COLUMN_COUNT } from '../../cards/grid/grid-layout';
import { getFrame } from '../../cards/grid/grid-metrics';
import { findItem } from '../../cards/grid/layout-edits';
import { getCardFrameStyle } from '../../cards/renderer/card-styles';
import type { DragState } from './drag-state';

interface GridGuidesProps {
  state: DragState;
  rowCount: number;
  cardStyle: string;
  selectedCardId: string;
}

/** The empty cells, and the dashed target of a drag. They lie behind the cards. */
export function GridGuides({ state, rowCount, cardStyle, selectedCardId }: GridGuidesProps) {
  const { gridWidth, visibleLayout, activeDrag } = state;
  const styles = useStyles();
  const { corners } = getCardFrameStyle(cardStyle, selectedCardId, useTheme());
  const cellFrames = Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) =>
    getFrame(
      { x: index % COLUMN_COUNT, y: Math.floor(index / COLUMN_COUNT), w: 1, h: 1 },
      gridWidth,
    ),
  );

  const targetStyle = useAnimatedStyle(() => {
    const item = activeDrag.get() && findItem(visibleLayout.get(), selectedCardId);
    return item ? { opacity: 1, ...getFrame(item, gridWidth) } : { opacity: 0 };
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      {cellFrames.map((frame, index) => (
        <View key={index} style={[styles.cell, corners, frame]} />
      ))}
      <Animated.View style={[styles.target, corners, targetStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { position: 'absolute', backgroundColor: colors.cardBorder, opacity: 0.7 },
  target: {
    position: 'absolute',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
}));
