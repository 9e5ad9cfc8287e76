import { radii, spacing, staticColors } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

const MAX_DOT_COUNT = 6;

/** Above `MAX_DOT_COUNT` slides, each dot stands for several. */
export function PagerDots({ index, count }: { index: number; count: number }) {
  const dotCount = Math.min(count, MAX_DOT_COUNT);
  const activeDotIndex = Math.floor((index * dotCount) / count);
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: dotCount }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[styles.dot, dotIndex === activeDotIndex && styles.activeDot]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    padding: 5,
    borderRadius: radii.full,
    backgroundColor: staticColors.photoScrim,
    pointerEvents: 'none',
  },
  dot: {
    width: 5,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: staticColors.white,
    opacity: 0.6,
  },
  activeDot: { width: 12, opacity: 1 },
});
