import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { UnreadableImageError, type EncodingOptions, type ImageProcessor } from './image-processor';
import { getPixelRect } from './pixel-rect';

/** Decoding applies the EXIF orientation, and the resulting bitmap carries no metadata. */
async function renderImage(
  sourceUri: string,
  { maxEdgePixels, rotationDegrees, cropRegion }: EncodingOptions,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
  });
  try {
    if (rotationDegrees) context.rotate(rotationDegrees);
    if (cropRegion) {
      const rotatedImage = await context.renderAsync();
      context.crop(getPixelRect(cropRegion, rotatedImage));
      rotatedImage.release();
    }
    return await context.renderAsync();
  } catch (cause) {
    throw new UnreadableImageError({ cause });
  } finally {
    context.release();
  }
}

export const expoImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, options) {
    const image = await renderImage(sourceUri, options);
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
    } finally {
      // A 12-megapixel bitmap holds 48 MB until it is released or garbage-collected.
      image.release();
    }
  },
  async deleteTemporaryFile(uri) {
    try {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    } catch {
      // The system evicts whatever remains in the cache directory.
    }
  },
};
