import { durations } from '@dayleaf/tokens';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { createStyleHook, useTheme } from '../../../shared/theme/theme';
import { getCardFrameStyle } from '../../cards/renderer/card-styles';
import { CardTile, type CardTileProps } from '../../cards/renderer/card-tile';
import { listAccessibilityActions } from './layout-actions';
import type { Arrangement } from './use-arrangement';
import { useCardMotion } from './use-card-motion';

const ENTRY_SPRING = { duration: 320, dampingRatio: 0.6 };
const ENTRY_SCALE = 0.7;

interface MovableCardProps extends CardTileProps {
  arrangement: Arrangement;
  isNew: boolean;
  isSelected: boolean;
}

export function MovableCard({ arrangement, isNew, isSelected, ...tileProps }: MovableCardProps) {
  const { card, cardStyle } = tileProps;
  const styles = useStyles();
  const { corners, outer } = getCardFrameStyle(cardStyle, card.id, useTheme());
  const frameStyle = [StyleSheet.absoluteFill, corners, { transform: outer.transform }];
  const motionStyle = useCardMotion(card, arrangement.state);
  const entryProgress = useSharedValue(isNew ? 0 : 1);

  useEffect(() => {
    // The delay lets the editor's sheet uncover the board first.
    if (isNew) entryProgress.set(withDelay(durations.short / 2, withSpring(1, ENTRY_SPRING)));
  }, [isNew, entryProgress]);

  const entryStyle = useAnimatedStyle(() => ({
    transform: [{ scale: ENTRY_SCALE + (1 - ENTRY_SCALE) * entryProgress.get() }],
  }));

  return (
    <Animated.View style={[styles.cell, motionStyle]}>
      <Animated.View style={entryStyle}>
        {isSelected && <View style={[frameStyle, styles.shadow]} />}
        <CardTile
          {...tileProps}
          accessibilityActions={listAccessibilityActions(card)}
          onAccessibilityAction={({ nativeEvent }) =>
            arrangement.applyAction(card.id, nativeEvent.actionName)
          }
        />
        {isSelected && <View style={[frameStyle, styles.outline]} />}
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { position: 'absolute', left: 0, top: 0 },
  shadow: { boxShadow: `0 10px 22px 4px ${colors.shadow}` },
  outline: { borderWidth: 2, borderColor: colors.accent, pointerEvents: 'none' },
}));
