import { StyleSheet, View } from 'react-native';

import { useSessionState } from '../../../infrastructure/session/session-hooks';
import { MediaImage } from '../../media/media-image';
import type { CardViewProps } from '../card-definition';
import { Slideshow } from './slideshow';
import { UploadBadge } from './upload-badge';

export function PhotoView({ card, size, mode }: CardViewProps<'photo'>) {
  const hasAccount = useSessionState(({ profile }) => profile !== null);
  const { mediaIds } = card.payload;
  const [firstMediaId] = mediaIds;
  const variant = size === 'full' || mode === 'print' ? 'full' : 'thumbnail';

  return (
    <View style={styles.card}>
      {mediaIds.length > 1 && mode !== 'print' ? (
        // The key restarts the slideshow at the first photo after an edit.
        <Slideshow
          key={mediaIds.join()}
          mediaIds={mediaIds}
          ownerId={card.authorId}
          variant={variant}
          hasDots={size === 'square' || size === 'full'}
        />
      ) : (
        firstMediaId !== undefined && (
          <MediaImage mediaId={firstMediaId} ownerId={card.authorId} variant={variant} />
        )
      )}
      {mode === 'interactive' && hasAccount && (
        <UploadBadge mediaIds={mediaIds} isCompact={size === 'small'} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, pointerEvents: 'none' },
});
