import { spacing } from '@dayleaf/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { Text, useFontScale } from '../../../shared/components/text';
import { useTheme } from '../../../shared/theme/theme';
import { usePanelContentWidth } from './chart-panel';
import { getX, getY } from './chart-paths';
import type { Series } from './chart-series';
import { SeriesPaths, type SeriesStyle } from './series-paths';

const HEIGHT = 84;
/** Room for the marker of a selected first or last day. */
const OVERFLOW = 6;
const TICK_HEIGHT = 20;
const MIN_AXIS_WIDTH = 38;
const TICK_CHARACTER_WIDTH = 8;

export interface ValueAxis {
  minValue: number;
  maxValue: number;
  renderTick: (value: number) => string | ReactElement;
}

interface ChartPlotProps extends SeriesStyle {
  series: Series;
  axis: ValueAxis;
  dateLabels: string[];
  selectedIndex: number | null;
  onSelectIndex: (dayIndex: number) => void;
}

function useSelectionGesture(
  dayWidth: number,
  onSelectIndex: (dayIndex: number) => void,
): ReturnType<typeof useCompetingGestures> {
  function selectPosition({ x }: { x: number }): void {
    'worklet';
    scheduleOnRN(onSelectIndex, Math.floor(x / dayWidth));
  }
  const panGesture = usePanGesture({
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onUpdate: selectPosition,
  });
  const tapGesture = useTapGesture({ maxDistance: 12, onActivate: selectPosition });
  return useCompetingGestures(panGesture, tapGesture);
}

export function ChartPlot({
  series,
  axis,
  kind,
  color,
  dateLabels,
  selectedIndex,
  onSelectIndex,
}: ChartPlotProps) {
  const { colors } = useTheme();
  const fontScale = useFontScale();
  const contentWidth = usePanelContentWidth();
  const { minValue, maxValue, renderTick } = axis;
  const ticks = [maxValue, (minValue + maxValue) / 2, minValue].map((value) => ({
    value,
    label: renderTick(value),
  }));
  const labelLength = Math.max(
    ...ticks.map(({ label }) => (typeof label === 'string' ? label.length : 0)),
  );
  const axisWidth = Math.max(labelLength * TICK_CHARACTER_WIDTH * fontScale + 6, MIN_AXIS_WIDTH);
  const width = contentWidth - axisWidth;
  const dayWidth = width / series.length;
  const scale = {
    dayWidth,
    minValue,
    maxValue,
    top: TICK_HEIGHT / 2,
    bottom: HEIGHT - TICK_HEIGHT / 2,
  };
  const gesture = useSelectionGesture(dayWidth, onSelectIndex);
  const gridPath = ticks.map(({ value }) => `M0 ${getY(value, scale)}H${width}`).join('');
  const selection =
    selectedIndex === null ? null : { x: getX(selectedIndex, scale), value: series[selectedIndex] };

  return (
    <View style={styles.row}>
      <View style={[styles.axis, { width: axisWidth }]}>
        {ticks.map(({ value, label }) => (
          <View key={value} style={styles.tick}>
            {typeof label === 'string' ? <AxisLabel text={label} /> : label}
          </View>
        ))}
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ width }}>
          <Svg
            width={width + 2 * OVERFLOW}
            height={HEIGHT}
            viewBox={`${-OVERFLOW} 0 ${width + 2 * OVERFLOW} ${HEIGHT}`}
            style={styles.plot}
          >
            <Path d={gridPath} stroke={colors.border} />
            <SeriesPaths series={series} scale={scale} kind={kind} color={color} />
            {selection && <Path d={`M${selection.x} 0V${HEIGHT}`} stroke={colors.textSecondary} />}
            {typeof selection?.value === 'number' && (
              <Circle
                cx={selection.x}
                cy={getY(selection.value, scale)}
                r={4.5}
                fill={colors.surface}
                stroke={color}
                strokeWidth={2.5}
              />
            )}
          </Svg>
          <View style={styles.dateLabels}>
            {dateLabels.map((label) => (
              <AxisLabel key={label} text={label} />
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={1}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  axis: { height: HEIGHT, justifyContent: 'space-between' },
  tick: { height: TICK_HEIGHT, justifyContent: 'center' },
  plot: { marginLeft: -OVERFLOW },
  dateLabels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xxs },
});
