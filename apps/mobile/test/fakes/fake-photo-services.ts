import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPreviewProps } from '../../src/infrastructure/photos/camera';
import {
  UnreadableImageError,
  type ImageProcessor,
} from '../../src/infrastructure/photos/image-processor';

const SOURCE_WIDTH = 4000;

/**
 * Treats every source as a 4000×3000 image, unless its URI contains "unreadable". The output's URI
 * names its width and its source.
 */
export const fakeImageProcessor: ImageProcessor = {
  async encodeJpeg(sourceUri, { maxEdgePixels }) {
    if (sourceUri.includes('unreadable')) throw new UnreadableImageError();
    const width = Math.min(SOURCE_WIDTH, maxEdgePixels);
    return { uri: `jpeg:${width}:${sourceUri}`, width, height: width * 0.75 };
  },
  deleteTemporaryFile: async () => undefined,
};

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

export const fakeCamera: Camera = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  Preview: FakeCameraPreview,
};
