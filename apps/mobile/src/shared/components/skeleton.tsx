import { radii, spacing } from '@dayleaf/tokens';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../theme/theme';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.5;

/** Pulsing blocks, one for each of `blockHeights`, in place of content that is loading. */
export function Skeleton({ blockHeights }: { blockHeights: readonly number[] }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { gap: spacing.sm },
  block: { borderRadius: radii.panel, backgroundColor: colors.border },
}));
