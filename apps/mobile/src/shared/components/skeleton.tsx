import { leafCorners, radii, spacing, textVariants, type TextVariant } from '@dayleaf/tokens';
import { useEffect, type PropsWithChildren } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook } from '../theme/theme';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

interface StyleProps {
  style?: StyleProp<ViewStyle>;
}

/** Pulses `children`, which are placeholder shapes in the layout of the content that is loading. */
export function Skeleton({ children }: PropsWithChildren) {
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
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** A pill or a circle, unless `style` sets `borderRadius`. */
export function SkeletonShape({ style }: StyleProps) {
  const styles = useStyles();
  return <View style={[styles.shape, style]} />;
}

export function SkeletonCard({ style }: StyleProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} />;
}

/** A bar that occupies the height of one line of `variant`. */
export function SkeletonText({
  variant,
  width,
  style,
}: StyleProps & { variant: TextVariant; width: DimensionValue }) {
  const { fontSize, lineHeight } = textVariants[variant];
  const height = Math.round(0.75 * fontSize);
  return (
    <SkeletonShape style={[{ width, height, marginVertical: (lineHeight - height) / 2 }, style]} />
  );
}

/** An avatar beside a name and a caption. */
export function SkeletonUserRow({ avatarSize, style }: StyleProps & { avatarSize: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.userRow, style]}>
      <SkeletonShape style={{ width: avatarSize, height: avatarSize }} />
      <View style={styles.texts}>
        <SkeletonText variant="bodyStrong" width="36%" />
        <SkeletonText variant="caption" width="58%" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: spacing.sm },
  shape: { borderRadius: radii.full, backgroundColor: colors.border },
  card: { ...leafCorners, backgroundColor: colors.border },
  userRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
