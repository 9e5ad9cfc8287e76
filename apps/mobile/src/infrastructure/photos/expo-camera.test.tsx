import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from './camera';
import { expoCamera } from './expo-camera';

async function renderPreview() {
  const ref = createRef<CameraHandle>();
  await render(
    <expoCamera.Preview
      ref={ref}
      facing="back"
      isFlashOn
      onReady={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return ref.current;
}

describe('expoCamera', () => {
  it('resolves with the URI of the picture', async () => {
    jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockResolvedValue({ uri: 'file:///cache/1.jpg' });
    const handle = await renderPreview();

    expect(await handle.takePhoto()).toBe('file:///cache/1.jpg');
  });

  it('rejects when the native view returns no picture', async () => {
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(undefined);
    const handle = await renderPreview();

    await expect(handle.takePhoto()).rejects.toThrow('no picture');
  });

  it('reports a permission that can no longer be requested as refused', async () => {
    jest
      .spyOn(Camera, 'requestCameraPermissionsAsync')
      .mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await expoCamera.requestPermission()).toBe(false);
  });
});
