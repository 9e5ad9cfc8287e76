import { spacing } from '@dayleaf/tokens';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeWriteError } from '../../../../infrastructure/journal/write-error';
import type { ImageEdits } from '../../../../infrastructure/photos/image-processor';
import { Banner } from '../../../../shared/components/banner';
import { Button } from '../../../../shared/components/button';
import { Chip } from '../../../../shared/components/chip';
import { IconButton } from '../../../../shared/components/icon-button';
import { Text } from '../../../../shared/components/text';
import { ModalOverlay } from '../../../../shared/feedback/modal-overlay';
import { MediaImage } from '../../../media/media-image';
import { storeEditedCopy } from '../../../media/photo-storage';
import { useMediaDependencies } from '../../../media/use-media-dependencies';
import { FullScreenLayout } from '../full-screen-layout';
import { MeasuredArea } from '../measured-area';
import { CropCanvas, type CropCanvasHandle } from './crop-canvas';

const ASPECT_OPTIONS = [
  { label: 'Original', ratio: null },
  { label: 'Square', ratio: 1 },
  { label: '4:5', ratio: 4 / 5 },
  { label: '16:9', ratio: 16 / 9 },
];

interface CropModalProps {
  mediaId: string;
  onCrop: (croppedMediaId: string) => void;
  onClose: () => void;
}

export function CropModal({ mediaId, onCrop, onClose }: CropModalProps) {
  const dependencies = useMediaDependencies();
  const canvasRef = useRef<CropCanvasHandle>(null);
  const [photoAspectRatio, setPhotoAspectRatio] = useState<number>();
  const [frameAspectRatio, setFrameAspectRatio] = useState<number | null>(null);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (edits: ImageEdits) => storeEditedCopy(dependencies, mediaId, edits),
  });

  function applyCrop(): void {
    // A callback passed to `mutate` does not run if the modal has been closed meanwhile.
    mutate({ rotationDegrees, cropRegion: canvasRef.current?.getRegion() }, { onSuccess: onCrop });
  }

  return (
    <ModalOverlay label="Crop photo" onRequestClose={onClose}>
      <FullScreenLayout
        title="Crop"
        onClose={onClose}
        headerAction={
          <IconButton
            icon="rotate"
            label="Rotate"
            onPress={() => setRotationDegrees((rotationDegrees + 90) % 360)}
          />
        }
      >
        <MeasuredArea>
          {(size) => (
            <CropCanvas
              ref={canvasRef}
              size={size}
              settings={{
                photoAspectRatio: photoAspectRatio ?? 1,
                frameAspectRatio,
                rotationDegrees,
              }}
            >
              <MediaImage
                mediaId={mediaId}
                variant="full"
                contentFit="contain"
                onLoadAspectRatio={(ratio) => setPhotoAspectRatio((current) => current ?? ratio)}
              />
            </CropCanvas>
          )}
        </MeasuredArea>
        <View style={styles.controls}>
          <Text variant="caption" color="textSecondary" align="center">
            Pinch to zoom, drag to move
          </Text>
          <View role="radiogroup" aria-label="Shape" style={styles.aspectOptions}>
            {ASPECT_OPTIONS.map(({ label, ratio }) => (
              <Chip
                key={label}
                label={label}
                isSelected={ratio === frameAspectRatio}
                onPress={() => setFrameAspectRatio(ratio)}
              />
            ))}
          </View>
          {error && <Banner severity="danger" icon="alert" message={describeWriteError(error)} />}
          <Button
            label="Done"
            isBusy={isPending}
            disabled={photoAspectRatio === undefined}
            onPress={applyCrop}
          />
        </View>
      </FullScreenLayout>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  aspectOptions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
