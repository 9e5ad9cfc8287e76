import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

import { ImageLoadContext, useImageLoadTracker } from '../../shared/images/image-load-tracker';
import { PageFrame } from './page-frame';
import type { Size } from './postcard-metrics';
import { PostcardPage } from './postcard-page';
import type { CaptureRequest } from './use-page-capture';

interface CaptureLayerProps {
  request: CaptureRequest;
  viewportSize: Size;
}

/** Renders the page of `request`, and reports its view once it is laid out and its images show. */
export function CaptureLayer({ request, viewportSize }: CaptureLayerProps) {
  const { postcard, pageIndex, onReady } = request;
  const pageRef = useRef<HostInstance>(null);
  const { trackImage, hasLoadingImages } = useImageLoadTracker();
  const [hasLayout, setHasLayout] = useState(false);

  useEffect(() => {
    const view = pageRef.current;
    if (!view || !hasLayout || hasLoadingImages) return;
    // `onLayout` can fire before the native views are mounted.
    const frameId = requestAnimationFrame(() => onReady(view));
    return () => cancelAnimationFrame(frameId);
  }, [hasLayout, hasLoadingImages, onReady]);

  return (
    <View aria-hidden onLayout={() => setHasLayout(true)} style={StyleSheet.absoluteFill}>
      <ImageLoadContext value={trackImage}>
        <PageFrame viewportSize={viewportSize} captureRef={pageRef}>
          <PostcardPage postcard={postcard} pageIndex={pageIndex} />
        </PageFrame>
      </ImageLoadContext>
    </View>
  );
}
