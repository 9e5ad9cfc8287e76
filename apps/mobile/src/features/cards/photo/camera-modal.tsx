import { radii, spacing, staticColors } from '@dayleaf/tokens';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraHandle, CameraPreviewProps } from '../../../infrastructure/photos/camera';
import { useServices } from '../../../infrastructure/services';
import { Banner } from '../../../shared/components/banner';
import { IconButton } from '../../../shared/components/icon-button';
import { Touchable } from '../../../shared/components/touchable';
import { playHaptic } from '../../../shared/feedback/haptics';
import { ModalOverlay } from '../../../shared/feedback/modal-overlay';
import { FullScreenLayout } from './full-screen-layout';
import { MeasuredArea } from './measured-area';
import { getContainedSize } from './zoom/zoom-transform';

/** The sensor's ratio in portrait, so that the preview shows exactly what is captured. */
const PREVIEW_ASPECT_RATIO = 3 / 4;
const SHUTTER_SIZE = 74;

interface CameraModalProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { camera } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [facing, setFacing] = useState<CameraPreviewProps['facing']>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (handle: CameraHandle) => handle.takePhoto(),
  });

  function takePhoto(): void {
    playHaptic('impact');
    if (cameraRef.current) mutate(cameraRef.current, { onSuccess: onCapture });
  }

  return (
    <ModalOverlay label="Take a photo" onRequestClose={onClose}>
      <FullScreenLayout title="Camera" onClose={onClose}>
        <MeasuredArea>
          {(size) => (
            <View
              aria-hidden
              style={[styles.preview, getContainedSize(PREVIEW_ASPECT_RATIO, size)]}
            >
              <camera.Preview
                ref={cameraRef}
                facing={facing}
                isFlashOn={isFlashOn}
                onReady={() => setStatus('ready')}
                onError={() => setStatus('failed')}
              />
            </View>
          )}
        </MeasuredArea>
        <View style={styles.footer}>
          {status === 'failed' && (
            <Banner
              severity="danger"
              icon="alert"
              message="The camera couldn’t start. Close other apps that use it, then try again."
            />
          )}
          {isError && (
            <Banner
              severity="danger"
              icon="alert"
              message="That photo couldn’t be taken. Check that your phone has free space, then try again."
            />
          )}
          <View style={styles.controls}>
            <IconButton
              role="switch"
              aria-checked={isFlashOn}
              icon={isFlashOn ? 'flashOn' : 'flashOff'}
              color={isFlashOn ? 'highlight' : 'textPrimary'}
              label="Flash"
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
            <Touchable
              aria-label="Take photo"
              disabled={status !== 'ready' || isPending}
              onPress={takePhoto}
              style={styles.shutterRing}
            >
              <View style={styles.shutter} />
            </Touchable>
            <IconButton
              icon="cameraFlip"
              label="Switch camera"
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </View>
        </View>
      </FullScreenLayout>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  preview: { margin: 'auto', overflow: 'hidden' },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xxs,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: staticColors.white,
  },
  shutter: { flex: 1, borderRadius: radii.full, backgroundColor: staticColors.white },
});
