import { useEffect, useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps } from '../../src/infrastructure/photos/camera';
import { expoImageProcessor } from '../../src/infrastructure/photos/expo-image-processor';
import type { Services } from '../../src/infrastructure/services';
import { isPermissionGranted } from '../dev-settings';

function chooseFiles(): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function CanvasCameraPreview({ ref, facing, onReady }: CameraPreviewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({ takePhoto: async () => canvasRef.current?.toDataURL() ?? '' }));
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.fillStyle = facing === 'back' ? 'skyblue' : 'salmon';
    context.fillRect(0, 0, 900, 1200);
    onReady();
  }, [facing, onReady]);
  return (
    <canvas ref={canvasRef} width={900} height={1200} style={{ width: '100%', height: '100%' }} />
  );
}

export const browserPhotoServices: Pick<Services, 'imageProcessor' | 'photoPicker' | 'camera'> = {
  imageProcessor: {
    ...expoImageProcessor,
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  },
  photoPicker: {
    pickPhotos: async () => (isPermissionGranted('photos') ? chooseFiles() : 'denied'),
  },
  camera: {
    hasPermission: async () => isPermissionGranted('camera'),
    requestPermission: async () => isPermissionGranted('camera'),
    Preview: CanvasCameraPreview,
  },
};
