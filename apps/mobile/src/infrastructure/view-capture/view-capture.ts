import type { HostInstance } from 'react-native';

export interface ViewCapture {
  /** The pixels per point at which text and artwork are rasterized. Scaling above it blurs them. */
  getRasterDensity(): number;
  /** Resolves with the URI of a temporary PNG of `view` that has exactly `pixelSize`. */
  capturePng(view: HostInstance, pixelSize: { width: number; height: number }): Promise<string>;
}
