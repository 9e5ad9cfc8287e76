import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './view-capture';

export const nativeViewCapture: ViewCapture = {
  getRasterDensity: () => PixelRatio.get(),
  async capturePng(view, { width, height }) {
    if (Platform.OS === 'android') return captureRef(view, { format: 'png', width, height });
    // On iOS, view-shot takes points instead of pixels and returns a path instead of a URI.
    const density = PixelRatio.get();
    const path = await captureRef(view, {
      format: 'png',
      width: width / density,
      height: height / density,
    });
    return `file://${path}`;
  },
};
