import { CameraView, Camera as CameraPermissions } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps } from './camera';

function ExpoCameraPreview({ ref, facing, isFlashOn, onReady, onError }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await viewRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={viewRef}
      facing={facing}
      flash={isFlashOn ? 'on' : 'off'}
      mirror={facing === 'front'}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const expoCamera: Camera = {
  hasPermission: async () => (await CameraPermissions.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  Preview: ExpoCameraPreview,
};
