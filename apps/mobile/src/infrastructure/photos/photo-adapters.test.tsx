import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { expoImageProcessor } from './expo-image-processor';
import { expoPhotoPicker } from './expo-photo-picker';
import { UnreadableImageError } from './image-processor';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ENCODING = { maxEdgePixels: 2048, quality: 0.9 };

function mockManipulator() {
  const image = { width: 400, height: 300, saveAsync: jest.fn(), release: jest.fn() };
  const context = { crop: jest.fn(), renderAsync: jest.fn(async () => image), release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

describe('expoImageProcessor', () => {
  it('converts a crop region to pixels of the decoded image', async () => {
    const { context } = mockManipulator();
    const cropRegion = { left: 0.25, top: 0, width: 0.75, height: 1 };

    await expoImageProcessor.encodeJpeg('photo.jpg', { ...ENCODING, cropRegion });

    expect(context.crop).toHaveBeenCalledWith({
      originX: 100,
      originY: 0,
      width: 300,
      height: 300,
    });
  });

  it('reports a decoding failure as an unreadable image', async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(new Error('corrupt data'));

    await expect(expoImageProcessor.encodeJpeg('photo.jpg', ENCODING)).rejects.toThrow(
      UnreadableImageError,
    );
  });

  it('releases the bitmap when saving fails', async () => {
    const { image } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(expoImageProcessor.encodeJpeg('photo.jpg', ENCODING)).rejects.toThrow('ENOSPC');
    expect(image.release).toHaveBeenCalled();
  });
});

describe('expoPhotoPicker', () => {
  it('resolves with no URIs when the user cancels', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await expoPhotoPicker.pickPhotos(10)).toEqual([]);
  });

  it('reports a permission error as a denial', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    expect(await expoPhotoPicker.pickPhotos(10)).toBe('denied');
  });
});
