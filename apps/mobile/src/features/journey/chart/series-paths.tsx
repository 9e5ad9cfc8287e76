import { chartColors } from '@dayleaf/tokens';
import { Path } from 'react-native-svg';

import { useTheme } from '../../../shared/theme/theme';
import {
  buildAreaPath,
  buildBarsPath,
  buildDotsPath,
  buildLinePath,
  type ChartScale,
} from './chart-paths';
import { calculateMovingAverage, type Series } from './chart-series';

const MAX_MARKED_DAY_COUNT = 30;
const MAX_DETAILED_DAY_COUNT = 90;
const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export interface SeriesStyle {
  kind: 'line' | 'bars';
  color: string;
}

/** A dense range has under a point for each day, so its average is drawn over the faded days. */
export function isDenseRange(dayCount: number): boolean {
  return dayCount > MAX_DETAILED_DAY_COUNT;
}

export function SeriesPaths({
  series,
  scale,
  kind,
  color,
}: SeriesStyle & { series: Series; scale: ChartScale }) {
  const { scheme } = useTheme();
  if (isDenseRange(series.length)) {
    const buildDaysPath = kind === 'line' ? buildDotsPath : buildBarsPath;
    return (
      <>
        <Path d={buildDaysPath(series, scale)} fill={color} fillOpacity={0.3} />
        <Path
          d={buildLinePath(calculateMovingAverage(series), scale)}
          stroke={color}
          {...LINE_PROPS}
        />
      </>
    );
  }
  if (kind === 'bars') return <Path d={buildBarsPath(series, scale)} fill={color} />;
  return (
    <>
      <Path d={buildAreaPath(series, scale)} fill={chartColors[scheme].moodArea} />
      <Path d={buildLinePath(series, scale)} stroke={color} {...LINE_PROPS} />
      {series.length <= MAX_MARKED_DAY_COUNT && (
        <Path d={buildDotsPath(series, scale)} fill={color} stroke={color} strokeWidth={2.5} />
      )}
    </>
  );
}
