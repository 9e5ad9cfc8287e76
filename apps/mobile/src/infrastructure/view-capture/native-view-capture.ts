import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CaptureView } from './view-capture';

/** view-shot takes pixels and returns a URI on Android, but takes points and returns a path on iOS. */
export const captureNativeView: CaptureView = async (view, { width, height }) => {
  if (Platform.OS === 'android') return captureRef(view, { format: 'png', width, height });
  const density = PixelRatio.get();
  const path = await captureRef(view, {
    format: 'png',
    width: width / density,
    height: height / density,
  });
  return `file://${path}`;
};
