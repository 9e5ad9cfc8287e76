import { createContext, use, useLayoutEffect, useState } from 'react';

/** Registers one loading image. Returns the function that unregisters it. */
type TrackImage = () => () => void;

export const ImageLoadContext = createContext<TrackImage | null>(null);

/**
 * Pass `trackImage` to `ImageLoadContext`. From the first paint, `hasLoadingImages` is true until
 * every image below the provider has been displayed or has failed.
 */
export function useImageLoadTracker(): { trackImage: TrackImage; hasLoadingImages: boolean } {
  const [loadingCount, setLoadingCount] = useState(0);
  const [trackImage] = useState<TrackImage>(() => () => {
    setLoadingCount((count) => count + 1);
    return () => setLoadingCount((count) => count - 1);
  });
  return { trackImage, hasLoadingImages: loadingCount > 0 };
}

/** Reports an image to the nearest `ImageLoadContext`, if there is one. */
export function useReportImageLoading(isLoading: boolean): void {
  const trackImage = use(ImageLoadContext);
  useLayoutEffect(() => (isLoading ? trackImage?.() : undefined), [isLoading, trackImage]);
}
