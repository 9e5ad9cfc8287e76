import { useState } from 'react';

import { useServices } from '../../../infrastructure/services';
import { useOnForeground } from '../../../shared/react/use-on-foreground';
import { useMediaDependencies } from '../../media/use-media-dependencies';
import { PLAN_LIMITS } from '../../pro/plan-limits';
import { showUpgradePrompt } from '../../pro/upgrade-prompt';
import { usePlanLimits } from '../../pro/use-plan-limits';
import { describeImportErrors, importPhotos } from './photo-import';

type PhotoSource = 'library' | 'camera';

export interface PhotoSources {
  /** The source whose photos are being picked or stored. */
  busySource: PhotoSource | undefined;
  deniedSource: PhotoSource | undefined;
  errorMessage: string | undefined;
  isCameraOpen: boolean;
  openSource: (source: PhotoSource) => void;
  closeCamera: () => void;
  addCapturedPhoto: (uri: string) => void;
}

interface PhotoSourceOptions {
  photoCount: number;
  onStored: (mediaId: string) => void;
  onBusyChange: (isBusy: boolean) => void;
}

/** Adds photos from the library and the camera to a card of `photoCount`, up to the plan's limit. */
export function usePhotoSources({
  photoCount,
  onStored,
  onBusyChange,
}: PhotoSourceOptions): PhotoSources {
  const { photoPicker, camera, imageProcessor } = useServices();
  const dependencies = useMediaDependencies();
  const { maxPhotosPerCard } = usePlanLimits();
  const [busySource, setBusySource] = useState<PhotoSource>();
  const [deniedSource, setDeniedSource] = useState<PhotoSource>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = maxPhotosPerCard - photoCount;

  useOnForeground(() => {
    if (deniedSource !== 'camera') return;
    void camera.hasPermission().then((isGranted) => isGranted && setDeniedSource(undefined));
  });

  function explainLimit(): void {
    if (maxPhotosPerCard < PLAN_LIMITS.pro.maxPhotosPerCard) void showUpgradePrompt('photos');
    else setErrorMessage(`A card holds ${maxPhotosPerCard} photos. Add another card for more.`);
  }

  async function addPhotos(uris: string[]): Promise<void> {
    const errors = await importPhotos(dependencies, uris.slice(0, remainingCount), onStored);
    await Promise.all(uris.map((uri) => imageProcessor.deleteTemporaryFile(uri)));
    setErrorMessage(describeImportErrors(errors));
    // The picker of older Android versions ignores `selectionLimit`.
    if (uris.length > remainingCount) explainLimit();
  }

  async function openLibrary(): Promise<void> {
    const result = await photoPicker.pickPhotos(remainingCount);
    if (result === 'denied') setDeniedSource('library');
    else await addPhotos(result);
  }

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) setIsCameraOpen(true);
    else setDeniedSource('camera');
  }

  function updateBusySource(source: PhotoSource | undefined): void {
    setBusySource(source);
    onBusyChange(source !== undefined);
  }

  function runOperation(source: PhotoSource, operation: () => Promise<void>): void {
    updateBusySource(source);
    setDeniedSource(undefined);
    setErrorMessage(undefined);
    void operation()
      .catch(() => setErrorMessage('Your photos couldn’t be opened. Please try again.'))
      .finally(() => updateBusySource(undefined));
  }

  function openSource(source: PhotoSource): void {
    if (busySource) return;
    if (remainingCount <= 0) explainLimit();
    else runOperation(source, source === 'library' ? openLibrary : openCamera);
  }

  function addCapturedPhoto(uri: string): void {
    setIsCameraOpen(false);
    runOperation('camera', () => addPhotos([uri]));
  }

  return {
    busySource,
    deniedSource,
    errorMessage,
    isCameraOpen,
    openSource,
    closeCamera: () => setIsCameraOpen(false),
    addCapturedPhoto,
  };
}
