import { Asset } from 'expo-asset';
import { Image } from 'expo-image';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '../../src/infrastructure/photos/camera';
import { expoImageProcessor } from '../../src/infrastructure/photos/expo-image-processor';
import type { Services } from '../../src/infrastructure/services';
import { isPermissionGranted } from '../dev-settings';
import coffee from '../sample-journal/pictures/coffee.jpg';
import plant from '../sample-journal/pictures/plant.jpg';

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

/** Shows and captures a sample picture in place of a live image. */
function SampleCameraPreview({ ref, facing, onReady }: CameraPreviewProps) {
  const { uri } = Asset.fromModule(facing === 'back' ? plant : coffee);
  useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));
  return <Image alt="" source={{ uri }} onLoad={onReady} style={StyleSheet.absoluteFill} />;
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
    Preview: SampleCameraPreview,
  },
};
