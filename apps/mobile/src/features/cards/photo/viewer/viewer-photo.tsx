import { spacing, staticColors } from '@dayleaf/tokens';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../../shared/components/empty-state';
import { IconBadge } from '../../../../shared/components/icon-badge';
import { MediaImage } from '../../../media/media-image';
import { useMediaUri, type MediaSource } from '../../../media/media-queries';

interface ViewerPhotoProps extends Omit<MediaSource, 'variant'> {
  onLoadAspectRatio: (aspectRatio: number) => void;
}

export function ViewerPhoto({ onLoadAspectRatio, ...source }: ViewerPhotoProps) {
  const { uri, isDownloading } = useMediaUri({ ...source, variant: 'full' });
  if (uri !== null) {
    return (
      <MediaImage
        {...source}
        variant="full"
        contentFit="contain"
        onLoadAspectRatio={onLoadAspectRatio}
        style={styles.oversampledImage}
      />
    );
  }
  if (isDownloading) {
    return (
      <ActivityIndicator
        aria-label="Loading photo"
        color={staticColors.white}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <View style={styles.notice}>
      <EmptyState
        artwork={<IconBadge icon="image" size={64} />}
        title="Not here yet"
        message="This photo will appear once it’s backed up and you’re online."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, paddingHorizontal: spacing.xl },
  // expo-image decodes at the view's size. Twice the size keeps detail for zooming, with a bound
  // on memory that allowDownscaling={false} would not have.
  oversampledImage: { position: 'absolute', inset: '-50%', transform: [{ scale: 0.5 }] },
});
