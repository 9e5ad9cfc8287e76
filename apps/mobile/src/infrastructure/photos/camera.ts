import type { ComponentType, Ref } from 'react';

export interface CameraHandle {
  /** Resolves with the URI of a temporary file. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: 'back' | 'front';
  isFlashOn: boolean;
  /** `takePhoto` must not be called earlier. */
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if it can still be shown. Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
