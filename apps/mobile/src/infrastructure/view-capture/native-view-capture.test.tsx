import { PixelRatio, Platform, type HostInstance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { nativeViewCapture } from './native-view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as HostInstance;
const PIXEL_SIZE = { width: 1080, height: 1350 };
const isIos = Platform.OS === 'ios';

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

  it('resolves with a file URI', async () => {
    jest.mocked(captureRef).mockResolvedValue(isIos ? '/cache/1.png' : 'file:///cache/1.png');

    expect(await nativeViewCapture.capturePng(VIEW, PIXEL_SIZE)).toBe('file:///cache/1.png');
  });
});
