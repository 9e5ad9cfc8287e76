import { spacing } from '@dayleaf/tokens';
import { useImperativeHandle, useLayoutEffect, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { CropRegion, ImageSize } from '../../../../infrastructure/photos/image-processor';
import { useZoom, useZoomStyle } from '../zoom/use-zoom';
import { IDENTITY_TRANSFORM } from '../zoom/zoom-transform';
import { CropFrame } from './crop-frame';
import { getCropLayout, getCropRegion, type CropSettings } from './crop-geometry';

const FRAME_MARGIN = spacing.lg;

export interface CropCanvasHandle {
  getRegion: () => CropRegion;
}

interface CropCanvasProps extends PropsWithChildren {
  ref: Ref<CropCanvasHandle>;
  size: ImageSize;
  settings: CropSettings;
}

/** Pans and zooms the photo in `children` beneath a fixed frame. */
export function CropCanvas({ ref, size, settings, children }: CropCanvasProps) {
  const { frameAspectRatio, rotationDegrees } = settings;
  const layout = getCropLayout(settings, {
    width: size.width - 2 * FRAME_MARGIN,
    height: size.height - 2 * FRAME_MARGIN,
  });
  const { transform, pinchGesture, doubleTapGesture, panContent } = useZoom({
    content: layout.rotatedPhoto,
    viewport: layout.frame,
    touchArea: size,
  });
  const panGesture = usePanGesture({ averageTouches: true, onUpdate: panContent });
  const gesture = useSimultaneousGestures(panGesture, pinchGesture, doubleTapGesture);
  const zoomStyle = useZoomStyle(transform);

  useLayoutEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
  }, [frameAspectRatio, rotationDegrees, transform]);

  useImperativeHandle(ref, () => ({ getRegion: () => getCropRegion(layout, transform.get()) }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.canvas}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <View
            style={[layout.unrotatedPhoto, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
          >
            {children}
          </View>
        </Animated.View>
        <CropFrame area={size} frame={layout.frame} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute' },
});
