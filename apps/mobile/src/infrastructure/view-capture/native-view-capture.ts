import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { prepareTemporaryFile } from '../files/expo-temporary-files';
import type { ViewCapture } from './view-capture';

const captureWithViewShot: ViewCapture['capturePng'] = async (view, { width, height }) => {
  if (Platform.OS === 'android') return captureRef(view, { format: 'png', width, height });
  // On iOS, view-shot takes points instead of pixels and returns a path instead of a URI.
  const density = PixelRatio.get();
  const path = await captureRef(view, {
    format: 'png',
    width: width / density,
    height: height / density,
  });
  return `file://${path}`;
};

export const nativeViewCapture: ViewCapture = {
  getRasterDensity: () => PixelRatio.get(),
  async capturePng(view, pixelSize) {
    const capturedFile = new File(await captureWithViewShot(view, pixelSize));
    // In view-shot's own directory, the image would remain after the journal is erased.
    const file = prepareTemporaryFile(capturedFile.name);
    await capturedFile.move(file, { overwrite: true });
    return file.uri;
  },
};
