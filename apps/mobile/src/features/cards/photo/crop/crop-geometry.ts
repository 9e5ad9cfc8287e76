import type { CropRegion, ImageSize } from '../../../../infrastructure/photos/image-processor';
import { getContainedSize, getCoveringSize, type ZoomTransform } from '../zoom/zoom-transform';

export interface CropSettings {
  /** Of the stored photo, as width divided by height. */
  photoAspectRatio: number;
  /** Null follows the photo. */
  frameAspectRatio: number | null;
  /** A multiple of 90. */
  rotationDegrees: number;
}

/** Sizes in points, at scale 1. */
interface CropLayout {
  frame: ImageSize;
  rotatedPhoto: ImageSize;
  unrotatedPhoto: ImageSize;
}

export function getCropLayout(
  { photoAspectRatio, frameAspectRatio, rotationDegrees }: CropSettings,
  bounds: ImageSize,
): CropLayout {
  const isTransposed = rotationDegrees % 180 !== 0;
  const rotatedAspectRatio = isTransposed ? 1 / photoAspectRatio : photoAspectRatio;
  const frame = getContainedSize(frameAspectRatio ?? rotatedAspectRatio, bounds);
  const rotatedPhoto = getCoveringSize(rotatedAspectRatio, frame);
  const unrotatedPhoto = isTransposed
    ? { width: rotatedPhoto.height, height: rotatedPhoto.width }
    : rotatedPhoto;
  return { frame, rotatedPhoto, unrotatedPhoto };
}

/** The part of the rotated photo that `transform` puts inside the frame. */
export function getCropRegion(
  { frame, rotatedPhoto }: CropLayout,
  transform: ZoomTransform,
): CropRegion {
  const scaledWidth = rotatedPhoto.width * transform.scale;
  const scaledHeight = rotatedPhoto.height * transform.scale;
  return {
    left: ((scaledWidth - frame.width) / 2 - transform.x) / scaledWidth,
    top: ((scaledHeight - frame.height) / 2 - transform.y) / scaledHeight,
    width: frame.width / scaledWidth,
    height: frame.height / scaledHeight,
  };
}
