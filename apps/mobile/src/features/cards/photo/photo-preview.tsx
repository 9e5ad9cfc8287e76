import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../shared/components/chip';
import { Touchable } from '../../../shared/components/touchable';
import { MediaImage } from '../../media/media-image';

interface PhotoPreviewProps {
  mediaId: string;
  onOpen: () => void;
  onCrop: () => void;
  onRemove: () => void;
  /** Undefined for the first photo. */
  onMoveToStart: (() => void) | undefined;
}

/** The editor's selected photo with its actions. It fills its parent. */
export function PhotoPreview({
  mediaId,
  onOpen,
  onCrop,
  onRemove,
  onMoveToStart,
}: PhotoPreviewProps) {
  return (
    <>
      <Touchable aria-label="View full screen" onPress={onOpen} style={StyleSheet.absoluteFill}>
        <MediaImage mediaId={mediaId} variant="full" />
      </Touchable>
      {onMoveToStart && (
        <View style={styles.topActions}>
          <Chip label="Show first" onPress={onMoveToStart} />
        </View>
      )}
      <View style={styles.bottomActions}>
        <Chip label="Crop" icon="crop" onPress={onCrop} />
        <Chip label="Remove" icon="close" onPress={onRemove} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topActions: { position: 'absolute', top: spacing.xs, left: spacing.sm },
  bottomActions: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    pointerEvents: 'box-none',
  },
});
