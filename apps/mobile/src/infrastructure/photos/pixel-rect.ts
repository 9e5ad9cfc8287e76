import { clamp } from '../../shared/math/clamp';
import type { CropRegion, ImageSize } from './image-processor';

interface PixelRect extends ImageSize {
  originX: number;
  originY: number;
}

function getPixelRange(start: number, length: number, pixelCount: number): [number, number] {
  const pixelLength = clamp(Math.round(length * pixelCount), 1, pixelCount);
  const origin = clamp(Math.round(start * pixelCount), 0, pixelCount - pixelLength);
  return [origin, pixelLength];
}

/** The native crop rejects a rectangle that exceeds `imageSize`, even by a rounding error. */
export function getPixelRect(region: CropRegion, imageSize: ImageSize): PixelRect {
  const [originX, width] = getPixelRange(region.left, region.width, imageSize.width);
  const [originY, height] = getPixelRange(region.top, region.height, imageSize.height);
  return { originX, originY, width, height };
}
