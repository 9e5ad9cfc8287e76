import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform, type HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deleteTemporaryFiles } from '../files/expo-temporary-files';
import { nativeViewCapture } from './native-view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as HostInstance;
const PIXEL_SIZE = { width: 1080, height: 1350 };
const IMAGE_BYTES = new Uint8Array([1, 2, 3]);
const isIos = Platform.OS === 'ios';

beforeEach(async () => {
  const file = new File(Paths.cache, 'capture.png');
  await file.write(IMAGE_BYTES);
  jest.mocked(captureRef).mockResolvedValue(isIos ? file.uri.replace('file://', '') : file.uri);
});

describe('nativeViewCapture', () => {
  it.each([
    [2, { width: 540, height: 675 }],
    [3, { width: 360, height: 450 }],
  ])('requests points on iOS and pixels on Android at density %d', async (density, pointSize) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);

    await nativeViewCapture.capturePng(VIEW, PIXEL_SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, {
      format: 'png',
      ...(isIos ? pointSize : PIXEL_SIZE),
    });
  });

  it('resolves with the URI of the image', async () => {
    const uri = await nativeViewCapture.capturePng(VIEW, PIXEL_SIZE);

    expect(await new File(uri).bytes()).toEqual(IMAGE_BYTES);
  });

  it('leaves no copy after the temporary files are deleted', async () => {
    await nativeViewCapture.capturePng(VIEW, PIXEL_SIZE);

    await deleteTemporaryFiles();

    expect(Paths.cache.list()).toEqual([]);
  });
});
