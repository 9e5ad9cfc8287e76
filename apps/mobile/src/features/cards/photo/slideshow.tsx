import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MediaImage } from '../../media/media-image';
import type { MediaSource } from '../../media/media-queries';
import { PagerDots } from './pager-dots';
import { useSlideshowStep } from './use-slideshow-step';

const FADE_TRANSITION = { transitionProperty: 'opacity', transitionDuration: 500 } as const;

interface SlideshowProps extends Omit<MediaSource, 'mediaId'> {
  mediaIds: readonly string[];
  hasDots: boolean;
}

/**
 * The next slide loads while it is transparent, and fades in over an opaque one. The `transition`
 * of expo-image fades both at once on Android, which lets the background flash through.
 */
export function Slideshow({ mediaIds, hasDots, ...source }: SlideshowProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const currentStep = useSlideshowStep(viewRef);
  return (
    // Android cannot measure a view that layout flattening has removed.
    <View ref={viewRef} collapsable={false} style={StyleSheet.absoluteFill}>
      {[currentStep - 1, currentStep, currentStep + 1].map((step) => {
        const mediaId = mediaIds[step % mediaIds.length];
        const opacity = step > currentStep ? 0 : 1;
        return (
          <Animated.View key={step} style={[StyleSheet.absoluteFill, FADE_TRANSITION, { opacity }]}>
            {mediaId !== undefined && <MediaImage mediaId={mediaId} {...source} />}
          </Animated.View>
        );
      })}
      {hasDots && <PagerDots index={currentStep % mediaIds.length} count={mediaIds.length} />}
    </View>
  );
}
