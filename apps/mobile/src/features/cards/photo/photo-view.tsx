import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSessionState } from '../../../infrastructure/session/session-hooks';
import { MediaImage } from '../../media/media-image';
import { useMediaUri, type MediaSource } from '../../media/media-queries';
import type { CardViewProps } from '../card-definition';
import { PagerDots } from './pager-dots';
import { UploadBadge } from './upload-badge';
import { useSlideshow } from './use-slideshow';

const CROSS_FADE_MS = 400;

/** Downloads the next slide in advance, so that no placeholder shows between two slides. */
function PhotoPrefetcher(source: MediaSource): null {
  useMediaUri(source);
  return null;
}

export function PhotoView({ card, size, mode }: CardViewProps<'photo'>) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const hasAccount = useSessionState(({ profile }) => profile !== null);
  const isPrint = mode === 'print';
  const mediaIds = isPrint ? card.payload.mediaIds.slice(0, 1) : card.payload.mediaIds;
  const index = useSlideshow(viewRef, mediaIds.length);
  const [mediaId, nextMediaId] = mediaIds.slice(index);
  const variant = size === 'full' || isPrint ? 'full' : 'thumbnail';
  const hasSlides = mediaIds.length > 1;
  const isTall = size === 'square' || size === 'full';

  return (
    // Android cannot measure a view that layout flattening has removed.
    <View ref={viewRef} collapsable={false} style={styles.card}>
      {mediaId !== undefined && (
        <MediaImage
          mediaId={mediaId}
          ownerId={card.authorId}
          variant={variant}
          transitionMs={hasSlides ? CROSS_FADE_MS : undefined}
        />
      )}
      {nextMediaId !== undefined && (
        <PhotoPrefetcher mediaId={nextMediaId} ownerId={card.authorId} variant={variant} />
      )}
      {hasSlides && isTall && <PagerDots index={index} count={mediaIds.length} />}
      {mode === 'interactive' && hasAccount && (
        <UploadBadge mediaIds={mediaIds} isCompact={size === 'small'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, pointerEvents: 'none' },
});
