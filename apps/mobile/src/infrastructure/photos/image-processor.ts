export interface ImageSize {
  width: number;
  height: number;
}

/** In fractions, from 0 to 1, of the image's width and height. */
export interface CropRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ImageEdits {
  /** Clockwise, applied before `cropRegion`. */
  rotationDegrees?: number;
  cropRegion?: CropRegion;
}

export interface EncodingOptions extends ImageEdits {
  /** A larger source is downscaled while it is decoded, before any edit. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageProcessor {
  /** Writes an upright JPEG without metadata to a temporary file. */
  encodeJpeg(sourceUri: string, options: EncodingOptions): Promise<ImageSize & { uri: string }>;
  /** Deletes a file from `encodeJpeg`, the picker or the camera. Never rejects. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

export class UnreadableImageError extends Error {
  constructor(options?: ErrorOptions) {
    super('sourceUri is not a decodable image', options);
  }
}
