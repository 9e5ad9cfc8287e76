import type { HostInstance } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

/** Resolves with the URI of a temporary PNG of `view` that has exactly `size`. */
export type CaptureView = (view: HostInstance, size: PixelSize) => Promise<string>;
