/** The length in points of the area at each end of a viewport in which a drag scrolls. */
const EDGE_LENGTH = 72;
/** In points per millisecond. */
const MAX_SCROLL_VELOCITY = 0.8;
const MIN_SCROLL_TRANSLATION = 12;

/**
 * Returns points per millisecond, negative toward the start. `startPosition` is where the drag
 * began in the viewport. A drag that begins near an edge scrolls only after it has moved toward it.
 */
export function getEdgeScrollVelocity(
  startPosition: number,
  translation: number,
  viewportLength: number,
): number {
  'worklet';
  const position = startPosition + translation;
  const edgeDistance = translation < 0 ? position : viewportLength - position;
  if (Math.abs(translation) < MIN_SCROLL_TRANSLATION || edgeDistance >= EDGE_LENGTH) return 0;
  return Math.sign(translation) * Math.min(1 - edgeDistance / EDGE_LENGTH, 1) * MAX_SCROLL_VELOCITY;
}
