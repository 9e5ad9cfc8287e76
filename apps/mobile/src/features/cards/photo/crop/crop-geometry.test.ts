import { getPixelRect } from '../../../../infrastructure/photos/pixel-rect';
import { clampOffset, IDENTITY_TRANSFORM, scaleAroundPoint } from '../zoom/zoom-transform';
import { getCropLayout, getCropRegion } from './crop-geometry';

const PHOTO_SIZE = { width: 4000, height: 3000 };
const BOUNDS = { width: 300, height: 500 };

function getCropRect(settings, transform = IDENTITY_TRANSFORM, rotatedSize = PHOTO_SIZE) {
  const layout = getCropLayout(
    { photoAspectRatio: 4 / 3, frameAspectRatio: null, rotationDegrees: 0, ...settings },
    BOUNDS,
  );
  const clampedTransform = clampOffset(transform, layout.rotatedPhoto, layout.frame);
  return getPixelRect(getCropRegion(layout, clampedTransform), rotatedSize);
}

describe('crop geometry', () => {
  it('selects the whole photo by default', () => {
    expect(getCropRect({})).toEqual({ originX: 0, originY: 0, ...PHOTO_SIZE });
  });

  it('centers a square frame', () => {
    expect(getCropRect({ frameAspectRatio: 1 })).toEqual({
      originX: 500,
      originY: 0,
      width: 3000,
      height: 3000,
    });
  });

  it('stops a pan at the photo’s edge', () => {
    const transform = { scale: 1, x: -9999, y: 9999 };

    expect(getCropRect({ frameAspectRatio: 1 }, transform)).toMatchObject({
      originX: 1000,
      originY: 0,
    });
  });

  it('selects the top left quarter after a 2× zoom on that corner', () => {
    const transform = scaleAroundPoint(IDENTITY_TRANSFORM, 2, { x: -150, y: -112.5 });

    expect(getCropRect({}, transform)).toEqual({
      originX: 0,
      originY: 0,
      width: 2000,
      height: 1500,
    });
  });

  it('measures the region on the rotated photo', () => {
    const settings = { rotationDegrees: 90, frameAspectRatio: 1 };

    expect(getCropRect(settings, IDENTITY_TRANSFORM, { width: 3000, height: 4000 })).toEqual({
      originX: 0,
      originY: 500,
      width: 3000,
      height: 3000,
    });
  });

  it('selects at least one pixel of a tiny photo', () => {
    const transform = { scale: 6, x: -9999, y: -9999 };

    expect(getCropRect({}, transform, { width: 2, height: 2 })).toEqual({
      originX: 1,
      originY: 1,
      width: 1,
      height: 1,
    });
  });
});
