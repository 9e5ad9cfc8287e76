// Gestures call these functions on the UI thread. A worklet must stay below its callees.
import type { ImageSize } from '../../../../infrastructure/photos/image-processor';
import { clamp } from '../../../../shared/math/clamp';

const MAX_SCALE = 6;

/** `x` and `y` are the offset in points of the content's center from the viewport's center. */
export type ZoomTransform = { scale: number; x: number; y: number };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** The largest size with `aspectRatio` that fits inside `bounds`. */
export function getContainedSize(aspectRatio: number, bounds: ImageSize): ImageSize {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** The smallest size with `aspectRatio` that covers `bounds`. */
export function getCoveringSize(aspectRatio: number, bounds: ImageSize): ImageSize {
  const width = Math.max(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Limits the offset so that no edge of `content` moves inside `viewport`. */
export function clampOffset(
  { scale, x, y }: ZoomTransform,
  content: ImageSize,
  viewport: ImageSize,
): ZoomTransform {
  'worklet';
  const maxX = Math.max((content.width * scale - viewport.width) / 2, 0);
  const maxY = Math.max((content.height * scale - viewport.height) / 2, 0);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor`, keeping the content under `focalPoint` (relative to the center) still. */
export function scaleAroundPoint(
  transform: ZoomTransform,
  factor: number,
  focalPoint: { x: number; y: number },
): ZoomTransform {
  'worklet';
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / transform.scale;
  return {
    scale,
    x: focalPoint.x + (transform.x - focalPoint.x) * appliedFactor,
    y: focalPoint.y + (transform.y - focalPoint.y) * appliedFactor,
  };
}
