import type { Series } from './chart-series';

const BAR_WIDTH_RATIO = 0.64;
const MIN_BAR_WIDTH = 1;
/** Distinguishes a value of zero from a day without data. */
const MIN_BAR_HEIGHT = 2;
const DOT_RADIUS = 1.25;

/** Maps day indexes and values to points. */
export interface ChartScale {
  dayWidth: number;
  minValue: number;
  maxValue: number;
  top: number;
  bottom: number;
}

interface Point {
  x: number;
  y: number;
}

type Segment = [Point, ...Point[]];

export function getX(dayIndex: number, { dayWidth }: ChartScale): number {
  return (dayIndex + 0.5) * dayWidth;
}

export function getY(value: number, { minValue, maxValue, top, bottom }: ChartScale): number {
  return bottom - ((value - minValue) / (maxValue - minValue)) * (bottom - top);
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns the runs of consecutive days that have a value. */
function splitIntoSegments(series: Series, scale: ChartScale): Segment[] {
  const segments: Segment[] = [];
  for (const [index, value] of series.entries()) {
    if (value === null) continue;
    const point = { x: getX(index, scale), y: getY(value, scale) };
    if (typeof series[index - 1] === 'number') segments.at(-1)?.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** The tangents are horizontal, so the curve never overshoots a value. */
function buildCurve(segment: Segment): string {
  return segment
    .map(({ x, y }, index) => {
      const previous = segment[index - 1];
      if (!previous) return `M${formatPoint(x, y)}`;
      const middleX = (previous.x + x) / 2;
      return `C${formatPoint(middleX, previous.y)} ${formatPoint(middleX, y)} ${formatPoint(x, y)}`;
    })
    .join('');
}

function buildDot({ x, y }: Point): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  return `M${formatPoint(x - DOT_RADIUS, y)}${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0`;
}

export function buildLinePath(series: Series, scale: ChartScale): string {
  return splitIntoSegments(series, scale)
    .map((segment) => (segment.length === 1 ? buildDot(segment[0]) : buildCurve(segment)))
    .join('');
}

export function buildAreaPath(series: Series, scale: ChartScale): string {
  return splitIntoSegments(series, scale)
    .map(
      (segment) =>
        `${buildCurve(segment)}V${scale.bottom}L${formatPoint(segment[0].x, scale.bottom)}Z`,
    )
    .join('');
}

export function buildDotsPath(series: Series, scale: ChartScale): string {
  return splitIntoSegments(series, scale).flat().map(buildDot).join('');
}

export function buildBarsPath(series: Series, scale: ChartScale): string {
  const halfWidth = Math.max(scale.dayWidth * BAR_WIDTH_RATIO, MIN_BAR_WIDTH) / 2;
  return splitIntoSegments(series, scale)
    .flat()
    .map(({ x, y }) => {
      const top = Math.min(y, scale.bottom - MIN_BAR_HEIGHT);
      const arcY = Math.min(top + halfWidth, scale.bottom);
      const leftEdge = `M${formatPoint(x - halfWidth, scale.bottom)}L${formatPoint(x - halfWidth, arcY)}`;
      const arc = `A${formatPoint(halfWidth, arcY - top)} 0 0 1 ${formatPoint(x + halfWidth, arcY)}`;
      return `${leftEdge}${arc}V${scale.bottom}Z`;
    })
    .join('');
}
