import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '../../media/media-image';
import type { CardViewProps } from '../card-definition';
import { PagerDots } from './pager-dots';
import { useSlideshow } from './use-slideshow';

const CROSS_FADE_MS = 400;

export function PhotoView({ card, size, mode }: CardViewProps<'photo'>) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const isPrint = mode === 'print';
  const mediaIds = isPrint ? card.payload.mediaIds.slice(0, 1) : card.payload.mediaIds;
  const index = useSlideshow(viewRef, mediaIds.length);
  const mediaId = mediaIds[index];
  const hasSlides = mediaIds.length > 1;
  const isTall = size === 'square' || size === 'full';

  return (
    // Android cannot measure a view that layout flattening has removed.
    <View ref={viewRef} collapsable={false} style={styles.card}>
      {mediaId !== undefined && (
        <MediaImage
          mediaId={mediaId}
          ownerId={card.authorId}
          variant={size === 'full' || isPrint ? 'full' : 'thumbnail'}
          transitionMs={hasSlides ? CROSS_FADE_MS : undefined}
        />
      )}
      {hasSlides && isTall && <PagerDots index={index} count={mediaIds.length} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, pointerEvents: 'none' },
});
