import type { ChecklistItem } from '@dayleaf/types';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { FittedText } from '../../../shared/components/fitted-text';
import { useTheme } from '../../../shared/theme/theme';
import { countDoneItems, formatProgress } from './checklist-progress';

const RING = { cx: 24, cy: 24, r: 21.5, strokeWidth: 4.5, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const LARGE_RING_SIZE = 64;

export function ProgressRing({ items, size }: { items: readonly ChecklistItem[]; size: number }) {
  const { colors } = useTheme();
  const doneCount = countDoneItems(items);
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg viewBox="0 0 48 48" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        {doneCount > 0 && (
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * doneCount) / items.length, CIRCUMFERENCE]}
            transform="rotate(-90 24 24)"
          />
        )}
      </Svg>
      <FittedText
        variant={size >= LARGE_RING_SIZE ? 'heading' : 'labelStrong'}
        maxWidth={size * 0.72}
      >
        {formatProgress(items)}
      </FittedText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
